import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { TRANSITION_MS } from "../../theme/tokens";

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 80;
const TIMING = { duration: TRANSITION_MS };

interface ZoomableImageProps {
  uri: string;
  label: string;
  /** Reports a swipe on the image while it is not zoomed. */
  onSwipe(direction: "left" | "right" | "vertical"): void;
}

export function ZoomableImage({
  uri,
  label,
  onSwipe,
}: ZoomableImageProps): ReactNode {
  const { t } = useTranslation();
  const frame = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Animates to `targetScale`, with the image's edges outside the frame. */
  function zoomTo(targetScale: number): void {
    const maxX = (frame.get().width * (targetScale - 1)) / 2;
    const maxY = (frame.get().height * (targetScale - 1)) / 2;
    scale.set(withTiming(targetScale, TIMING));
    offsetX.set(withTiming(clamp(offsetX.get(), -maxX, maxX), TIMING));
    offsetY.set(withTiming(clamp(offsetY.get(), -maxY, maxY), TIMING));
  }

  function toggleZoom(): void {
    zoomTo(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE);
  }

  const pinch = usePinchGesture({
    runOnJS: true,
    onUpdate: event =>
      scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE)),
    onDeactivate: () => zoomTo(scale.get()),
  });
  const pan = usePanGesture({
    runOnJS: true,
    maxPointers: 1,
    onUpdate: event => {
      offsetX.set(offsetX.get() + event.changeX);
      offsetY.set(offsetY.get() + event.changeY);
    },
    onDeactivate: ({ translationX, translationY, canceled }) => {
      const canSwipe = scale.get() === 1 && !canceled;
      zoomTo(scale.get());
      if (canSwipe && Math.abs(translationX) > SWIPE_DISTANCE) {
        onSwipe(translationX < 0 ? "left" : "right");
      } else if (canSwipe && Math.abs(translationY) > SWIPE_DISTANCE) {
        onSwipe("vertical");
      }
    },
  });
  const doubleTap = useTapGesture({
    runOnJS: true,
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: toggleZoom,
  });
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.value },
      { translateY: offsetY.value },
      { scale: scale.value },
    ],
  }));

  return (
    <GestureDetector gesture={useSimultaneousGestures(pinch, pan, doubleTap)}>
      <View
        accessible
        role="img"
        aria-label={label}
        accessibilityActions={[{ name: "zoom", label: t("items.assets.zoom") }]}
        onAccessibilityAction={toggleZoom}
        onLayout={event => frame.set(event.nativeEvent.layout)}
        style={styles.frame}>
        <Animated.View style={[styles.content, transformStyle]}>
          <Image source={{ uri }} resizeMode="contain" style={styles.content} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  content: { flex: 1, pointerEvents: "none" },
});
