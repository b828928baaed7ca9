// An object keyed by ids is data, not a record: as a class it could not read
// the next response. Such objects become maps here.

import {
  createSlot,
  isCollection,
  isMixed,
  kindsOf,
  MAP,
  OBJECT,
} from "./shapes.js";
import { uniteSlots } from "./union.js";
import { BATCH } from "../text/slices.js";

const MIN_KEYS = 3;
const ID_PATTERNS = [
  /^-?\d+$/,
  /^\d{4}-(?:0[1-9]|1[0-2])(?:-[0-3]\d(?:[T ]\d\d:\d\d(?::\d\d(?:\.\d+)?)?(?:Z|[+-]\d\d(?::?\d\d)?)?)?)?$/,
  /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/i,
];

/**
 * Folds the id-keyed objects below `shape`, from the top down: the values of a
 * map share one path, so their own keys are judged together.
 *
 * @param {import("./shapes.js").Shape} shape
 */
export function* foldMaps(shape) {
  let steps = 0;
  for (const slot of shape.slots.values()) {
    if (slot.shape || slot.item) yield* foldSlot(slot);
    if (steps++ % BATCH === 0) yield;
  }
}

function* foldSlot(slot) {
  if (kindsOf(slot.seen) === OBJECT) {
    if (!(yield* isKeyedByIds(slot.shape))) return yield* foldMaps(slot.shape);
    slot.item = createSlot();
    yield* uniteSlots(slot.item, slot.shape.slots.values());
    slot.seen = (slot.seen & ~OBJECT) | MAP;
    slot.shape = null;
  }
  if (isCollection(slot)) yield* foldSlot(slot.item);
}

function* isKeyedByIds({ slots }) {
  if (slots.size < MIN_KEYS) return false;
  let pattern;
  let seen = 0;
  let steps = 0;
  for (const slot of slots.values()) {
    pattern ??= ID_PATTERNS.find((candidate) => candidate.test(slot.key));
    seen |= slot.seen;
    if (!pattern?.test(slot.key) || isMixed(seen)) return false;
    if (++steps % BATCH === 0) yield;
  }
  return true;
}
