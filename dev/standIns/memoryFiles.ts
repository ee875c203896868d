import type { FileSystem } from "../../src/platform/files";

/** Each file is a list of chunks, so that appending copies nothing. */
export type FileChunks = Map<string, Uint8Array[]>;

function joinChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(countBytes(chunks));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function countBytes(chunks: Uint8Array[]): number {
  return chunks.reduce((total, chunk) => total + chunk.length, 0);
}

export function createMemoryFiles(
  contents: FileChunks = new Map(),
): FileSystem {
  function getBytes(path: string): Uint8Array {
    const chunks = contents.get(path);
    if (!chunks) {
      throw new Error(`ENOENT: no file at ${path}`);
    }
    const bytes = chunks.length === 1 ? chunks[0]! : joinChunks(chunks);
    contents.set(path, [bytes]);
    return bytes;
  }

  function listPaths(directory: string): string[] {
    return [...contents.keys()].filter(path =>
      path.startsWith(`${directory}/`),
    );
  }

  return {
    getUri: path => `memory://${path}`,
    async getSize(path) {
      const chunks = contents.get(path);
      return chunks && countBytes(chunks);
    },
    async listFiles(directory) {
      return listPaths(directory)
        .map(path => path.slice(directory.length + 1))
        .filter(name => !name.includes("/"));
    },
    async readBytes(path, range) {
      return getBytes(path).slice(
        range?.offset,
        range && range.offset + range.length,
      );
    },
    async writeBytes(path, bytes) {
      contents.set(path, [bytes.slice()]);
    },
    async appendBytes(path, bytes) {
      contents.set(path, [...(contents.get(path) ?? []), bytes.slice()]);
    },
    async copy(sourcePath, destinationPath) {
      contents.set(destinationPath, [getBytes(sourcePath)]);
    },
    async move(sourcePath, destinationPath) {
      const bytes = getBytes(sourcePath);
      contents.delete(sourcePath);
      contents.set(destinationPath, [bytes]);
    },
    async remove(path) {
      [path, ...listPaths(path)].forEach(entry => contents.delete(entry));
    },
  };
}
