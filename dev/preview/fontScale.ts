import { Dimensions } from "react-native";

/**
 * Imitates the system's text size, which react-native-web lacks. Chromium
 * honours `text-size-adjust` only in its mobile mode, and knows none of the
 * lower limits that headers and tabs have on a phone.
 */
export function applyFontScale(fontScale: number): void {
  document.body.style.setProperty("text-size-adjust", `${fontScale * 100}%`);
  const reportScale = (): void => {
    Dimensions.get("window").fontScale = fontScale;
  };
  reportScale();
  Dimensions.addEventListener("change", reportScale);
}
