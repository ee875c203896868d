import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip, ChipBar } from "../../components/Chip";
import { useFormatters } from "../../state/contexts";
import { SPACING } from "../../theme/tokens";

interface CountFilterBarProps<Value> {
  options: { value: Value; label: string; count: number }[];
  value: Value;
  onChange(value: Value): void;
}

/** One choice among chips that show how many entries each has. */
export function CountFilterBar<Value>({
  options,
  value,
  onChange,
}: CountFilterBarProps<Value>): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <View role="radiogroup" style={styles.bar}>
      <ChipBar>
        {options.map(({ label, count, value: optionValue }) => (
          <Chip
            key={label}
            role="radio"
            label={
              count > 0
                ? t("inbox.labelWithCount", {
                    label,
                    amount: formatNumber(count),
                  })
                : label
            }
            isSelected={optionValue === value}
            onPress={() => onChange(optionValue)}
          />
        ))}
      </ChipBar>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: SPACING.xs },
});
