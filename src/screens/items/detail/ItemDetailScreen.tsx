import { useIsFocused } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import type { Item } from "../../../domain/records";
import { useRecord } from "../../../hooks/useDatabaseQuery";
import { useServices } from "../../../state/contexts";
import { hasDraft, removeDrafts } from "../../../state/drafts";
import { EditorQueryView } from "../../drafts/EditorQueryView";
import type { ScreenProps } from "../../routes";
import type { ItemText } from "../fields/itemTextSchema";
import { ItemContent } from "./ItemContent";
import { ItemMenu } from "./ItemMenu";
import { ItemTextEditor } from "./ItemTextEditor";

interface Editor {
  autoFocus?: keyof ItemText;
}

export function ItemDetail({
  itemId,
  isBesideList,
  onDeleted,
}: {
  itemId: string;
  isBesideList?: boolean;
  onDeleted(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { storage } = useServices();
  const query = useRecord("item", itemId);
  const item = query.data;
  const [lastItem, setLastItem] = useState<Item>();
  if (item && item !== lastItem) {
    setLastItem(item);
  }
  const { data: project } = useRecord("project", lastItem?.projectId ?? "");

  // A stored draft reopens the editor, without raising the keyboard.
  const restoreEditor = (): Editor | undefined =>
    hasDraft(storage, `item:${itemId}`) ? {} : undefined;
  const [editor, setEditor] = useState(restoreEditor);
  // A screen above this one can edit the same item, so the editor starts again from the draft.
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused !== wasFocused) {
    setWasFocused(isFocused);
    setEditor(restoreEditor());
  }

  return (
    <>
      <ScreenHeader
        title={lastItem && t(`common.kind.${lastItem.kind}`)}
        subtitle={project?.name}
        leading={isBesideList ? "none" : "back"}>
        {item && !editor && (
          <ItemMenu
            item={item}
            onEdit={() => setEditor({ autoFocus: "body" })}
            onDeleted={() => {
              removeDrafts(storage, itemId);
              onDeleted();
            }}
          />
        )}
      </ScreenHeader>
      <EditorQueryView
        ownerId={itemId}
        lastItem={lastItem}
        query={query}
        skeleton={[56, 80, 160]}>
        {loadedItem =>
          editor ? (
            <ItemTextEditor
              key={String(isFocused)}
              item={loadedItem}
              autoFocus={editor.autoFocus}
              onClose={() => setEditor(undefined)}
            />
          ) : (
            <ItemContent
              item={loadedItem}
              onEdit={autoFocus => setEditor({ autoFocus })}
            />
          )
        }
      </EditorQueryView>
    </>
  );
}

export function ItemDetailScreen({
  navigation,
  route,
}: ScreenProps<"ItemDetail">): ReactNode {
  const { itemId } = route.params;
  return (
    <Screen>
      <ItemDetail key={itemId} itemId={itemId} onDeleted={navigation.goBack} />
    </Screen>
  );
}
