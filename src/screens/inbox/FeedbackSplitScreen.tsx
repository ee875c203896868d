import type { PropsWithChildren, ReactNode } from "react";
import { Screen } from "../../components/Screen";
import { SplitView } from "../../components/SplitView";
import { getListKey, type FeedbackEntry } from "../../domain/feedbackEntry";
import { BetaDetail } from "../beta/BetaDetailScreen";
import { ReviewDetail } from "../reviews/ReviewDetailScreen";

function EntryDetail({ entry }: { entry: FeedbackEntry }): ReactNode {
  return "review" in entry ? (
    <ReviewDetail reviewId={entry.id} isBesideList />
  ) : (
    <BetaDetail reportId={entry.id} isBesideList />
  );
}

interface FeedbackSplitScreenProps {
  /** Without any, the list's empty state takes the whole window. */
  hasEntries: boolean;
  selectedEntry: FeedbackEntry | undefined;
}

/** A feedback list, with the selected entry beside it in a wide window. */
export function FeedbackSplitScreen({
  hasEntries,
  selectedEntry,
  children,
}: PropsWithChildren<FeedbackSplitScreenProps>): ReactNode {
  const detail = selectedEntry && (
    <EntryDetail key={getListKey(selectedEntry)} entry={selectedEntry} />
  );
  return (
    <Screen>
      {hasEntries ? (
        <SplitView detail={detail}>{children}</SplitView>
      ) : (
        children
      )}
    </Screen>
  );
}
