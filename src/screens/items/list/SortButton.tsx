import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../../components/Button";
import { OptionSheet } from "../../../components/sheets/OptionSheet";
import { ITEM_SORTS, type ItemSort } from "../../../domain/itemFilters";

export function SortButton({
  sort,
  onChange,
}: {
  sort: ItemSort;
  onChange(sort: ItemSort): void;
}): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="arrow-down-wide-short"
        label={t("items.list.sortAction")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t("items.list.sortTitle")}
          options={ITEM_SORTS.map(value => ({
            value,
            icon: value === "updated" ? "clock" : "flag",
            label: t(`items.list.sort.${value}`),
          }))}
          value={sort}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
