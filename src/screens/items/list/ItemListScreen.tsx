import { usePreventRemove } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../../components/QueryView";
import { Fab, Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { SplitView } from "../../../components/SplitView";
import {
  DEFAULT_FILTERS,
  EMPTY_FILTERS,
  type ItemFilters,
  type ItemSort,
} from "../../../domain/itemFilters";
import {
  isStaged,
  type ItemKind,
  type ItemSummary,
} from "../../../domain/items";
import { toggleValue } from "../../../domain/toggleValue";
import { useRecord } from "../../../hooks/useDatabaseQuery";
import { useItemList } from "../../../hooks/useItemList";
import { useLayout } from "../../../hooks/useLayout";
import { useStoredState } from "../../../hooks/useStoredState";
import type { ScreenProps } from "../../routes";
import { ItemDetail } from "../detail/ItemDetailScreen";
import { useItemUpdates } from "../useItemUpdates";
import { DetailPlaceholder } from "./DetailPlaceholder";
import { EmptyItemList } from "./EmptyItemList";
import { FilterBar } from "./FilterBar";
import { ItemRows } from "./ItemRows";
import { KindTabs } from "./KindTabs";
import { SelectionBar } from "./SelectionBar";
import { SortButton } from "./SortButton";
import type { RowAction } from "./SwipeableItemRow";
import { useOpenItem } from "./useOpenItem";

const ROW_SKELETON = [72, 72, 72, 72];

export function ItemListScreen({
  navigation,
  route,
}: ScreenProps<"ItemList">): ReactNode {
  const { projectId, kind, status } = route.params;
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { setStaged } = useItemUpdates();
  const { data: project } = useRecord("project", projectId);
  const [storedFilters, storeFilters] = useStoredState(
    `itemFilters:${projectId}`,
    DEFAULT_FILTERS,
  );
  const filters = status ? { ...EMPTY_FILTERS, status } : storedFilters;
  const [sort, setSort] = useStoredState<ItemSort>("itemSort", "updated");
  const request = { projectId, kind, filters, sort };
  const query = useItemList(request);
  const items = query.data ?? [];

  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const checkedItems = items.filter(item => checkedIds.includes(item.id));
  const isSelecting = checkedItems.length > 0;
  const clearSelection = (): void => setCheckedIds([]);
  usePreventRemove(isSelecting, clearSelection);

  const { openItemId, openItem, closeItem, closeDeletedItem } = useOpenItem(
    items,
    kind,
  );

  function setFilters(nextFilters: ItemFilters): void {
    storeFilters(nextFilters);
    navigation.setParams({ status: undefined });
  }

  function changeKind(nextKind: ItemKind): void {
    navigation.setParams({ kind: nextKind });
    closeItem();
    clearSelection();
  }

  function handleRowAction(action: RowAction, item: ItemSummary): void {
    if (action === "stage") {
      setStaged([item], !isStaged(item));
    } else if (action === "select") {
      setCheckedIds(
        toggleValue(
          checkedItems.map(({ id }) => id),
          item.id,
        ),
      );
    } else {
      openItem(item.id);
    }
  }

  const openComposer = (): void =>
    navigation.navigate("ItemComposer", { projectId, kind });

  const detail = !openItemId ? (
    <DetailPlaceholder />
  ) : (
    <ItemDetail
      key={openItemId}
      itemId={openItemId}
      isBesideList
      onDeleted={closeDeletedItem}
    />
  );

  return (
    <Screen>
      <SplitView detail={detail}>
        {isSelecting ? (
          <ScreenHeader
            title={t("items.list.selected", { count: checkedItems.length })}
            leading="close"
            onLeadingPress={clearSelection}
          />
        ) : (
          <ScreenHeader title={project?.name}>
            {project && <SortButton sort={sort} onChange={setSort} />}
          </ScreenHeader>
        )}
        {project !== null && (
          <>
            <KindTabs request={request} onChange={changeKind} />
            <FilterBar
              request={request}
              onChange={changes => setFilters({ ...filters, ...changes })}
            />
          </>
        )}
        <QueryView
          query={project === null ? { ...query, data: null } : query}
          skeleton={ROW_SKELETON}>
          {() =>
            items.length === 0 ? (
              <EmptyItemList
                request={request}
                onCreate={openComposer}
                onClearFilters={() => setFilters(EMPTY_FILTERS)}
              />
            ) : (
              <>
                <ItemRows
                  items={items}
                  scrollResetKey={JSON.stringify(request)}
                  checkedIds={isSelecting ? checkedIds : undefined}
                  openItemId={isWide ? openItemId : undefined}
                  onAction={handleRowAction}
                  onEndReached={query.loadNextPage}
                />
                {isSelecting ? (
                  <SelectionBar items={checkedItems} onDone={clearSelection} />
                ) : (
                  <Fab label={t(`items.new.${kind}`)} onPress={openComposer} />
                )}
              </>
            )
          }
        </QueryView>
      </SplitView>
    </Screen>
  );
}
