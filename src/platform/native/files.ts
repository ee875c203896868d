import * as fs from "@dr.pogodin/react-native-fs";
import { fromByteArray, toByteArray } from "react-native-quick-base64";
import type { FileSystem } from "../files";
import { resolvePath, toFileUri, type RootDirectories } from "./resolvePath";
import FixfinchSystem from "./specs/NativeFixfinchSystem";

const ROOTS: RootDirectories = {
  documents: fs.DocumentDirectoryPath,
  caches: fs.CachesDirectoryPath,
  shared: FixfinchSystem.getSharedDirectory(),
};

function getAbsolutePath(path: string): string {
  return resolvePath(ROOTS, path);
}

async function createParentDirectory(path: string): Promise<string> {
  const absolutePath = getAbsolutePath(path);
  await fs.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf("/")));
  return absolutePath;
}

/** Returns the absolute path, with nothing at it: iOS neither copies nor moves onto a file. */
export async function prepareDestination(path: string): Promise<string> {
  await files.remove(path);
  return createParentDirectory(path);
}

export const files: FileSystem = {
  getUri: path => toFileUri(getAbsolutePath(path)),

  async getSize(path) {
    const absolutePath = getAbsolutePath(path);
    return (await fs.exists(absolutePath))
      ? (await fs.stat(absolutePath)).size
      : undefined;
  },

  async listFiles(directory) {
    const absolutePath = getAbsolutePath(directory);
    const entries = (await fs.exists(absolutePath))
      ? await fs.readDir(absolutePath)
      : [];
    return entries.filter(entry => entry.isFile()).map(entry => entry.name);
  },

  async readBytes(path, range) {
    const absolutePath = getAbsolutePath(path);
    if (!range) {
      return toByteArray(await fs.readFile(absolutePath, "base64"));
    }
    // Android throws at the end of the file, and iOS takes a length of 0 for "everything".
    const { size } = await fs.stat(absolutePath);
    const length = Math.min(range.length, size - range.offset);
    return length > 0
      ? toByteArray(await fs.read(absolutePath, length, range.offset, "base64"))
      : new Uint8Array();
  },

  async writeBytes(path, bytes) {
    const absolutePath = await createParentDirectory(path);
    await fs.writeFile(absolutePath, fromByteArray(bytes), "base64");
  },

  async appendBytes(path, bytes) {
    const absolutePath = await createParentDirectory(path);
    await fs.appendFile(absolutePath, fromByteArray(bytes), "base64");
  },

  async copy(sourcePath, destinationPath) {
    const destination = await prepareDestination(destinationPath);
    await fs.copyFile(getAbsolutePath(sourcePath), destination);
  },

  async move(sourcePath, destinationPath) {
    const destination = await prepareDestination(destinationPath);
    await fs.moveFile(getAbsolutePath(sourcePath), destination);
  },

  async remove(path) {
    const absolutePath = getAbsolutePath(path);
    if (await fs.exists(absolutePath)) {
      await fs.unlink(absolutePath);
    }
  },
};
