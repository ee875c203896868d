import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RADII, SPACING } from "../theme/tokens";
import { createThemedStyles } from "../theme/useTheme";

/** Stands in for loading content: one block for each height. */
export function Skeleton({
  blockHeights,
}: {
  blockHeights: number[];
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      aria-busy
      aria-label={t("common.loading")}
      style={styles.container}>
      {blockHeights.map((height, index) => (
        <View
          key={index}
          style={[
            styles.block,
            { height, opacity: 1 - index / (blockHeights.length + 1) },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ tints }) => ({
  container: {
    flexShrink: 1,
    overflow: "hidden",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  block: { borderRadius: RADII.card, backgroundColor: tints.textMuted },
}));
