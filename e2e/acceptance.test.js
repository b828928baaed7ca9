// The twelve checks that a release must pass.

import assert from "node:assert/strict";

import { expectInput, scenario } from "./scenario.js";
import { generateModel } from "../src/generator/index.js";

const USER = '{"id":1,"name":"Ada","tags":["x"]}';

async function expectCode(app, ...fragments) {
  const code = (await app.copyCode()).replace(/\s+/g, " ");
  for (const fragment of fragments)
    assert.ok(code.includes(fragment), `${fragment} is not in ${code}`);
}

const CHECKS = {
  async "1. a valid object"(app) {
    await app.paste(USER);
    await app.see("Valid JSON");
    assert.ok(await app.button("Generate").isEnabled());
  },

  async "2. a syntax error"(app) {
    await app.input.pressSequentially('{"a":1,}');
    const strip = app.text("Line 1, col 8: Trailing comma");
    assert.equal(
      await strip.evaluate((node) => getComputedStyle(node).color),
      "rgb(255, 110, 110)",
    );
    assert.ok(await app.button("Generate").isDisabled());
  },

  async "3. Dart output"(app) {
    await app.generate(USER, "Dart");
    await app.see("final int id;");
    await expectCode(
      app,
      "class Root",
      "final int id",
      "List<String> tags",
      "fromJson",
      "toJson",
    );
  },

  async "4. Kotlin renaming"(app) {
    await app.generate('{"user_name":"a"}', "Kotlin");
    await expectCode(
      app,
      'data class Root( @SerializedName("user_name") val userName: String',
    );
  },

  async "5. array merge"(app) {
    await app.generate('[{"a":1},{"a":2.5,"b":"x"}]', "TypeScript");
    await expectCode(app, "export interface Root { a: number; b?: string; }");
  },

  async "6. Freezed"(app) {
    await app.generate('{"first-name":"x"}', "Freezed");
    await app.see("root.freezed.dart source");
    await expectCode(app, "@freezed", "@JsonKey(name: 'first-name')");
  },

  async "7. Prettify"(app) {
    await app.tab("Settings");
    await app.choose("4 spaces");
    await app.tab("Editor");
    await app.input.fill('{"a":[3.0]}');
    await app.tap("Prettify");
    await expectInput(app, '{\n    "a": [\n        3.0\n    ]\n}');
  },

  async "8. the keyboard bar"(app) {
    await app.input.pressSequentially("[]");
    await app.input.press("ArrowLeft");
    await app.tap("{");
    await app.tap('"');
    await app.page.keyboard.type("a");
    await expectInput(app, '[{"a]');
  },

  async "9. snippet persistence"(app) {
    await app.generate(USER, "Kotlin");
    await app.saveSnippet("Users");
    await app.see("Saved");
    await app.launch();
    await app.input.fill("{}");
    await app.choose("Dart");
    await app.tab("Snippets");
    await app.tap(/^Users, Kotlin/);
    await expectInput(app, USER);
    assert.ok(
      await app.page.getByRole("radio", { name: "Kotlin" }).isChecked(),
    );
  },
};

for (const [name, check] of Object.entries(CHECKS)) scenario(name, check);

scenario(
  "10. the history limit",
  async (app) => {
    async function addEntry(n) {
      await app.field("Root class").fill(`Entry${n}`);
      await app.generate();
      await app.tap("Back");
    }
    await app.tab("Settings");
    await app.choose("50");
    await app.tab("Editor");
    await app.input.fill("{}");
    await addEntry(1);
    await app.tab("History");
    await app.swipe(app.button(/^Entry1,/), 140);
    await app.button(/^Entry1, Dart, bookmarked/).waitFor();
    await app.tab("Editor");
    for (let n = 2; n <= 51; n++) await addEntry(n);

    await app.launch();
    await app.tab("History");
    await app.see("Entry1");
    const expected = [...Array.from({ length: 49 }, (_, i) => 51 - i), 1].map(
      (n) => `Entry${n}`,
    );
    assert.deepEqual(await app.text(/^Entry\d+$/).allTextContents(), expected);
  },
  // Tall enough for the list to render every row.
  { viewport: { width: 390, height: 1800 } },
);

scenario("11. checks 1 to 9 offline", async (app) => {
  await app.page.context().setOffline(true);
  assert.equal(await app.page.evaluate(() => navigator.onLine), false);
  for (const check of Object.values(CHECKS)) {
    await app.launch();
    await app.input.fill("");
    await check(app);
  }
});

scenario("12. Copy", async (app) => {
  await app.generate(USER);
  assert.equal(
    await app.copyCode(),
    (await generateModel({ json: USER })).code,
  );
});
