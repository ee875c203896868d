import isEqual from "fast-deep-equal";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { ItemRowContent } from "../../../components/ItemRow";
import { Touchable } from "../../../components/Touchable";
import { isStaged, type ItemSummary } from "../../../domain/items";
import { SPACING, TRANSITION_MS } from "../../../theme/tokens";
import { createThemedStyles } from "../../../theme/useTheme";

/** Releasing the row at least this far to the left runs the action. */
const ACTION_WIDTH = 88;
const ACTIVATION_DISTANCE = 12;
/** A flick counts with the distance that it would cover in this time. */
const PROJECTION_SECONDS = 0.04;

export type RowAction = "open" | "select" | "stage";

interface SwipeableItemRowProps {
  item: ItemSummary;
  /** Undefined outside multi-select. */
  isChecked: boolean | undefined;
  /** The item's detail is beside the list. */
  isOpen: boolean;
  /** Must keep its identity, or every row renders again. */
  onAction(action: RowAction, item: ItemSummary): void;
}

function ItemRowWithSwipe({
  item,
  isChecked,
  isOpen,
  onAction,
}: SwipeableItemRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSelecting = isChecked !== undefined;
  const staged = isStaged(item);
  const stageLabel = t(
    staged ? "items.stage.undoAction" : "items.stage.action",
  );
  const offset = useSharedValue(0);
  const toggleStaged = (): void => onAction("stage", item);

  // Only leftwards: a drag to the right is the system's back gesture.
  const swipe = usePanGesture({
    enabled: !isSelecting,
    activeOffsetX: -ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: event => offset.set(Math.min(event.translationX, 0)),
    onDeactivate: event => {
      const projectedOffset =
        event.translationX + event.velocityX * PROJECTION_SECONDS;
      if (!event.canceled && projectedOffset <= -ACTION_WIDTH) {
        scheduleOnRN(toggleStaged);
      }
      offset.set(withTiming(0, { duration: TRANSITION_MS }));
    },
  });
  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.value }],
  }));
  const actionStyle = useAnimatedStyle(() => ({
    opacity: offset.value <= -ACTION_WIDTH ? 1 : offset.value < 0 ? 0.55 : 0,
  }));

  /** The touch that drags the row is not a press. */
  function handlePress(action: RowAction): void {
    if (offset.get() === 0) {
      onAction(action, item);
    }
  }

  const checkmark = isSelecting ? (
    <View style={[styles.checkbox, isChecked && styles.checked]}>
      {isChecked && <Icon name="check" size={11} color="onAccent" />}
    </View>
  ) : undefined;

  return (
    <View>
      <Animated.View aria-hidden style={[styles.underlay, actionStyle]}>
        <View style={[styles.action, staged && styles.unstageAction]}>
          <View style={styles.actionContent}>
            <Icon
              name={staged ? "box-open" : "box-archive"}
              color={staged ? "text" : "onAccent"}
            />
            <AppText
              variant="captionMedium"
              color={staged ? "text" : "onAccent"}
              isCentered
              // Larger text would not fit in ACTION_WIDTH.
              maxFontSizeMultiplier={1.2}>
              {stageLabel}
            </AppText>
          </View>
        </View>
      </Animated.View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.row, rowStyle]}>
          <Touchable
            aria-selected={isSelecting ? isChecked : isOpen}
            accessibilityActions={[
              { name: "stage", label: stageLabel },
              { name: "select", label: t("items.list.select") },
            ]}
            onAccessibilityAction={({ nativeEvent }) =>
              onAction(nativeEvent.actionName as RowAction, item)
            }
            onPress={() => handlePress(isSelecting ? "select" : "open")}
            onLongPress={() => handlePress("select")}
            style={(isChecked ?? isOpen) && styles.highlighted}>
            <ItemRowContent item={item} leading={checkmark} />
          </Touchable>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

/** Compared by value, because a refetch returns new objects for unchanged items. */
export const SwipeableItemRow = memo(ItemRowWithSwipe, isEqual);

const useStyles = createThemedStyles(({ colors }) => ({
  row: { backgroundColor: colors.card },
  highlighted: { backgroundColor: colors.surfaceInset },
  underlay: { position: "absolute", inset: 0 },
  action: { flex: 1, alignItems: "flex-end", backgroundColor: colors.accent },
  unstageAction: { backgroundColor: colors.border },
  actionContent: {
    flex: 1,
    minWidth: ACTION_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  checkbox: {
    width: 20,
    height: 20,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
