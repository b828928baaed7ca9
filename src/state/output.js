// Generate, and the code that the Output screen shows.

import { createStore } from "zustand/vanilla";

import { optionsFor } from "./editor.js";
import { createLatest } from "./latest.js";
import { printModel, readModel } from "../generator/index.js";
import { nextTask } from "../text/slices.js";

export function createOutput({ editor, history, settings, toasts }) {
  const store = createStore(() => ({
    /** @type {{ code: string, fileName: string, classCount: number, json: string, rootName: string, language: string, options: object, model: object } | null} */
    current: null,
    /** Options that were chosen and are not printed yet. */
    pendingOptions: null,
    isGenerating: false,
  }));
  const { getState, setState } = store;
  const generating = createLatest();
  const printing = createLatest();
  let historyId = Promise.resolve(null);

  editor.subscribe((state, previous) => {
    const isSame = (name) => state[name] === previous[name];
    if (!["json", "rootName", "language"].every(isSame)) generating.abort();
  });

  function print(model, language, options, signal) {
    const { indent } = settings.getState();
    return printModel(model, { language, options, indent, signal });
  }

  return {
    ...store,

    /** @returns {Promise<boolean>} Whether there is new code to show. */
    async generate() {
      if (getState().isGenerating) return false;
      const { json, rootName, language } = editor.getState();
      const options = optionsFor(editor.getState(), language);
      const signal = generating.start();
      printing.abort();
      setState({ isGenerating: true, pendingOptions: null });
      try {
        await nextTask();
        const read = await readModel({ json, rootName, signal });
        const printed = read.ok
          ? await print(read.model, language, options, signal)
          : read;
        if (signal.aborted) return false;
        if (!printed.ok) {
          editor.refuse(printed.error);
          return false;
        }
        const source = { json, rootName, language, options };
        setState({ current: { ...source, ...printed, model: read.model } });
        historyId = history.record(source);
        return true;
      } finally {
        setState({ isGenerating: false });
      }
    },

    /** Prints the model again; the payload is not read a second time. */
    async changeOptions(changes) {
      const { current, pendingOptions } = getState();
      const options = { ...(pendingOptions ?? current.options), ...changes };
      const signal = printing.start();
      setState({ pendingOptions: options });
      await nextTask();
      const printed = await print(
        current.model,
        current.language,
        options,
        signal,
      );
      if (signal.aborted) return;
      setState({ pendingOptions: null });
      if (!printed.ok) return toasts.showError(printed.error.message);

      setState({ current: { ...current, ...printed, options } });
      editor.setOptions(current.language, options);
      await history.setOptions(await historyId, options);
    },
  };
}
