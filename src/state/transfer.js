// Text into and out of the app: the clipboard, Import and Share.

import { isBlank } from "./editor.js";
import { MAX_BYTES, TOO_LARGE } from "../json/index.js";

const UNREADABLE = "Could not read file";

export function createTransfer({ services, editor, toasts }) {
  const { clipboard, files, picker, sharing } = services;

  async function paste() {
    const text = await clipboard.read().catch(() => null);
    if (text === null) return toasts.showError("Could not read the clipboard");
    // iOS answers a denied paste with an empty text.
    if (isBlank(text))
      return toasts.showError(
        "The clipboard is empty, or pasting was not allowed",
      );
    editor.replace({ json: text }, "Pasted");
  }

  async function importFile() {
    let bytes;
    try {
      const file = await picker.pick();
      if (!file) return;
      if (!/\.(?:json|txt)$/i.test(file.name))
        return toasts.showError("Choose a .json or .txt file");
      if (files.sizeOf(file) > MAX_BYTES) return toasts.showError(TOO_LARGE);
      bytes = await files.readBytes(file);
    } catch {
      return toasts.showError(UNREADABLE);
    }

    let json;
    try {
      json = new TextDecoder("utf-8", { fatal: true }).decode(bytes);
    } catch {
      return toasts.showError(`${UNREADABLE}: it is not UTF-8 text`);
    }
    if (isBlank(json)) return toasts.showError("That file is empty");
    editor.replace({ json }, "Imported");
  }

  const tryCopy = (code) => clipboard.write(code).catch(() => false);

  async function copy(code) {
    if (await tryCopy(code)) toasts.confirm("Copied");
    else toasts.showError("Could not copy. Use Share file instead.");
  }

  async function share(fileName, code) {
    let problem = "Sharing is unavailable";
    try {
      // A cancelled share looks like a finished one, so neither gets a toast.
      if (await sharing.isAvailable()) {
        return await sharing.share(
          await files.writeTemporary(fileName, code),
          fileName,
        );
      }
    } catch {
      problem = "Could not share the file";
    }
    const outcome = (await tryCopy(code))
      ? "The code was copied instead."
      : "Copying failed too.";
    toasts.showError(`${problem}. ${outcome}`);
  }

  return { paste, copy, importFile: singly(importFile), share: singly(share) };
}

/** Ignores calls while one is under way: the picker and the share sheet throw on a second. */
function singly(action) {
  let isBusy = false;
  return async (...args) => {
    if (isBusy) return;
    isBusy = true;
    try {
      await action(...args);
    } finally {
      isBusy = false;
    }
  };
}
