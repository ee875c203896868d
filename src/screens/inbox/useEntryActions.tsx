import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MenuSheet, type MenuAction } from "../../components/sheets/MenuSheet";
import { getEntryKey, type FeedbackEntry } from "../../domain/feedbackEntry";
import { getReportTitle } from "../beta/describeBeta";
import { getReviewTitle } from "../reviews/describeReview";
import { LinkItemSheet } from "./LinkItemSheet";
import { listEntryActions, type EntryAction } from "./listEntryActions";
import { useTriageWrites } from "./useTriageWrites";

interface EntryActions {
  main: EntryAction[];
  other: EntryAction[];
  dismissEntry(): void;
  openMenu(actions: MenuAction[]): void;
  /** The open menu or item picker, which the caller must render. */
  sheet: ReactNode;
}

/** What the user can do with a review or a beta group, wherever it shows. */
export function useEntryActions(entry: FeedbackEntry): EntryActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const writes = useTriageWrites(entry);
  const [sheet, setSheet] = useState<ReactNode>(null);
  const closeSheet = (): void => setSheet(null);
  const title =
    "review" in entry
      ? getReviewTitle(t, entry.review)
      : getReportTitle(t, entry.group.report);

  return {
    ...listEntryActions(t, entry, {
      ...writes,
      openReply: () =>
        navigation.navigate("ReviewReply", { reviewId: entry.id }),
      openItem: itemId => navigation.navigate("ItemDetail", { itemId }),
      openLinkPicker: () =>
        setSheet(
          <LinkItemSheet
            projectId={getEntryKey(entry).projectId}
            onSelect={writes.linkItem}
            onClose={closeSheet}
          />,
        ),
    }),
    dismissEntry: writes.dismissEntry,
    openMenu: actions =>
      setSheet(
        <MenuSheet title={title} actions={actions} onClose={closeSheet} />,
      ),
    sheet,
  };
}
