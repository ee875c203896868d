export interface TaskOptions {
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

export class TaskCancelledError extends Error {
  constructor() {
    super("The task's signal was aborted");
  }
}

/** Reports progress and lets the UI run when a time slice is over. Throws `TaskCancelledError` after an abort. */
export type Checkpoint = (fraction: number) => Promise<void>;

const TIME_SLICE_MS = 30;

export function createCheckpoint({
  signal,
  onProgress,
}: TaskOptions = {}): Checkpoint {
  let sliceEndTime = 0;
  return async fraction => {
    if (Date.now() >= sliceEndTime) {
      onProgress?.(fraction);
      await new Promise(resolve => setTimeout(resolve, 0));
      sliceEndTime = Date.now() + TIME_SLICE_MS;
    }
    if (signal?.aborted) {
      throw new TaskCancelledError();
    }
  };
}

/** Maps one step's progress from 0–1 into `start`–`end` of the whole. */
export function scaleCheckpoint(
  checkpoint: Checkpoint,
  start: number,
  end: number,
): Checkpoint {
  return fraction => checkpoint(start + fraction * (end - start));
}

/** For a wait that has no checkpoints. After an abort `operation` goes on, and its result is dropped. */
export function waitUnlessAborted<Result>(
  operation: Promise<Result>,
  signal: AbortSignal | undefined,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancel = (): void => reject(new TaskCancelledError());
    if (signal?.aborted) {
      cancel();
    }
    signal?.addEventListener("abort", cancel);
    operation
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener("abort", cancel));
  });
}
