// Measuring, cutting and spelling out JavaScript's UTF-16 strings.

/** Whether `text` takes more than `limit` bytes as UTF-8. */
export function exceedsBytes(text, limit) {
  // A UTF-16 unit takes one to three bytes, so most texts need no encoding.
  if (text.length > limit) return true;
  if (text.length * 3 <= limit) return false;
  return new TextEncoder().encode(text).length > limit;
}

/** The offset at or just before `offset` where a cut splits no surrogate pair. */
export function safeCut(text, offset) {
  if (offset >= text.length) return text.length;
  return text.codePointAt(offset - 1) > 0xffff ? offset - 1 : offset;
}

/** The first UTF-16 unit of `text` as four hex digits. */
export function hexCode(text) {
  return text.charCodeAt(0).toString(16).toUpperCase().padStart(4, "0");
}
