import type { FlashListRef } from "@shopify/flash-list";
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  type ReactNode,
} from "react";
import { GroupedCell } from "../../../components/Card";
import { RecordList } from "../../../components/RecordList";
import { useListPadding } from "../../../components/Screen";
import type { ItemSummary } from "../../../domain/items";
import { useSyncRefreshControl } from "../../../hooks/useSyncRefreshControl";
import { SPACING } from "../../../theme/tokens";
import { SwipeableItemRow, type RowAction } from "./SwipeableItemRow";

interface ItemRowsProps {
  items: ItemSummary[];
  /** A new value scrolls to the top. */
  scrollResetKey: string;
  /** Undefined outside multi-select. */
  checkedIds: string[] | undefined;
  openItemId: string | undefined;
  onAction(action: RowAction, item: ItemSummary): void;
  onEndReached(): void;
}

export function ItemRows({
  items,
  scrollResetKey,
  checkedIds,
  openItemId,
  onAction,
  onEndReached,
}: ItemRowsProps): ReactNode {
  const list = useRef<FlashListRef<ItemSummary>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  // The rows are memoized, so they get one function that calls the latest handler.
  const latestOnAction = useRef(onAction);
  useLayoutEffect(() => {
    latestOnAction.current = onAction;
  });
  const handleAction = useCallback<ItemRowsProps["onAction"]>(
    (action, item) => latestOnAction.current(action, item),
    [],
  );

  return (
    <RecordList
      ref={list}
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => (
        <GroupedCell isFirst={index === 0} isLast={index === items.length - 1}>
          <SwipeableItemRow
            item={item}
            isChecked={checkedIds?.includes(item.id)}
            isOpen={item.id === openItemId}
            onAction={handleAction}
          />
        </GroupedCell>
      )}
      contentContainerStyle={{
        ...useListPadding({ hasFab: true }),
        paddingTop: SPACING.sm,
      }}
      refreshControl={useSyncRefreshControl()}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
    />
  );
}
