import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FIELD_LIMITS } from "../../../api/generated/fieldLimits";
import { Chip, ChipGroup } from "../../../components/Chip";
import { Sheet } from "../../../components/sheets/Sheet";
import { useFormatters } from "../../../state/contexts";

const EFFORTS = Array.from(
  { length: FIELD_LIMITS.ItemData.effort },
  (_value, index) => index + 1,
);

export function EffortSheet({
  title,
  value,
  onSelect,
  onClose,
}: {
  title: string;
  value: number | null;
  onSelect(effort: number | null): void;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Sheet title={title} onClose={onClose}>
      <ChipGroup>
        {[...EFFORTS, null].map(effort => (
          <Chip
            key={String(effort)}
            role="radio"
            label={effort === null ? t("common.none") : formatNumber(effort)}
            isSelected={effort === value}
            onPress={() => {
              onClose();
              onSelect(effort);
            }}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}
