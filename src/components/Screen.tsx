import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, type PropsWithChildren, type ReactNode } from "react";
import { View, type ScrollViewProps, type ViewStyle } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLayout } from "../hooks/useLayout";
import { MAX_TEXT_WIDTH, RADII, SPACING } from "../theme/tokens";
import { createThemedStyles } from "../theme/useTheme";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const FAB_SIZE = 56;
/** Keeps a focused input above a `BottomBar`. */
const KEYBOARD_CLEARANCE = 88;

/** The root of every screen. It clears the status bar and the notch; `background` draws under them. */
export function Screen({
  background,
  children,
}: PropsWithChildren<{ background?: ReactNode }>): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  // The side rail already clears the left inset.
  const marginLeft = useLayout().isWide ? 0 : left;
  return (
    <View style={styles.screen}>
      {background}
      <View
        style={[
          styles.body,
          { marginTop: top, marginLeft, marginRight: right },
        ]}>
        {children}
      </View>
    </View>
  );
}

/** The space that the home indicator needs, unless the tab bar already clears it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const { isWide } = useLayout();
  const isAboveTabBar =
    useContext(BottomTabBarHeightContext) !== undefined && !isWide;
  return isAboveTabBar ? 0 : bottom;
}

/** The content padding of a list: the screen margin, and room to clear the home indicator and a `Fab`. */
export function useListPadding({ hasFab = false } = {}): ViewStyle {
  const fabClearance = hasFab ? FAB_SIZE + SPACING.lg : 0;
  return {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: useBottomInset() + SPACING.xl + fabClearance,
  };
}

interface ScrollContentProps extends Pick<ScrollViewProps, "refreshControl"> {
  /** For dashboards. Text and forms keep a readable width. */
  isFullWidth?: boolean;
}

/** A scrolling column of cards or fields that keeps the focused input above the keyboard. */
export function ScrollContent({
  isFullWidth,
  refreshControl,
  children,
}: PropsWithChildren<ScrollContentProps>): ReactNode {
  const styles = useStyles();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      refreshControl={refreshControl}
      style={styles.body}
      contentContainerStyle={[styles.scrollContent, useListPadding()]}>
      <View style={[styles.column, !isFullWidth && styles.readable]}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

/** Keeps a list, which brings the screen margin itself, at a readable width. */
export function ReadableColumn({ children }: PropsWithChildren): ReactNode {
  return <View style={useStyles().readableList}>{children}</View>;
}

/** Holds a screen's main action above the home indicator, or above the keyboard. */
export function BottomBar({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <View
        style={[styles.bottomBar, { paddingBottom: bottomInset + SPACING.md }]}>
        <View style={[styles.actions, styles.readable]}>{children}</View>
      </View>
    </KeyboardStickyView>
  );
}

/** The floating add button. */
export function Fab({
  label,
  onPress,
}: {
  label: string;
  onPress(): void;
}): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.fab, { bottom: useBottomInset() + SPACING.lg }]}>
      <Icon name="plus" size={18} color="onAccent" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  column: { flexGrow: 1, gap: SPACING.md },
  readable: { width: "100%", maxWidth: MAX_TEXT_WIDTH, alignSelf: "center" },
  readableList: {
    flex: 1,
    width: "100%",
    maxWidth: MAX_TEXT_WIDTH + 2 * SPACING.lg,
    alignSelf: "center",
  },
  bottomBar: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  fab: {
    position: "absolute",
    right: SPACING.lg,
    width: FAB_SIZE,
    height: FAB_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
    boxShadow: "0 6px 16px rgba(0, 0, 0, 0.28)",
  },
}));
