import pLimit from "p-limit";

export interface CoalescedTask {
  /** Runs the task after the delay. Calls in the meantime share that run. */
  schedule(): void;
  /** Starts a scheduled run at once. */
  flush(): void;
  cancel(): void;
}

/** Runs never overlap. A failed run is repeated by the next `schedule` or `flush`. */
export function createCoalescedTask(
  runTask: () => Promise<void>,
  delayMs: number,
): CoalescedTask {
  const enqueue = pLimit(1);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isDue = false;

  async function runIfDue(): Promise<void> {
    if (isDue) {
      isDue = false;
      await runTask().catch(() => {
        isDue = true;
      });
    }
  }

  function clearTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function flush(): void {
    clearTimer();
    enqueue(runIfDue);
  }

  return {
    schedule() {
      isDue = true;
      timer ??= setTimeout(flush, delayMs);
    },
    flush,
    cancel() {
      isDue = false;
      clearTimer();
    },
  };
}
