import { useWindowDimensions } from "react-native";
import { MAX_FONT_SCALE, WIDE_LAYOUT_MIN_WIDTH } from "../theme/tokens";

export interface Layout {
  /** The window has room for the side rail and for a detail beside its list. */
  isWide: boolean;
  fontScale: number;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  return {
    isWide: width >= WIDE_LAYOUT_MIN_WIDTH,
    fontScale: Math.min(fontScale, MAX_FONT_SCALE),
  };
}
