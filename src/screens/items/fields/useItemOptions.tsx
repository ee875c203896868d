import { useTranslation } from "react-i18next";
import {
  KIND_APPEARANCE,
  PRIORITY_COLORS,
  SEVERITY_COLORS,
} from "../../../components/itemAppearance";
import type { SheetOption } from "../../../components/sheets/OptionSheet";
import { StatusGlyph } from "../../../components/StatusGlyph";
import {
  ITEM_KINDS,
  ITEM_PRIORITIES,
  ITEM_SEVERITIES,
  ITEM_STATUSES,
  type ItemKind,
  type ItemPriority,
  type ItemSeverity,
  type ItemStatus,
} from "../../../domain/items";
import { APP_PLATFORMS, type AppPlatform } from "../../../domain/projects";

interface ItemOptions {
  kind: SheetOption<ItemKind>[];
  status: SheetOption<ItemStatus>[];
  priority: SheetOption<ItemPriority>[];
  severity: SheetOption<ItemSeverity>[];
  platforms: SheetOption<AppPlatform>[];
}

const PLATFORM_ICONS = {
  iphone: "mobile-screen",
  ipad: "tablet-screen-button",
  mac: "laptop",
  watch: "clock",
  tv: "tv",
  vision: "vr-cardboard",
} as const;

/** The sheet rows for each property that has a fixed set of values. */
export function useItemOptions(): ItemOptions {
  const { t } = useTranslation();
  return {
    kind: ITEM_KINDS.map(value => ({
      value,
      label: t(`common.kind.${value}`),
      icon: KIND_APPEARANCE[value].icon,
      iconColor: KIND_APPEARANCE[value].iconColor,
    })),
    status: ITEM_STATUSES.map(value => ({
      value,
      label: t(`common.status.${value}`),
      leading: <StatusGlyph status={value} />,
    })),
    priority: ITEM_PRIORITIES.map(value => ({
      value,
      label: t(`common.priority.${value}`),
      description: t(`items.priorityName.${value}`),
      icon: "flag",
      iconColor: PRIORITY_COLORS[value],
    })),
    severity: ITEM_SEVERITIES.map(value => ({
      value,
      label: t(`common.severity.${value}`),
      icon: "triangle-exclamation",
      iconColor: SEVERITY_COLORS[value],
    })),
    platforms: APP_PLATFORMS.map(value => ({
      value,
      label: t(`common.platform.${value}`),
      icon: PLATFORM_ICONS[value],
    })),
  };
}
