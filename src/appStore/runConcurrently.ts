import pLimit from "p-limit";
import { MAX_CONCURRENT_REQUESTS } from "./client/requestLimiter";

/**
 * Runs `task` for each value. After a failure it starts no further task, and
 * rejects once the running ones have ended, so that nothing writes afterwards.
 */
export async function runConcurrently<Value>(
  values: Value[],
  task: (value: Value) => Promise<void>,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const errors: unknown[] = [];
  let completedCount = 0;
  await pLimit(MAX_CONCURRENT_REQUESTS).map(values, async value => {
    if (errors.length > 0) {
      return;
    }
    try {
      await task(value);
      completedCount += 1;
      onProgress?.(completedCount / values.length);
    } catch (error) {
      errors.push(error);
    }
  });
  if (errors.length > 0) {
    throw errors[0];
  }
}
