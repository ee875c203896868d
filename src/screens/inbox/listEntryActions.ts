import type { TFunction } from "i18next";
import type { IconName } from "../../components/Icon";
import { KIND_APPEARANCE } from "../../components/itemAppearance";
import type { MenuAction } from "../../components/sheets/MenuSheet";
import type { FeedbackEntry, ReviewEntry } from "../../domain/feedbackEntry";
import type { ItemKind } from "../../domain/items";
import { describeFix } from "../reviews/describeReview";
import type { TriageWrites } from "./useTriageWrites";

export interface EntryAction extends MenuAction {
  icon: IconName;
  /** The step that the entry is waiting for. */
  isEmphasized?: boolean;
}

export interface EntryHandlers extends TriageWrites {
  openReply(): void;
  openItem(itemId: string): void;
  openLinkPicker(): void;
}

function getKindIcon(kind: ItemKind): Pick<EntryAction, "icon" | "iconColor"> {
  const { icon, iconColor } = KIND_APPEARANCE[kind];
  return { icon, iconColor };
}

function createReplyAction(
  t: TFunction,
  entry: ReviewEntry,
  onPress: () => void,
): EntryAction {
  const hasReply = entry.review.responseState !== "none";
  const label =
    describeFix(t, entry)?.action ??
    t(hasReply ? "reviews.reply.edit" : "reviews.reply.action");
  return { icon: "reply", label, isEmphasized: !!entry.fix, onPress };
}

function listItemActions(
  t: TFunction,
  entry: FeedbackEntry,
  handlers: EntryHandlers,
): EntryAction[] {
  const { item } = entry;
  if (item) {
    return [
      {
        ...getKindIcon(item.kind),
        label: t(`inbox.action.open.${item.kind}`),
        onPress: () => handlers.openItem(item.id),
      },
    ];
  }
  const isReview = "review" in entry;
  return [
    {
      ...getKindIcon("bug"),
      label: t(isReview ? "inbox.action.fileBug" : "inbox.action.convertToBug"),
      onPress: () => handlers.fileItem("bug"),
    },
    {
      ...getKindIcon("feature"),
      label: t(
        isReview ? "inbox.action.fileFeature" : "inbox.action.convertToFeature",
      ),
      onPress: () => handlers.fileItem("feature"),
    },
  ];
}

const MAX_MAIN_ACTION_COUNT = 2;

/** `main` are the one or two likeliest next steps, and `other` go in a menu. */
export function listEntryActions(
  t: TFunction,
  entry: FeedbackEntry,
  handlers: EntryHandlers,
): { main: EntryAction[]; other: EntryAction[] } {
  const { item, fix } = entry;
  const actions = listItemActions(t, entry, handlers);
  if ("review" in entry) {
    actions.unshift(createReplyAction(t, entry, handlers.openReply));
  } else if (item && fix) {
    actions.unshift({
      icon: "rotate-left",
      label: t("inbox.action.reopen"),
      isEmphasized: true,
      onPress: () => handlers.reopenItem(item, fix),
    });
  }
  const other = actions.slice(MAX_MAIN_ACTION_COUNT);
  other.push({
    icon: "link",
    label: t(item ? "inbox.action.relink" : "inbox.action.link"),
    onPress: handlers.openLinkPicker,
  });
  if (item) {
    other.push({
      icon: "link-slash",
      label: t("inbox.action.unlink"),
      onPress: handlers.unlinkItem,
    });
  }
  return { main: actions.slice(0, MAX_MAIN_ACTION_COUNT), other };
}
