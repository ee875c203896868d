import type { ComponentType } from "react";
import type { StyleProp, ViewStyle } from "react-native";

export interface GradientProps {
  /** From top to bottom. */
  colors: string[];
  style?: StyleProp<ViewStyle>;
}

/** Shown inline on iOS. On Android it opens the system's dialog when it mounts. */
export interface DatePickerProps {
  /** A time on the selected day, in the device's time zone. */
  value: Date;
  colorScheme: "light" | "dark";
  accentColor: string;
  locale: string;
  onChange(value: Date): void;
  onDismiss(): void;
}

export interface NativeViews {
  Gradient: ComponentType<GradientProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
