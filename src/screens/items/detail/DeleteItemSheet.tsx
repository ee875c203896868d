import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "../../../components/Card";
import { ListRow } from "../../../components/ListRow";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { countItemContents } from "../../../database/queries/itemContents";
import type { Item } from "../../../domain/records";
import { useDatabaseQuery } from "../../../hooks/useDatabaseQuery";
import { useFormatters } from "../../../state/contexts";

export function DeleteItemSheet({
  item,
  onConfirm,
  onClose,
}: {
  item: Item;
  onConfirm(): void;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { data: counts } = useDatabaseQuery({
    key: ["itemContents", item.id],
    dependsOn: ["comment", "attachment"],
    read: handle => countItemContents(handle, item.id),
  });
  const rows = (["comments", "attachments"] as const).flatMap(name =>
    counts?.[name] ? (
      <ListRow
        key={name}
        title={t(`items.delete.${name}`)}
        value={formatNumber(counts[name])}
      />
    ) : (
      []
    ),
  );
  return (
    <ConfirmSheet
      isDestructive
      title={t("items.delete.title", { title: item.title })}
      message={t("items.delete.message")}
      confirmLabel={t("common.delete")}
      onConfirm={onConfirm}
      onClose={onClose}>
      {rows.length > 0 && <RowGroup>{rows}</RowGroup>}
    </ConfirmSheet>
  );
}
