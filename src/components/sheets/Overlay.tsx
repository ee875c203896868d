// Sheets draw in a layer above the navigator. A native modal would cover the
// toast, and iOS cannot present one modal or picker while another is closing.
import { NavigationContext } from "@react-navigation/native";
import {
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { BackHandler, Platform, StyleSheet, View } from "react-native";
import { createStore, useStore, type StoreApi } from "zustand";
import { createRequiredContext } from "../../state/createRequiredContext";

type OverlayStore = StoreApi<Record<string, ReactNode>>;

const [OverlayContext, useOverlayStore] =
  createRequiredContext<OverlayStore>("overlay");

export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [store] = useState<OverlayStore>(() => createStore(() => ({})));
  const overlays = Object.entries(useStore(store));
  return (
    <OverlayContext value={store}>
      <View aria-hidden={overlays.length > 0} style={styles.content}>
        {children}
      </View>
      {overlays.map(([id, overlay], index) => (
        <View
          key={id}
          aria-hidden={index < overlays.length - 1}
          aria-modal
          style={StyleSheet.absoluteFill}>
          {overlay}
        </View>
      ))}
    </OverlayContext>
  );
}

/** Draws its children above every screen. They see the app's contexts, not the screen's own. */
export function Overlay({
  onClose,
  children,
}: PropsWithChildren<{ onClose(): void }>): ReactNode {
  const store = useOverlayStore();
  const id = useId();

  useLayoutEffect(
    () => store.setState({ [id]: children }),
    [children, id, store],
  );
  useLayoutEffect(
    () => () =>
      store.setState(({ [id]: removed, ...remaining }) => remaining, true),
    [id, store],
  );

  // A link or a share can open another screen, which the overlay would cover.
  const navigation = useContext(NavigationContext);
  useLayoutEffect(
    () => navigation?.addListener("blur", () => onClose()),
    [navigation, onClose],
  );

  useLayoutEffect(() => {
    if (Platform.OS !== "android") {
      return;
    }
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        onClose();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onClose]);

  return null;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
