// JSON texts, kept in chunks: Android writes a value of over about 2 MB without
// complaint and can never read it back.

import { safeCut } from "../text/unicode.js";

// A chunk is stored as a JSON string, which keeps NULs and lone surrogates
// intact through native code. At six bytes for an escape it still fits.
const CHUNK_LENGTH = 256 * 1024;

/** @typedef {{ id: string, chunks: number, length: number }} PayloadRef */

/** The keys of a payload's chunks. They start with the key of the record that owns it. */
export function chunkKeys(ownerKey, { id, chunks }) {
  return Array.from({ length: chunks }, (_, n) => `${ownerKey}/${id}/${n}`);
}

/** The reference that `text` will have once it is written under `id`, and its chunks. */
export function splitPayload(id, text) {
  const pieces = [];
  for (let start = 0; start < text.length;) {
    const end = safeCut(text, start + CHUNK_LENGTH);
    pieces.push(text.slice(start, end));
    start = end;
  }
  return { ref: { id, chunks: pieces.length, length: text.length }, pieces };
}

export async function writePayload(keyValue, ownerKey, { ref, pieces }) {
  for (const [n, key] of chunkKeys(ownerKey, ref).entries()) {
    await keyValue.setItem(key, JSON.stringify(pieces[n]));
  }
}

/** Rejects unless the whole text comes back. */
export async function readPayload(keyValue, ownerKey, ref) {
  let text = "";
  for (const key of chunkKeys(ownerKey, ref)) {
    const piece = JSON.parse(await keyValue.getItem(key));
    if (typeof piece !== "string") throw new Error(`${key} is missing`);
    text += piece;
  }
  if (text.length !== ref.length) throw new Error(`${ownerKey} is damaged`);
  return text;
}
