import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../components/Badge";
import { Stars } from "../../components/Stars";
import type { ReviewEntry } from "../../domain/feedbackEntry";
import type { Project } from "../../domain/records";
import { joinDetails } from "../../i18n/joinDetails";
import { getTerritoryName } from "../../i18n/territories";
import { useFormatters } from "../../state/contexts";
import { SummaryLayout } from "../inbox/SummaryLayout";
import { describeFix, getReviewTitle } from "./describeReview";
import { ReplyStateBadge } from "./ReplyStateBadge";

export function ReviewSummary({
  entry,
  project,
}: {
  entry: ReviewEntry;
  project?: Project;
}): ReactNode {
  const { t, i18n } = useTranslation();
  const { formatAge } = useFormatters();
  const { review } = entry;
  const fixText = describeFix(t, entry);
  const territory = getTerritoryName(review.territory, i18n.language);
  const showsReplyState = !fixText && review.responseState !== "none";
  return (
    <SummaryLayout
      project={project}
      origin={
        showsReplyState
          ? joinDetails(territory, formatAge(entry.date))
          : territory
      }
      date={entry.date}
      badge={
        showsReplyState ? (
          <ReplyStateBadge state={review.responseState} />
        ) : (
          fixText && <Badge color="accent" label={fixText.badge} />
        )
      }
      title={getReviewTitle(t, review)}
      titleAccessory={<Stars rating={review.rating} />}
      text={fixText?.prompt ?? review.body}
    />
  );
}
