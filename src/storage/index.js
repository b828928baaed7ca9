import { createCollection } from "./collection.js";
import { createId } from "./ids.js";
import { createQueue } from "./queue.js";
import { createSingle } from "./single.js";

/**
 * @typedef {object} KeyValueStore The part of AsyncStorage that the app uses.
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 * @property {() => Promise<string[]>} getAllKeys
 */

/**
 * @param {object} services
 * @param {KeyValueStore} services.keyValue
 * @param {(count: number) => Uint8Array} services.randomBytes
 */
export function createStorage({ keyValue, randomBytes }) {
  const shared = {
    keyValue,
    newId: () => createId(randomBytes),
    inTurn: createQueue(),
  };
  const settings = createSingle(createCollection("settings", shared));
  const draft = createSingle(createCollection("draft", shared));
  const history = createCollection("history", shared);
  const snippets = createCollection("snippets", shared);

  /** Reads every record, and no payload but the draft's. */
  async function load() {
    const keys = await keyValue.getAllKeys();
    return {
      settings: await settings.load(keys),
      draft: await draft.load(keys),
      unreadableEntries: await history.load(keys),
      unreadableSnippets: await snippets.load(keys),
    };
  }

  return { settings, draft, history, snippets, load };
}
