// Colours one line of generated code. None of its tokens spans lines, so only
// the lines on screen are ever looked at.

const TOKEN =
  /\/\/.*|'(?:[^'\\]|\\.)*'?|"(?:[^"\\]|\\.)*"?|@\w+|[A-Za-z_$][\w$]*|\d[\w.]*/g;
const TYPE =
  /^[_$]*[A-Z]|^(?:int|double|num|bool|dynamic|string|number|boolean|unknown)$/;

/**
 * @param {string} line
 * @param {Set<string>} keywords
 * @returns {{ text: string, kind?: string }[]} Spans that add up to the line; `kind` names a syntax colour.
 */
export function highlight(line, keywords) {
  const spans = [];
  let plainFrom = 0;
  for (const { 0: text, index } of line.matchAll(TOKEN)) {
    const end = index + text.length;
    const kind = kindOf(text, line.slice(end, end + 2), keywords);
    if (!kind) continue;
    if (index > plainFrom) spans.push({ text: line.slice(plainFrom, index) });
    spans.push({ text, kind });
    plainFrom = end;
  }
  if (plainFrom < line.length) spans.push({ text: line.slice(plainFrom) });
  return spans;
}

function kindOf(token, following, keywords) {
  const first = token[0];
  if (first === "/") return "comment";
  if (first === "'" || first === '"') return "string";
  if (first === "@") return "annotation";
  if (first >= "0" && first <= "9") return "number";
  // A property may be named like a keyword.
  if (following[0] === ":" || following === "?:") return undefined;
  if (keywords.has(token)) return "keyword";
  if (TYPE.test(token)) return "type";
  return following[0] === "(" ? "function" : undefined;
}
