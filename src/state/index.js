import { keepDraftSaved } from "./draft-saver.js";
import { createEditor, isBlank, optionsFor } from "./editor.js";
import { createHistory } from "./history.js";
import { createOutput } from "./output.js";
import { createSettings } from "./settings.js";
import { createSnippets } from "./snippets.js";
import { createToasts } from "./toasts.js";
import { createTransfer } from "./transfer.js";
import { HISTORY_LIMITS } from "../storage/format.js";
import { createStorage } from "../storage/index.js";

/** While the user's own history limit is unknown, a lower one must not prune. */
const CAUTIOUS = { historyLimit: Math.max(...HISTORY_LIMITS) };

/**
 * @typedef {{ name: string, uri: string }} PickedFile
 *
 * @typedef {object} Services All that the app needs from the device it runs on.
 * @property {import("../storage/index.js").KeyValueStore} keyValue
 * @property {(count: number) => Uint8Array} randomBytes
 * @property {{ read(): Promise<string>, write(text: string): Promise<boolean> }} clipboard
 * @property {{ pick(): Promise<PickedFile | null> }} picker
 * @property {{ sizeOf(file: PickedFile): number, readBytes(file: PickedFile): Promise<Uint8Array>, writeTemporary(name: string, text: string): Promise<string>, deleteTemporary(): Promise<void> }} files
 * @property {{ isAvailable(): Promise<boolean>, share(uri: string, name: string): Promise<void> }} sharing
 */

/**
 * Builds the app's stores. Each is a zustand store with its actions beside it.
 *
 * @param {Services} services
 */
export function createStores(services) {
  const storage = createStorage(services);
  const toasts = createToasts();
  const editor = createEditor({ toasts });
  const settings = createSettings({ storage, editor, toasts });
  const history = createHistory({ storage, settings, editor, toasts });
  const snippets = createSnippets({ storage, editor, toasts });
  const output = createOutput({ editor, history, settings, toasts });
  const transfer = createTransfer({ services, editor, toasts });
  let launching;
  let flushDraft;

  async function keepAsSnippet(draft) {
    if (isBlank(draft.json)) return true;
    const options = optionsFor(draft, draft.language);
    const isKept = await snippets.keep("Recovered draft", {
      ...draft,
      options,
    });
    if (isKept) toasts.inform("An earlier draft was recovered into Snippets");
    return isKept;
  }

  async function restore() {
    // A file that stays is deleted at the launch after this one.
    services.files.deleteTemporary().catch(() => {});
    try {
      const saved = await storage.load();
      if (saved.draft.value) editor.load(saved.draft.value);
      settings.restore(
        saved.settings.isUnreadable ? CAUTIOUS : saved.settings.value,
      );
      history.show(saved.unreadableEntries);
      snippets.show(saved.unreadableSnippets);
      await storage.draft.recover(keepAsSnippet);
      const lost = ["draft", "settings"].filter(
        (name) => saved[name].isUnreadable,
      );
      if (lost.length > 0)
        toasts.showError(`Could not read the saved ${lost.join(" and ")}`);
    } catch {
      settings.restore(CAUTIOUS);
      toasts.showError(
        "Could not read saved data. Restart the app to try again.",
      );
    }
    flushDraft = keepDraftSaved({ editor, storage, toasts });
  }

  return {
    toasts,
    editor,
    settings,
    history,
    snippets,
    output,
    transfer,
    /** Restores what was stored, once. It never rejects. */
    launch: () => (launching ??= restore()),
    saveDraftNow: () => flushDraft?.(),
  };
}
