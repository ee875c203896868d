import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import type { ItemKind, ItemSummary } from "../../../domain/items";
import { useLayout } from "../../../hooks/useLayout";
import { useServices } from "../../../state/contexts";
import { readDraftText } from "../../../state/drafts";

interface OpenItem {
  /** The item for the pane beside the list. It stays open when an edit takes it out of the list. */
  openItemId: string | undefined;
  /** In a narrow window, pushes the item's screen. */
  openItem(itemId: string): void;
  closeItem(): void;
  closeDeletedItem(): void;
}

/** While no item is open, a wide window opens the first of `items`. */
export function useOpenItem(items: ItemSummary[], kind: ItemKind): OpenItem {
  const navigation = useNavigation();
  const { storage } = useServices();
  const { isWide } = useLayout();
  const [openItemId, setOpenItemId] = useState<string>();
  const [deletedItemId, setDeletedItemId] = useState<string>();
  // Until the next read, `items` can hold the previous tab's rows or the deleted one.
  const firstItem = items.find(
    item => item.kind === kind && item.id !== deletedItemId,
  );
  if (isWide && !openItemId && firstItem) {
    setOpenItemId(firstItem.id);
  }

  // When the pane closes in the middle of an edit, the item's screen takes over.
  const wasWide = useRef(isWide);
  useEffect(() => {
    const hasPaneClosed = wasWide.current && !isWide && navigation.isFocused();
    wasWide.current = isWide;
    if (hasPaneClosed && openItemId && readDraftText(storage, openItemId)) {
      navigation.navigate("ItemDetail", { itemId: openItemId });
    }
  }, [isWide, navigation, openItemId, storage]);

  return {
    openItemId,
    openItem(itemId) {
      setOpenItemId(itemId);
      if (!isWide) {
        navigation.navigate("ItemDetail", { itemId });
      }
    },
    closeItem: () => setOpenItemId(undefined),
    closeDeletedItem() {
      setDeletedItemId(openItemId);
      setOpenItemId(undefined);
    },
  };
}
