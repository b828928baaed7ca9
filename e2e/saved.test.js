import assert from "node:assert/strict";

import { expectInput, scenario } from "./scenario.js";

scenario(
  "the draft returns after a reload, even at the Output address",
  async (app) => {
    await app.input.fill('{"unfinished":');
    await app.field("Root class").fill("Order");
    await app.page.waitForTimeout(1500);
    await app.launch("/output");
    await expectInput(app, '{"unfinished":');
    assert.equal(await app.field("Root class").inputValue(), "Order");
  },
);

scenario(
  "a swipe deletes an entry without opening it, and Undo brings it back",
  async (app) => {
    await app.generate('{"a":1}');
    await app.tap("Back");
    await app.tap("Clear");
    await app.tab("History");
    await app.swipe(app.button(/^Root, Dart/), -140);
    await app.see("No history yet — generate a model to see it here.");
    await app.tap("Undo");
    await app.tap(/^Root, Dart/);
    await expectInput(app, '{"a":1}');
  },
);

scenario(
  "a long press offers a snippet's actions without opening it",
  async (app) => {
    await app.generate('{"a":1}');
    await app.saveSnippet("Users");
    await app.tap("Back");
    await app.tab("Snippets");
    await app.button(/^Users/).click({ delay: 900 });
    await app.tap("Duplicate");
    await app.see("Users copy");
    assert.equal(await app.text("not used yet").count(), 2);
  },
);
