// Turns the place where the scanner stopped into a line, a column and a cause
// that a person can act on. It runs once for each error, off the hot path.

import {
  COLON,
  END,
  FIRST_KEY,
  ITEM,
  KEY,
  REST_OF_STRING,
  SEPARATOR,
  SHALLOWER,
  VALUE,
} from "./grammar.js";
import { TOO_DEEP } from "./limits.js";
import { findLineStarts } from "../text/lines.js";
import { hexCode } from "../text/unicode.js";

const LOOK_AHEAD = 24;
const INVISIBLE =
  /^[\x00-\x1f\x7f-\xa0\xad\u1680\u180e\u2000-\u200f\u2028-\u202f\u205f-\u206f\u3000\ufeff]/;
const FOREIGN_LITERALS = [
  [/^true\b/i, "true"],
  [/^false\b/i, "false"],
  [/^(?:null|none|nil|undefined|nan|[-+]?inf(?:inity)?)\b/i, "null"],
];

/**
 * @param {string} text
 * @param {{ offset: number, expects: number, brackets: number[], stringFault?: number }} cursor
 * @returns {Generator<void, import("./scanner.js").JsonError>}
 */
export function* diagnose(text, cursor) {
  const { message, offset = cursor.offset } = findCause(text, cursor);
  const starts = yield* findLineStarts(text.slice(0, offset));
  const line = starts.length;
  const skipsMark = line === 1 && text[0] === "\ufeff";
  const col = offset - starts[line - 1] + (skipsMark ? 0 : 1);
  return { message, line, col, offset };
}

function findCause(text, { offset, expects, brackets, stringFault }) {
  if (expects === SHALLOWER) return { message: TOO_DEEP };
  if (expects === REST_OF_STRING) return inString(text, offset, stringFault);

  const opening = brackets[brackets.length - 1];
  const closer = text[opening] === "{" ? "}" : "]";
  if (offset === text.length) {
    if (brackets.length === 0) return { message: "Expected a JSON value" };
    return { message: `Unclosed bracket: add ${closer}`, offset: opening };
  }

  if (text[offset] === closer && (expects === KEY || expects === ITEM)) {
    // Just after the comma, where Backspace removes it.
    const afterComma = text.lastIndexOf(",", offset) + 1;
    return { message: "Trailing comma", offset: afterComma };
  }

  const ahead = text.slice(offset, offset + LOOK_AHEAD);
  return {
    message:
      neverJson(ahead) ?? outOfPlace(ahead, text[offset - 1], expects, closer),
  };
}

function inString(text, quote, fault) {
  const character = text[fault];
  if (character === "\\" && fault + 1 < text.length) {
    const message =
      text[fault + 1] === "u"
        ? "Bad escape: \\u takes four hex digits"
        : "Bad escape: write a backslash as \\\\";
    return { message, offset: fault };
  }
  if (character === "\n" || character === "\r") {
    return {
      message: "Line break in a string: close it or write \\n",
      offset: fault,
    };
  }
  if (character === "\t") {
    return { message: "Tab in a string: write \\t", offset: fault };
  }
  if (character < " ") {
    return {
      message: `Control character in a string: write \\u${hexCode(character)}`,
      offset: fault,
    };
  }
  return { message: "Unclosed string", offset: quote };
}

/** Text that is wrong wherever it stands. */
function neverJson(ahead) {
  if (ahead.startsWith("```")) return "Markdown code fence: delete this line";
  if (/^(?:\/[/*]|#)/.test(ahead)) return "Comments are not allowed";
  if (/^['`]/.test(ahead)) return "Single quotes: use double quotes";
  if (/^[\u2018-\u201f«»]/.test(ahead))
    return "Curly quotes: use plain double quotes";
  if (ahead[0] === "\xa0") return "Non-breaking space: use a plain one";
  if (INVISIBLE.test(ahead)) {
    return `Invisible space or character (U+${hexCode(ahead)}): delete it`;
  }
  if (/^(?:\.\.\.|…)/.test(ahead)) return "Ellipsis: part of the JSON is cut";
  return null;
}

function outOfPlace(ahead, before, expects, closer) {
  const isCloser = ahead[0] === "}" || ahead[0] === "]";
  const afterValue = expects === SEPARATOR || expects === END;
  if (afterValue && /\d/.test(before) && /^[\w.+-]/.test(ahead)) {
    return "Bad number";
  }
  if (expects === END) {
    if (isCloser) return `Extra ${ahead[0]}`;
    return /^(?:,\s*)?(?:[[{"\d-]|true|false|null)/.test(ahead)
      ? "A second value (JSON Lines?): put them in one array"
      : "Unexpected text after the JSON";
  }
  if (expects === COLON) return "Missing colon after the key";
  if (isCloser && expects !== VALUE) return `Wrong bracket: expected ${closer}`;
  if (expects === SEPARATOR) {
    if (before === '"' && /^\w/.test(ahead)) {
      return 'Missing comma, or a " inside a string (write \\")';
    }
    return /^[[{"\w-]/.test(ahead) ? "Missing comma" : unexpected(ahead);
  }
  if (ahead[0] === "," && expects !== VALUE) return "Extra comma";
  if (expects === FIRST_KEY || expects === KEY) {
    return /^[[{:]/.test(ahead) ? "Missing key" : badKey(ahead);
  }
  return badValue(ahead);
}

function badKey(ahead) {
  return ahead.startsWith('\\"')
    ? "Escaped quote outside a string: remove the \\"
    : "Unquoted key: add double quotes";
}

function badValue(ahead) {
  for (const [pattern, literal] of FOREIGN_LITERALS) {
    const word = pattern.exec(ahead)?.[0];
    if (word) return `${word} is not JSON: write ${literal}`;
  }
  if (/^-?0\d/.test(ahead)) return "Bad number: leading zero";
  if (/^[\d.+-]/.test(ahead)) return "Bad number";
  if (/^[,\]}]/.test(ahead)) return "Missing value";
  if (ahead[0] === "<") return "HTML or XML, not JSON";
  if (/^[a-z]/i.test(ahead)) return "Unquoted text: add double quotes";
  return unexpected(ahead);
}

function unexpected(ahead) {
  return `Unexpected ${String.fromCodePoint(ahead.codePointAt(0))}`;
}
