// The records of one kind. Each is a small value under its own key, and that
// one write commits a change: new chunks go before it, and what it no longer
// refers to is removed after it. So a kill or a failure at any step leaves the
// record whole, as it was or as it was meant to be.

import { decodeRecord, encodeRecord } from "./format.js";
import {
  chunkKeys,
  readPayload,
  splitPayload,
  writePayload,
} from "./payloads.js";

/**
 * @param {"settings" | "draft" | "history" | "snippets"} kind
 * @param {object} dependencies
 * @param {import("./index.js").KeyValueStore} dependencies.keyValue
 * @param {() => string} dependencies.newId
 * @param {ReturnType<typeof import("./queue.js").createQueue>} dependencies.inTurn
 */
export function createCollection(kind, { keyValue, newId, inTurn }) {
  const records = new Map();
  const keyOf = (id) => `${kind}/${id}`;
  const chunksOf = ({ id, payload }) =>
    payload ? chunkKeys(keyOf(id), payload) : [];

  // What cannot be removed now is swept at the next launch.
  async function discard(keys) {
    for (const key of keys) await keyValue.removeItem(key).catch(() => {});
  }

  async function commit(fields, json) {
    const { id, ...stored } = fields;
    const replaced = json === undefined ? [] : chunksOf(fields);
    if (json !== undefined) {
      const payload = splitPayload(newId(), json);
      stored.payload = payload.ref;
      try {
        await writePayload(keyValue, keyOf(id), payload);
      } catch (error) {
        await discard(chunkKeys(keyOf(id), payload.ref));
        throw error;
      }
    }
    await keyValue.setItem(keyOf(id), encodeRecord(stored));
    records.set(id, { id, ...stored });
    await discard(replaced);
    return records.get(id);
  }

  async function unlist(id) {
    const record = existing(id);
    await keyValue.removeItem(keyOf(id));
    records.delete(id);
    return record;
  }

  function existing(id) {
    if (!records.has(id)) throw new Error(`${keyOf(id)} does not exist`);
    return records.get(id);
  }

  return {
    /**
     * Reads the records, but no payload, and sweeps chunks that nothing refers
     * to. An unreadable record is left as it is, with all of its chunks.
     *
     * @param {string[]} allKeys
     * @returns {Promise<number>} How many records could not be read.
     */
    async load(allKeys) {
      const keys = allKeys.filter((key) => key.startsWith(`${kind}/`));
      const idIn = (key) => key.split("/")[1];
      const unreadable = new Set();
      const read = async (key) => {
        const id = idIn(key);
        try {
          records.set(id, {
            ...decodeRecord(kind, await keyValue.getItem(key)),
            id,
          });
        } catch {
          unreadable.add(id);
        }
      };
      await Promise.all(
        keys.filter((key) => key === keyOf(idIn(key))).map(read),
      );

      const used = new Set(
        [...records.values()].flatMap((record) => [
          keyOf(record.id),
          ...chunksOf(record),
        ]),
      );
      const strays = keys.filter(
        (key) => !used.has(key) && !unreadable.has(idIn(key)),
      );
      inTurn(() => discard(strays));
      return unreadable.size;
    },

    list: () => [...records.values()],

    /** Resolves to the stored record. `json` becomes its payload. */
    add: (fields, json) =>
      inTurn(() => commit({ ...fields, id: newId() }, json)),

    /** Without `json` the payload stays. */
    update: (id, changes, json) =>
      inTurn(() => commit({ ...existing(id), ...changes }, json)),

    readJson: (id) =>
      inTurn(() => readPayload(keyValue, keyOf(id), existing(id).payload)),

    remove: (id) => inTurn(async () => discard(chunksOf(await unlist(id)))),

    /** Removes a record but keeps its chunks, until `restore`, `forget` or the next launch. */
    async withdraw(id) {
      const record = await inTurn(() => unlist(id));
      return {
        restore: () => inTurn(() => commit(record)),
        forget: () => inTurn(() => discard(chunksOf(record))),
      };
    },
  };
}
