// Builds slots and shapes straight from the scanner's tokens.

import {
  BEYOND_32_BITS,
  BEYOND_53_BITS,
  BEYOND_64_BITS,
  BOOLEAN,
  createShape,
  createSlot,
  FRACTION,
  LIST,
  NULL,
  NUMBER,
  OBJECT,
  STRING,
} from "./shapes.js";
import { scan } from "../json/scanner.js";

const ALWAYS_32_BIT_LENGTH = 9;
const INTEGER_BOUNDS = [
  [BEYOND_32_BITS, "2147483647", "-2147483648"],
  [BEYOND_53_BITS, "9007199254740992", "-9007199254740992"],
  [BEYOND_64_BITS, "9223372036854775807", "-9223372036854775808"],
];

/**
 * @param {string} text
 * @returns {Generator<void, { ok: true, root: import("./shapes.js").Shape, isList: boolean, leftOut: number } | { ok: false, error: object }>}
 *   `leftOut` counts the elements of a top-level array that are not objects.
 */
export function* inferShapes(text) {
  const top = createSlot();
  const outerSlots = [];
  const outerShapes = [];
  let depth = 0;
  let slot = top;
  let shape = null;
  let topLevelValues = 0;

  const result = yield* scan(text, {
    skipsRuns: true,
    open(isObject, start) {
      if (depth === 1) topLevelValues++;
      outerSlots[depth] = slot;
      outerShapes[depth++] = shape;
      if (isObject) {
        slot.seen |= OBJECT;
        shape = slot.shape ??= createShape(start);
        shape.count++;
      } else {
        slot.seen |= LIST;
        slot = slot.item ??= createSlot();
      }
    },
    close() {
      shape = outerShapes[--depth];
      slot = outerSlots[depth];
    },
    key(start, end) {
      let key = text.slice(start + 1, end - 1);
      if (key.includes("\\")) key = JSON.parse(text.slice(start, end));
      slot = shape.slots.get(key);
      if (slot === undefined) shape.slots.set(key, (slot = createSlot(key)));
      if (slot.lastObject !== shape.count) {
        slot.lastObject = shape.count;
        slot.present++;
      }
    },
    scalar(type, start, end) {
      if (depth === 1) topLevelValues++;
      if (type === "string") slot.seen |= STRING;
      else if (type === "fraction") slot.seen |= NUMBER | FRACTION;
      else if (type === "boolean") slot.seen |= BOOLEAN;
      else if (type === "null") slot.seen |= NULL;
      else if (end - start <= ALWAYS_32_BIT_LENGTH) slot.seen |= NUMBER;
      else slot.seen |= measureInteger(text.slice(start, end));
    },
  });
  if (!result.ok) return result;

  const root = (top.item ?? top).shape;
  if (!root) {
    const message = "Root must be an object or an array of objects";
    return { ok: false, error: { message } };
  }
  const isList = top.item !== null;
  const leftOut = isList ? topLevelValues - root.count : 0;
  return { ok: true, root, isList, leftOut };
}

/** Compares digits as text, which is exact at any size. */
function measureInteger(literal) {
  let seen = NUMBER;
  for (let i = 0; i < INTEGER_BOUNDS.length; i++) {
    const bound = INTEGER_BOUNDS[i][literal[0] === "-" ? 2 : 1];
    const longer = literal.length - bound.length;
    if (longer < 0 || (longer === 0 && literal <= bound)) break;
    seen |= INTEGER_BOUNDS[i][0];
  }
  return seen;
}
