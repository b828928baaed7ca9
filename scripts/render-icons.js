// Renders the icons and the splash image from assets/mark.svg.

import fs from "node:fs";

import { launchChromium } from "./chromium.js";
import { colors } from "../src/components/theme.js";

// An adaptive icon and Android's splash are cropped to a circle, so their mark is smaller.
const IMAGES = [
  { name: "icon", markWidth: "66%", background: colors.surface },
  { name: "adaptive-icon", markWidth: "46%", background: "transparent" },
  { name: "splash", markWidth: "64%", background: "transparent" },
];

const mark = fs.readFileSync("assets/mark.svg", "utf8");
const browser = await launchChromium();
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
for (const { name, markWidth, background } of IMAGES) {
  await page.setContent(`<style>
    body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background} }
    svg { width: ${markWidth} }
  </style>${mark}`);
  await page.screenshot({
    path: `assets/${name}.png`,
    omitBackground: background === "transparent",
  });
}
await browser.close();
