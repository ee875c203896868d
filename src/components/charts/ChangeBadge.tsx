import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "../Badge";
import { useValueFormats } from "./useValueFormats";

/** A smaller change rounds to 0%. */
const MIN_VISIBLE_CHANGE = 0.005;

export function getChangeDirection(change: number): "up" | "down" | "flat" {
  if (Math.abs(change) < MIN_VISIBLE_CHANGE) {
    return "flat";
  }
  return change > 0 ? "up" : "down";
}

/** Draws nothing for an unknown change. */
export function ChangeBadge({
  change,
  isLowerBetter = false,
}: {
  change: number | null;
  isLowerBetter?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { formatChange } = useValueFormats();
  if (change === null) {
    return null;
  }
  const direction = getChangeDirection(change);
  const amount = formatChange(change);
  const isImprovement = (direction === "down") === isLowerBetter;
  return (
    <View
      accessible
      role="img"
      aria-label={t(`trends.change.${direction}`, { amount })}>
      {direction === "flat" ? (
        <Badge label={amount} />
      ) : (
        <Badge
          label={amount}
          icon={`arrow-${direction}`}
          color={isImprovement ? "accent" : "danger"}
        />
      )}
    </View>
  );
}
