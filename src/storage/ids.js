// 64 letters, so that every byte maps to one without bias.
const ALPHABET =
  "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789_-";
const ID_LENGTH = 21;

/** @param {(count: number) => Uint8Array} randomBytes */
export function createId(randomBytes) {
  const toLetter = (byte) => ALPHABET[byte % ALPHABET.length];
  return Array.from(randomBytes(ID_LENGTH), toLetter).join("");
}
