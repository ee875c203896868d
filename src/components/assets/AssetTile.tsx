import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";

import type { AssetFile } from "../../domain/records";
import { useAssetFile } from "../../hooks/useAssetFile";
import { useLayout } from "../../hooks/useLayout";
import { useFormatters } from "../../state/contexts";
import { RADII, SPACING } from "../../theme/tokens";
import { createThemedStyles } from "../../theme/useTheme";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { ProgressBar } from "../ProgressBar";
import { Touchable } from "../Touchable";
import { useShareAsset } from "./useShareAsset";

export const ASSET_TILE_SIZE = 76;
/** Two tiles and their gap, which fits most file names. */
const FILE_TILE_WIDTH = 2 * ASSET_TILE_SIZE + SPACING.sm;

const STATUS_ICONS = {
  ready: "file-lines",
  remote: "cloud-arrow-down",
  loading: "cloud-arrow-down",
  failed: "rotate-right",
} as const;

export function isImageAsset({ mimeType }: AssetFile): boolean {
  return /^image\/(png|jpe?g|gif|webp|hei[cf]|bmp)$/i.test(mimeType);
}

interface AssetTileProps {
  asset: AssetFile;
  width?: number;
  height?: number;
  /** Called for an image that is on this device. Other files open in the share sheet. */
  onOpenImage(): void;
  /** Offered by a long press and as an accessibility action. */
  onRemove?(): void;
}

/** An image downloads when it is shown, and any other file on a tap. */
export function AssetTile({
  asset,
  width = isImageAsset(asset) ? ASSET_TILE_SIZE : FILE_TILE_WIDTH,
  height = ASSET_TILE_SIZE,
  onOpenImage,
  onRemove,
}: AssetTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useLayout();
  const { formatBytes } = useFormatters();
  const [isUndecodable, setIsUndecodable] = useState(false);
  const isImage = isImageAsset(asset) && !isUndecodable;
  const file = useAssetFile(asset.assetId, { downloadsAutomatically: isImage });
  const share = useShareAsset(asset);
  const size = formatBytes(asset.sizeBytes);
  const hasFailed = file.status === "failed";

  function openAsset(): void {
    if (file.status === "remote" || file.status === "failed") {
      file.download();
    } else if (file.status === "ready" && isImage) {
      onOpenImage();
    } else if (file.status === "ready") {
      share.run(file.path);
    }
  }

  return (
    <Touchable
      aria-label={t(`items.assets.status.${file.status}`, {
        fileName: asset.fileName,
        size,
      })}
      accessibilityActions={
        onRemove && [{ name: "remove", label: t("common.remove") }]
      }
      onAccessibilityAction={onRemove}
      onPress={openAsset}
      onLongPress={onRemove}
      style={[
        styles.tile,
        { width: width * fontScale, height: height * fontScale },
      ]}>
      {file.status === "ready" && isImage ? (
        <Image
          source={{ uri: file.uri }}
          resizeMethod="resize"
          onError={() => setIsUndecodable(true)}
          style={styles.image}
        />
      ) : (
        <View style={styles.summary}>
          <Icon
            name={STATUS_ICONS[file.status]}
            color={hasFailed ? "danger" : "textMuted"}
          />
          <AppText
            variant="captionMedium"
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.name}>
            {asset.fileName}
          </AppText>
          {file.status === "loading" ? (
            <View style={styles.progress}>
              <ProgressBar fraction={file.progress} />
            </View>
          ) : (
            <AppText
              variant="caption"
              color={hasFailed ? "danger" : "textMuted"}
              numberOfLines={1}>
              {hasFailed ? t("common.retry") : size}
            </AppText>
          )}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    maxWidth: "100%",
    overflow: "hidden",
    borderRadius: RADII.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceInset,
  },
  image: { flex: 1 },
  summary: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.xs,
  },
  name: { maxWidth: "100%", marginTop: SPACING.xs },
  progress: { alignSelf: "stretch", padding: 6 },
}));
