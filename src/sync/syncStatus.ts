import { HttpError, NetworkError } from "../api/errors";
import type { SyncAccount } from "../database/syncAccount";

/** `storage` is any failure on the device, such as a full disk. */
export type SyncFailure = "network" | "server" | "storage";

export interface SyncStatus {
  /** False until the stored account and session have been read. */
  isLoaded: boolean;
  /** The account that the local records belong to. It outlasts the session. */
  account: Pick<SyncAccount, "accountId" | "email" | "serverUrl"> | null;
  isSignedIn: boolean;
  isOnline: boolean;
  isSyncing: boolean;
  /** The records received so far by a pull of several pages; otherwise 0. */
  pulledCount: number;
  lastSyncAt: string | null;
  /** Why the last attempt failed, and how many have failed in a row. */
  failure: { kind: SyncFailure; count: number } | null;
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  isLoaded: false,
  account: null,
  isSignedIn: false,
  isOnline: true,
  isSyncing: false,
  pulledCount: 0,
  lastSyncAt: null,
  failure: null,
};

export function classifyFailure(error: unknown): SyncFailure {
  if (error instanceof NetworkError) {
    return "network";
  }
  return error instanceof HttpError ? "server" : "storage";
}
