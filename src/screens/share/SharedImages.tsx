import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image, ScrollView, View } from "react-native";
import { IconButton } from "../../components/Button";
import { useServices } from "../../state/contexts";
import type { QueueImage } from "../../system/queueEntries";
import { RADII, SPACING } from "../../theme/tokens";
import { createThemedStyles } from "../../theme/useTheme";

interface SharedImagesProps {
  images: QueueImage[];
  onRemove(image: QueueImage): void;
}

export function SharedImages({
  images,
  onRemove,
}: SharedImagesProps): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}>
      {images.map(image => (
        <View key={image.path}>
          <Image
            accessible
            role="img"
            aria-label={image.fileName}
            source={{ uri: files.getUri(image.path) }}
            style={styles.image}
          />
          {images.length > 1 && (
            <View style={styles.removeButton}>
              <IconButton
                icon="xmark"
                label={t("system.share.removeImage", {
                  fileName: image.fileName,
                })}
                onPress={() => onRemove(image)}
              />
            </View>
          )}
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: {
    flexGrow: 1,
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  image: {
    width: 132,
    height: 200,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceInset,
  },
  removeButton: { position: "absolute", top: SPACING.xs, right: SPACING.xs },
}));
