// From a JSON key to the name that it wants, in ASCII and knowing no target.

import transliterate from "@sindresorhus/transliterate";
import { camelCase, kebabCase, pascalCase, snakeCase } from "change-case";

import { singular } from "./singular.js";

// A class name is also a file name on the JVM, where 255 bytes is the limit.
const MAX_NAME_LENGTH = 120;

// An acronym's plural (URLs), an acronym (the HTML of HTMLBody), or a plain word.
const WORD =
  /[A-Z]?[a-z\d]+|[A-Z]{2,}s(?![a-z])|[A-Z]+(?![a-z])(?:\d[a-z\d]*)?/g;

const SNAKE_CASE = /^[a-z\d]+(?:_[a-z\d]+)*$/;
const PLAIN_ASCII = /^[ -&(-~]*$/;

// Without `locale: false` a Turkish phone would write userİd.
const CASING = { locale: false, mergeAmbiguousCharacters: true, split: words };
const ITEM_CASING = { ...CASING, split: singularWords };

const asciiByCharacter = new Map();

/** @param {string} key */
export function propertyName(key) {
  const name = camelCase(key, CASING);
  return startsWithLetter(name) ? name : `field${name}`;
}

/**
 * @param {string} key
 * @param {boolean} isItem The objects are the items of a list or a map.
 */
export function className(key, isItem) {
  const name = pascalCase(key, isItem ? ITEM_CASING : CASING);
  return startsWithLetter(name) ? name : `Field${name}`;
}

/** @param {string} typed A valid root name. */
export function rootClassName(typed) {
  return /^[A-Z][A-Za-z\d]*$/.test(typed) ? typed : className(typed, false);
}

export const snakeName = (name) => snakeCase(name, CASING);
export const kebabName = (name) => kebabCase(name, CASING);

function startsWithLetter(name) {
  return name >= "A";
}

function words(key) {
  const start = key.slice(0, MAX_NAME_LENGTH);
  if (SNAKE_CASE.test(start)) return start.split("_");
  return (PLAIN_ASCII.test(start) ? start : toAscii(start)).match(WORD) ?? [];
}

function singularWords(key) {
  const all = words(key);
  if (all.length > 0) all.push(singular(all.pop()));
  return all;
}

function toAscii(text) {
  const composed = text.normalize("NFKC").replace(/['’ʼ]/g, "");
  // Ж becomes Zh, which inside capitals would start a new word.
  const cased =
    composed === composed.toUpperCase() && /[^\x00-\x7f]/.test(composed)
      ? composed.toLowerCase()
      : composed;
  return cased.replace(/[\x80-\u2fff]/g, asciiFor).slice(0, MAX_NAME_LENGTH);
}

// One character at a time and remembered: transliterate tries two thousand
// alternatives at each position, and would spell out symbols (♥ as "love").
function asciiFor(character) {
  if (!asciiByCharacter.has(character)) {
    const isLetter = /[\p{L}\p{M}]/u.test(character);
    asciiByCharacter.set(character, isLetter ? transliterate(character) : " ");
  }
  return asciiByCharacter.get(character);
}
