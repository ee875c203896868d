import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/Button";
import { BottomBar } from "../../../components/Screen";
import { OptionSheet } from "../../../components/sheets/OptionSheet";
import type { ItemChanges } from "../../../database/itemWrites";
import { isStaged, type ItemSummary } from "../../../domain/items";
import { useItemOptions } from "../fields/useItemOptions";
import { useItemUpdates } from "../useItemUpdates";

function getCommonValue<Value>(values: Value[]): Value | undefined {
  return new Set(values).size === 1 ? values[0] : undefined;
}

/** Changes the selected items together. The selection stays when the write fails. */
export function SelectionBar({
  items,
  onDone,
}: {
  items: ItemSummary[];
  onDone(): void;
}): ReactNode {
  const { t } = useTranslation();
  const options = useItemOptions();
  const { applyChanges, setStaged } = useItemUpdates();
  const [openSheet, setOpenSheet] = useState<"status" | "priority">();
  const closeSheet = (): void => setOpenSheet(undefined);
  const areAllStaged =
    items.some(isStaged) &&
    items.every(item => item.staged || item.status === "wontFix");

  async function saveChanges(changes: ItemChanges): Promise<void> {
    const message = t("items.list.updated", { count: items.length });
    if (await applyChanges(items, changes, message)) {
      onDone();
    }
  }

  async function toggleStaged(): Promise<void> {
    if (await setStaged(items, !areAllStaged)) {
      onDone();
    }
  }

  return (
    <BottomBar>
      <View style={styles.cell}>
        <Button
          variant="secondary"
          label={t("items.property.status")}
          onPress={() => setOpenSheet("status")}
        />
      </View>
      <View style={styles.cell}>
        <Button
          variant="secondary"
          label={t("items.property.priority")}
          onPress={() => setOpenSheet("priority")}
        />
      </View>
      <View style={styles.cell}>
        <Button
          label={t(
            areAllStaged ? "items.stage.undoAction" : "items.stage.action",
          )}
          onPress={toggleStaged}
        />
      </View>
      {openSheet === "status" && (
        <OptionSheet
          title={t("items.property.status")}
          options={options.status}
          value={getCommonValue(items.map(item => item.status))}
          onSelect={status => saveChanges({ status })}
          onClose={closeSheet}
        />
      )}
      {openSheet === "priority" && (
        <OptionSheet
          title={t("items.property.priority")}
          options={options.priority}
          value={getCommonValue(items.map(item => item.priority))}
          onSelect={priority => saveChanges({ priority })}
          onClose={closeSheet}
        />
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  // Three buttons fit a phone only without the minimum width of `grows`.
  cell: { flexGrow: 1 },
});
