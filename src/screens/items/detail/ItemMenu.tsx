import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../../components/Button";
import { MenuSheet } from "../../../components/sheets/MenuSheet";
import { OptionSheet } from "../../../components/sheets/OptionSheet";
import { showToast } from "../../../components/toast";
import { writeRecords } from "../../../database/writeRecords";
import type { ItemKind } from "../../../domain/items";
import type { Item, Project } from "../../../domain/records";
import { useAction } from "../../../hooks/useAction";
import { useDatabase, useServices } from "../../../state/contexts";
import { ProjectSheet } from "../fields/ProjectSheet";
import { useItemOptions } from "../fields/useItemOptions";
import { useItemUpdates } from "../useItemUpdates";
import { DeleteItemSheet } from "./DeleteItemSheet";

/** The header's More button, with the sheets that it opens. */
export function ItemMenu({
  item,
  onEdit,
  onDeleted,
}: {
  item: Item;
  onEdit(): void;
  onDeleted(): void;
}): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const { clipboard } = useServices();
  const options = useItemOptions();
  const { applyChanges } = useItemUpdates();
  const [openSheet, setOpenSheet] = useState<
    "menu" | "convert" | "move" | "delete"
  >();
  const closeSheet = (): void => setOpenSheet(undefined);

  const deleteItem = useAction(async () => {
    await writeRecords(database, writer => writer.delete("item", [item.id]));
    onDeleted();
    showToast({ message: t(`items.delete.done.${item.kind}`) });
  });

  function convertKind(kind: ItemKind): void {
    if (kind !== item.kind) {
      applyChanges([item], { kind }, t(`items.detail.converted.${kind}`));
    }
  }

  function moveToProject({ id, name }: Project): void {
    applyChanges(
      [item],
      { projectId: id, releaseId: null },
      t("items.detail.moved", { name }),
    );
  }

  function copyMarkdown(): void {
    clipboard.setText(`# ${item.title}\n\n${item.body}`.trimEnd());
    showToast({ message: t("common.copied") });
  }

  return (
    <>
      <IconButton
        icon="ellipsis"
        label={t("common.more")}
        onPress={() => setOpenSheet("menu")}
      />
      {openSheet === "menu" && (
        <MenuSheet
          title={t(`common.kind.${item.kind}`)}
          actions={[
            { icon: "pen", label: t("items.detail.edit"), onPress: onEdit },
            {
              icon: "copy",
              label: t("items.detail.copy"),
              onPress: copyMarkdown,
            },
            {
              icon: "right-left",
              label: t("items.detail.convert"),
              onPress: () => setOpenSheet("convert"),
            },
            {
              icon: "layer-group",
              label: t("items.detail.move"),
              onPress: () => setOpenSheet("move"),
            },
            {
              icon: "trash-can",
              label: t("common.delete"),
              isDestructive: true,
              onPress: () => setOpenSheet("delete"),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === "convert" && (
        <OptionSheet
          title={t("items.detail.convert")}
          options={options.kind}
          value={item.kind}
          onSelect={convertKind}
          onClose={closeSheet}
        />
      )}
      {openSheet === "move" && (
        <ProjectSheet
          title={t("items.detail.move")}
          projectId={item.projectId}
          onChange={moveToProject}
          onClose={closeSheet}
        />
      )}
      {openSheet === "delete" && (
        <DeleteItemSheet
          item={item}
          onConfirm={deleteItem.run}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
