import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { showToast } from "../../components/toast";
import {
  dismissFeedback,
  fileFeedback,
  linkFeedback,
  reopenRegression,
  unlinkFeedback,
  type UndoTriage,
} from "../../database/triageWrites";
import type { Fix, LinkedItem } from "../../domain/feedback";
import { getEntryKey, type FeedbackEntry } from "../../domain/feedbackEntry";
import type { ItemKind } from "../../domain/items";
import { useAction } from "../../hooks/useAction";
import { useDatabase } from "../../state/contexts";
import { useBuildItem } from "./useBuildItem";

export interface TriageWrites {
  /** Creates the entry's item, unless it has one, and opens it. */
  fileItem(kind: ItemKind): void;
  linkItem(item: LinkedItem): void;
  unlinkItem(): void;
  reopenItem(item: LinkedItem, fix: Fix): void;
  dismissEntry(): void;
}

export function useTriageWrites(entry: FeedbackEntry): TriageWrites {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const database = useDatabase();
  const buildItem = useBuildItem();
  const key = getEntryKey(entry);
  // One guard for all, so that a tap on a second button cannot race the first.
  const { run } = useAction((write: () => Promise<unknown>) => write());

  function runUndoable(
    message: string,
    write: () => Promise<UndoTriage>,
  ): void {
    run(async () => {
      const undo = await write();
      const action = { label: t("common.undo"), onPress: () => run(undo) };
      showToast({ message, action });
    });
  }

  return {
    fileItem: kind =>
      run(async () => {
        const itemId = await fileFeedback(database, buildItem(entry, kind));
        navigation.navigate("ItemDetail", { itemId });
      }),
    linkItem: ({ id, title }) =>
      runUndoable(t("inbox.toast.linked", { title }), () =>
        linkFeedback(database, key, id),
      ),
    unlinkItem: () =>
      runUndoable(t("inbox.toast.unlinked"), () =>
        unlinkFeedback(database, key),
      ),
    reopenItem: ({ id, title }, { version }) =>
      run(async () => {
        const comment = t("inbox.fix.regressionComment", { version });
        await reopenRegression(database, id, comment);
        showToast({ message: t("inbox.toast.reopened", { title }) });
      }),
    dismissEntry: () =>
      runUndoable(t("inbox.toast.dismissed"), () =>
        dismissFeedback(database, key, entry.date),
      ),
  };
}
