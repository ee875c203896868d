import { NetworkError, TimeoutError } from "./errors";

export interface RequestControl {
  signal: AbortSignal;
  restartTimeout(): void;
}

/** Aborts `send` after `timeoutMs` or with `parentSignal`. Every rejection is a `NetworkError`. */
export async function runWithTimeout<Result>(
  send: (control: RequestControl) => Promise<Result>,
  timeoutMs: number,
  parentSignal?: AbortSignal,
): Promise<Result> {
  if (parentSignal?.aborted) {
    throw new NetworkError("The request was aborted before it was sent");
  }
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer = setTimeout(abort, timeoutMs);
  parentSignal?.addEventListener("abort", abort);
  try {
    return await new Promise<Result>((resolve, reject) => {
      // A native transfer may never settle after it is cancelled.
      controller.signal.addEventListener("abort", reject);
      send({
        signal: controller.signal,
        restartTimeout() {
          clearTimeout(timer);
          timer = setTimeout(abort, timeoutMs);
        },
      }).then(resolve, reject);
    });
  } catch (error) {
    throw controller.signal.aborted && !parentSignal?.aborted
      ? new TimeoutError(timeoutMs)
      : new NetworkError("The request failed", error);
  } finally {
    clearTimeout(timer);
    parentSignal?.removeEventListener("abort", abort);
  }
}
