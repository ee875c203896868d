import { useDraft } from "../../../hooks/useStoredState";
import type { ItemText } from "../fields/itemTextSchema";

type DraftState<Value> = ReturnType<typeof useDraft<Value>>;

export function getTextDraftName(itemId: string): string {
  return `item:${itemId}`;
}

export function useNewCommentDraft(itemId: string): DraftState<string> {
  return useDraft(`newComment:${itemId}`, "");
}

/** The text of each comment that is being edited, by comment id. */
export function useCommentEditDrafts(
  itemId: string,
): DraftState<Record<string, string>> {
  return useDraft(`commentEdits:${itemId}`, {});
}

/** Everything that was typed for the item and not saved. */
export function useUnsavedText(itemId: string): {
  text: ItemText;
  hasTextDraft: boolean;
  clearDrafts(): void;
} {
  const [text, setText] = useDraft<Partial<ItemText>>(
    getTextDraftName(itemId),
    {},
  );
  const [newComment, setNewComment] = useNewCommentDraft(itemId);
  const [commentEdits, setCommentEdits] = useCommentEditDrafts(itemId);
  return {
    text: {
      title: text.title ?? "",
      body: [text.body, ...Object.values(commentEdits), newComment]
        .filter(part => part?.trim())
        .join("\n\n"),
    },
    hasTextDraft: Object.keys(text).length > 0,
    clearDrafts() {
      setText(undefined);
      setNewComment(undefined);
      setCommentEdits(undefined);
    },
  };
}
