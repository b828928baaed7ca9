const ANDROID_READ_LIMIT = 2 * 1024 * 1024;

/**
 * AsyncStorage over a map. As on Android, text passes through UTF-8, and a value
 * of over 2 MB can be written but not read.
 */
export function createMemoryKeyValue(entries = []) {
  const store = {
    values: new Map(entries),
    /** Every key that was read. */
    reads: [],
    /** How many writes and removals were attempted. */
    writes: 0,
    /** The switch: given the number of a write, says whether it rejects. */
    failsWrite: () => false,

    getAllKeys: async () => [...store.values.keys()],

    async getItem(key) {
      store.reads.push(key);
      const value = store.values.get(key) ?? null;
      if (value && Buffer.byteLength(value) > ANDROID_READ_LIMIT) {
        throw new Error("Row too big to fit into CursorWindow");
      }
      return value;
    },

    async setItem(key, value) {
      attemptWrite();
      store.values.set(key, Buffer.from(value).toString());
    },

    async removeItem(key) {
      attemptWrite();
      store.values.delete(key);
    },
  };

  function attemptWrite() {
    if (store.failsWrite(store.writes++)) throw new Error("The disk is full");
  }

  return store;
}
