// Turns merged shapes into the classes, fields and types that every target
// prints from.

import { propertyName } from "./naming/identifiers.js";
import {
  BEYOND_32_BITS,
  BEYOND_53_BITS,
  BEYOND_64_BITS,
  BOOLEAN,
  FRACTION,
  isMixed,
  kindsOf,
  LIST,
  MAP,
  NULL,
  NUMBER,
  OBJECT,
  STRING,
  survivor,
} from "./shapes.js";
import { BATCH } from "../text/slices.js";

/**
 * @typedef {object} TypeRef
 * @property {"string" | "int" | "long" | "bigint" | "double" | "bool" | "dynamic" | "object" | "list" | "map"} kind
 * @property {boolean} nullable A null was seen.
 * @property {TypeRef} [item] Of a list or a map.
 * @property {number} [ref] Of an object: the index of its class.
 * @property {boolean} [mixed] Of a dynamic: values of different kinds were seen.
 * @property {boolean} [inexact] Of a number: an integer beyond 2^53 was seen.
 */

/**
 * @typedef {object} Field
 * @property {string} key
 * @property {string} name In camelCase; not yet unique, or legal in any target.
 * @property {TypeRef} type
 * @property {boolean} optional The key was sometimes missing.
 * @property {boolean} recursive It can be absent, and through it the class would contain itself.
 */

/** @typedef {{ name: string, fields: Field[] }} ModelClass */

/** @returns {Generator<void, ModelClass[]>} */
export function* buildClasses(merged) {
  const refs = new Map(merged.map(({ shape }, index) => [shape, index]));
  const scalarTypes = [];

  function typeOf({ seen, item, shape }) {
    const nullable = (seen & NULL) !== 0;
    switch (kindsOf(seen)) {
      case OBJECT:
        return { kind: "object", nullable, ref: refs.get(survivor(shape)) };
      case LIST:
        return { kind: "list", nullable, item: typeOf(item) };
      case MAP:
        return { kind: "map", nullable, item: typeOf(item) };
      default:
        return (scalarTypes[seen] ??= { ...scalarType(seen), nullable });
    }
  }

  const classes = [];
  let steps = 0;
  for (const { shape, name } of merged) {
    const fields = [];
    for (const slot of shape.slots.values()) {
      fields.push({
        key: slot.key,
        name: propertyName(slot.key),
        type: typeOf(slot),
        optional: slot.present < shape.count,
        recursive: false,
      });
      if (++steps % BATCH === 0) yield;
    }
    classes.push({ name, fields });
  }
  yield* markRecursion(classes);
  return classes;
}

/** Whether the sample has the field null or missing somewhere. */
export function canBeAbsent(field) {
  return field.optional || field.type.nullable;
}

/** Whether any field of any class passes `test`. */
export function someField(classes, test) {
  return classes.some(({ fields }) => fields.some(test));
}

/** The type inside all of its lists and maps. */
export function innermost(type) {
  return type.item ? innermost(type.item) : type;
}

function scalarType(seen) {
  switch (kindsOf(seen)) {
    case STRING:
      return { kind: "string" };
    case BOOLEAN:
      return { kind: "bool" };
    case NUMBER:
      return { kind: numberKind(seen), inexact: (seen & BEYOND_53_BITS) !== 0 };
    default:
      return { kind: "dynamic", mixed: isMixed(seen) };
  }
}

function numberKind(seen) {
  if (seen & FRACTION) return "double";
  if (seen & BEYOND_64_BITS) return "bigint";
  return seen & BEYOND_32_BITS ? "long" : "int";
}

// Only direct containment counts: a list or a map can end a cycle by being empty.
function* markRecursion(classes) {
  const links = [];
  for (const { fields } of classes) {
    links.push(fields.filter(({ type }) => type.kind === "object"));
    yield;
  }
  const containers = classes.map(() => new Set());
  links.forEach((fields, owner) => {
    for (const { type } of fields) containers[type.ref].add(owner);
  });

  for (const [owner, fields] of links.entries()) {
    if (!fields.some(canBeAbsent)) continue;
    const leadBack = new Set([owner]);
    for (const ref of leadBack) {
      for (const container of containers[ref]) leadBack.add(container);
    }
    for (const field of fields) {
      field.recursive = canBeAbsent(field) && leadBack.has(field.type.ref);
    }
    yield;
  }
}
