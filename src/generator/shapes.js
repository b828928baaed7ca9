// What a payload looks like, with its values left out: one slot for each path
// through the document, and one shape for the objects seen in a slot.

export const NULL = 1;
export const BOOLEAN = 2;
export const STRING = 4;
export const NUMBER = 8;
export const LIST = 16;
export const OBJECT = 32;
/** Takes the place of OBJECT where the keys are ids. */
export const MAP = 64;

// Facts about the numbers seen, set together with NUMBER.
export const FRACTION = 128;
export const BEYOND_32_BITS = 256;
export const BEYOND_53_BITS = 512;
export const BEYOND_64_BITS = 1024;

/**
 * @typedef {object} Slot
 * @property {string} key Empty for the items of a list or a map.
 * @property {number} seen The flags above, for every value at this path.
 * @property {Slot | null} item The items of its lists, or the values of its maps.
 * @property {Shape | null} shape
 * @property {number} present For a key: how many objects had it.
 * @property {number} lastObject For a key: the last of them, so that a repeated key counts once.
 */

/**
 * @typedef {object} Shape
 * @property {Map<string, Slot>} slots By key, in document order.
 * @property {number} count How many objects it stands for.
 * @property {number} offset Where the first of them starts.
 * @property {Shape | null} mergedInto
 */

/** @returns {Slot} */
export function createSlot(key = "") {
  return { key, seen: 0, item: null, shape: null, present: 0, lastObject: 0 };
}

/** @returns {Shape} */
export function createShape(offset) {
  return { slots: new Map(), count: 0, offset, mergedInto: null };
}

/** The kinds of value among `seen`, nulls aside. */
export function kindsOf(seen) {
  return seen & (BOOLEAN | STRING | NUMBER | LIST | OBJECT | MAP);
}

export function isMixed(seen) {
  const kinds = kindsOf(seen);
  return (kinds & (kinds - 1)) !== 0;
}

/** Whether the slot holds only lists or only maps, so that its items get a type. */
export function isCollection(slot) {
  const kinds = kindsOf(slot.seen);
  return kinds === LIST || kinds === MAP;
}

/** The shape that stands for `shape` after every merge so far. */
export function survivor(shape) {
  let current = shape;
  while (current.mergedInto) current = current.mergedInto;
  return current;
}
