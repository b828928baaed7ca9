// JSON text to model code, in two halves: `readModel` reads the payload, and
// `printModel` prints that for a language. An option change runs only the second.

import { foldMaps } from "./fold-maps.js";
import { inferShapes } from "./infer.js";
import { defaultOptions, LANGUAGES } from "./languages.js";
import { mergeShapes } from "./merge.js";
import { buildClasses } from "./model.js";
import { assignNames } from "./naming/assign.js";
import { rootClassName } from "./naming/identifiers.js";
import { createTextBuilder } from "../text/builder.js";
import { BATCH, runInSlices } from "../text/slices.js";

export { defaultOptions, LANGUAGES };
export { kotlinPackageError } from "./targets/kotlin.js";

/** @typedef {import("../json/index.js").Failure} Failure */
/** @typedef {{ classes: import("./model.js").ModelClass[], isList: boolean, leftOut: number }} Model */
/** @typedef {{ json: string, rootName?: string, signal?: AbortSignal }} ReadRequest */
/** @typedef {{ language?: string, indent?: 2 | 4, options?: Partial<import("./languages.js").GenOptions>, signal?: AbortSignal }} PrintRequest */
/** @typedef {{ ok: true, code: string, fileName: string, classCount: number }} Printed */

/**
 * @param {ReadRequest & PrintRequest} request
 * @returns {Promise<Printed | Failure>}
 */
export function generateModel(request) {
  return runInSlices(readAndPrint(request), request.signal);
}

/**
 * @param {ReadRequest} request
 * @returns {Promise<{ ok: true, model: Model } | Failure>}
 */
export function readModel(request) {
  return runInSlices(read(request), request.signal);
}

/**
 * @param {Model} model
 * @param {PrintRequest} request
 * @returns {Promise<Printed | Failure>}
 */
export function printModel(model, request) {
  return runInSlices(print(model, request), request.signal);
}

/** @returns {string | null} What is wrong with a root class name. */
export function rootNameError(name) {
  if (name === "") return "Enter a class name";
  if (!/^[A-Za-z]/.test(name)) return "Start with A–Z";
  if (!/^\w+$/.test(name)) return "Only A–Z, 0–9, _";
  return name.length > 50 ? "Max 50 characters" : null;
}

function* readAndPrint(request) {
  const result = yield* read(request);
  return result.ok ? yield* print(result.model, request) : result;
}

function* read({ json, rootName = "Root" }) {
  const nameError = rootNameError(rootName);
  if (nameError) return refuse(`Root name: ${nameError}`);

  const inferred = yield* inferShapes(json);
  if (!inferred.ok) return inferred;
  const { root, isList, leftOut } = inferred;
  yield* foldMaps(root);
  const merged = yield* mergeShapes(root, rootClassName(rootName));
  if (!merged) return refuse("Structure too large");
  const classes = yield* buildClasses(merged);
  return { ok: true, model: { classes, isList, leftOut } };
}

function* print(model, { language = "dart", indent = 2, options: chosen }) {
  const { target, label } = LANGUAGES[language] ?? {};
  if (!target) return refuse(`Unknown language: ${language}`);
  if (model.classes.some(({ fields }) => fields.length > target.maxFields)) {
    return refuse(
      `Structure too large: a ${label} class can have at most ${target.maxFields} fields`,
    );
  }
  const options = { ...defaultOptions(language), ...chosen };
  const refusal = target.refusal?.(model, options);
  if (refusal) return refuse(refusal);

  const classes = yield* assignNames(model.classes, target.vocabulary(options));
  const lines = target.print(
    { ...model, classes },
    " ".repeat(indent),
    options,
  );
  const code = createTextBuilder();
  let steps = 0;
  for (const line of lines) {
    if (line !== undefined) code.add(line + "\n");
    if (++steps % BATCH === 0) yield;
  }
  return {
    ok: true,
    code: code.finish(),
    fileName: target.fileName(classes[0].name),
    classCount: classes.length,
  };
}

function refuse(message) {
  return { ok: false, error: { message } };
}
