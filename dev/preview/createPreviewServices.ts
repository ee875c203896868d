import { version } from "../../package.json";
import type { Connectivity, Services } from "../../src/platform/services";
import { base64 } from "../standIns/base64";
import { createFetchTransfer } from "../standIns/fetchTransfer";
import { createStorageKeychain } from "../standIns/memoryStorage";
import { createPreviewSystem } from "../system/createPreviewSystem";
import {
  createBrowserFiles,
  createBrowserPickers,
  createBrowserShareSheet,
} from "./browserFiles";
import { DatePicker, Gradient } from "./browserViews";
import { createVolatileMemory, loadPersistentMemory } from "./deviceMemory";
import { addFakeStore } from "./previewStore";
import { openWasmSqlite } from "./wasmSqlite";

const connectivity: Connectivity = {
  subscribe(listener) {
    const reportState = (): void => listener(navigator.onLine);
    const controller = new AbortController();
    window.addEventListener("online", reportState, controller);
    window.addEventListener("offline", reportState, controller);
    reportState();
    return () => controller.abort();
  },
};

export async function createPreviewServices(
  parameters: URLSearchParams,
): Promise<Services> {
  const memory = parameters.has("seed")
    ? createVolatileMemory()
    : await loadPersistentMemory(parameters.get("device") ?? "a");
  const connection = await openWasmSqlite(memory);
  const files = createBrowserFiles(memory.files);
  const clock = { now: () => Date.now() };
  const fetchResource = addFakeStore(
    window.fetch.bind(window),
    clock,
    parameters,
  );

  return {
    openSqlConnections: async () => ({ writer: connection }),
    storage: memory.storage,
    keychain: createStorageKeychain(memory.secrets),
    files,
    transfer: createFetchTransfer(files, fetchResource),
    pickers: createBrowserPickers(files, parameters.get("access") === "denied"),
    shareSheet: createBrowserShareSheet(files),
    clipboard: {
      getText: () => navigator.clipboard.readText(),
      setText: text => navigator.clipboard.writeText(text),
    },
    connectivity,
    clock,
    locale: { getLanguageTags: () => [...navigator.languages] },
    base64,
    fetch: fetchResource,
    createWebSocket: url => new WebSocket(url),
    system: await createPreviewSystem(files, parameters),
    views: { Gradient, DatePicker },
    build: {
      appVersion: version,
      defaultServerUrl: `${location.origin}/api`,
      isHttpAllowed: true,
    },
  };
}
