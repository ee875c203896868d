import { useWindowDimensions } from "react-native";
import { MAX_FONT_SCALE, WIDE_LAYOUT_MIN_WIDTH } from "../theme/tokens";

const LARGE_TEXT_MIN_SCALE = 1.5;

export interface Layout {
  /** The window has room for the side rail and for a detail beside its list. */
  isWide: boolean;
  fontScale: number;
  /** Text needs the full width of a card, so accessories move off its line. */
  hasLargeText: boolean;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  return {
    isWide: width >= WIDE_LAYOUT_MIN_WIDTH,
    fontScale: Math.min(fontScale, MAX_FONT_SCALE),
    hasLargeText: fontScale >= LARGE_TEXT_MIN_SCALE,
  };
}
