import { Directory, File, Paths } from "expo-file-system";

const EXPORTS = "exports";
/** Where expo-document-picker leaves its copy of a picked file. */
const PICKER_COPIES = "DocumentPicker";

export const files = {
  // The picker's own `size` can be null.
  sizeOf: ({ uri }) => new File(uri).size,

  readBytes: ({ uri }) => new File(uri).bytes(),

  async writeTemporary(name, text) {
    const file = new File(Paths.cache, EXPORTS, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    return file.uri;
  },

  async deleteTemporary() {
    for (const name of [EXPORTS, PICKER_COPIES]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
