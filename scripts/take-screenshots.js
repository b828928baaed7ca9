// Takes the README's pictures from the web build.

import { startBrowser } from "../e2e/driver.js";

const browser = await startBrowser();
const app = await browser.install({ deviceScaleFactor: 2 });

async function take(name) {
  await app.page.waitForTimeout(1000);
  await app.page.screenshot({ path: `docs/screenshots/${name}.png` });
}

for (const [rootName, language, json] of [
  [
    "Track",
    "Freezed",
    '{"title":"Night Drive","duration_ms":214000,"explicit":false}',
  ],
  [
    "Repo",
    "TypeScript",
    '[{"id":1296,"name":"atlas","private":false,"topics":["maps"]}]',
  ],
  [
    "Forecast",
    "Kotlin",
    '{"city":"Oslo","days":[{"high":3.5,"low":-2,"wind":{"speed":4}}]}',
  ],
]) {
  await app.field("Root class").fill(rootName);
  await app.generate(json, language);
  await app.tap("Back");
}
await app.input.fill("");
await app.field("Root class").fill("Order");
await app.choose("Dart");
await app.tap("Try an example");
await take("editor");
await app.generate();
await take("output");
await app.tap("Back");
await app.tab("History");
await app.swipe(app.button(/^Forecast/), 140);
await take("history");
await browser.stop();
