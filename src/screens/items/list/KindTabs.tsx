import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SegmentedControl } from "../../../components/SegmentedControl";
import {
  countItemsByKind,
  type ItemListRequest,
} from "../../../database/queries/itemList";
import { ITEM_KINDS, type ItemKind } from "../../../domain/items";
import { useDatabaseQuery } from "../../../hooks/useDatabaseQuery";
import { SPACING } from "../../../theme/tokens";

/** Each tab counts the items that match the filters. */
export function KindTabs({
  request: { projectId, kind, filters },
  onChange,
}: {
  request: ItemListRequest;
  onChange(kind: ItemKind): void;
}): ReactNode {
  const { t } = useTranslation();
  const { data: counts } = useDatabaseQuery({
    key: ["itemCounts", projectId, filters],
    dependsOn: ["item"],
    keepsPreviousData: true,
    read: handle => countItemsByKind(handle, projectId, filters),
  });

  function getLabel(tabKind: ItemKind): string {
    const name = t(`common.kinds.${tabKind}`);
    if (!counts) {
      return name;
    }
    const { count, isOverLimit } = counts[tabKind];
    return t(isOverLimit ? "items.list.tabOverLimit" : "items.list.tab", {
      name,
      amount: count,
    });
  }

  return (
    <View style={styles.tabs}>
      <SegmentedControl
        options={ITEM_KINDS.map(value => ({ value, label: getLabel(value) }))}
        value={kind}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
