// What the app needs from the device. `index.js` passes the phone's
// implementations; `dev/` and `test/` pass their own.
import type { FileSystem, FileTransfer, Pickers } from "./files";
import type { SystemIntegration } from "./system";
import type { NativeViews } from "./views";

export type Unsubscribe = () => void;

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  execute(statement: string, parameters?: SqlValue[]): Promise<unknown[][]>;
}

export interface SqlConnections {
  writer: SqlConnection;
  /** A second connection to the same file, so that reads never wait for a write. */
  reader?: SqlConnection;
}

export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
}

/** Secrets that stay on this device and out of its backups. */
export interface Keychain {
  getSecret(name: string): Promise<string | undefined>;
  setSecret(name: string, value: string): Promise<void>;
  removeSecret(name: string): Promise<void>;
}

/** Both methods resolve with false when the user closes the sheet without sharing. */
export interface ShareSheet {
  shareText(text: string): Promise<boolean>;
  shareFile(file: { path: string; mimeType: string }): Promise<boolean>;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): void;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}

export interface DeviceLocale {
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
}

export interface Base64Codec {
  encode(bytes: Uint8Array): string;
  decode(text: string): Uint8Array;
}

export interface BuildSettings {
  appVersion: string;
  /** The sync server that sign-in proposes. Without one, sign-in asks for it. */
  defaultServerUrl: string | undefined;
  /** False in a release build, which accepts only an HTTPS server. */
  isHttpAllowed: boolean;
}

export interface Services {
  openSqlConnections(): Promise<SqlConnections>;
  storage: KeyValueStorage;
  keychain: Keychain;
  files: FileSystem;
  transfer: FileTransfer;
  pickers: Pickers;
  shareSheet: ShareSheet;
  clipboard: Clipboard;
  connectivity: Connectivity;
  clock: Clock;
  locale: DeviceLocale;
  base64: Base64Codec;
  fetch: typeof fetch;
  createWebSocket(url: string): WebSocket;
  system: SystemIntegration;
  views: NativeViews;
  build: BuildSettings;
}
