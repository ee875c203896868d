import {
  useEffect,
  useLayoutEffect,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, StyleSheet, View, type Text } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, {
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLayout } from "../../hooks/useLayout";
import { useServices } from "../../state/contexts";
import { RADII, SPACING, TRANSITION_MS } from "../../theme/tokens";
import { createThemedStyles } from "../../theme/useTheme";
import { AppText } from "../AppText";
import { Row } from "../Stack";
import { Overlay } from "./Overlay";
import { SheetBody } from "./SheetBody";

const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;
/** The title does not scroll, so it must leave room for the content. */
const MAX_TITLE_SCALE = 1.6;

export interface SheetProps {
  title: string;
  /** At the end of the title's line. */
  accessory?: ReactNode;
  /** Buttons that stay visible under the scrolling content. */
  footer?: ReactNode;
  onClose(): void;
}

/** Takes the screen reader's focus once the sheet has slid in. */
function SheetTitle({ title }: { title: string }): ReactNode {
  const { system } = useServices();
  const titleRef = useRef<Text>(null);
  useEffect(() => {
    const timer = setTimeout(
      () => titleRef.current && system.moveScreenReaderFocus(titleRef.current),
      TRANSITION_MS,
    );
    return () => clearTimeout(timer);
  }, [system]);
  return (
    <AppText
      ref={titleRef}
      role="heading"
      variant="title"
      numberOfLines={3}
      maxFontSizeMultiplier={MAX_TITLE_SCALE}>
      {title}
    </AppText>
  );
}

function SheetPanel({
  title,
  accessory,
  footer,
  onClose,
  children,
}: PropsWithChildren<SheetProps>): ReactNode {
  const styles = useStyles();
  const { isWide } = useLayout();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.value }],
  }));
  const dragGesture = usePanGesture({
    enabled: !isWide,
    runOnJS: true,
    activeOffsetY: SPACING.sm,
    onUpdate: event => dragOffset.set(Math.max(event.translationY, 0)),
    onDeactivate: event =>
      event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY
        ? onClose()
        : dragOffset.set(withTiming(0, { duration: TRANSITION_MS })),
  });

  return (
    <Animated.View
      entering={(isWide ? FadeIn : SlideInDown).duration(TRANSITION_MS)}
      exiting={(isWide ? FadeOut : SlideOutDown).duration(TRANSITION_MS)}
      style={[styles.frame, isWide && styles.dialogFrame]}>
      <Animated.View
        role="dialog"
        aria-label={title}
        style={[styles.panel, isWide && styles.dialog, dragStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            {!isWide && <View style={styles.grabber} />}
            <Row gap="md" wraps style={styles.header}>
              <SheetTitle title={title} />
              {accessory}
            </Row>
          </View>
        </GestureDetector>
        <SheetBody footer={footer}>{children}</SheetBody>
      </Animated.View>
    </Animated.View>
  );
}

/** A bottom sheet, or a centred dialog in a wide window. It is open for as long as it is rendered. */
export function Sheet(props: PropsWithChildren<SheetProps>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isWide } = useLayout();
  const { top } = useSafeAreaInsets();
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <Overlay onClose={props.onClose}>
      <View
        onAccessibilityEscape={props.onClose}
        style={StyleSheet.absoluteFill}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.positioner,
            isWide && styles.centered,
            { paddingTop: top + SPACING.xl },
          ]}>
          <Animated.View
            entering={FadeIn.duration(TRANSITION_MS)}
            exiting={FadeOut.duration(TRANSITION_MS)}
            style={styles.backdrop}>
            <Pressable
              role="button"
              aria-label={t("common.closeSheet")}
              onPress={props.onClose}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
          <SheetPanel {...props} />
        </KeyboardAvoidingView>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors, backdrop }) => ({
  backdrop: { position: "absolute", inset: 0, backgroundColor: backdrop },
  positioner: {
    flex: 1,
    justifyContent: "flex-end",
  },
  centered: { justifyContent: "center", alignItems: "center" },
  frame: { flexShrink: 1 },
  dialogFrame: { width: 480, marginBottom: SPACING.xl },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  dialog: {
    paddingTop: SPACING.sm,
    overflow: "hidden",
    borderRadius: RADII.sheet,
    borderWidth: 1,
  },
  grabber: {
    width: 36,
    height: 4,
    alignSelf: "center",
    marginTop: 10,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  header: {
    justifyContent: "space-between",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
}));
