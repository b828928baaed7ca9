import { createStore } from "zustand/vanilla";

import { isBlank } from "./editor.js";

export function createSettings({ storage, editor, toasts }) {
  const store = createStore(() => ({
    defaultLanguage: "dart",
    defaultRootName: "Root",
    indent: 2,
    fontSize: 14,
    historyLimit: 100,
  }));

  /** The defaults are for an empty editor; work in progress keeps its own. */
  function applyDefaults({ defaultLanguage, defaultRootName }) {
    if (!isBlank(editor.getState().json)) return;
    if (defaultLanguage) editor.configure({ language: defaultLanguage });
    if (defaultRootName) editor.configure({ rootName: defaultRootName });
  }

  return {
    ...store,

    restore(saved = {}) {
      store.setState(saved);
      applyDefaults(store.getState());
    },

    /** Takes effect at once, and resolves to whether it was also saved. */
    update(changes) {
      store.setState(changes);
      applyDefaults(changes);
      return toasts.watchSave(storage.settings.save(store.getState()));
    },
  };
}
