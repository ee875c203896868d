/** The client's end of `/sync/live`. */
export class FakeSocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: (() => void) | null = null;
  /** The token of the first message. */
  token: string | undefined;
  isClosed = false;

  constructor(
    isReachable: boolean,
    private readonly isValidToken: (token: string) => boolean,
  ) {
    Promise.resolve().then(() =>
      isReachable ? this.onopen?.() : this.close(),
    );
  }

  send(message: string) {
    const { token } = JSON.parse(message);
    if (this.isValidToken(token)) {
      this.token = token;
      this.emitEvent("ready");
    } else {
      this.close();
    }
  }

  emitEvent(event: "ready" | "changed") {
    if (!this.isClosed) {
      this.onmessage?.({ data: JSON.stringify({ event }) });
    }
  }

  close() {
    if (!this.isClosed) {
      this.isClosed = true;
      this.onclose?.();
    }
  }
}
