import { AccessibilityInfo, AppState, Linking } from "react-native";
import type { SystemIntegration } from "../system";
import FixfinchSystem from "./specs/NativeFixfinchSystem";
import { redrawAndroidWidgets } from "./widgets/androidWidgets";
import type { WidgetServices } from "./widgets/renderWidget";

export function createSystem(
  widgetServices: WidgetServices,
): SystemIntegration {
  return {
    openAppSettings: () => Linking.openSettings(),
    moveScreenReaderFocus: view =>
      AccessibilityInfo.sendAccessibilityEvent(view, "focus"),

    async publishSnapshot(snapshot) {
      await FixfinchSystem.writeSnapshot(JSON.stringify(snapshot));
      await redrawAndroidWidgets(widgetServices);
    },

    searchIndex: {
      putEntries: entries => FixfinchSystem.putSearchEntries(entries),
      removeEntries: urls => FixfinchSystem.removeSearchEntries(urls),
      clearEntries: () => FixfinchSystem.clearSearchEntries(),
    },

    subscribeToLinks(listener) {
      Linking.getInitialURL().then(url => url && listener(url));
      const subscription = Linking.addEventListener("url", ({ url }) =>
        listener(url),
      );
      return () => subscription.remove();
    },

    // Entries are written by extensions and other activities, while the app is not active.
    subscribeToQueue(listener) {
      const subscription = AppState.addEventListener("change", state => {
        if (state === "active") {
          listener();
        }
      });
      return () => subscription.remove();
    },
  };
}
