import type { HostInstance } from "react-native";
import type { Unsubscribe } from "./services";
import type { SystemSnapshot } from "./systemSnapshot";

/** `FileSystem` paths under this directory are shared with widgets, voice commands and the share target. */
export const SHARED_DIRECTORY = "shared";

export interface SearchEntry {
  /** The deep link that a result opens. It also identifies the entry. */
  url: string;
  title: string;
  description: string;
}

/** Core Spotlight on iOS, AppSearch on Android. */
export interface SystemSearchIndex {
  putEntries(entries: SearchEntry[]): Promise<void>;
  /** A URL that is not in the index is not an error. */
  removeEntries(urls: string[]): Promise<void>;
  clearEntries(): Promise<void>;
}

export interface SystemIntegration {
  /** Opens the app's page in the system's settings. */
  openAppSettings(): Promise<void>;
  moveScreenReaderFocus(view: HostInstance): void;
  /** Replaces the stored snapshot and redraws the widgets. */
  publishSnapshot(snapshot: SystemSnapshot): Promise<void>;
  searchIndex: SystemSearchIndex;
  /** Calls `listener` with the link that launched the app, if any, then with each later one. */
  subscribeToLinks(listener: (url: string) => void): Unsubscribe;
  /** Calls `listener` whenever native code may have added to the queue. */
  subscribeToQueue(listener: () => void): Unsubscribe;
}
