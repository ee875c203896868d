import type { ReactNode } from "react";
import { RADII, SPACING, TOUCH_TARGET } from "../theme/tokens";
import { createThemedStyles } from "../theme/useTheme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** Looks like a search field, and opens the screen that has one. */
export function SearchButton({
  label,
  onPress,
}: {
  label: string;
  onPress(): void;
}): ReactNode {
  return (
    <Touchable onPress={onPress} style={useStyles().field}>
      <Icon name="magnifying-glass" color="textMuted" />
      <AppText color="textMuted" numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
