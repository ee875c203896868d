import type { Services, Unsubscribe } from "../platform/services";
import { getRetryDelayMs } from "./backoff";
import type { Credentials } from "./SyncSession";

export interface LiveUpdateOptions {
  credentials: Credentials;
  createWebSocket: Services["createWebSocket"];
  getRandom(): number;
  /** Also called on each connect, because changes before it were missed. */
  onChange(): void;
  onDisconnect(): void;
}

/** Keeps a socket to the server open, and reconnects with backoff. */
export function subscribeToLiveUpdates({
  credentials: { serverUrl, token },
  createWebSocket,
  getRandom,
  onChange,
  onDisconnect,
}: LiveUpdateOptions): Unsubscribe {
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let socket: WebSocket;

  function connect(): void {
    socket = createWebSocket(`${serverUrl.replace(/^http/, "ws")}/sync/live`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    // Both of the server's events, `ready` and `changed`, call for a sync.
    socket.onmessage = () => {
      failureCount = 0;
      onChange();
    };
    socket.onclose = () => {
      reconnectTimer = setTimeout(
        connect,
        getRetryDelayMs(++failureCount, getRandom),
      );
      onDisconnect();
    };
  }

  connect();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
