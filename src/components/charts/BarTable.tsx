import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING, TOUCH_TARGET, type ColorName } from "../../theme/tokens";
import { AppText } from "../AppText";
import { CARD_PADDING, GroupHeader, RowGroup } from "../Card";
import { ProgressBar } from "../ProgressBar";
import { Column, Row } from "../Stack";
import { Touchable } from "../Touchable";

const COLLAPSED_ROW_COUNT = 8;

export interface BarTableRow {
  key: string;
  label: string;
  value: number;
  valueText: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?(): void;
}

function TableRow({
  row,
  highest,
  color,
}: {
  row: BarTableRow;
  highest: number;
  color: ColorName;
}): ReactNode {
  const content = (
    <>
      {row.leading}
      <Column grows gap="xs">
        <Row wraps style={styles.texts}>
          <AppText variant="labelMedium">{row.label}</AppText>
          <AppText variant="label">{row.valueText}</AppText>
        </Row>
        <ProgressBar fraction={row.value / highest} color={color} />
      </Column>
      {row.trailing}
    </>
  );
  return row.onPress ? (
    <Touchable onPress={row.onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

/** Rows with a bar that is relative to the highest value. A long table starts collapsed. */
export function BarTable({
  title,
  detail,
  rows,
  color,
}: {
  title: string;
  detail: string;
  rows: BarTableRow[];
  color: ColorName;
}): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const highest = Math.max(0, ...rows.map(row => row.value));
  return (
    <RowGroup>
      <GroupHeader title={title} detail={detail} />
      {(isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)).map(row => (
        <TableRow key={row.key} row={row} highest={highest} color={color} />
      ))}
      {rows.length === 0 && (
        <View style={styles.row}>
          <AppText variant="label" color="textMuted">
            {t("trends.table.empty")}
          </AppText>
        </View>
      )}
      {rows.length > COLLAPSED_ROW_COUNT && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.row}>
          <AppText variant="labelMedium" color="accent" isCentered grows>
            {isExpanded
              ? t("trends.table.showFewer")
              : t("trends.table.showAll", { amount: rows.length })}
          </AppText>
        </Touchable>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.md,
  },
  texts: { justifyContent: "space-between", columnGap: SPACING.md },
});
