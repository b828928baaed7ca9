// Where the lines of a text start. LF, CRLF and CR each end one line.

import { BATCH } from "./slices.js";

/**
 * @param {string} text
 * @returns {Generator<void, number[]>} The offset of each line's first character.
 */
export function* findLineStarts(text) {
  const starts = [0];
  let lf = text.indexOf("\n");
  let cr = text.indexOf("\r");
  while (lf !== -1 || cr !== -1) {
    const endsAtLf = lf !== -1 && (cr === -1 || lf <= cr + 1);
    const start = (endsAtLf ? lf : cr) + 1;
    if (lf !== -1 && lf < start) lf = text.indexOf("\n", start);
    if (cr !== -1 && cr < start) cr = text.indexOf("\r", start);
    if (starts.push(start) % (BATCH * 16) === 0) yield;
  }
  return starts;
}

/**
 * @param {number[]} starts Ascending, beginning with 0.
 * @param {number} offset
 * @returns {number} The index of the last start at or before `offset`.
 */
export function indexAt(starts, offset) {
  let low = 0;
  let high = starts.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (starts[middle] <= offset) low = middle;
    else high = middle - 1;
  }
  return low;
}
