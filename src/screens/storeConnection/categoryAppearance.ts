import type { StoreCategory } from "../../appStore/refresh";
import type { IconName } from "../../components/Icon";
import type { ColorName } from "../../theme/tokens";

export const CATEGORY_APPEARANCE: Record<
  StoreCategory,
  { icon: IconName; iconColor: ColorName }
> = {
  reviews: { icon: "star", iconColor: "warningIcon" },
  sales: { icon: "chart-simple", iconColor: "accent" },
  analytics: { icon: "eye", iconColor: "info" },
  beta: { icon: "flask", iconColor: "accentSecondary" },
  performance: { icon: "gauge-high", iconColor: "danger" },
  versions: { icon: "code-branch", iconColor: "textMuted" },
};
