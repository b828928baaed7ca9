// What a stored record must look like to be used. docs/ARCHITECTURE.md
// describes the format; a change to it needs a new version and a migration.

import { LANGUAGES } from "../generator/index.js";

const FORMAT = 1;

export const INDENTS = [2, 4];
export const FONT_SIZES = { min: 12, max: 20 };
export const HISTORY_LIMITS = [50, 100, 200];

const text = (value) => typeof value === "string";
const flag = (value) => typeof value === "boolean";
const whole = (value) => Number.isSafeInteger(value) && value >= 0;
const time = (value) =>
  whole(value) && !Number.isNaN(new Date(value).getTime());
const oneOf = (values) => (value) => values.includes(value);
const orNull = (check) => (value) => value === null || check(value);
const isObject = (value) => typeof value === "object" && value !== null;
const having = (checks) => (value) =>
  isObject(value) &&
  Object.entries(checks).every(([name, check]) => check(value[name]));

const language = oneOf(Object.keys(LANGUAGES));
const options = having({
  nullable: flag,
  immutable: flag,
  kotlinPackage: orNull(text),
  freezedParts: flag,
});
const payloadRef = having({ id: text, chunks: whole, length: whole });
const source = {
  rootName: text,
  language,
  payload: (value) => payloadRef(value) && value.chunks <= 64,
};

const CHECKS = {
  settings: having({
    defaultLanguage: language,
    defaultRootName: text,
    indent: oneOf(INDENTS),
    fontSize: (value) =>
      whole(value) && value >= FONT_SIZES.min && value <= FONT_SIZES.max,
    historyLimit: oneOf(HISTORY_LIMITS),
    savedAt: time,
  }),
  draft: having({
    ...source,
    optionsByLanguage: (value) =>
      isObject(value) && Object.values(value).every(options),
    savedAt: time,
  }),
  history: having({
    ...source,
    options,
    preview: text,
    isBookmarked: flag,
    createdAt: time,
  }),
  snippets: having({
    ...source,
    options,
    name: text,
    preview: text,
    createdAt: time,
    updatedAt: time,
    lastUsedAt: orNull(time),
  }),
};

export function encodeRecord(record) {
  return JSON.stringify({ format: FORMAT, record });
}

/** Throws for a damaged record, and for one that a later release wrote. */
export function decodeRecord(kind, stored) {
  const { format, record } = JSON.parse(stored);
  if (format !== FORMAT || !CHECKS[kind](record)) {
    throw new Error(`Not a ${kind} record in format ${FORMAT}`);
  }
  return record;
}
