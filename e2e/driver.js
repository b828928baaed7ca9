// Drives the web build in Chromium as a user would. The browser
// suite, the screen benchmark and the screenshots all go through here.

import fs from "node:fs";

import { fileURLToPath } from "node:url";

import { launchChromium } from "../scripts/chromium.js";

const BUILD = fileURLToPath(new URL("../dev/dist", import.meta.url));

// No server listens here: the build's files are handed straight to the browser.
const ORIGIN = "http://localhost";

const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };

export async function startBrowser() {
  if (!fs.existsSync(BUILD)) throw new Error("Run npm run build:web first.");
  const browser = await launchChromium();
  return {
    /** Opens a fresh install of the app. */
    install: (options) => install(browser, options),
    stop: () => browser.close(),
  };
}

async function install(browser, options) {
  const context = await browser.newContext({
    viewport: PHONE,
    permissions: ["clipboard-read", "clipboard-write"],
    ...options,
  });
  context.setDefaultTimeout(20000);
  const page = await context.newPage();

  /** Console errors, and requests for anything but the app's own files. */
  const faults = [];
  page.on("pageerror", (error) => faults.push(error.stack));
  page.on(
    "console",
    (message) => message.type() === "error" && faults.push(message.text()),
  );
  await context.routeWebSocket(/./, (socket) =>
    faults.push(`Socket to ${socket.url()}`),
  );
  await context.route("**", (route, request) => {
    const url = new URL(request.url());
    const file =
      BUILD +
      (request.isNavigationRequest()
        ? "/index.html"
        : decodeURIComponent(url.pathname));
    const isOwn =
      url.origin === ORIGIN &&
      request.method() === "GET" &&
      fs.existsSync(file);
    if (isOwn) return route.fulfill({ path: file });
    faults.push(`Request for ${url}`);
    return route.abort();
  });

  const byRole = (role) => (name) =>
    page.getByRole(role, { name, exact: true });
  const button = byRole("button");
  const text = (words) =>
    page.getByText(words, { exact: true }).filter({ visible: true });

  const app = {
    page,
    faults,
    button,
    text,
    field: byRole("textbox"),
    input: byRole("textbox")("JSON input"),
    close: () => context.close(),
    see: (words) => text(words).first().waitFor(),
    tap: (name) => button(name).click(),
    choose: (name) => byRole("radio")(name).click(),
    toggle: (name) => byRole("switch")(name).click(),
    tab: (name) => byRole("tab")(name).click(),
    readClipboard: () => page.evaluate(() => navigator.clipboard.readText()),
    writeClipboard: (value) =>
      page.evaluate((copied) => navigator.clipboard.writeText(copied), value),

    async launch(path = "/") {
      await page.goto(ORIGIN + path);
      await app.see("Bracewright");
    },
    async paste(json) {
      await app.writeClipboard(json);
      await app.tap("Paste");
    },
    async importFile(name, content) {
      const choosing = page.waitForEvent("filechooser");
      await app.tap("Import file");
      await (
        await choosing
      ).setFiles({
        name,
        mimeType: "application/octet-stream",
        buffer: Buffer.from(content),
      });
    },
    async generate(json, language) {
      if (json) await app.input.fill(json);
      if (language) await app.choose(language);
      await app.tap("Generate");
      await button("Copy").waitFor();
    },
    async copyCode() {
      await app.writeClipboard("");
      await app.tap("Copy");
      await app.see("Copied");
      return app.readClipboard();
    },
    async saveSnippet(name) {
      await app.tap("Save as snippet");
      await app.field("Name").fill(name);
      await app.tap("Save");
    },
    async swipe(row, distance) {
      await row.hover();
      const { x, y, width, height } = await row.boundingBox();
      await page.mouse.down();
      await page.mouse.move(x + width / 2 + distance, y + height / 2, {
        steps: 12,
      });
      await page.mouse.up();
    },
  };
  await app.launch();
  return app;
}
