// What History and Snippets have in common: a list that shows only what is
// really stored, changed by one task at a time.

import { createStore } from "zustand/vanilla";

import { createQueue } from "../storage/queue.js";
import { safeCut } from "../text/unicode.js";

const PREVIEW_LENGTH = 60;

/** The start of a payload on one line. */
export function previewOf(json) {
  const start = json.trimStart().slice(0, 2000).replace(/\n\s*/g, " ");
  return start.slice(0, safeCut(start, PREVIEW_LENGTH));
}

/**
 * @param {object} dependencies
 * @param {ReturnType<typeof import("../storage/collection.js").createCollection>} dependencies.collection
 * @param {(record: object) => number} dependencies.timeOf The list runs from the latest down.
 */
export function createSavedList({ collection, timeOf, editor, toasts }) {
  const store = createStore(() => ({ records: [], unreadable: 0 }));
  const inTurn = createQueue();
  const sorted = () => collection.list().sort((a, b) => timeOf(b) - timeOf(a));

  /** Runs `task` on the current records, then shows whatever it managed to store. */
  const attempt = (task) =>
    inTurn(async () => {
      try {
        return await task(sorted());
      } finally {
        store.setState({ records: sorted() });
      }
    });

  return {
    store: {
      ...store,
      show: (unreadable) => store.setState({ records: sorted(), unreadable }),
    },

    attempt,

    /** An attempt whose failure the user is told of. Resolves to whether it was saved. */
    change: (task) => toasts.watchSave(attempt(task)),

    /** @returns {Promise<boolean>} Whether the record is now in the editor. */
    async open(record, title) {
      const json = await collection.readJson(record.id).catch(() => null);
      if (json === null)
        toasts.showError(`Could not read the JSON of ${title}`);
      else editor.open(record, json, `Opened ${title}`);
      return json !== null;
    },
  };
}
