import pLimit from "p-limit";
import type { Clock } from "../../platform/services";
import { StoreError } from "../storeError";

export const MAX_CONCURRENT_REQUESTS = 6;
/** Beside its hourly quota, the store refuses about 300 requests in a minute. */
export const MAX_REQUESTS_PER_MINUTE = 280;
const MINUTE_MS = 60_000;
const DEFAULT_RETRY_AFTER_SECONDS = 60;
/** Reads pause below this remainder of the hourly quota, so that a large import blocks no reply. */
const RESERVED_REQUEST_COUNT = 100;
const RESERVE_PAUSE_MS = 5 * MINUTE_MS;

/** A request that the store's limits rule out rejects as `rateLimited`, without being sent. */
export interface RequestLimiter {
  scheduleRead<Result>(request: () => Promise<Result>): Promise<Result>;
  /** Does not queue behind reads, because the user waits for it. */
  scheduleWrite<Result>(request: () => Promise<Result>): Promise<Result>;
  /** Takes the limits from a response's status and headers. */
  recordResponse(response: Response): void;
}

export function createRequestLimiter(clock: Clock): RequestLimiter {
  const limitConcurrency = pLimit(MAX_CONCURRENT_REQUESTS);
  const recentStartTimes: number[] = [];
  let suspendedUntil = 0;
  let readsPausedUntil = 0;

  function assertElapsed(time: number): void {
    if (clock.now() < time) {
      throw new StoreError("rateLimited", "The key's quota is exhausted");
    }
  }

  /** Counts one request, and returns the delay that keeps it within `MAX_REQUESTS_PER_MINUTE`. */
  function reserveStartTime(): number {
    const oldestStartTime =
      recentStartTimes.length === MAX_REQUESTS_PER_MINUTE
        ? recentStartTimes.shift()
        : undefined;
    const now = clock.now();
    const remainingMs = (oldestStartTime ?? -Infinity) + MINUTE_MS - now;
    // The upper bound holds when the user sets the clock back.
    const delayMs = Math.max(0, Math.min(MINUTE_MS, remainingMs));
    recentStartTimes.push(now + delayMs);
    return delayMs;
  }

  return {
    scheduleRead: request =>
      limitConcurrency(async () => {
        assertElapsed(Math.max(suspendedUntil, readsPausedUntil));
        const delayMs = reserveStartTime();
        if (delayMs > 0) {
          await new Promise(resolve => setTimeout(resolve, delayMs));
        }
        return request();
      }),

    async scheduleWrite(request) {
      assertElapsed(suspendedUntil);
      reserveStartTime();
      return request();
    },

    recordResponse({ status, headers }) {
      if (status === 429) {
        const retryAfterSeconds =
          Number(headers.get("Retry-After")) || DEFAULT_RETRY_AFTER_SECONDS;
        suspendedUntil = clock.now() + retryAfterSeconds * 1000;
      }
      const [, remainingCount] =
        /user-hour-rem:(\d+)/.exec(headers.get("X-Rate-Limit") ?? "") ?? [];
      if (remainingCount && Number(remainingCount) < RESERVED_REQUEST_COUNT) {
        readsPausedUntil = clock.now() + RESERVE_PAUSE_MS;
      }
    },
  };
}
