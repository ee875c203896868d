import { useTranslation } from "react-i18next";
import type { FeedbackEntry } from "../../domain/feedbackEntry";
import {
  buildBetaItem,
  buildReviewItem,
  type FeedbackItem,
} from "../../domain/feedbackItem";
import type { ItemKind } from "../../domain/items";
import { joinDetails } from "../../i18n/joinDetails";
import { getTerritoryName } from "../../i18n/territories";
import {
  describeBuild,
  describeDevice,
  getReportTitle,
} from "../beta/describeBeta";
import { getReviewTitle } from "../reviews/describeReview";

/** Returns a function that builds an entry's item in the user's language. */
export function useBuildItem(): (
  entry: FeedbackEntry,
  kind: ItemKind,
) => FeedbackItem {
  const { t, i18n } = useTranslation();
  return (entry, kind) => {
    if ("review" in entry) {
      const { review } = entry;
      return buildReviewItem(review, kind, {
        title: getReviewTitle(t, review),
        attribution: t("reviews.attribution", {
          rating: review.rating,
          nickname: review.nickname,
          territory: getTerritoryName(review.territory, i18n.language),
        }),
      });
    }
    const { report } = entry.group;
    const details = joinDetails(
      describeBuild(report),
      describeDevice(report),
      report.exceptionType,
    );
    return buildBetaItem(report, kind, {
      title: getReportTitle(t, report),
      attribution: details && t("inbox.beta.attribution", { details }),
    });
  };
}
