import {
  isInScope,
  type RefreshResult,
  type RefreshScope,
  type RefreshTarget,
} from "./refresh";

export const STALE_AFTER_MS = 30 * 60_000;
const RETRY_FAILURE_AFTER_MS = 60_000;

/** Times are ISO timestamps. */
export interface RefreshStatus {
  target: RefreshTarget;
  result: RefreshResult;
  attemptedAt: string;
  /** The last attempt that the store answered in full. */
  lastRefreshAt: string | null;
}

export interface RefreshSummary {
  /** Null before the first refresh on this device. */
  result: RefreshResult | null;
  lastRefreshAt: string | null;
}

/** The result that speaks for several: the one that most needs the user's attention. */
const RESULT_PRECEDENCE: RefreshResult["kind"][] = [
  "failed",
  "notPermitted",
  "updated",
  "unchanged",
  "notPublished",
];

export function isDue(status: RefreshStatus | undefined, now: number): boolean {
  if (!status) {
    return true;
  }
  const { result, attemptedAt } = status;
  // The connection can return at any moment, and the system drops requests in the background.
  if (result.kind === "failed" && result.failure.kind === "network") {
    return true;
  }
  const intervalMs =
    result.kind === "failed" ? RETRY_FAILURE_AFTER_MS : STALE_AFTER_MS;
  return Math.abs(now - Date.parse(attemptedAt)) >= intervalMs;
}

/** `lastRefreshAt` is the oldest in the scope, so that it never overstates how fresh the data is. */
export function summarizeStatuses(
  statuses: RefreshStatus[],
  scope: RefreshScope,
): RefreshSummary {
  const statusesInScope = statuses.filter(status =>
    isInScope(status.target, scope),
  );
  const results = statusesInScope.map(status => status.result);
  const [result = null] = RESULT_PRECEDENCE.flatMap(kind =>
    results.filter(other => other.kind === kind),
  );
  const count = results.reduce(
    (sum, other) => sum + (other.kind === "updated" ? other.count : 0),
    0,
  );
  const [lastRefreshAt = null] = statusesInScope
    .flatMap(status => status.lastRefreshAt ?? [])
    .sort();
  return {
    result: result?.kind === "updated" ? { ...result, count } : result,
    lastRefreshAt,
  };
}
