import type { PropsWithChildren, ReactNode } from "react";
import { StatusBar, useColorScheme } from "react-native";
import { useStore } from "zustand";
import { THEMES } from "../theme/tokens";
import { ThemeContext } from "../theme/useTheme";
import { usePreferencesStore } from "./contexts";

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const appearance = useStore(
    usePreferencesStore(),
    preferences => preferences.appearance,
  );
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = appearance === "system" ? systemScheme : appearance;
  return (
    <ThemeContext value={THEMES[scheme]}>
      <StatusBar
        barStyle={scheme === "dark" ? "light-content" : "dark-content"}
      />
      {children}
    </ThemeContext>
  );
}
