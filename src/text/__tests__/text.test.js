import * as fc from "fast-check";

import { SEED } from "../../../test/random-json.js";
import { findLineStarts, indexAt } from "../lines.js";
import { CANCELLED, runInSlices } from "../slices.js";
import { exceedsBytes, safeCut } from "../unicode.js";

test("a timer can run, and abort, in the middle of endless work", async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);
  function* endless() {
    for (;;) yield;
  }
  expect(await runInSlices(endless(), controller.signal)).toBe(CANCELLED);
});

test("LF, CRLF and CR each end one line", () => {
  const texts = fc.string({ unit: fc.constantFrom("a", "\n", "\r") });
  const property = fc.asyncProperty(texts, async (text) => {
    const ends = [...text.matchAll(/\r\n|\r|\n/g)];
    expect(await runInSlices(findLineStarts(text))).toEqual([
      0,
      ...ends.map((end) => end.index + end[0].length),
    ]);
  });
  return fc.assert(property, { seed: SEED });
});

test("an offset belongs to the last line that starts at or before it", () => {
  const lines = [0, 3, 4, 9, 99].map((offset) => indexAt([0, 4, 9], offset));
  expect(lines).toEqual([0, 0, 1, 2, 2]);
});

test("size is counted in UTF-8 bytes", () => {
  expect(exceedsBytes("名前😀", 10)).toBe(false);
  expect(exceedsBytes("名前😀", 9)).toBe(true);
});

test("a cut steps back from the middle of a surrogate pair", () => {
  const cuts = [0, 1, 2, 3, 9].map((offset) => safeCut("a😀b", offset));
  expect(cuts).toEqual([0, 1, 1, 3, 4]);
});
