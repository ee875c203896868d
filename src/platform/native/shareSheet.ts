import Share, { type ShareOptions } from "react-native-share";
import type { ShareSheet } from "../services";
import { files } from "./files";

async function openSheet(options: ShareOptions): Promise<boolean> {
  const result = await Share.open({ ...options, failOnCancel: false });
  return result.success;
}

export const shareSheet: ShareSheet = {
  shareText: text => openSheet({ message: text }),
  // On Android the library's provider serves only paths under `CACHE_DIRECTORY`.
  shareFile: ({ path, mimeType }) =>
    openSheet({ url: files.getUri(path), type: mimeType }),
};
