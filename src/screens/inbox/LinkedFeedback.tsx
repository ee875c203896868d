import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { CARD_PADDING, RowGroup } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import { Column, Row } from "../../components/Stack";
import { Stars } from "../../components/Stars";
import { Touchable } from "../../components/Touchable";
import { readLinkedFeedback } from "../../database/queries/feedbackLinks";
import type { FeedbackEntry } from "../../domain/feedbackEntry";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { joinDetails } from "../../i18n/joinDetails";
import { getTerritoryName } from "../../i18n/territories";
import { SPACING } from "../../theme/tokens";
import { BetaKindBadge } from "../beta/BetaSummary";
import { describeBeta, getReportTitle } from "../beta/describeBeta";
import { getReviewTitle } from "../reviews/describeReview";
import { usePushEntry } from "./usePushEntry";

const COLLAPSED_COUNT = 3;

function LinkedEntryRow({ entry }: { entry: FeedbackEntry }): ReactNode {
  const { t, i18n } = useTranslation();
  const pushEntry = usePushEntry();
  const { marker, origin, title } =
    "review" in entry
      ? {
          marker: <Stars rating={entry.review.rating} />,
          origin: joinDetails(
            t("reviews.review"),
            getTerritoryName(entry.review.territory, i18n.language),
          ),
          title: getReviewTitle(t, entry.review),
        }
      : {
          marker: <BetaKindBadge group={entry.group} />,
          origin: describeBeta(t, entry.group.report),
          title: getReportTitle(t, entry.group.report),
        };
  return (
    <Touchable onPress={() => pushEntry(entry)} style={styles.row}>
      <Column grows gap="xs">
        <Row gap="sm" wraps>
          {marker}
          <AppText variant="label" color="textMuted">
            {origin}
          </AppText>
        </Row>
        <AppText variant="bodyMedium" numberOfLines={2}>
          {title}
        </AppText>
      </Column>
      <Icon name="chevron-right" size={11} color="textMuted" />
    </Touchable>
  );
}

/** The reviews and beta reports that are linked to an item. */
export function LinkedFeedback({ itemId }: { itemId: string }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { data: entries = [] } = useDatabaseQuery({
    key: ["linkedFeedback", itemId],
    dependsOn: ["triageEntry", "review", "betaFeedback"],
    read: handle => readLinkedFeedback(handle, itemId),
  });
  const shownEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_COUNT);
  return (
    entries.length > 0 && (
      <RowGroup>
        {shownEntries.map(entry => (
          <LinkedEntryRow key={entry.id} entry={entry} />
        ))}
        {shownEntries.length < entries.length && (
          <ListRow
            title={t("inbox.link.showAll", { amount: entries.length })}
            trailing={<Icon name="chevron-down" size={11} color="textMuted" />}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    )
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.md,
  },
});
