// Divides a text into the rows of the code view. A line that is too long for a
// row continues on the next, so even 2 MB on one line can be read and tapped.

import { findLineStarts } from "../../text/lines.js";
import { BATCH } from "../../text/slices.js";
import { safeCut } from "../../text/unicode.js";

/**
 * @typedef {object} Rows
 * @property {string} text
 * @property {number[]} starts The offset at which each row starts.
 * @property {number[]} lineStarts
 * @property {number} longest The length of the longest row.
 */

/** @returns {Generator<void, Rows>} */
export function* findRows(text, maxLength) {
  const lineStarts = yield* findLineStarts(text);
  const starts = [];
  let longest = 0;
  for (let line = 0; line < lineStarts.length; line++) {
    const end = (lineStarts[line + 1] ?? text.length + 1) - 1;
    let start = lineStarts[line];
    if (end - start > longest) longest = end - start;
    do {
      if (starts.push(start) % (BATCH * 16) === 0) yield;
      start = end - start > maxLength ? safeCut(text, start + maxLength) : end;
    } while (start < end);
  }
  return { text, starts, lineStarts, longest: Math.min(longest, maxLength) };
}

/** @param {Rows} rows */
export function rowText({ text, starts }, index) {
  return text.slice(starts[index], starts[index + 1]).trimEnd();
}
