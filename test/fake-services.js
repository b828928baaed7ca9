import { randomBytes } from "node:crypto";

import { createMemoryKeyValue } from "./memory-key-value.js";

/** The device services, in memory. Tests set and read their plain fields. */
export function createFakeServices(keyValue = createMemoryKeyValue()) {
  const disk = new Map();

  const clipboard = {
    text: "",
    read: async () => clipboard.text,
    async write(text) {
      clipboard.text = text;
      return true;
    },
  };

  const picker = {
    pick: async () => null,
    /** Makes this the file that the user picks. */
    offer(name, content) {
      const uri = `cache/picked/${name}`;
      disk.set(uri, Buffer.from(content));
      picker.pick = async () => ({ name, uri });
    },
  };

  const files = {
    disk,
    sizeOf: ({ uri }) => disk.get(uri).length,
    readBytes: async ({ uri }) => new Uint8Array(disk.get(uri)),
    async writeTemporary(name, text) {
      disk.set(`cache/${name}`, text);
      return `cache/${name}`;
    },
    deleteTemporary: async () => disk.clear(),
  };

  const sharing = {
    shared: [],
    isAvailable: async () => true,
    share: async (uri) => sharing.shared.push({ uri, text: disk.get(uri) }),
  };

  return { keyValue, randomBytes, clipboard, picker, files, sharing };
}
