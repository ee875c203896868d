import type { FileSystem, FileTransfer } from "../../src/platform/files";

/** Transfers whole files through `fetchResource`, and reports progress only at the end. */
export function createFetchTransfer(
  files: FileSystem,
  fetchResource: typeof fetch,
): FileTransfer {
  return {
    async upload({ url, path, headers, signal, onProgress }) {
      const body = new FormData();
      body.append(
        "file",
        new Blob([new Uint8Array(await files.readBytes(path))]),
        "asset",
      );
      const response = await fetchResource(url, {
        method: "PUT",
        headers,
        body,
        signal,
      });
      onProgress?.(1);
      return response.status;
    },
    async download({ url, path, headers, signal, onProgress }) {
      const response = await fetchResource(url, { headers, signal });
      await files.writeBytes(
        path,
        new Uint8Array(await response.arrayBuffer()),
      );
      onProgress?.(1);
      return response.status;
    },
  };
}
