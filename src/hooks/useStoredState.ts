import { useCallback, useMemo, useState } from "react";
import { useServices } from "../state/contexts";
import { getDraftKey, type DraftName } from "../state/drafts";

/** State that outlives the screen and the app. Setting `undefined` returns to `defaultValue`. */
export function useStoredState<Value>(
  key: string,
  defaultValue: Value,
): [Value, (value: Value | undefined) => void] {
  const { storage } = useServices();
  const [, setLastWrite] = useState<object>();
  const json = storage.getString(key);
  const storedValue = useMemo(
    () => (json === undefined ? undefined : (JSON.parse(json) as Value)),
    [json],
  );

  const setValue = useCallback(
    (value: Value | undefined) => {
      if (value === undefined) {
        storage.remove(key);
      } else {
        storage.set(key, JSON.stringify(value));
      }
      setLastWrite({ value });
    },
    [key, storage],
  );
  return [storedValue ?? defaultValue, setValue];
}

/** Unsaved input. Erasing the device's data removes it. */
export function useDraft<Value>(
  name: DraftName,
  defaultValue: Value,
): [Value, (value: Value | undefined) => void] {
  return useStoredState(getDraftKey(name), defaultValue);
}
