import { getRandomValues } from "expo-crypto";

// Not getRandomBytes, which falls back to Math.random in a debug build.
export const randomBytes = (count) => getRandomValues(new Uint8Array(count));
