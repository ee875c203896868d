import { useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { getTriageEntryId } from "../../domain/feedback";
import { getEntryKey, type FeedbackEntry } from "../../domain/feedbackEntry";
import { useLayout } from "../../hooks/useLayout";

/** Unlike `id`, it stays the same when a crash joins the group. */
export function getListKey(entry: FeedbackEntry): string {
  return getTriageEntryId(getEntryKey(entry));
}

/** Returns a function that pushes an entry's detail screen. */
export function usePushEntry(): (entry: FeedbackEntry) => void {
  const navigation = useNavigation();
  return useCallback(
    entry =>
      "review" in entry
        ? navigation.navigate("ReviewDetail", { reviewId: entry.id })
        : navigation.navigate("BetaFeedbackDetail", { reportId: entry.id }),
    [navigation],
  );
}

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
