import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
  type NavigationState,
} from "@react-navigation/native";
import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { OverlayHost } from "../components/sheets/Overlay";
import { ToastHost } from "../components/toast";
import { useLayout } from "../hooks/useLayout";
import type { Routes } from "../screens/routes";
import { useTheme } from "../theme/useTheme";
import { RootStack } from "./RootStack";
import { TabButtons, type TabName } from "./TabButtons";

function getActiveTab(rootState: NavigationState | undefined): TabName {
  const tabState = rootState?.routes[0]?.state;
  return (tabState?.routes[tabState.index ?? 0]?.name ?? "Projects") as TabName;
}

export function AppNavigation({
  initialState,
}: {
  initialState?: InitialState;
}): ReactNode {
  const { scheme, colors } = useTheme();
  const { isWide } = useLayout();
  const navigation = useNavigationContainerRef<Routes>();
  const [activeTab, setActiveTab] = useState<TabName>("Projects");
  const updateActiveTab = (): void =>
    setActiveTab(getActiveTab(navigation.getRootState()));

  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.background },
    };
  }, [scheme, colors]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
      onReady={updateActiveTab}
      onStateChange={updateActiveTab}>
      <OverlayHost>
        <View style={styles.window}>
          {/* Outside the stack, so that the rail stays beside pushed screens. */}
          {isWide && (
            <TabButtons
              isVertical
              activeTab={activeTab}
              onSelect={tab =>
                navigation.navigate("Tabs", { screen: tab }, { pop: true })
              }
            />
          )}
          <View style={styles.stack}>
            <RootStack />
          </View>
        </View>
      </OverlayHost>
      <ToastHost />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: "row" },
  stack: { flex: 1 },
});
