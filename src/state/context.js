import { createContext, useContext } from "react";

export const StoresContext = createContext(null);

/** @returns {ReturnType<typeof import("./index.js").createStores>} */
export function useStores() {
  return useContext(StoresContext);
}
