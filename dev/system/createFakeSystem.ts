import type { SearchEntry, SystemIntegration } from "../../src/platform/system";
import type { SystemSnapshot } from "../../src/platform/systemSnapshot";

export interface FakeSystem extends SystemIntegration {
  snapshot: SystemSnapshot | undefined;
  /** The system's search index, by URL. */
  searchEntries: Map<string, SearchEntry>;
  /** Before the app subscribes, `url` counts as the link that launched it. */
  openLink(url: string): void;
  /** What returning to the app does on a phone. */
  notifyQueueListeners(): void;
}

export function createFakeSystem(): FakeSystem {
  const searchEntries = new Map<string, SearchEntry>();
  const linkListeners = new Set<(url: string) => void>();
  const queueListeners = new Set<() => void>();
  const launchUrls: string[] = [];

  const system: FakeSystem = {
    snapshot: undefined,
    searchEntries,
    openAppSettings: async () => undefined,
    moveScreenReaderFocus: () => undefined,
    async publishSnapshot(snapshot) {
      system.snapshot = snapshot;
    },
    searchIndex: {
      putEntries: async entries =>
        entries.forEach(entry => searchEntries.set(entry.url, entry)),
      removeEntries: async urls =>
        urls.forEach(url => searchEntries.delete(url)),
      clearEntries: async () => searchEntries.clear(),
    },
    subscribeToLinks(listener) {
      linkListeners.add(listener);
      launchUrls.splice(0).forEach(url => listener(url));
      return () => linkListeners.delete(listener);
    },
    subscribeToQueue(listener) {
      queueListeners.add(listener);
      return () => queueListeners.delete(listener);
    },
    openLink(url) {
      if (linkListeners.size === 0) {
        launchUrls.push(url);
      }
      linkListeners.forEach(listener => listener(url));
    },
    notifyQueueListeners: () => queueListeners.forEach(listener => listener()),
  };
  return system;
}
