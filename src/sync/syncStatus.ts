import { HttpError, NetworkError } from "../api/errors";
import type { SyncAccount } from "../database/syncAccount";
import type { QueueCounts } from "../database/syncQueue";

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

export type SyncCondition =
  | SyncFailure
  | "local"
  | "paused"
  | "downloading"
  | "offline"
  | "refused"
  | "syncing"
  | "upToDate";

/** The one thing that the user most needs to know; undefined while the account is being read. */
export function getSyncCondition(
  status: SyncStatus,
  counts: QueueCounts,
): SyncCondition | undefined {
  if (!status.isLoaded) {
    return status.failure?.kind;
  }
  if (!status.isSignedIn) {
    return status.account ? "paused" : "local";
  }
  if (!status.isOnline) {
    return "offline";
  }
  if (status.pulledCount > 0) {
    return "downloading";
  }
  if (status.failure) {
    return status.failure.kind;
  }
  if (counts.pending > 0) {
    return "syncing";
  }
  if (counts.failed > 0) {
    return "refused";
  }
  return status.lastSyncAt ? "upToDate" : "downloading";
}
