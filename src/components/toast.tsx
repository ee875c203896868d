import type { ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { useLayout } from "../hooks/useLayout";
import { RADII, THEMES } from "../theme/tokens";
import { ThemeContext, useTheme } from "../theme/useTheme";
import { Notice } from "./Notice";

const VISIBLE_MS = 3000;
const VISIBLE_WITH_ACTION_MS = 6000;
/** Clears the tab bar, a bottom bar and the add button. */
const BOTTOM_CLEARANCE = 84;

export interface ToastOptions {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

export function showToast(options: ToastOptions): void {
  const { message, isError, action } = options;
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: "message",
    props: options,
    visibilityTime: isError || action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS,
  });
}

function ToastMessage({ message, isError, action }: ToastOptions): ReactNode {
  function runAction(): void {
    Toast.hide();
    action?.onPress();
  }

  // The opposite theme sets the toast apart from the cards under it.
  const theme = THEMES[useTheme().scheme === "dark" ? "light" : "dark"];
  return (
    <View style={styles.toast}>
      <ThemeContext value={theme}>
        <Notice
          icon={isError ? "circle-exclamation" : "circle-check"}
          color={isError ? "danger" : "accent"}
          title={message}
          action={action && { label: action.label, onPress: runAction }}
        />
      </ThemeContext>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ props, isVisible }) => isVisible && <ToastMessage {...props} />,
};

export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { fontScale } = useLayout();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      bottomOffset={bottom + BOTTOM_CLEARANCE * fontScale}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: "92%",
    maxWidth: 440,
    borderRadius: RADII.card,
    boxShadow: "0 8px 24px rgba(0, 0, 0, 0.3)",
  },
});
