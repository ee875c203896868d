import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PERIOD_DAY_COUNTS } from "../../domain/periods";
import { Chip, ChipGroup } from "../Chip";

export function PeriodChips({
  dayCount,
  onChange,
}: {
  dayCount: number;
  onChange(dayCount: number): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipGroup>
      {PERIOD_DAY_COUNTS.map(count => (
        <Chip
          key={count}
          role="radio"
          label={t("trends.dayCount", { count })}
          isSelected={count === dayCount}
          onPress={() => onChange(count)}
        />
      ))}
    </ChipGroup>
  );
}
