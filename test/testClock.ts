import type { Clock } from "../src/platform/services";

export interface TestClock extends Clock {
  set(time: string): void;
  advance(durationMs: number): void;
}

export function createTestClock(
  startTime = "2027-01-10T09:00:00.000Z",
): TestClock {
  let currentTime = Date.parse(startTime);
  return {
    now: () => currentTime,
    set(time) {
      currentTime = Date.parse(time);
    },
    advance(durationMs) {
      currentTime += durationMs;
    },
  };
}
