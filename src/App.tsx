import type { InitialState } from "@react-navigation/native";
import { useState, type PropsWithChildren, type ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { AppNavigation } from "./navigation/AppNavigation";
import type { Services } from "./platform/services";
import { DatabaseGate } from "./screens/startup/DatabaseGate";
import { RenderFailureScreen } from "./screens/startup/FailureScreen";
import { PreferencesContext, ServicesContext } from "./state/contexts";
import { LocaleProvider } from "./state/LocaleProvider";
import { createPreferencesStore } from "./state/preferences";
import { StoreProvider } from "./state/StoreProvider";
import { SyncProvider } from "./state/SyncProvider";
import { SystemProvider } from "./state/SystemProvider";
import { ThemeProvider } from "./state/ThemeProvider";

/** Everything that works without the database. */
function DeviceProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  const [preferences] = useState(() =>
    createPreferencesStore(services.storage),
  );
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <PreferencesContext value={preferences}>
              <ThemeProvider>
                <LocaleProvider>{children}</LocaleProvider>
              </ThemeProvider>
            </PreferencesContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

interface AppProps {
  services: Services;
  /** The screens to start on, instead of Projects or a link's. */
  initialState?: InitialState;
}

export function App({ services, initialState }: AppProps): ReactNode {
  return (
    <DeviceProviders services={services}>
      <DatabaseGate>
        <ErrorBoundary FallbackComponent={RenderFailureScreen}>
          <SyncProvider>
            <StoreProvider>
              <SystemProvider>
                <AppNavigation initialState={initialState} />
              </SystemProvider>
            </StoreProvider>
          </SyncProvider>
        </ErrorBoundary>
      </DatabaseGate>
    </DeviceProviders>
  );
}
