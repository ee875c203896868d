import { useRef, useState } from "react";
import { showToast } from "../components/toast";
import { useErrorMessage } from "./useErrorMessage";

interface ActionOptions {
  /** Stays locked after a success, for an action that leaves the screen. */
  runsOnce?: boolean;
  /** Replaces the toast that reports a failure. */
  onError?(error: unknown): void;
}

export interface Action<Parameters extends unknown[]> {
  run(...parameters: Parameters): Promise<void>;
  isRunning: boolean;
}

/** Wraps what a button does: a second tap during the first is ignored, and a failure is shown. */
export function useAction<Parameters extends unknown[]>(
  perform: (...parameters: Parameters) => Promise<unknown>,
  { runsOnce = false, onError }: ActionOptions = {},
): Action<Parameters> {
  const getErrorMessage = useErrorMessage();
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function run(...parameters: Parameters): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsRunning(true);
    try {
      await perform(...parameters);
      isLocked.current = runsOnce;
    } catch (error) {
      isLocked.current = false;
      if (onError) {
        onError(error);
      } else {
        showToast({ message: getErrorMessage(error), isError: true });
      }
    } finally {
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
