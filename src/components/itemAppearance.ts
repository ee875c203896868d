import type { ItemKind, ItemPriority, ItemSeverity } from "../domain/items";
import type { ColorName } from "../theme/tokens";
import type { IconName } from "./Icon";

export const KIND_APPEARANCE: Record<
  ItemKind,
  { icon: IconName; iconColor: ColorName; textColor: ColorName }
> = {
  bug: { icon: "bug", iconColor: "danger", textColor: "danger" },
  feature: {
    icon: "wand-magic-sparkles",
    iconColor: "info",
    textColor: "info",
  },
  idea: {
    icon: "lightbulb",
    iconColor: "warningIcon",
    textColor: "warningText",
  },
};

export const PRIORITY_COLORS: Record<ItemPriority, ColorName> = {
  p0: "danger",
  p1: "warningText",
  p2: "textMuted",
  p3: "textMuted",
};

export const SEVERITY_COLORS: Record<ItemSeverity, ColorName> = {
  critical: "danger",
  major: "warningText",
  minor: "textMuted",
  trivial: "textMuted",
};
