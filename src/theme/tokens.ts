import { colord } from "colord";
import { Platform } from "react-native";

export type ColorScheme = "light" | "dark";

const DARK_COLORS = {
  background: "#0A0B0A",
  card: "#151716",
  surfaceInset: "#1F2221",
  border: "#2B2F2D",
  text: "#F4F6F5",
  textMuted: "#9FA8A3",
  accent: "#3DD668",
  onAccent: "#05200D",
  danger: "#FF7A70",
  warningText: "#F5B544",
  /** For stars and glyphs, never for text. */
  warningIcon: "#F5B544",
  info: "#6DB0FF",
  accentSecondary: "#BB9BFF",
};

export type ColorName = keyof typeof DARK_COLORS;

const LIGHT_COLORS: Record<ColorName, string> = {
  background: "#F5F7F6",
  card: "#FFFFFF",
  surfaceInset: "#EEF1EF",
  border: "#DFE4E1",
  text: "#101312",
  textMuted: "#58615D",
  accent: "#0A7A31",
  onAccent: "#FFFFFF",
  danger: "#C0281E",
  warningText: "#8F5A00",
  warningIcon: "#C77C00",
  info: "#1660C9",
  accentSecondary: "#6F3FD6",
};

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorName, string>;
  /** Each colour as the faint fill behind a badge or an icon. */
  tints: Record<ColorName, string>;
  /** A card over the wash. */
  translucentCard: string;
  backdrop: string;
}

function createTheme(
  scheme: ColorScheme,
  colors: Record<ColorName, string>,
  tintAlpha: number,
): Theme {
  const tints = Object.entries(colors).map(([name, color]) => [
    name,
    colord(color).alpha(tintAlpha).toHex(),
  ]);
  return {
    scheme,
    colors,
    tints: Object.fromEntries(tints),
    translucentCard: colord(colors.card).alpha(0.78).toHex(),
    backdrop: scheme === "dark" ? "#000000A6" : "#10131266",
  };
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: createTheme("light", LIGHT_COLORS, 0.11),
  dark: createTheme("dark", DARK_COLORS, 0.15),
};

export const FONTS = {
  regular: "Poppins-Regular",
  medium: "Poppins-Medium",
  semibold: "Poppins-SemiBold",
  monospace: Platform.select({ ios: "Menlo", default: "monospace" }),
};

export const TYPOGRAPHY = {
  display: { fontSize: 28, lineHeight: 36, fontFamily: FONTS.semibold },
  title: { fontSize: 20, lineHeight: 28, fontFamily: FONTS.semibold },
  heading: { fontSize: 16, lineHeight: 22, fontFamily: FONTS.semibold },
  body: { fontSize: 15, lineHeight: 22, fontFamily: FONTS.regular },
  bodyMedium: { fontSize: 15, lineHeight: 22, fontFamily: FONTS.medium },
  bodyStrong: { fontSize: 15, lineHeight: 22, fontFamily: FONTS.semibold },
  label: { fontSize: 13, lineHeight: 18, fontFamily: FONTS.regular },
  labelMedium: { fontSize: 13, lineHeight: 18, fontFamily: FONTS.medium },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: FONTS.regular },
  captionMedium: { fontSize: 12, lineHeight: 16, fontFamily: FONTS.medium },
  code: { fontSize: 13, lineHeight: 20, fontFamily: FONTS.monospace },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADII = { tile: 12, card: 20, sheet: 28, pill: 999 };

export const TOUCH_TARGET = 44;
export const WIDE_LAYOUT_MIN_WIDTH = 768;
export const MAX_TEXT_WIDTH = 680;
export const MAX_FONT_SCALE = 2;
/** Lower, because a header's title and buttons share one line. */
export const HEADER_MAX_FONT_SCALE = 1.4;
export const TRANSITION_MS = 200;
