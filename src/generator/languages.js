// The table of languages. A new one is a printer under targets/ and a row here.

import { dart } from "./targets/dart/index.js";
import { freezed } from "./targets/freezed.js";
import { kotlin } from "./targets/kotlin.js";
import { typescript } from "./targets/typescript.js";

/**
 * @typedef {object} GenOptions
 * @property {boolean} nullable
 * @property {boolean} immutable
 * @property {string | null} kotlinPackage
 * @property {boolean} freezedParts
 */

/**
 * @typedef {object} Target
 * @property {(rootName: string) => string} fileName
 * @property {(fileName: string) => string} [fileNote] Shown under the file name.
 * @property {Set<string>} keywords The keywords that it prints, for highlighting.
 * @property {(options: GenOptions) => import("./naming/assign.js").Vocabulary} vocabulary
 * @property {number} [maxFields] A class with more would not compile.
 * @property {(model: object, options: GenOptions) => string | null} [refusal] Any other reason that it cannot print this.
 * @property {(model: object, unit: string, options: GenOptions) => Generator<string | void>} print
 *   Yields lines; `unit` is one level of indentation. A bare yield only offers a pause.
 */

export const LANGUAGES = {
  dart: { label: "Dart", target: dart },
  freezed: { label: "Freezed", target: freezed },
  typescript: {
    label: "TypeScript",
    target: typescript,
    defaults: { immutable: false },
  },
  kotlin: { label: "Kotlin", target: kotlin },
};

/** @returns {GenOptions} */
export function defaultOptions(language) {
  return {
    nullable: true,
    immutable: true,
    kotlinPackage: "com.example.model",
    freezedParts: true,
    ...LANGUAGES[language].defaults,
  };
}
