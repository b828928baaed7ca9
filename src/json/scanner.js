// The one RFC 8259 scanner, behind validation, formatting and inference. It
// reads the text once, builds no values and tells a visitor what it passes.
// `JSON.parse` cannot stand in for it: see docs/DECISIONS.md.
//
// Character codes are written as literals because Hermes turns a switch over
// literals into a jump table, and looks a named constant up on every use.

import { diagnose } from "./diagnose.js";
import * as grammar from "./grammar.js";
import { MAX_BYTES, MAX_DEPTH, TOO_LARGE } from "./limits.js";
import { endOfRun } from "./run.js";
import { createStringReader, UNFINISHED } from "./string-reader.js";
import { exceedsBytes } from "../text/unicode.js";

const CHARACTERS_PER_STEP = 8192;

// The items after a number that add nothing to its type: short integers, and
// after a fraction, fractions too. One native call checks hundreds of them.
const INTEGER_RUN = /(?:,[ \t\r\n]*-?(?:[1-9]\d{0,8}|0)(?![\d.eE])){0,512}/y;
const FRACTION_RUN =
  /(?:,[ \t\r\n]*-?(?:[1-9]\d{0,14}|0)(?:\.\d+|)(?![\d.eE])){0,512}/y;

/**
 * @typedef {object} Visitor Offsets span a token, quotes included.
 * @property {(isObject: boolean, start: number) => void} open
 * @property {(isObject: boolean) => void} close
 * @property {(start: number, end: number) => void} key
 * @property {(type: ScalarType, start: number, end: number) => void} scalar
 * @property {boolean} [skipsRuns] In a nested array, it need not hear of numbers that add nothing to the type of the one before.
 */

/** @typedef {"string" | "integer" | "fraction" | "boolean" | "null"} ScalarType */
/** @typedef {{ message: string, line?: number, col?: number, offset?: number }} JsonError */

const ignore = () => {};
const NO_VISITOR = {
  open: ignore,
  close: ignore,
  key: ignore,
  scalar: ignore,
  skipsRuns: true,
};

/**
 * @param {string} text
 * @param {Visitor} [visitor]
 * @returns {Generator<void, { ok: true } | { ok: false, error: JsonError }>}
 */
export function* scan(text, visitor = NO_VISITOR) {
  if (exceedsBytes(text, MAX_BYTES)) {
    return { ok: false, error: { message: TOO_LARGE } };
  }
  const cursor = {
    offset: text.charCodeAt(0) === 0xfeff ? 1 : 0,
    expects: grammar.VALUE,
    brackets: [],
    readString: createStringReader(text),
  };
  while (cursor.offset < text.length && step(text, cursor, visitor)) yield;

  if (cursor.offset === text.length && cursor.expects === grammar.END) {
    return { ok: true };
  }
  return { ok: false, error: yield* diagnose(text, cursor) };
}

/** Advances the cursor a few thousand characters. False leaves it at the token at fault. */
function step(text, cursor, { open, close, key, scalar, skipsRuns }) {
  const { VALUE, FIRST_ITEM, ITEM, FIRST_KEY, KEY, COLON, SEPARATOR, END } =
    grammar;
  const { brackets, readString } = cursor;
  let { offset, expects } = cursor;
  const limit = Math.min(text.length, offset + CHARACTERS_PER_STEP);
  let inObject = isInObject(text, brackets);
  let afterValue = brackets.length === 0 ? END : SEPARATOR;
  let paused = false;

  tokens: while (offset < limit) {
    const code = text.charCodeAt(offset);
    let end = offset + 1;
    switch (code) {
      case 0x20:
      case 0x0a:
      case 0x0d:
      case 0x09:
        break;

      case 0x22 /* " */:
        if (expects > KEY) break tokens;
        end = readString(offset);
        if (end <= 0) {
          if (end === UNFINISHED) paused = true;
          else {
            cursor.stringFault = -end;
            expects = grammar.REST_OF_STRING;
          }
          break tokens;
        }
        if (expects > ITEM) {
          key(offset, end);
          expects = COLON;
        } else {
          scalar("string", offset, end);
          expects = afterValue;
        }
        break;

      case 0x3a /* : */:
        if (expects !== COLON) break tokens;
        expects = VALUE;
        break;

      case 0x2c /* , */:
        if (expects !== SEPARATOR) break tokens;
        expects = inObject ? KEY : ITEM;
        break;

      case 0x7b /* { */:
      case 0x5b /* [ */:
        if (expects > ITEM) break tokens;
        if (brackets.length === MAX_DEPTH) {
          expects = grammar.SHALLOWER;
          break tokens;
        }
        brackets.push(offset);
        inObject = code === 0x7b;
        open(inObject, offset);
        expects = inObject ? FIRST_KEY : FIRST_ITEM;
        afterValue = SEPARATOR;
        break;

      case 0x7d /* } */:
      case 0x5d /* ] */:
        if (inObject !== (code === 0x7d)) break tokens;
        if (
          expects !== SEPARATOR &&
          expects !== FIRST_KEY &&
          expects !== FIRST_ITEM
        ) {
          break tokens;
        }
        close(inObject);
        brackets.pop();
        inObject = isInObject(text, brackets);
        expects = brackets.length === 0 ? END : SEPARATOR;
        break;

      case 0x74 /* t */:
      case 0x66 /* f */:
      case 0x6e /* n */: {
        const word = code === 0x74 ? "true" : code === 0x66 ? "false" : "null";
        if (expects > ITEM || !text.startsWith(word, offset)) break tokens;
        end = offset + word.length;
        scalar(code === 0x6e ? "null" : "boolean", offset, end);
        expects = afterValue;
        break;
      }

      default:
        if (expects > ITEM) break tokens;
        end = readNumber(
          text,
          offset,
          scalar,
          skipsRuns && !inObject && brackets.length > 1,
        );
        if (end === -1) break tokens;
        expects = afterValue;
    }
    offset = end;
  }

  cursor.offset = offset;
  cursor.expects = expects;
  return paused || offset >= limit;
}

function isInObject(text, brackets) {
  return brackets.length > 0 && text[brackets[brackets.length - 1]] === "{";
}

/** Reports the number at `start`. Returns its end, or the end of its run; or -1. */
function readNumber(text, start, scalar, skipsRun) {
  const digits = text[start] === "-" ? start + 1 : start;
  let end = skipDigits(text, digits);
  if (end === -1 || (end > digits + 1 && text[digits] === "0")) return -1;

  let type = "integer";
  let code = text.charCodeAt(end);
  if (code === 0x2e /* . */) {
    type = "fraction";
    end = skipDigits(text, end + 1);
    if (end === -1) return -1;
    code = text.charCodeAt(end);
  }
  if (code === 0x65 /* e */ || code === 0x45 /* E */) {
    type = "fraction";
    const signed = text[end + 1] === "+" || text[end + 1] === "-";
    end = skipDigits(text, end + (signed ? 2 : 1));
    if (end === -1) return -1;
  }
  scalar(type, start, end);
  if (!skipsRun || code !== 0x2c /* , */) return end;
  return endOfRun(type === "integer" ? INTEGER_RUN : FRACTION_RUN, text, end);
}

/** The end of the digits at `start`, or -1 when there is none. */
function skipDigits(text, start) {
  let end = start;
  let code = text.charCodeAt(end);
  while (code >= 0x30 && code <= 0x39) code = text.charCodeAt(++end);
  return end === start ? -1 : end;
}
