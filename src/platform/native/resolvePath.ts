import { CACHE_DIRECTORY } from "../files";
import { SHARED_DIRECTORY } from "../system";

/** Absolute paths. */
export interface RootDirectories {
  documents: string;
  caches: string;
  shared: string | null;
}

/** Turns a `FileSystem` path into an absolute one. */
export function resolvePath(roots: RootDirectories, path: string): string {
  const segments = path.split("/");
  if (segments.includes("..")) {
    throw new Error(`path must stay inside the app's storage: ${path}`);
  }
  if (segments[0] === SHARED_DIRECTORY) {
    if (roots.shared === null) {
      throw new Error("The build is not signed with its App Group");
    }
    return [roots.shared, ...segments.slice(1)].join("/");
  }
  const root = segments[0] === CACHE_DIRECTORY ? roots.caches : roots.documents;
  return `${root}/${path}`;
}

export function toFileUri(absolutePath: string): string {
  return `file://${absolutePath.split("/").map(encodeURIComponent).join("/")}`;
}

export function fromFileUri(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ""));
}
