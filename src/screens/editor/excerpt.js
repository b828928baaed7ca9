// A text input copies its whole text on every keystroke and lays all of it
// out, so a large payload is edited a few kilobytes at a time.

import { findLineStarts } from "../../text/lines.js";
import { safeCut } from "../../text/unicode.js";

// Beyond these, laying the input out holds the thread for a noticeable time.
const MAX_INPUT_LENGTH = 32 * 1024;
const MAX_INPUT_LINES = 2000;

/** Characters on each side of the cursor; even as empty lines they fit an input. */
const REACH = 960;

export function fitsInput(text) {
  return (
    text.length <= MAX_INPUT_LENGTH &&
    text.split("\n", MAX_INPUT_LINES + 1).length <= MAX_INPUT_LINES
  );
}

/**
 * @typedef {object} Excerpt Counted from both ends, so that it holds while its inside is edited.
 * @property {number} before How many characters precede it.
 * @property {number} after How many follow it.
 * @property {number} firstLine
 */

/** @type {Excerpt} */
export const WHOLE = { before: 0, after: 0, firstLine: 1 };

/** @returns {Generator<void, Excerpt>} The text around `offset`, in whole lines where they are short. */
export function* excerptAround(text, offset) {
  let start = safeCut(text, Math.max(0, offset - REACH));
  let end = safeCut(text, offset + REACH);
  if (start > 0) start += text.slice(start, offset).indexOf("\n") + 1;
  const lastBreak = text.slice(offset, end).lastIndexOf("\n");
  if (end < text.length && lastBreak !== -1) end = offset + lastBreak;

  const firstLine = (yield* findLineStarts(text.slice(0, start))).length;
  return { before: start, after: text.length - end, firstLine };
}

export function readExcerpt(text, { before, after }) {
  return text.slice(before, text.length - after);
}

export function writeExcerpt(text, { before, after }, edited) {
  return text.slice(0, before) + edited + text.slice(text.length - after);
}
