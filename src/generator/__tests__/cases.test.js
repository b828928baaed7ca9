import * as fc from "fast-check";

import { generatorCases } from "../../../test/generator-cases.js";
import { jsonDocument, SEED } from "../../../test/random-json.js";
import { generateModel, LANGUAGES, printModel, readModel } from "../index.js";

const classesOf = (code) =>
  [...code.matchAll(/^class (\w+)/gm)].map((match) => match[1]);

describe.each(generatorCases)(
  "$name",
  ({ name, json, classes, ...targets }) => {
    if (classes) {
      test("classes", async () => {
        const { code, classCount } = await generateModel({ json });
        expect(classesOf(code)).toEqual(classes);
        expect(classCount).toBe(classes.length);
      });
    }
    for (const [language, fragments] of Object.entries(targets)) {
      test(language, async () => {
        const { code } = await generateModel({ json, language });
        for (const fragment of fragments) expect(code).toContain(fragment);
      });
    }
  },
);

describe("refusals", () => {
  const refusalOf = async (request) =>
    (await generateModel(request)).error.message;
  const objectOf = (count, toEntry) =>
    JSON.stringify(
      Object.fromEntries(Array.from({ length: count }, (_, i) => toEntry(i))),
    );

  test.each(['["north","south"]', "[]", "[[{}]]", "7", "null"])(
    "%s has no root class",
    async (json) => {
      expect(await refusalOf({ json })).toBe(
        "Root must be an object or an array of objects",
      );
    },
  );

  test("500 classes pass and 501 do not", async () => {
    const toEntry = (i) => [`c${i}`, {}];
    expect(
      (await generateModel({ json: objectOf(499, toEntry) })).classCount,
    ).toBe(500);
    expect(await refusalOf({ json: objectOf(500, toEntry) })).toBe(
      "Structure too large",
    );
  });

  test("the limit counts classes after merging", async () => {
    const namesake = (i) =>
      `item${i.toString(2).replace(/./g, (bit) => "_-"[bit])}`;
    const alike = objectOf(20000, (i) => [namesake(i), { id: i }]);
    expect((await generateModel({ json: alike })).classCount).toBe(2);
    const unlike = objectOf(20000, (i) => [namesake(i), { [`k${i}`]: i }]);
    expect(await refusalOf({ json: unlike })).toBe("Structure too large");
  });

  test.each([
    ["kotlin", 5000],
    ["freezed", 10000],
  ])("%s takes %d fields in a class and no more", async (language, count) => {
    const toEntry = (i) => [`k${i}`, 1];
    expect(
      (await generateModel({ json: objectOf(count, toEntry), language })).ok,
    ).toBe(true);
    expect(
      await refusalOf({ json: objectOf(count + 1, toEntry), language }),
    ).toContain(`at most ${count} fields`);
  });

  test("Kotlin refuses more defaults than a JVM method can hold", async () => {
    const json = objectOf(4800, (i) => [`k${i}`, "a"]);
    const options = { nullable: false };
    expect(await refusalOf({ json, language: "kotlin", options })).toContain(
      "with nullable fields off",
    );
  });

  test("Freezed refuses half a surrogate pair in a key, but not a whole one", async () => {
    const language = "freezed";
    expect(await refusalOf({ json: '{"a\\ud800":1}', language })).toContain(
      "surrogate",
    );
    expect((await generateModel({ json: '{"😀":1}', language })).ok).toBe(true);
  });

  test("Kotlin refuses a key that no class file can hold", async () => {
    const json = JSON.stringify({ ["名".repeat(22000)]: 1 });
    expect(await refusalOf({ json, language: "kotlin" })).toContain(
      "at most 20000 characters",
    );
  });

  test.each(["", "1st", "My Model", "é", "R".repeat(51)])(
    "root name %j",
    async (rootName) => {
      expect(await refusalOf({ json: "{}", rootName })).toMatch(/^Root name: /);
    },
  );

  test("bad JSON keeps its position", async () => {
    expect((await generateModel({ json: '{"a":1,}' })).error).toMatchObject({
      line: 1,
      col: 8,
    });
  });

  test("an aborted signal stops the work", async () => {
    expect(await refusalOf({ json: "{}", signal: AbortSignal.abort() })).toBe(
      "Cancelled",
    );
  });
});

test("one reading prints in every language as a fresh generation does", () => {
  const options = fc.record({
    nullable: fc.boolean(),
    immutable: fc.boolean(),
  });
  const property = fc.asyncProperty(
    jsonDocument,
    options,
    async (json, options) => {
      const { model } = await readModel({ json });
      for (const language of Object.keys(LANGUAGES)) {
        const printed = await printModel(model, { language, options });
        expect(printed.ok).toBe(true);
        expect(printed).toEqual(
          await generateModel({ json, language, options }),
        );
      }
    },
  );
  return fc.assert(property, { seed: SEED });
});
