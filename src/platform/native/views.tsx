import DateTimePicker from "@react-native-community/datetimepicker";
import { useCallback, useLayoutEffect, useRef, type ReactElement } from "react";
import { Platform } from "react-native";
import LinearGradient from "react-native-linear-gradient";
import type { DatePickerProps, GradientProps, NativeViews } from "../views";

function Gradient({ colors, style }: GradientProps): ReactElement {
  return <LinearGradient colors={colors} style={style} pointerEvents="none" />;
}

function DatePicker(props: DatePickerProps): ReactElement {
  // On Android a new callback reopens the dialog, which resets the user's selection.
  const latestProps = useRef(props);
  useLayoutEffect(() => {
    latestProps.current = props;
  });
  const handleChange = useCallback(
    (_event: unknown, value: Date) => latestProps.current.onChange(value),
    [],
  );
  const handleDismiss = useCallback(() => latestProps.current.onDismiss(), []);

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === "ios" ? "inline" : "default"}
      value={props.value}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      locale={props.locale}
      onValueChange={handleChange}
      onDismiss={handleDismiss}
    />
  );
}

export const views: NativeViews = { Gradient, DatePicker };
