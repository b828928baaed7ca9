import { shallow } from "zustand/vanilla/shallow";

import { draftOf } from "./editor.js";

const SAVE_DELAY_MS = 500;

/**
 * From now on, saves the editor's draft at once when its text is replaced, and
 * shortly after any other change, also while typing goes on.
 *
 * @returns {() => Promise<void>} Saves an unsaved change at once.
 */
export function keepDraftSaved({ editor, storage, toasts }) {
  let saved = draftOf(editor.getState());
  let timer;

  async function flush() {
    clearTimeout(timer);
    timer = undefined;
    const draft = draftOf(editor.getState());
    if (shallow(draft, saved)) return;
    saved = draft;
    if (!(await toasts.watchSave(storage.draft.save(draft)))) saved = null;
  }

  editor.subscribe((state, previous) => {
    if (shallow(draftOf(state), draftOf(previous))) return;
    if (state.replacements !== previous.replacements) flush();
    else timer ??= setTimeout(flush, SAVE_DELAY_MS);
  });
  return flush;
}
