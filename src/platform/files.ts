/** Paths under this directory are in no backup, and the system may remove them. */
export const CACHE_DIRECTORY = "cache";

/** Working files, removed when the app starts. */
export const TEMPORARY_DIRECTORY = `${CACHE_DIRECTORY}/temporary`;

/**
 * The app's private files. Every `path` is relative, because iOS moves the
 * app's container on update. Writing creates missing parent directories.
 */
export interface FileSystem {
  /** A URI that `Image` can load. */
  getUri(path: string): string;
  /** The size in bytes, or undefined when the file is missing. */
  getSize(path: string): Promise<number | undefined>;
  /** The names of the files in `directory`; none when it is missing. */
  listFiles(directory: string): Promise<string[]>;
  readBytes(path: string, range?: ByteRange): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  copy(sourcePath: string, destinationPath: string): Promise<void>;
  /** Replaces `destinationPath` if it exists. */
  move(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a whole directory. A missing path is not an error. */
  remove(path: string): Promise<void>;
}

export interface ByteRange {
  offset: number;
  length: number;
}

export interface TransferRequest {
  url: string;
  path: string;
  headers: Record<string, string>;
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

/**
 * Moves files without loading them into JavaScript. Both methods resolve with
 * the HTTP status, and reject on a network error or an abort.
 */
export interface FileTransfer {
  /** Sends the file by PUT, as the multipart field `file`. */
  upload(request: TransferRequest): Promise<number>;
  /** What `path` holds afterwards is valid only for status 200. */
  download(request: TransferRequest): Promise<number>;
}

/** A copy of the user's file, under `TEMPORARY_DIRECTORY`. */
export interface PickedFile {
  path: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
}

export class PermissionDeniedError extends Error {
  constructor(readonly permission: "photos" | "files") {
    super(`The ${permission} permission is denied`);
  }
}

/** Both methods resolve with no files on cancel, and can reject with `PermissionDeniedError`. */
export interface Pickers {
  /** With `maxDimension`, each image is a PNG or JPEG scaled down to that many pixels. */
  pickPhotos(options: {
    allowsMultiple: boolean;
    maxDimension?: number;
  }): Promise<PickedFile[]>;
  pickFiles(options: { allowsMultiple: boolean }): Promise<PickedFile[]>;
}
