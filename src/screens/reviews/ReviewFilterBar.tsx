import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip, ChipBar } from "../../components/Chip";
import {
  MultiOptionSheet,
  type SheetOption,
} from "../../components/sheets/OptionSheet";
import type {
  ReviewCounts,
  ReviewFilter,
} from "../../database/queries/reviews";
import { getTerritoryName } from "../../i18n/territories";
import { useFormatters } from "../../state/contexts";
import { SPACING } from "../../theme/tokens";

interface ChoiceChipProps<Value> {
  title: string;
  options: SheetOption<Value>[];
  values: Value[];
  onChange(values: Value[]): void;
}

function ChoiceChip<Value>(props: ChoiceChipProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, values } = props;
  const labels = options
    .filter(option => values.includes(option.value))
    .map(option => option.label);
  const label =
    labels.length > 1
      ? t("inbox.labelWithCount", { label: title, amount: labels.length })
      : labels[0] ?? title;
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={
          labels.length > 0
            ? t("reviews.filter.selection", {
                label: title,
                values: labels.join(", "),
              })
            : title
        }
        trailingIcon="chevron-down"
        isSelected={values.length > 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MultiOptionSheet {...props} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

interface ReviewFilterBarProps {
  counts: ReviewCounts;
  filter: ReviewFilter;
  onChange(filter: ReviewFilter): void;
}

export function ReviewFilterBar({
  counts,
  filter,
  onChange,
}: ReviewFilterBarProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { formatNumber } = useFormatters();
  const { isUnansweredOnly } = filter;
  return (
    <View style={styles.bar}>
      <ChipBar>
        <Chip
          role="checkbox"
          label={t("inbox.labelWithCount", {
            label: t("reviews.filter.unanswered"),
            amount: formatNumber(counts.unanswered),
          })}
          isSelected={isUnansweredOnly}
          onPress={() =>
            onChange({ ...filter, isUnansweredOnly: !isUnansweredOnly })
          }
        />
        <ChoiceChip
          title={t("reviews.filter.stars")}
          options={counts.byRating.map(({ rating, count }) => ({
            value: rating,
            label: t("reviews.filter.starCount", { count: rating }),
            description: t("reviews.filter.reviewCount", { count }),
          }))}
          values={filter.ratings}
          onChange={ratings => onChange({ ...filter, ratings })}
        />
        <ChoiceChip
          title={t("reviews.filter.territory")}
          options={counts.byTerritory.map(({ territory, count }) => ({
            value: territory,
            label: getTerritoryName(territory, i18n.language),
            description: t("reviews.filter.reviewCount", { count }),
          }))}
          values={filter.territories}
          onChange={territories => onChange({ ...filter, territories })}
        />
      </ChipBar>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: SPACING.xs },
});
