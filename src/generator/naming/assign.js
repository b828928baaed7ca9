// Gives every class and field a name that is legal and unique in one target.
// The target brings only its words.

import { BATCH } from "../../text/slices.js";

/**
 * @typedef {object} Vocabulary
 * @property {(name: string) => boolean} isTypeName A class of this name would hide a type that its user needs.
 * @property {Set<string>} [reservedWords] No property may be named so. A target that renames no key has none.
 * @property {string} [reservedSuffix]
 * @property {(name: string) => string} [clashKey] Properties with the same result cannot share a class.
 */

const itself = (name) => name;

/**
 * @param {import("../model.js").ModelClass[]} classes
 * @param {Vocabulary} vocabulary
 * @returns {Generator<void, import("../model.js").ModelClass[]>}
 */
export function* assignNames(classes, vocabulary) {
  const { isTypeName, reservedWords, reservedSuffix, clashKey } = vocabulary;
  const legalise = (name) =>
    reservedWords.has(name) ? name + reservedSuffix : name;

  const wanted = [];
  for (const { name, fields } of classes) {
    wanted.push({
      name: isTypeName(name) ? `${name}Model` : name,
      fields: reservedWords
        ? yield* makeUnique(fields, legalise, clashKey)
        : fields,
    });
  }
  return yield* makeUnique(wanted, itself);
}

// Three rounds, so that a key that already is its name keeps it, and a number
// never takes a name that a later key has by itself.
function* makeUnique(entries, legalise, clashKey = itself) {
  const named = entries.slice();
  const taken = new Set();
  const nextNumber = new Map();

  function claim(index, name) {
    const before = taken.size;
    if (taken.add(clashKey(name)).size === before) return false;
    if (name !== named[index].name) named[index] = { ...named[index], name };
    return true;
  }

  const rounds = [
    ({ key, name }, index) => key === legalise(name) && claim(index, key),
    ({ name }, index) => claim(index, legalise(name)),
    ({ name }, index) => {
      let number = nextNumber.get(name) ?? 2;
      while (!claim(index, name + number)) number++;
      return nextNumber.set(name, number + 1);
    },
  ];
  const isDone = new Uint8Array(entries.length);
  for (const round of rounds) {
    for (let index = 0; index < entries.length; index++) {
      if (!isDone[index] && round(entries[index], index)) isDone[index] = 1;
      if (index % BATCH === BATCH - 1) yield;
    }
  }
  yield;
  return named;
}
