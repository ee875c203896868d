import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  PRIORITY_COLORS,
  SEVERITY_COLORS,
} from "../../../components/itemAppearance";
import { OptionSheet } from "../../../components/sheets/OptionSheet";
import { StatusGlyph } from "../../../components/StatusGlyph";
import {
  isUnresolved,
  type ItemSeverity,
  type ItemStatus,
} from "../../../domain/items";
import type { Item } from "../../../domain/records";
import { EffortSheet } from "./EffortSheet";
import { PlatformSheet } from "./PlatformSheet";
import { PropertyChip } from "./PropertyChip";
import { ReleaseChip } from "./ReleaseChip";
import { TagSheet } from "./TagSheet";
import { useItemOptions } from "./useItemOptions";

export type ItemProperties = Pick<
  Item,
  | "projectId"
  | "kind"
  | "status"
  | "severity"
  | "priority"
  | "tags"
  | "platforms"
  | "effort"
  | "releaseId"
>;

export function StatusChip({
  status,
  onSelect,
}: {
  status: ItemStatus;
  onSelect(status: ItemStatus): void;
}): ReactNode {
  const { t } = useTranslation();
  const options = useItemOptions();
  return (
    <PropertyChip
      name={t("items.property.status")}
      values={[t(`common.status.${status}`)]}
      leading={<StatusGlyph status={status} size={18} />}
      renderSheet={sheetProps => (
        <OptionSheet
          {...sheetProps}
          options={options.status}
          value={status}
          onSelect={onSelect}
        />
      )}
    />
  );
}

/** The chips that the composer and the detail share, for a `ChipBar` or a `ChipGroup`. */
export function ItemPropertyChips({
  item,
  onChange,
}: {
  item: ItemProperties;
  onChange(changes: Partial<ItemProperties>): void;
}): ReactNode {
  const { t } = useTranslation();
  const options = useItemOptions();
  return (
    <>
      {item.kind === "bug" && (
        <PropertyChip
          name={t("items.property.severity")}
          values={item.severity ? [t(`common.severity.${item.severity}`)] : []}
          icon="triangle-exclamation"
          iconColor={item.severity ? SEVERITY_COLORS[item.severity] : undefined}
          renderSheet={sheetProps => (
            <OptionSheet<ItemSeverity | null>
              {...sheetProps}
              options={[
                ...options.severity,
                { value: null, label: t("common.none"), icon: "minus" },
              ]}
              value={item.severity}
              onSelect={severity => onChange({ severity })}
            />
          )}
        />
      )}
      <PropertyChip
        name={t("items.property.priority")}
        values={[t(`common.priority.${item.priority}`)]}
        icon="flag"
        iconColor={PRIORITY_COLORS[item.priority]}
        renderSheet={sheetProps => (
          <OptionSheet
            {...sheetProps}
            options={options.priority}
            value={item.priority}
            onSelect={priority => onChange({ priority })}
          />
        )}
      />
      <PropertyChip
        name={t("items.property.tags")}
        values={item.tags}
        icon="tag"
        renderSheet={sheetProps => (
          <TagSheet
            {...sheetProps}
            canCreate
            projectId={item.projectId}
            initialTags={item.tags}
            onChange={tags => onChange({ tags })}
          />
        )}
      />
      <PropertyChip
        name={t("items.property.platforms")}
        values={item.platforms.map(value => t(`common.platform.${value}`))}
        icon="mobile-screen"
        renderSheet={sheetProps => (
          <PlatformSheet
            {...sheetProps}
            initialPlatforms={item.platforms}
            onChange={platforms => onChange({ platforms })}
          />
        )}
      />
      <PropertyChip
        name={t("items.property.effort")}
        values={
          item.effort ? [t("items.effortValue", { amount: item.effort })] : []
        }
        icon="weight-hanging"
        renderSheet={sheetProps => (
          <EffortSheet
            {...sheetProps}
            value={item.effort}
            onSelect={effort => onChange({ effort })}
          />
        )}
      />
      <ReleaseChip
        projectId={item.projectId}
        releaseId={item.releaseId}
        isUnresolved={isUnresolved(item)}
        onSelect={releaseId => onChange({ releaseId })}
      />
    </>
  );
}
