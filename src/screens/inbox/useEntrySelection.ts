import { useCallback, useState } from "react";
import { getListKey, type FeedbackEntry } from "../../domain/feedbackEntry";
import { useLayout } from "../../hooks/useLayout";
import { usePushEntry } from "./usePushEntry";

export interface EntrySelection {
  /** Undefined in a narrow window, where opening an entry pushes its screen. */
  selectedEntry: FeedbackEntry | undefined;
  openEntry(entry: FeedbackEntry): void;
}

/** When the selected entry leaves the list, the one that takes its position is selected. */
export function useEntrySelection(
  entries: FeedbackEntry[] = [],
): EntrySelection {
  const { isWide } = useLayout();
  const pushEntry = usePushEntry();
  const [selection, setSelection] = useState({ key: "", index: 0 });
  const selectEntry = useCallback(
    (entry: FeedbackEntry) =>
      setSelection({ key: getListKey(entry), index: 0 }),
    [],
  );

  const foundIndex = entries.findIndex(
    entry => getListKey(entry) === selection.key,
  );
  const index =
    foundIndex >= 0
      ? foundIndex
      : Math.min(selection.index, entries.length - 1);
  const entry = entries[index];
  if (entry && (foundIndex < 0 || index !== selection.index)) {
    setSelection({ key: getListKey(entry), index });
  }
  return isWide
    ? { selectedEntry: entry, openEntry: selectEntry }
    : { selectedEntry: undefined, openEntry: pushEntry };
}
