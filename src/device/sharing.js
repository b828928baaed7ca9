import { isAvailableAsync, shareAsync } from "expo-sharing";

export const sharing = {
  isAvailable: isAvailableAsync,
  // As plain text: by its extension Android takes a .ts file for video.
  share: (uri, name) =>
    shareAsync(uri, {
      mimeType: "text/plain",
      UTI: "public.plain-text",
      dialogTitle: name,
    }),
};
