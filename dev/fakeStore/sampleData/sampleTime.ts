export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

export function getTimeBefore(
  now: number,
  dayCount: number,
  hourCount = 0,
): string {
  return new Date(now - dayCount * DAY_MS - hourCount * HOUR_MS).toISOString();
}

export function getDateBefore(now: number, dayCount: number): string {
  return getTimeBefore(now, dayCount).slice(0, 10);
}
