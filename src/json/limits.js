export const MAX_BYTES = 2 * 1024 * 1024;
export const TOO_LARGE = "Payload too large (max 2 MB)";

/** The outermost object or array is level 1. */
export const MAX_DEPTH = 32;
export const TOO_DEEP = `Nested deeper than ${MAX_DEPTH} levels`;
