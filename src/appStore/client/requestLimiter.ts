import pLimit from "p-limit";
import type { Clock } from "../../platform/services";
import { StoreError } from "../storeError";

export const MAX_CONCURRENT_REQUESTS = 6;
/** Beside its hourly quota, the store refuses about 300 requests in a minute. */
export const MAX_REQUESTS_PER_MINUTE = 280;
const MINUTE_MS = 60_000;

export interface RequestLimiter {
  schedule<Result>(request: () => Promise<Result>): Promise<Result>;
  /** Until then, requests fail as `rateLimited` without being sent. */
  suspend(durationMs: number): void;
}

export function createRequestLimiter(clock: Clock): RequestLimiter {
  const limitConcurrency = pLimit(MAX_CONCURRENT_REQUESTS);
  const recentStartTimes: number[] = [];
  let suspendedUntil = 0;

  async function waitForQuota(): Promise<void> {
    const oldestStartTime =
      recentStartTimes.length === MAX_REQUESTS_PER_MINUTE
        ? recentStartTimes.shift()
        : undefined;
    const now = clock.now();
    // The upper bound holds when the user sets the clock back.
    const delayMs = Math.min(
      MINUTE_MS,
      (oldestStartTime ?? -Infinity) + MINUTE_MS - now,
    );
    recentStartTimes.push(now + Math.max(0, delayMs));
    if (delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
  }

  return {
    schedule: request =>
      limitConcurrency(async () => {
        if (clock.now() < suspendedUntil) {
          throw new StoreError("rateLimited", "Retry-After has not elapsed");
        }
        await waitForQuota();
        return request();
      }),
    suspend(durationMs) {
      suspendedUntil = clock.now() + durationMs;
    },
  };
}
