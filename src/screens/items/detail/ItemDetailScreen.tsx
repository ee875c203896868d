import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../../components/QueryView";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import type { Item } from "../../../domain/records";
import { useRecord } from "../../../hooks/useDatabaseQuery";
import type { ScreenProps } from "../../routes";
import type { ItemText } from "../fields/itemTextSchema";
import { ItemContent } from "./ItemContent";
import { useUnsavedText } from "./itemDrafts";
import { ItemMenu } from "./ItemMenu";
import { ItemTextEditor } from "./ItemTextEditor";
import { UnsavedTextView } from "./UnsavedTextView";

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
  const query = useRecord("item", itemId);
  const item = query.data;
  const [lastItem, setLastItem] = useState<Item>();
  if (item && item !== lastItem) {
    setLastItem(item);
  }
  const { data: project } = useRecord("project", lastItem?.projectId ?? "");
  const { text, hasTextDraft, clearDrafts } = useUnsavedText(itemId);
  // A stored draft reopens the editor, without raising the keyboard.
  const [editor, setEditor] = useState<
    { autoFocus?: keyof ItemText } | undefined
  >(hasTextDraft ? {} : undefined);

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
              clearDrafts();
              onDeleted();
            }}
          />
        )}
      </ScreenHeader>
      {item === null && (text.title || text.body) ? (
        <UnsavedTextView text={text} deletedItem={lastItem} />
      ) : (
        <QueryView query={query} skeleton={[56, 80, 160]}>
          {loadedItem =>
            editor ? (
              <ItemTextEditor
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
        </QueryView>
      )}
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
