import { useTranslation } from "react-i18next";
import { showToast } from "../../components/toast";
import { updateItems, type ItemChanges } from "../../database/itemWrites";
import type { ItemSummary } from "../../domain/items";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useDatabase } from "../../state/contexts";

interface ItemUpdates {
  /** With `undoMessage`, a toast confirms the change and offers Undo. Resolves with false on a failure. */
  applyChanges(
    items: ItemSummary[],
    changes: ItemChanges,
    undoMessage?: string,
  ): Promise<boolean>;
  setStaged(items: ItemSummary[], staged: boolean): Promise<boolean>;
}

/** Not a `useAction`: these writes are idempotent, and its guard would drop a quick second change. */
export function useItemUpdates(): ItemUpdates {
  const { t } = useTranslation();
  const database = useDatabase();
  const getErrorMessage = useErrorMessage();

  function showError(error: unknown): void {
    showToast({ message: getErrorMessage(error), isError: true });
  }

  async function applyChanges(
    items: ItemSummary[],
    changes: ItemChanges,
    undoMessage?: string,
  ): Promise<boolean> {
    try {
      const ids = items.map(item => item.id);
      const undoChanges = await updateItems(database, ids, changes);
      if (undoMessage) {
        showToast({
          message: undoMessage,
          action: {
            label: t("common.undo"),
            onPress: () => undoChanges().catch(showError),
          },
        });
      }
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  }

  async function setStaged(
    items: ItemSummary[],
    staged: boolean,
  ): Promise<boolean> {
    const targets = items.filter(item => !staged || item.status !== "wontFix");
    if (targets.length === 0) {
      showToast({ message: t("items.stage.wontFix"), isError: true });
      return false;
    }
    const message = t(staged ? "items.stage.done" : "items.stage.undone", {
      count: targets.length,
    });
    return applyChanges(targets, { staged }, message);
  }

  return { applyChanges, setStaged };
}
