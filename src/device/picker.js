import { getDocumentAsync } from "expo-document-picker";

export const picker = {
  async pick() {
    // Android may label a .json file as octet-stream, so every type is offered
    // and the caller checks the extension.
    const { canceled, assets } = await getDocumentAsync({
      type: "*/*",
      base64: false,
    });
    return canceled ? null : assets[0];
  },
};
