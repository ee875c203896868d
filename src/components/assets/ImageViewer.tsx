import { useLayoutEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { AssetFile } from "../../domain/records";
import { useAssetFile } from "../../hooks/useAssetFile";
import { SPACING, TRANSITION_MS } from "../../theme/tokens";
import { createThemedStyles } from "../../theme/useTheme";
import { AppText } from "../AppText";
import { IconButton } from "../Button";
import { Overlay } from "../sheets/Overlay";
import { Row } from "../Stack";
import { AssetTile } from "./AssetTile";
import { useShareAsset } from "./useShareAsset";
import { ZoomableImage } from "./ZoomableImage";

interface ImageViewerProps {
  /** At least one. */
  images: AssetFile[];
  initialIndex?: number;
  onRemove?(image: AssetFile): void;
  onClose(): void;
}

function ViewerContent({
  images,
  initialIndex = 0,
  onRemove,
  onClose,
}: ImageViewerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [requestedIndex, setIndex] = useState(initialIndex);
  const lastIndex = images.length - 1;
  const index = Math.max(0, Math.min(requestedIndex, lastIndex));
  const image = images[index]!;
  const file = useAssetFile(image.assetId, { downloadsAutomatically: true });
  const share = useShareAsset(image);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={image.fileName}
      onAccessibilityEscape={onClose}
      entering={FadeIn.duration(TRANSITION_MS)}
      style={[
        styles.viewer,
        {
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      <Row gap="sm" style={styles.bar}>
        <IconButton icon="xmark" label={t("common.close")} onPress={onClose} />
        <AppText variant="bodyMedium" grows numberOfLines={1}>
          {image.fileName}
        </AppText>
        {onRemove && (
          <IconButton
            icon="trash-can"
            label={t("common.remove")}
            onPress={() => {
              onClose();
              onRemove(image);
            }}
          />
        )}
        {file.status === "ready" && (
          <IconButton
            icon="arrow-up-from-bracket"
            label={t("common.share")}
            onPress={() => share.run(file.path)}
          />
        )}
      </Row>
      {file.status === "ready" ? (
        <ZoomableImage
          key={image.assetId}
          uri={file.uri}
          label={image.fileName}
          onSwipe={direction =>
            direction === "vertical"
              ? onClose()
              : setIndex(index + (direction === "left" ? 1 : -1))
          }
        />
      ) : (
        <View style={styles.placeholder}>
          <AssetTile
            asset={image}
            width={160}
            height={160}
            onOpenImage={onClose}
          />
        </View>
      )}
      {lastIndex > 0 && (
        <Row gap="sm" style={styles.bar}>
          <IconButton
            icon="chevron-left"
            label={t("items.assets.previous")}
            disabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <AppText variant="label" color="textMuted" grows isCentered>
            {t("items.assets.position", {
              position: index + 1,
              total: images.length,
            })}
          </AppText>
          <IconButton
            icon="chevron-right"
            label={t("items.assets.next")}
            disabled={index === lastIndex}
            onPress={() => setIndex(index + 1)}
          />
        </Row>
      )}
    </Animated.View>
  );
}

/** Covers the screen for as long as it is rendered. */
export function ImageViewer(props: ImageViewerProps): ReactNode {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Overlay onClose={props.onClose}>
      <ViewerContent {...props} />
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewer: {
    position: "absolute",
    inset: 0,
    backgroundColor: colors.background,
  },
  bar: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  placeholder: { flex: 1, alignItems: "center", justifyContent: "center" },
}));
