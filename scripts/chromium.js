import fs from "node:fs";
import path from "node:path";
import { chromium } from "playwright-core";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Starts the Chromium that CHROMIUM_PATH names, or the first on PATH. */
export function launchChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap((folder) => NAMES.map((name) => path.join(folder, name)))
      .find((file) => fs.existsSync(file));
  if (!executablePath)
    throw new Error(
      "This needs Chromium: put it on PATH, or set CHROMIUM_PATH.",
    );
  return chromium.launch({
    executablePath,
    // Unhinted text has the widths that it has on a phone.
    args: ["--disable-gpu", "--disable-quic", "--font-render-hinting=none"],
  });
}
