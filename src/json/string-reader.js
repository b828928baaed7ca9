// Finds where a JSON string ends. Strings are most of a payload and Hermes
// interprets, so the long runs are left to native code: `indexOf` finds the
// closing quote, and one regex call vouches for all text up to the next escape.

import { endOfRun } from "./run.js";

/** The string is long and not read to its end yet: ask again after a pause. */
export const UNFINISHED = 0;

// Line feeds are looked for separately, since pretty JSON has one on each line.
const PLAIN_RUN = /[^\\\x00-\x09\x0b-\x1f]*/y;
const CONTENT_RUN =
  /[^"\\\x00-\x1f]*(?:\\(?:["\\/bfnrt]|u[0-9a-fA-F]{4})[^"\\\x00-\x1f]*){0,1024}/y;

/**
 * @param {string} text
 * @returns {(quote: number) => number} Takes the offsets of opening quotes in
 *   ascending order. Gives the offset after the closing quote, the negated
 *   offset of the character at fault, or {@link UNFINISHED}.
 */
export function createStringReader(text) {
  let plainUntil = 0;
  let lineEnd = 0;
  let checkedUntil = 0;

  return (quote) => {
    if (checkedUntil <= quote) {
      if (plainUntil <= quote) plainUntil = endOfRun(PLAIN_RUN, text, quote);
      if (lineEnd <= quote) {
        lineEnd = text.indexOf("\n", quote);
        if (lineEnd === -1) lineEnd = text.length;
      }
      const closing = text.indexOf('"', quote + 1);
      if (closing !== -1 && closing < plainUntil && closing < lineEnd) {
        return closing + 1;
      }
      checkedUntil = quote + 1;
    }

    const from = checkedUntil;
    checkedUntil = endOfRun(CONTENT_RUN, text, from);
    if (text[checkedUntil] === '"') return checkedUntil + 1;
    return checkedUntil === from ? -from : UNFINISHED;
  };
}
