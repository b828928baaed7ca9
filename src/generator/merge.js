// Decides which shapes are one class: those that would get the same name and
// are a repeated shape.

import { className } from "./naming/identifiers.js";
import { isCollection, kindsOf, OBJECT, survivor } from "./shapes.js";
import { uniteIfAlike } from "./union.js";
import { BATCH } from "../text/slices.js";

const MAX_CLASSES = 500;

/**
 * @param {import("./shapes.js").Shape} root
 * @param {string} rootName In PascalCase.
 * @returns {Generator<void, { shape: import("./shapes.js").Shape, name: string }[] | null>}
 *   The classes in document order, or null as soon as there are too many.
 */
export function* mergeShapes(root, rootName) {
  const visited = new Set();
  const namesakes = new Map();
  let classes = [];
  let steps = 0;

  function* place(shape, name) {
    if (!namesakes.has(name)) namesakes.set(name, []);
    const known = namesakes.get(name);
    const own = survivor(shape);
    if (known.some((each) => survivor(each.shape) === own)) return;

    const [firstKey] = own.slots.keys();
    for (const each of known) {
      // If the keys of one are all in the other, so is its first: this rules most out at once.
      const overlaps =
        each.firstKey === firstKey ||
        own.slots.has(each.firstKey) ||
        survivor(each.shape).slots.has(firstKey);
      if (overlaps && (yield* uniteIfAlike(each.shape, own))) return;
      if (++steps % BATCH === 0) yield;
    }
    known.push({ shape, firstKey });
    if (classes.push({ shape, name }) > MAX_CLASSES) dropMerged();
  }

  // Merging two parents can make one class of two that were placed apart.
  function dropMerged() {
    const names = new Map(classes.map((c) => [survivor(c.shape), c.name]));
    classes = Array.from(names, ([shape, name]) => ({ shape, name }));
  }

  function* visit(shape, name) {
    visited.add(shape);
    yield* place(shape, name);
    for (const slot of shape.slots.values()) {
      if (classes.length > MAX_CLASSES) return;

      const child = (slot.shape || slot.item) && innermostShape(slot);
      if (child && !visited.has(child)) {
        yield* visit(child, className(slot.key, isCollection(slot)));
      }
      if (++steps % BATCH === 0) yield;
    }
  }

  yield* visit(root, rootName);
  dropMerged();
  if (classes.length > MAX_CLASSES) return null;
  return classes.sort((a, b) => a.shape.offset - b.shape.offset);
}

function innermostShape(slot) {
  if (isCollection(slot)) return innermostShape(slot.item);
  return kindsOf(slot.seen) === OBJECT ? slot.shape : null;
}
