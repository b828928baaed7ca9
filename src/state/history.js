import { createSavedList, previewOf } from "./saved-list.js";

const REPEAT_WINDOW_MS = 10000;

export function createHistory({ storage, settings, editor, toasts }) {
  const collection = storage.history;
  const timeOf = (entry) => entry.createdAt;
  const list = createSavedList({ collection, timeOf, editor, toasts });
  const { change } = list;

  async function removeAll(entries) {
    for (const { id } of entries) await collection.remove(id);
  }

  async function findRepeat(entries, { json, rootName, language }, now) {
    for (const entry of entries) {
      const mayMatch =
        Math.abs(now - entry.createdAt) <= REPEAT_WINDOW_MS &&
        entry.rootName === rootName &&
        entry.language === language &&
        entry.payload.length === json.length;
      if (
        mayMatch &&
        (await collection.readJson(entry.id).catch(() => null)) === json
      )
        return entry;
    }
    return null;
  }

  return {
    ...list.store,
    open: (entry) => list.open(entry, entry.rootName),

    /** @returns {Promise<string | null>} The entry's id, or null if it could not be saved. */
    async record(source) {
      const { json, ...fields } = source;
      const createdAt = Date.now();
      let id = null;
      await change(async (entries) => {
        const repeat = await findRepeat(entries, source, createdAt);
        if (repeat) {
          ({ id } = await collection.update(repeat.id, {
            ...fields,
            createdAt,
          }));
          return;
        }
        const entry = {
          ...fields,
          preview: previewOf(json),
          isBookmarked: false,
          createdAt,
        };
        ({ id } = await collection.add(entry, json));
        await removeAll(
          beyondLimit(entries, settings.getState().historyLimit - 1),
        );
      });
      return id;
    },

    setOptions: (id, options) =>
      change(async (entries) => {
        if (entries.some((entry) => entry.id === id))
          await collection.update(id, { options });
      }),

    setBookmarked: (id, isBookmarked) =>
      change(() => collection.update(id, { isBookmarked })),

    remove: (id) =>
      change(async () => {
        const { restore, forget } = await collection.withdraw(id);
        toasts.offerUndo({
          group: id,
          place: "history",
          message: "Entry deleted",
          onUndo: () => change(restore),
          onExpire: forget,
        });
      }),

    /** Deletes the oldest entries without a bookmark, until `limit` or only bookmarks are left. */
    trim: (limit) =>
      change((entries) => removeAll(beyondLimit(entries, limit))),
  };
}

/** The entries, given newest first, that a limit would delete; the oldest first. */
export function beyondLimit(entries, limit) {
  const excess = Math.max(0, entries.length - limit);
  return entries
    .filter((entry) => !entry.isBookmarked)
    .reverse()
    .slice(0, excess);
}
