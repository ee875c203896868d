import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CountRows } from "../../../components/CountRows";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { countItemContents } from "../../../database/queries/itemContents";
import type { Item } from "../../../domain/records";
import { useDatabaseQuery } from "../../../hooks/useDatabaseQuery";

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

  const { data: counts } = useDatabaseQuery({
    key: ["itemContents", item.id],
    dependsOn: ["comment", "attachment"],
    read: handle => countItemContents(handle, item.id),
  });
  const rows = (["comments", "attachments"] as const).map(name => ({
    title: t(`items.delete.${name}`),
    count: counts?.[name],
  }));
  return (
    <ConfirmSheet
      isDestructive
      title={t("items.delete.title", { title: item.title })}
      message={t("items.delete.message")}
      confirmLabel={t("common.delete")}
      onConfirm={onConfirm}
      onClose={onClose}>
      <CountRows rows={rows} />
    </ConfirmSheet>
  );
}
