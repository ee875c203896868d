const INITIAL_DELAY_MS = 2000;

// Below a minute, so that devices catch up within one after an outage.
export const MAX_RETRY_DELAY_MS = 50_000;

/** Doubles with each failure. The jitter keeps devices from returning at the same moment. */
export function getRetryDelayMs(
  failureCount: number,
  getRandom: () => number,
): number {
  const delayMs = Math.min(
    INITIAL_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  return delayMs * (0.5 + getRandom() / 2);
}
