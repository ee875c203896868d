import type { ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import type { ListedApp } from "../../appStore/storeApps";
import { ProjectIcon } from "../../components/ProjectIcon";
import { useServices } from "../../state/contexts";

const ICON_SIZE = 36;

/** The app's icon over its initial, which shows when the cache has no icon. */
export function StoreAppIcon({ app }: { app: ListedApp }): ReactNode {
  const { files } = useServices();
  return (
    <View aria-hidden>
      <ProjectIcon
        project={{ name: app.name, iconAssetId: null }}
        size={ICON_SIZE}
      />
      {app.iconPath && (
        <Image
          source={{ uri: files.getUri(app.iconPath) }}
          style={styles.image}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  image: {
    position: "absolute",
    width: ICON_SIZE,
    height: ICON_SIZE,
    borderRadius: ICON_SIZE * 0.23,
  },
});
