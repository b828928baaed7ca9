// What the scanner can be waiting for. The diagnosis of an error reads these
// too, since the same character is a different mistake in each.

/** After a colon, or at the start of the text. */
export const VALUE = 0;
/** After `[`: a value or `]`. */
export const FIRST_ITEM = 1;
/** After a comma in an array. */
export const ITEM = 2;
/** After `{`: a key or `}`. */
export const FIRST_KEY = 3;
/** After a comma in an object. */
export const KEY = 4;
export const COLON = 5;
/** After a value inside an object or array: a comma or the closing bracket. */
export const SEPARATOR = 6;
/** After the top-level value: only white space. */
export const END = 7;
/** The scanner stopped inside a string. */
export const REST_OF_STRING = 8;
/** The scanner stopped at a bracket that would pass the nesting limit. */
export const SHALLOWER = 9;
