import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChipBar } from "../../../components/Chip";
import {
  MultiOptionSheet,
  type SheetOption,
} from "../../../components/sheets/OptionSheet";
import {
  DEFAULT_FILTERS,
  hasOnlyStatusFilter,
  isUnresolvedFilter,
  type ItemFilters,
} from "../../../domain/itemFilters";
import type { ItemListRequest } from "../../../database/queries/itemList";
import { PropertyChip } from "../fields/PropertyChip";
import { TagSheet } from "../fields/TagSheet";
import { useItemOptions } from "../fields/useItemOptions";

function OptionFilterChip<Value>({
  name,
  options,
  values,
  summary,
  onChange,
}: {
  name: string;
  options: SheetOption<Value>[];
  values: Value[];
  /** Replaces the labels of `values`. */
  summary?: string;
  onChange(values: Value[]): void;
}): ReactNode {
  const labels = options
    .filter(option => values.includes(option.value))
    .map(option => option.label);
  return (
    <PropertyChip
      name={name}
      values={summary ? [summary] : labels}
      isMuted={false}
      isSelected={values.length > 0}
      trailingIcon="chevron-down"
      renderSheet={sheetProps => (
        <MultiOptionSheet
          {...sheetProps}
          options={options}
          values={values}
          onChange={onChange}
        />
      )}
    />
  );
}

export function FilterBar({
  request: { projectId, kind, filters },
  onChange,
}: {
  request: ItemListRequest;
  onChange(changes: Partial<ItemFilters>): void;
}): ReactNode {
  const { t } = useTranslation();
  const options = useItemOptions();
  return (
    <ChipBar>
      {/* First, so that a remembered filter that is scrolled out of view is noticed. */}
      {!hasOnlyStatusFilter(filters) && (
        <Chip
          icon="xmark"
          label={t("items.list.resetFilters")}
          onPress={() => onChange(DEFAULT_FILTERS)}
        />
      )}
      <OptionFilterChip
        name={t("items.property.status")}
        options={options.status}
        values={filters.status}
        summary={
          isUnresolvedFilter(filters.status)
            ? t("items.list.unresolved")
            : undefined
        }
        onChange={status => onChange({ status })}
      />
      {kind === "bug" && (
        <OptionFilterChip
          name={t("items.property.severity")}
          options={options.severity}
          values={filters.severity}
          onChange={severity => onChange({ severity })}
        />
      )}
      <OptionFilterChip
        name={t("items.property.priority")}
        options={options.priority}
        values={filters.priority}
        onChange={priority => onChange({ priority })}
      />
      <PropertyChip
        name={t("items.property.tags")}
        values={filters.tags}
        isMuted={false}
        isSelected={filters.tags.length > 0}
        trailingIcon="chevron-down"
        renderSheet={sheetProps => (
          <TagSheet
            {...sheetProps}
            canCreate={false}
            projectId={projectId}
            initialTags={filters.tags}
            onChange={tags => onChange({ tags })}
          />
        )}
      />
      <OptionFilterChip
        name={t("items.property.platforms")}
        options={options.platforms}
        values={filters.platforms}
        onChange={platforms => onChange({ platforms })}
      />
    </ChipBar>
  );
}
