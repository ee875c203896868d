import { useIsFocused } from "@react-navigation/native";
import type { ComponentProps, ReactNode } from "react";
import { QueryView } from "../../components/QueryView";
import type { Item } from "../../domain/records";
import { useServices } from "../../state/contexts";
import { readDraftText } from "../../state/drafts";
import { UnsavedTextView } from "./UnsavedTextView";

/** A `QueryView` that shows the typed text when the record with `ownerId` is deleted. */
export function EditorQueryView<Data>({
  ownerId,
  lastItem,
  ...props
}: ComponentProps<typeof QueryView<Data>> & {
  ownerId: string;
  /** For an item: the last copy that the screen showed. */
  lastItem?: Item;
}): ReactNode {
  const { storage } = useServices();
  // The composer above this screen can save or discard the text.
  useIsFocused();
  const text = props.query.data === null && readDraftText(storage, ownerId);

  return text ? (
    <UnsavedTextView ownerId={ownerId} text={text} deletedItem={lastItem} />
  ) : (
    <QueryView {...props} />
  );
}
