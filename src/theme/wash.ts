import { colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";
import type { Theme } from "./tokens";

extend([a11yPlugin]);

const NEUTRAL_WASH = { dark: "#343A37", light: "#CBD3CF" };
const MAX_DARK_LUMINANCE = 0.09;
const MIN_LIGHT_LUMINANCE = 0.42;
const LIGHTNESS_STEP = 0.02;

/** The icon's colour, moved towards the background until text on it is readable. */
export function clampWashColor(
  washColor: string | null,
  { scheme }: Theme,
): string {
  let color = colord(washColor ?? NEUTRAL_WASH[scheme]);
  while (scheme === "dark" && color.luminance() > MAX_DARK_LUMINANCE) {
    color = color.darken(LIGHTNESS_STEP);
  }
  while (scheme === "light" && color.luminance() < MIN_LIGHT_LUMINANCE) {
    color = color.lighten(LIGHTNESS_STEP);
  }
  return color.toHex();
}

/** Gradient stops that ease the wash out into the background. */
export function getWashGradient(
  washColor: string | null,
  theme: Theme,
): string[] {
  const color = colord(clampWashColor(washColor, theme));
  return [1, 0.66, 0.36, 0.14, 0].map(alpha =>
    color.alpha(alpha).toRgbString(),
  );
}
