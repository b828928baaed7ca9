import { createStore, del, get, keys, set } from "idb-keyval";

import { clipboard } from "../src/device/clipboard.js";
import { picker } from "../src/device/picker.js";
import { randomBytes } from "../src/device/random.js";

// IndexedDB, because AsyncStorage on the web is limited to localStorage's 5 MB.
const database = createStore("bracewright", "values");

/** @type {import("../src/state/index.js").Services} */
export const browserServices = {
  clipboard,
  picker,
  randomBytes,
  keyValue: {
    getItem: async (key) => (await get(key, database)) ?? null,
    setItem: (key, value) => set(key, value, database),
    removeItem: (key) => del(key, database),
    getAllKeys: () => keys(database),
  },
  files: {
    sizeOf: ({ file }) => file.size,
    readBytes: async ({ file }) => new Uint8Array(await file.arrayBuffer()),
    writeTemporary: async (_name, text) =>
      URL.createObjectURL(new Blob([text])),
    // Object URLs end with the page.
    deleteTemporary: async () => {},
  },
  sharing: {
    isAvailable: async () => true,
    async share(href, download) {
      Object.assign(document.createElement("a"), { href, download }).click();
    },
  },
};
