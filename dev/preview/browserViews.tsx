import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { toCalendarDate, toLocalNoon } from "../../src/domain/calendarDates";
import type { DatePickerProps, GradientProps } from "../../src/platform/views";

export function Gradient({ colors, style }: GradientProps): ReactNode {
  return (
    <View
      style={[
        style,
        { backgroundImage: `linear-gradient(${colors.join()})` } as ViewStyle,
      ]}
    />
  );
}

export function DatePicker({
  value,
  colorScheme,
  onChange,
}: DatePickerProps): ReactNode {
  const style = {
    colorScheme,
    font: "15px Poppins-Regular",
    margin: 14,
    padding: 10,
    borderRadius: 12,
    border: "none",
  };
  return (
    <input
      type="date"
      aria-label="Date"
      style={style}
      value={toCalendarDate(value)}
      onChange={({ target }) =>
        target.value && onChange(toLocalNoon(target.value))
      }
    />
  );
}
