import { useState, type PropsWithChildren, type ReactNode } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLayout } from "../../hooks/useLayout";
import { SPACING } from "../../theme/tokens";
import { createThemedStyles } from "../../theme/useTheme";
import { Row } from "../Stack";

/** A sheet's scrolling content and its footer, with a divider between them when the content overflows. */
export function SheetBody({
  footer,
  children,
}: PropsWithChildren<{ footer?: ReactNode }>): ReactNode {
  const styles = useStyles();
  const { isWide } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  // The two heights are rounded to pixels separately.
  const isOverflowing = contentHeight - viewportHeight > 1;
  const bottomPadding = {
    paddingBottom: isWide ? SPACING.lg : bottom + SPACING.md,
  };
  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => setContentHeight(height)}
        style={styles.scroller}
        contentContainerStyle={[styles.content, !footer && bottomPadding]}>
        {children}
      </ScrollView>
      {!!footer && (
        <Row
          gap="sm"
          wraps
          style={[
            styles.footer,
            isOverflowing && styles.divided,
            bottomPadding,
          ]}>
          {footer}
        </Row>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scroller: { flexGrow: 0 },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: "transparent",
  },
  divided: { borderColor: colors.border },
}));
