import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { useValueFormats } from "../../components/charts/useValueFormats";
import { ProgressBar } from "../../components/ProgressBar";
import { Column, Row } from "../../components/Stack";
import { Stars } from "../../components/Stars";
import type { ReviewCounts } from "../../database/queries/reviews";
import { useLayout } from "../../hooks/useLayout";
import { useFormatters } from "../../state/contexts";
import { SPACING } from "../../theme/tokens";

export function RatingDistribution({
  counts: { total, byRating },
}: {
  counts: ReviewCounts;
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { formatRating } = useValueFormats();
  const { hasLargeText } = useLayout();
  const average =
    byRating.reduce((sum, { rating, count }) => sum + rating * count, 0) /
    total;
  const averageText = formatRating(average);
  const distribution = byRating
    .map(({ rating, count }) =>
      t("reviews.summary.ratingCount", {
        stars: t("reviews.filter.starCount", { count: rating }),
        amount: formatNumber(count),
      }),
    )
    .join(", ");

  const renderNumbers = (values: number[]): ReactNode => (
    <Column gap="xs" style={styles.numbers}>
      {values.map((value, index) => (
        <AppText key={index} variant="caption" color="textMuted">
          {formatNumber(value)}
        </AppText>
      ))}
    </Column>
  );

  return (
    <Card style={styles.card}>
      <Row
        accessible
        role="img"
        aria-label={t("reviews.summary.label", {
          average: averageText,
          distribution,
        })}
        gap="lg"
        wraps={hasLargeText}>
        <Column
          gap="xs"
          style={hasLargeText ? styles.averageAbove : styles.average}>
          <AppText variant="display">{averageText}</AppText>
          <Stars rating={Math.round(average)} />
          <AppText variant="caption" color="textMuted">
            {t("reviews.summary.count", { count: total })}
          </AppText>
        </Column>
        <Row grows gap="sm">
          {renderNumbers(byRating.map(row => row.rating))}
          <Column grows style={styles.bars}>
            {byRating.map(({ rating, count }) => (
              <ProgressBar
                key={rating}
                fraction={count / total}
                color="warningIcon"
              />
            ))}
          </Column>
          {renderNumbers(byRating.map(row => row.count))}
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  average: { maxWidth: "45%" },
  averageAbove: { width: "100%" },
  numbers: { alignItems: "flex-end", paddingVertical: SPACING.xs / 2 },
  bars: { alignSelf: "stretch", justifyContent: "space-around" },
});
