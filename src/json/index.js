import { format } from "./format.js";
import { scan } from "./scanner.js";
import { runInSlices } from "../text/slices.js";

export { MAX_BYTES, TOO_LARGE } from "./limits.js";

/** @typedef {{ ok: false, error: import("./scanner.js").JsonError }} Failure */

/**
 * @param {string} text
 * @param {{ signal?: AbortSignal }} [options]
 * @returns {Promise<{ ok: true } | Failure>}
 */
export function validateJson(text, { signal } = {}) {
  return runInSlices(scan(text), signal);
}

/**
 * Changes the white space between tokens and nothing else.
 *
 * @param {string} text
 * @param {number} indent Spaces for each level; 0 minifies.
 * @param {object} [options]
 * @param {AbortSignal} [options.signal]
 * @param {number} [options.maxBytes] A larger result is refused.
 * @returns {Promise<{ ok: true, text: string } | Failure>}
 */
export function formatJson(text, indent, { signal, maxBytes = Infinity } = {}) {
  return runInSlices(format(text, indent, maxBytes), signal);
}
