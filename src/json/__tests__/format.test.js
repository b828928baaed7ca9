import * as fc from "fast-check";

import { SEED } from "../../../test/random-json.js";
import { formatJson, MAX_BYTES } from "../index.js";

test("lays JSON out as JSON.stringify does", () => {
  const indents = fc.constantFrom(0, 2, 4);
  const property = fc.asyncProperty(
    fc.jsonValue(),
    indents,
    async (value, indent) => {
      const messy = ` ${JSON.stringify(value, null, "\t\r")}\n`;
      expect(await formatJson(messy, indent)).toEqual({
        ok: true,
        text: JSON.stringify(value, null, indent),
      });
    },
  );
  return fc.assert(property, { seed: SEED, numRuns: 300 });
});

test("numbers, escapes, key order and repeated keys survive", async () => {
  const members = [
    ['"gain"', "3.0"],
    ['"fee"', "2.50"],
    ['"id"', "31000000000000000001"],
    ['"2"', "1E400"],
    ['"\\u0061"', '"a\\/b \\u00e9  c"'],
    ['"gain"', "-0"],
  ];
  const minified = `{${members.map((pair) => pair.join(":")).join(",")}}`;
  const pretty = `{\n${members.map((pair) => `    ${pair.join(": ")}`).join(",\n")}\n}`;
  expect((await formatJson(minified, 4)).text).toBe(pretty);
  expect((await formatJson(pretty, 0)).text).toBe(minified);
});

test("invalid JSON is refused with its error", async () => {
  expect(await formatJson("[1,]", 2)).toMatchObject({
    ok: false,
    error: { message: "Trailing comma", line: 1 },
  });
});

test("a result over the limit is refused, never cut short", async () => {
  const text = `[${"1,".repeat(500000)}1]`;
  expect(await formatJson(text, 2, { maxBytes: MAX_BYTES })).toMatchObject({
    ok: false,
    error: { message: "Left as it is: prettified, it would pass 2 MB" },
  });
});
