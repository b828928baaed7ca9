// What the printers have in common.

import { hexCode } from "../../text/unicode.js";
import { innermost } from "../model.js";

const SHORT_ESCAPES = { "\\": "\\\\", "\n": "\\n", "\r": "\\r", "\t": "\\t" };

/** A set of the white-space-separated words in `text`. */
export function wordSet(text) {
  return new Set(text.trim().split(/\s+/));
}

/**
 * Makes a function that writes any text as a string literal in which nothing
 * is code or invisible: controls, direction marks and unpaired surrogates
 * become `\uXXXX`.
 *
 * @param {string} quote
 * @param {string} [special] Other characters that take a backslash.
 */
export function createQuoter(quote, special = "") {
  const risky = `\\\\${quote}${special}\\x00-\\x1f\\x7f-\\xa0\\xad\\u061c\\u180e\\u200b-\\u200f\\u2028-\\u202f\\u2060-\\u206f\\ud800-\\udfff\\ufeff\\ufff9-\\uffff`;
  const plain = new RegExp(`^[^${risky}]*$`);
  const escapable = new RegExp(
    `[\\ud800-\\udbff][\\udc00-\\udfff]|[${risky}]`,
    "g",
  );

  function escape(match) {
    if (match.length === 2) return match;
    if (match === quote || match === special) return `\\${match}`;
    return SHORT_ESCAPES[match] ?? `\\u${hexCode(match)}`;
  }

  return (text) =>
    quote + (plain.test(text) ? text : text.replace(escapable, escape)) + quote;
}

/** The end-of-line comment of a field whose values conflict, or "". */
export function mixedComment(type) {
  return innermost(type).mixed ? " // mixed types" : "";
}

/**
 * The comment that heads the code for a top-level array.
 *
 * @param {{ classes: { name: string }[], isList: boolean, leftOut: number }} model
 * @param {(root: string, skipsSome: boolean) => string[]} reading The lines that read such a list.
 */
export function* listNote({ classes, isList, leftOut }, reading) {
  if (!isList) return;
  if (leftOut === 1) yield "// 1 element is not an object and was left out.";
  if (leftOut > 1) {
    yield `// ${leftOut} elements are not objects and were left out.`;
  }
  yield `// The JSON is a list of ${classes[0].name}. Read it with:`;
  for (const line of reading(classes[0].name, leftOut > 0)) yield `// ${line}`;
  yield "";
}
