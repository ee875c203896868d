import { useEffect, useRef, useState } from "react";
import { TaskCancelledError, type TaskOptions } from "../../importExport/task";

export interface Task {
  /** Null until the operation first reports, so that waiting for a picker shows none, and after its end. */
  progress: number | null;
  /** What the last run threw, unless it was cancelled. */
  error: unknown;
  /** Does nothing while an earlier run is in progress. */
  run(operation: (options: TaskOptions) => Promise<void>): Promise<void>;
  cancel(): void;
  clearError(): void;
}

/** Runs one long operation at a time. Leaving the screen cancels it. */
export function useTask(): Task {
  const controller = useRef<AbortController>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const [error, setError] = useState<unknown>();
  useEffect(() => () => controller.current?.abort(), []);

  async function run(
    operation: (options: TaskOptions) => Promise<void>,
  ): Promise<void> {
    if (controller.current) {
      return;
    }
    controller.current = new AbortController();
    setError(undefined);
    try {
      await operation({
        signal: controller.current.signal,
        // Whole percents, so that most reports cause no render.
        onProgress: fraction => setProgress(Math.floor(fraction * 100) / 100),
      });
    } catch (cause) {
      setError(cause instanceof TaskCancelledError ? undefined : cause);
    } finally {
      controller.current = null;
      setProgress(null);
    }
  }

  return {
    progress,
    error,
    run,
    cancel: () => controller.current?.abort(),
    clearError: () => setError(undefined),
  };
}
