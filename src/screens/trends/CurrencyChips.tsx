import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChipGroup } from "../../components/Chip";
import { OptionSheet } from "../../components/sheets/OptionSheet";
import type { SalesGroup } from "../../database/queries/sales";
import { useFormatSalesAmount } from "./useFormatSalesAmount";

const CHIP_COUNT = 5;

/** Each currency's own total. The less used ones are in a sheet. */
export function CurrencyChips({
  currencies,
  currency,
  onSelect,
}: {
  currencies: SalesGroup[];
  currency: string;
  onSelect(currency: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const formatSalesAmount = useFormatSalesAmount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const shownTotals = currencies.filter(
    ({ key }, index) => index < CHIP_COUNT || key === currency,
  );
  const hiddenCount = currencies.length - shownTotals.length;
  return (
    <ChipGroup>
      {shownTotals.map(total => (
        <Chip
          key={total.key}
          role="radio"
          label={formatSalesAmount(total, total.key)}
          isSelected={total.key === currency}
          onPress={() => onSelect(total.key)}
        />
      ))}
      {hiddenCount > 0 && (
        <Chip
          label={t("trends.moreCurrencies", { count: hiddenCount })}
          trailingIcon="chevron-down"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <OptionSheet
          title={t("trends.currency")}
          options={currencies.map(total => ({
            value: total.key,
            label: total.key,
            description: formatSalesAmount(total, total.key),
          }))}
          value={currency}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ChipGroup>
  );
}
