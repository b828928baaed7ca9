import { shallow } from "zustand/vanilla/shallow";

import { draftOf } from "./editor.js";

const SAVE_DELAY_MS = 500;

/**
 * Saves the editor's draft shortly after each change from now on.
 *
 * @returns {() => Promise<void>} Saves an unsaved change at once.
 */
export function keepDraftSaved({ editor, storage, toasts }) {
  let saved = draftOf(editor.getState());
  let timer;

  async function flush() {
    clearTimeout(timer);
    const draft = draftOf(editor.getState());
    if (shallow(draft, saved)) return;
    saved = draft;
    if (!(await toasts.watchSave(storage.draft.save(draft)))) saved = null;
  }

  editor.subscribe((state, previous) => {
    if (shallow(draftOf(state), draftOf(previous))) return;
    clearTimeout(timer);
    timer = setTimeout(flush, SAVE_DELAY_MS);
  });
  return flush;
}
