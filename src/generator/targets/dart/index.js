// Dart standard classes: one file with no imports, for Dart 3.0 and later.

import { printClass } from "./class.js";
import { dartFileName, MAX_PARAMETERS, readingOfList } from "./types.js";
import { printWideClass } from "./wide-class.js";
import { HIGHLIGHTED, RESERVED_WORDS, TYPE_NAMES } from "./words.js";
import { listNote } from "../common.js";

/** @type {import("../../languages.js").Target} */
export const dart = {
  fileName: dartFileName,
  keywords: HIGHLIGHTED,
  vocabulary: () => ({
    isTypeName: (name) => TYPE_NAMES.has(name),
    reservedWords: RESERVED_WORDS,
    reservedSuffix: "$",
  }),
  *print(model, unit, options) {
    const { classes } = model;
    const style = { classes, unit, options };
    yield* listNote(model, readingOfList);
    for (const each of classes) {
      if (each !== classes[0]) yield "";
      const isWide = each.fields.length > MAX_PARAMETERS;
      yield* (isWide ? printWideClass : printClass)(each, style);
    }
  },
};
