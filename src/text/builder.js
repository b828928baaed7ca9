const PIECES_PER_JOIN = 1024;

/** Builds a long text from many pieces without one long join at the end. */
export function createTextBuilder() {
  let text = "";
  let pieces = [];

  function finish() {
    text += pieces.join("");
    pieces = [];
    return text;
  }

  function add(piece) {
    if (pieces.push(piece) === PIECES_PER_JOIN) finish();
  }

  return { add, finish };
}
