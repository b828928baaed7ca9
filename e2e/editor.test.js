import assert from "node:assert/strict";
import fs from "node:fs";

import { SMALL_PHONE } from "./driver.js";
import { eventually, expectInput, scenario } from "./scenario.js";
import { generateModel } from "../src/generator/index.js";

const status = (app) => app.page.getByTestId("status");

scenario("a tap on the red strip puts the cursor at the error", async (app) => {
  const lines = '"some text",\n'.repeat(300);
  await app.paste(`[${lines}1,\n]`);
  await app.tap(/^Line 301, col 3/);
  await app.page.getByTestId("gutter").getByText("301").waitFor();
  await app.page.keyboard.press("Backspace");
  await app.see("Valid JSON");
  await expectInput(app, `[${lines}1\n]`);
});

scenario(
  "Minify on invalid JSON flashes the strip and changes nothing",
  async (app) => {
    await app.input.fill("[1, ]");
    const flashed = app.page.waitForFunction(
      () =>
        getComputedStyle(document.querySelector("[data-testid=flash]"))
          .opacity > 0,
    );
    await app.tap("Minify");
    await flashed;
    await expectInput(app, "[1, ]");
  },
);

scenario(
  "a tap on the empty Editor starts typing, and Undo follows Clear",
  async (app) => {
    await app.text("Paste an API response").click({ force: true });
    await app.page.keyboard.type("[1]");
    await app.tap("Clear");
    await expectInput(app, "");
    await app.tap("Undo");
    await app.tap("Generate");
    await app.see("Root must be an object or an array of objects");
    await expectInput(app, "[1]");
  },
);

scenario(
  "the gutter stays level with wrapped lines",
  async (app) => {
    const kinds = ["word ", "x", "日本語", "\t", "a-b/", "😀"];
    const lines = Array.from({ length: 150 }, (_, n) =>
      kinds[n % kinds.length].repeat(n % 47),
    );
    await app.paste(`[${lines.join("\n")}\n]`);
    await eventually(async () => {
      const lastLineTop = await app.input.evaluate((input) => {
        const twin = input.parentNode.appendChild(input.cloneNode());
        Object.assign(twin.style, {
          position: "absolute",
          minHeight: 0,
          height: 0,
        });
        twin.value = input.value;
        const top =
          twin.scrollHeight - parseFloat(getComputedStyle(twin).lineHeight);
        twin.remove();
        input.scrollIntoView(false);
        return top;
      });
      const number = app.page.getByTestId("gutter").getByText("151");
      assert.equal(
        await number.evaluate((node) => node.parentNode.offsetTop, null, {
          timeout: 500,
        }),
        lastLineTop,
      );
    });
  },
  { viewport: SMALL_PHONE },
);

for (const [layout, indent, count] of [
  ["pretty", 2, 38000],
  ["on one line", 0, 56000],
]) {
  scenario(
    `2 MB ${layout} is imported, corrected, minified and generated`,
    async (app) => {
      const records = Array.from({ length: count }, (_, id) => ({
        id,
        name: `record ${id}`,
      }));
      const json = JSON.stringify(records, null, indent);
      assert.ok(json.length > 1.9e6);
      await app.importFile(
        "BIG.JSON",
        json.replace('"record 30000"', '"record 30000",'),
      );
      await app.tap(/Trailing comma$/);
      await eventually(async () =>
        assert.ok(
          await app.input.evaluate(
            (node) =>
              node.selectionStart > 0 && node === document.activeElement,
          ),
        ),
      );
      await app.page.keyboard.type('"added":true');
      await app.see("Valid JSON");
      await app.tap("Minify");
      await app.see("Large payload: tap a line to edit");
      await app.generate();
      assert.match(await app.copyCode(), /final bool\? added;/);
    },
  );
}

scenario(
  "a large paste from the keyboard goes in at the cursor, past the input",
  async (app) => {
    await app.input.pressSequentially("[]");
    await app.input.press("ArrowLeft");
    await app.input.evaluate((node) =>
      node.addEventListener("input", () =>
        console.error("It reached the input"),
      ),
    );
    await app.writeClipboard(Array(200000).fill('{"a":1}').join());
    await app.input.press("ControlOrMeta+v");
    await app.see("Large payload: tap a line to edit");
    await app.generate();
    await app.see("final int a;");
  },
);

scenario("oversized input is refused and the draft stays", async (app) => {
  await app.input.fill("{}");
  await app.paste("1".repeat(2e7));
  await app.see("Payload too large (max 2 MB)");
  await app.importFile("photo.png", "{}");
  await app.see("Choose a .json or .txt file");
  await expectInput(app, "{}");

  await app.paste("[".repeat(1e6));
  await status(app)
    .getByText("Line 1, col 33: Nested deeper than 32 levels")
    .waitFor();
});

scenario(
  "500 classes scroll to their end, take an option and are shared whole",
  async (app) => {
    const json = JSON.stringify(
      Object.fromEntries(
        Array.from({ length: 499 }, (_, n) => [`part${n}`, { n }]),
      ),
    );
    await app.paste(json);
    await app.generate();
    await app.see("500 classes");
    await app.text("class Root {").hover();
    await eventually(async () => {
      await app.page.mouse.wheel(0, 100000);
      assert.ok(await app.text("class Part498 {").isVisible());
    });

    await app.tap("Options");
    await app.toggle("Final/readonly fields");
    await app.see("int n;");
    await app.tap("Close");
    const downloading = app.page.waitForEvent("download");
    await app.tap("Share file");
    const file = await downloading;
    assert.equal(file.suggestedFilename(), "root.dart");
    const { code } = await generateModel({
      json,
      options: { immutable: false },
    });
    assert.equal(fs.readFileSync(await file.path(), "utf8"), code);
  },
);
