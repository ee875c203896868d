import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import type { ReviewEntry } from "../../domain/feedbackEntry";
import { EntryDetailFrame } from "../inbox/EntryDetailFrame";
import { LinkedItemSection } from "../inbox/LinkedItemSection";
import type { ScreenProps } from "../routes";
import { describeFix } from "./describeReview";
import { ReplySection } from "./ReplySection";
import { ReviewText } from "./ReviewText";
import { useReviewEntry } from "./useReviewEntry";

function ReviewContent({ entry }: { entry: ReviewEntry }): ReactNode {
  const { t } = useTranslation();
  const { review, item } = entry;
  const fixText = describeFix(t, entry);
  return (
    <>
      {fixText && (
        <Notice
          icon="circle-check"
          color="accent"
          title={fixText.badge}
          message={fixText.prompt}
        />
      )}
      <ReviewText review={review} />
      {review.responseState !== "none" && <ReplySection review={review} />}
      {item && <LinkedItemSection item={item} />}
    </>
  );
}

export function ReviewDetail({
  reviewId,
  isBesideList,
}: {
  reviewId: string;
  isBesideList?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const query = useReviewEntry(reviewId);
  return (
    <EntryDetailFrame
      title={t("reviews.review")}
      isBesideList={isBesideList}
      query={query}>
      {entry => <ReviewContent entry={entry} />}
    </EntryDetailFrame>
  );
}

export function ReviewDetailScreen({
  route,
}: ScreenProps<"ReviewDetail">): ReactNode {
  return (
    <Screen>
      <ReviewDetail reviewId={route.params.reviewId} />
    </Screen>
  );
}
