import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "../../theme/tokens";
import { Column, Row } from "../Stack";
import { StatCard, type StatCardProps } from "../StatCard";
import { ChangeBadge } from "./ChangeBadge";
import { Sparkline } from "./Sparkline";

/** A `StatCard` with its trend and its change. */
export function MetricCard({
  trend,
  change,
  isLowerBetter,
  ...card
}: StatCardProps & {
  /** Oldest first. */
  trend: (number | null)[];
  change: number | null;
  isLowerBetter: boolean;
}): ReactNode {
  return (
    <StatCard {...card}>
      <Row gap="sm" style={styles.trend}>
        <Column grows>
          {trend.length > 1 && (
            <Sparkline values={trend} color={card.iconColor} height={24} />
          )}
        </Column>
        <ChangeBadge change={change} isLowerBetter={isLowerBetter} />
      </Row>
    </StatCard>
  );
}

const styles = StyleSheet.create({
  trend: { marginTop: "auto", paddingTop: SPACING.xs },
});
