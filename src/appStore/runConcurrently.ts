import pLimit from "p-limit";
import { MAX_CONCURRENT_REQUESTS } from "./client/requestLimiter";
import { isStoreError } from "./storeError";

/** One unreadable or missing resource says nothing about the others. */
function affectsOneResource(error: unknown): boolean {
  return (
    isStoreError(error, "invalidResponse") || isStoreError(error, "notFound")
  );
}

/**
 * Runs `task` for each value. After a failure that would recur it starts no
 * further task. It rejects with the first error once the running tasks have
 * ended, so that nothing writes afterwards.
 */
export async function runConcurrently<Value>(
  values: Value[],
  task: (value: Value) => Promise<void>,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const errors: unknown[] = [];
  let completedCount = 0;
  await pLimit(MAX_CONCURRENT_REQUESTS).map(values, async value => {
    if (!errors.every(affectsOneResource)) {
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
