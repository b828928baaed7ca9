// Makes one shape of two, and of the shapes under their shared keys.
//
// A trial union is checked while it is made, and undone if it fails. Checking
// first would not do: in a tree each level can agree with the next while the
// first conflicts with the third.

import { isCollection, isMixed, kindsOf, OBJECT, survivor } from "./shapes.js";
import { BATCH } from "../text/slices.js";

/**
 * Adds everything seen in `others` to `slot`, whatever conflicts that makes.
 *
 * @param {import("./shapes.js").Slot} slot
 * @param {Iterable<import("./shapes.js").Slot>} others
 */
export function* uniteSlots(slot, others) {
  const union = { pending: [], undo: null, steps: 0 };
  for (const other of others) {
    addSlot(slot, other, union);
    if (union.pending.length > 0) yield* unitePending(union);
    if (++union.steps % BATCH === 0) yield;
  }
}

/**
 * Merges `other` into `shape` if they are a repeated shape: the keys of one are
 * all in the other and at least half of them, no field becomes mixed, and the
 * same holds for the objects under their shared keys.
 *
 * @returns {Generator<void, boolean>} False leaves both as they were.
 */
export function* uniteIfAlike(shape, other) {
  const union = { pending: [shape, other], undo: [], steps: 0 };
  if (yield* unitePending(union)) return true;
  while (union.undo.length > 0) {
    union.undo.pop()();
    if (++union.steps % BATCH === 0) yield;
  }
  return false;
}

function* unitePending(union) {
  const { pending, undo } = union;
  while (pending.length > 0) {
    const other = survivor(pending.pop());
    const shape = survivor(pending.pop());
    if (shape === other) continue;
    if (undo && !(yield* areAlike(shape, other, union))) return false;

    remember(shape, union);
    remember(other, union);
    other.mergedInto = shape;
    shape.count += other.count;
    shape.offset = Math.min(shape.offset, other.offset);
    for (const slot of other.slots.values()) {
      addKey(shape, slot, union);
      if (++union.steps % BATCH === 0) yield;
    }
  }
  return true;
}

function addKey(shape, other, union) {
  const { key } = other;
  const slot = shape.slots.get(key);
  if (slot) return addSlot(slot, other, union);
  shape.slots.set(key, other);
  union.undo?.push(() => shape.slots.delete(key));
}

function addSlot(slot, other, union) {
  remember(slot, union);
  slot.seen |= other.seen;
  slot.present += other.present;
  // What lies under a mixed slot is never typed, so it is left alone.
  if (isCollection(slot)) {
    if (slot.item && other.item) addSlot(slot.item, other.item, union);
    slot.item ??= other.item;
  } else if (kindsOf(slot.seen) === OBJECT) {
    if (slot.shape && other.shape) union.pending.push(slot.shape, other.shape);
    slot.shape ??= other.shape;
  }
}

function remember(record, { undo }) {
  if (!undo) return;
  const before = { ...record };
  undo.push(() => Object.assign(record, before));
}

function* areAlike(a, b, union) {
  const fewer = a.slots.size <= b.slots.size ? a.slots : b.slots;
  const more = fewer === a.slots ? b.slots : a.slots;
  if (fewer.size * 2 < more.size) return false;
  for (const slot of fewer.values()) {
    const namesake = more.get(slot.key);
    if (!namesake || conflict(slot, namesake)) return false;
    if (++union.steps % BATCH === 0) yield;
  }
  return true;
}

/** Whether either slot would lose its type in a union. */
function conflict(a, b) {
  if (kindsOf(a.seen) === 0 || kindsOf(b.seen) === 0) return false;
  if (isMixed(a.seen) && isMixed(b.seen)) return false;
  if (kindsOf(a.seen) !== kindsOf(b.seen)) return true;
  return isCollection(a) && conflict(a.item, b.item);
}
