import type { ReactNode } from "react";
import { Image, View } from "react-native";
import type { Project } from "../domain/records";
import { useAssetFile } from "../hooks/useAssetFile";
import { createThemedStyles } from "../theme/useTheme";
import { AppText } from "./AppText";

function IconImage({ assetId }: { assetId: string }): ReactNode {
  const styles = useStyles();
  const file = useAssetFile(assetId, { downloadsAutomatically: true });
  return (
    file.status === "ready" && (
      <Image source={{ uri: file.uri }} style={styles.image} />
    )
  );
}

/** The project's icon over its initial, which shows until the icon is on this device. */
export function ProjectIcon({
  project,
  size,
}: {
  project: Pick<Project, "name" | "iconAssetId">;
  size: number;
}): ReactNode {
  const styles = useStyles();
  const [initial = ""] = project.name.trim();
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: size, height: size, borderRadius: size * 0.23 },
      ]}>
      <AppText
        variant="heading"
        color="textMuted"
        allowFontScaling={false}
        style={{ fontSize: size * 0.46, lineHeight: size * 0.7 }}>
        {initial.toUpperCase()}
      </AppText>
      {project.iconAssetId && <IconImage assetId={project.iconAssetId} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: tints.textMuted,
  },
  image: {
    position: "absolute",
    inset: 0,
    backgroundColor: colors.surfaceInset,
  },
}));
