// Prettify and Minify. Tokens are copied as they were written, so only the
// white space between them can change.

import { MAX_DEPTH } from "./limits.js";
import { scan } from "./scanner.js";
import { createTextBuilder } from "../text/builder.js";
import { exceedsBytes } from "../text/unicode.js";

/**
 * @param {string} text
 * @param {number} indent Spaces for each level; 0 minifies.
 * @param {number} maxBytes
 */
export function* format(text, indent, maxBytes) {
  const colon = indent === 0 ? ":" : ": ";
  const breaks = Array.from({ length: MAX_DEPTH + 1 }, (_, level) =>
    indent === 0 ? "" : `\n${" ".repeat(level * indent)}`,
  );
  const separators = breaks.map((lineBreak) => `,${lineBreak}`);

  const { add, finish } = createTextBuilder();
  let length = 0;
  let depth = 0;
  let gap = "";
  let isEmpty = false;

  function write(token) {
    // Deep nesting can multiply the size by sixty; keep none of the excess.
    if (length <= maxBytes) add(gap + token);
    length += gap.length + token.length;
    gap = separators[depth];
    isEmpty = false;
  }

  const result = yield* scan(text, {
    open(isObject) {
      write(isObject ? "{" : "[");
      gap = breaks[++depth];
      isEmpty = true;
    },
    close(isObject) {
      depth--;
      gap = isEmpty ? "" : breaks[depth];
      write(isObject ? "}" : "]");
    },
    key(start, end) {
      write(text.slice(start, end));
      gap = colon;
    },
    scalar(_type, start, end) {
      write(text.slice(start, end));
    },
  });
  if (!result.ok) return result;

  const output = finish();
  if (exceedsBytes(output, maxBytes)) {
    const megabytes = maxBytes / (1024 * 1024);
    const message = `Left as it is: prettified, it would pass ${megabytes} MB`;
    return { ok: false, error: { message, isResultTooLarge: true } };
  }
  return { ok: true, text: output };
}
