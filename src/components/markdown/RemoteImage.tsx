import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet } from "react-native";

import { RADII } from "../../theme/tokens";
import { RowGroup } from "../Card";
import { ListRow } from "../ListRow";

/** Loads only on a tap, because the request tells the image's host that the text was opened. */
export function RemoteImage({
  url,
  description,
}: {
  url: string;
  description: string;
}): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<"idle" | "loading" | "failed">("idle");
  const [aspectRatio, setAspectRatio] = useState<number>();
  const label = description || t("items.markdown.image");

  function loadImage(): void {
    setStatus("loading");
    Image.getSize(
      url,
      (width, height) => setAspectRatio(width / height || 1),
      () => setStatus("failed"),
    );
  }

  if (aspectRatio !== undefined) {
    return (
      <Image
        accessible
        aria-label={label}
        source={{ uri: url }}
        resizeMode="contain"
        style={[styles.image, { aspectRatio }]}
      />
    );
  }
  return (
    <RowGroup>
      <ListRow
        icon="image"
        iconColor={status === "failed" ? "danger" : "textMuted"}
        title={label}
        subtitle={t(`items.markdown.imageStatus.${status}`, {
          host: url.split(/[/?#\\]/)[2]!.replace(/.*@/, ""),
        })}
        trailing={null}
        disabled={status === "loading"}
        onPress={loadImage}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  image: { width: "100%", maxHeight: 480, borderRadius: RADII.tile },
});
