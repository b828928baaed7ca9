// The draft and the settings: a collection of which the newest record counts.
// When that one cannot be read, saving starts another beside it, so the app
// goes on working and the damaged one is never overwritten.

import { createQueue } from "./queue.js";

/** @param {ReturnType<typeof import("./collection.js").createCollection>} collection */
export function createSingle(collection) {
  const inTurn = createQueue();
  let id = null;
  let storedJson;
  let lastSavedAt = 0;

  return {
    /** @returns {Promise<{ value?: object, isUnreadable: boolean }>} */
    async load(allKeys) {
      const unreadable = await collection.load(allKeys);
      const [newest] = collection.list().sort((a, b) => b.savedAt - a.savedAt);
      if (!newest) return { isUnreadable: unreadable > 0 };

      const { id: newestId, payload, savedAt, ...value } = newest;
      lastSavedAt = savedAt;
      try {
        if (payload) value.json = await collection.readJson(newestId);
      } catch {
        return { isUnreadable: true };
      }
      id = newestId;
      storedJson = value.json;
      return { value, isUnreadable: false };
    },

    /**
     * Hands `keep` each record that a newer one was started beside and that can
     * be read again, and removes it once it is kept.
     */
    async recover(keep) {
      if (id === null) return;
      for (const record of collection.list().filter((each) => each.id !== id)) {
        const json = await collection.readJson(record.id).catch(() => null);
        if (json !== null && (await keep({ ...record, json }))) {
          await collection.remove(record.id).catch(() => {});
        }
      }
    },

    save: ({ json, ...value }) =>
      inTurn(async () => {
        // Always later than the last, even if the clock was set back.
        lastSavedAt = Math.max(Date.now(), lastSavedAt + 1);
        const fields = { ...value, savedAt: lastSavedAt };
        if (id === null) ({ id } = await collection.add(fields, json));
        else
          await collection.update(
            id,
            fields,
            json === storedJson ? undefined : json,
          );
        storedJson = json;
      }),
  };
}
