// Short messages over the current screen. A message replaces only one of its
// own group, so that a passing notice never takes an Undo away.

import { createStore } from "zustand/vanilla";

const UNDO_MS = 5000;
const NOTICE_MS = 2500;
const ERROR_MS = 5000;

export const SAVE_FAILED = "Couldn't save locally";

export function createToasts() {
  const store = createStore(() => ({ visible: [] }));

  const find = (group) =>
    store.getState().visible.find((toast) => toast.group === group);

  function remove(group) {
    const toast = find(group);
    if (!toast) return undefined;
    clearTimeout(toast.timer);
    store.setState(({ visible }) => ({
      visible: visible.filter((each) => each !== toast),
    }));
    return toast;
  }

  function add(toast, duration) {
    const expire = () => remove(toast.group)?.onExpire?.();
    expire();
    const timed = { ...toast, timer: setTimeout(expire, duration) };
    store.setState(({ visible }) => ({ visible: [...visible, timed] }));
  }

  const showError = (message) =>
    add({ group: "error", message, isError: true }, ERROR_MS);

  return {
    ...store,
    find,
    inform: (message) => add({ group: "notice", message }, ERROR_MS),
    confirm: (message) =>
      add({ group: "notice", place: "output", message }, NOTICE_MS),
    showError,

    /** @param {{ group: string, place: "editor" | "history", message: string, onUndo: () => void, onExpire?: () => void }} offer */
    offerUndo: (offer) => add(offer, UNDO_MS),
    undo: (group) => remove(group)?.onUndo(),

    /**
     * Awaits a write and tells the user if it fails.
     *
     * @param {Promise<unknown>} write
     * @returns {Promise<boolean>} Whether it was saved.
     */
    async watchSave(write) {
      try {
        await write;
        return true;
      } catch {
        showError(SAVE_FAILED);
        return false;
      }
    },
  };
}
