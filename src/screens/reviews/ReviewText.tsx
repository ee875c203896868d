import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { SpreadRow } from "../../components/Stack";
import { Stars } from "../../components/Stars";
import type { Review } from "../../domain/records";
import { joinDetails } from "../../i18n/joinDetails";
import { getTerritoryName } from "../../i18n/territories";
import { useFormatters } from "../../state/contexts";
import { SPACING } from "../../theme/tokens";

/** The whole review. Its text is selectable, so that the system can translate it. */
export function ReviewText({
  review,
  isCompact,
}: {
  review: Review;
  isCompact?: boolean;
}): ReactNode {
  const { i18n } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <Card style={styles.card}>
      <SpreadRow>
        <Stars rating={review.rating} size={isCompact ? 12 : 15} />
        <AppText variant="label" color="textMuted">
          {formatDate(review.createdDate)}
        </AppText>
      </SpreadRow>
      {review.title !== "" && (
        <AppText
          role="heading"
          variant={isCompact ? "bodyMedium" : "title"}
          selectable>
          {review.title}
        </AppText>
      )}
      {review.body !== "" && (
        <AppText variant={isCompact ? "label" : "body"} selectable>
          {review.body}
        </AppText>
      )}
      <AppText variant="label" color="textMuted">
        {joinDetails(
          review.nickname,
          getTerritoryName(review.territory, i18n.language),
        )}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
