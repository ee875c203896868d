import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "./Icon";
import { Row } from "./Stack";

export function Stars({
  rating,
  size = 12,
}: {
  rating: number;
  size?: number;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      accessible
      role="img"
      aria-label={t("common.starRating", { rating })}
      style={styles.row}>
      {[1, 2, 3, 4, 5].map(star => (
        <Icon
          key={star}
          name="star"
          size={size}
          color={star <= rating ? "warningIcon" : "border"}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2 },
});
