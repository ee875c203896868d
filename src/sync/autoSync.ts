import type { Database } from "../database/database";
import type { Services, Unsubscribe } from "../platform/services";
import { getRetryDelayMs } from "./backoff";
import { subscribeToLiveUpdates } from "./liveUpdates";
import type { SyncEngine } from "./SyncEngine";

export const EDIT_DELAY_MS = 500;
export const POLL_INTERVAL_MS = 30_000;

// A socket can die without closing, so it never replaces the poll entirely.
export const LIVE_POLL_INTERVAL_MS = 5 * 60_000;

export interface AutoSyncOptions {
  engine: SyncEngine;
  database: Database;
  services: Pick<Services, "connectivity" | "createWebSocket">;
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  getRandom(): number;
}

/** Decides when `engine` syncs: after an edit, a sign-in, a reconnect, a live event, a failure, or a poll interval. */
export function startAutoSync({
  engine,
  database,
  services,
  subscribeToForeground,
  getRandom,
}: AutoSyncOptions): Unsubscribe {
  let isLive = false;
  let stopLiveUpdates: Unsubscribe | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let editTimer: ReturnType<typeof setTimeout> | undefined;

  function canSync(): boolean {
    const { isLoaded, isSignedIn, isOnline } = engine.status.getState();
    return !isLoaded || (isSignedIn && isOnline);
  }

  function requestSync(): void {
    if (canSync()) {
      engine.sync();
    }
  }

  function scheduleNextSync(): void {
    clearTimeout(timer);
    const { failure, isSyncing } = engine.status.getState();
    const pollIntervalMs = isLive ? LIVE_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
    if (canSync()) {
      timer = setTimeout(
        requestSync,
        failure && !isSyncing
          ? getRetryDelayMs(failure.count, getRandom)
          : pollIntervalMs,
      );
    }
  }

  function disconnect(): void {
    stopLiveUpdates?.();
    stopLiveUpdates = undefined;
    isLive = false;
    clearTimeout(timer);
  }

  function reconnect(): void {
    disconnect();
    const { credentials } = engine;
    if (credentials && canSync()) {
      stopLiveUpdates = subscribeToLiveUpdates({
        credentials,
        createWebSocket: services.createWebSocket,
        getRandom,
        onChange() {
          isLive = true;
          requestSync();
        },
        onDisconnect() {
          if (isLive) {
            isLive = false;
            scheduleNextSync();
          }
        },
      });
    }
    requestSync();
  }

  const subscriptions = [
    services.connectivity.subscribe(isOnline =>
      engine.status.setState({ isOnline }),
    ),
    engine.status.subscribe((status, previous) => {
      if (
        status.isSignedIn !== previous.isSignedIn ||
        status.isOnline !== previous.isOnline
      ) {
        reconnect();
      } else if (
        status.failure !== previous.failure ||
        status.isSyncing !== previous.isSyncing
      ) {
        scheduleNextSync();
      }
    }),
    database.subscribe(({ hasLocalEdits }) => {
      // Later edits do not restart the timer, so that a long run of them cannot postpone the push.
      if (hasLocalEdits && canSync()) {
        editTimer ??= setTimeout(() => {
          editTimer = undefined;
          requestSync();
        }, EDIT_DELAY_MS);
      }
    }),
    // The system closes sockets in the background, and may suspend the app before `editTimer` fires.
    subscribeToForeground(isForeground =>
      isForeground ? reconnect() : requestSync(),
    ),
  ];
  reconnect();

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    clearTimeout(editTimer);
    disconnect();
  };
}
