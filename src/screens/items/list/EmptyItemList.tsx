import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/EmptyState";
import { KIND_APPEARANCE } from "../../../components/itemAppearance";
import { QueryView } from "../../../components/QueryView";
import { Fab } from "../../../components/Screen";
import {
  hasItems,
  type ItemListRequest,
} from "../../../database/queries/itemList";
import {
  getFiltersForKind,
  hasOnlyStatusFilter,
  isUnresolvedFilter,
} from "../../../domain/itemFilters";
import { useDatabaseQuery } from "../../../hooks/useDatabaseQuery";

/** Tells a list without items from one whose filters hide them. */
export function EmptyItemList({
  request: { projectId, kind, filters },
  onCreate,
  onClearFilters,
}: {
  request: ItemListRequest;
  onCreate(): void;
  onClearFilters(): void;
}): ReactNode {
  const { t } = useTranslation();
  const query = useDatabaseQuery({
    key: ["hasItems", projectId, kind],
    dependsOn: ["item"],
    read: handle => hasItems(handle, projectId, kind),
  });

  function renderEmptyState(hasHiddenItems: boolean): ReactNode {
    if (!hasHiddenItems) {
      return (
        <EmptyState
          icon={KIND_APPEARANCE[kind].icon}
          iconColor={KIND_APPEARANCE[kind].iconColor}
          title={t(`items.list.emptyTitle.${kind}`)}
          message={t(`items.list.emptyMessage.${kind}`)}
          action={{
            icon: "plus",
            label: t(`items.new.${kind}`),
            onPress: onCreate,
          }}
        />
      );
    }
    const isAllResolved =
      isUnresolvedFilter(filters.status) &&
      hasOnlyStatusFilter(getFiltersForKind(filters, kind));
    return (
      <>
        <EmptyState
          icon={isAllResolved ? "circle-check" : "filter"}
          iconColor={isAllResolved ? "accent" : "textMuted"}
          title={t(
            isAllResolved
              ? `items.list.allResolvedTitle.${kind}`
              : "items.list.noMatchTitle",
          )}
          message={t(
            isAllResolved
              ? "items.list.allResolvedMessage"
              : "items.list.noMatchMessage",
          )}
          secondaryAction={{
            label: t("items.list.showAll"),
            onPress: onClearFilters,
          }}
        />
        <Fab label={t(`items.new.${kind}`)} onPress={onCreate} />
      </>
    );
  }

  return (
    <QueryView query={query} skeleton={[]}>
      {renderEmptyState}
    </QueryView>
  );
}
