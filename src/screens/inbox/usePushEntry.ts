import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import type { FeedbackEntry } from "../../domain/feedbackEntry";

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
