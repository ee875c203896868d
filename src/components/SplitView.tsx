import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { useLayout } from "../hooks/useLayout";
import { createThemedStyles } from "../theme/useTheme";

/** A list, with `detail` beside it in a wide window. The list keeps its state when the window resizes. */
export function SplitView({
  detail,
  children,
}: PropsWithChildren<{ detail: ReactNode }>): ReactNode {
  const styles = useStyles();
  const { isWide } = useLayout();
  return (
    <View style={styles.container}>
      <View style={isWide ? styles.sidebar : styles.pane}>{children}</View>
      {isWide && <View style={styles.pane}>{detail}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, flexDirection: "row" },
  pane: { flex: 1, minWidth: 0 },
  sidebar: {
    width: "42%",
    minWidth: 330,
    maxWidth: 430,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
}));
