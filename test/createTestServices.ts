import { base64 } from "../dev/standIns/base64";
import { createFetchTransfer } from "../dev/standIns/fetchTransfer";
import { createMemoryFiles } from "../dev/standIns/memoryFiles";
import {
  createMemoryStorage,
  createStorageKeychain,
} from "../dev/standIns/memoryStorage";
import { createFakeSystem } from "../dev/system/createFakeSystem";
import { openDatabase, type Database } from "../src/database/database";
import type { Services } from "../src/platform/services";
import { openNodeSqlite } from "./nodeSqlite";
import { createTestClock } from "./testClock";

async function rejectRequest(): Promise<Response> {
  throw new TypeError("Network request failed");
}

/** One device. Opening its database again, with the same services, is a restart of the app. */
export function createTestServices(
  overrides: Partial<Services> = {},
): Services {
  const connection = openNodeSqlite();
  const files = overrides.files ?? createMemoryFiles();
  const fetchResource = overrides.fetch ?? rejectRequest;
  let clipboardText = "";

  return {
    openSqlConnections: async () => ({ writer: connection }),
    storage: createMemoryStorage(),
    keychain: createStorageKeychain(createMemoryStorage()),
    files,
    transfer: createFetchTransfer(files, fetchResource),
    pickers: { pickPhotos: async () => [], pickFiles: async () => [] },
    shareSheet: { shareText: async () => true, shareFile: async () => true },
    clipboard: {
      getText: async () => clipboardText,
      setText(text) {
        clipboardText = text;
      },
    },
    connectivity: {
      subscribe(listener) {
        listener(true);
        return () => undefined;
      },
    },
    clock: createTestClock(),
    locale: { getLanguageTags: () => ["en-US"] },
    base64,
    fetch: fetchResource,
    // A socket that never opens.
    createWebSocket: () =>
      Object.assign(new EventTarget(), {
        send() {},
        close() {},
      }) as unknown as WebSocket,
    system: createFakeSystem(),
    views: { Gradient: () => null, DatePicker: () => null },
    build: {
      appVersion: "1.0.0",
      defaultServerUrl: "https://sync.example.com",
      isHttpAllowed: false,
    },
    ...overrides,
  };
}

export function openTestDatabase(
  overrides: Partial<Services> = {},
): Promise<Database> {
  return openDatabase(createTestServices(overrides));
}
