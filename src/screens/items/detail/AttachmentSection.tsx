import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AssetGallery } from "../../../components/assets/AssetGallery";
import { ASSET_TILE_SIZE } from "../../../components/assets/AssetTile";
import { Chip } from "../../../components/Chip";
import { Icon } from "../../../components/Icon";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { Touchable } from "../../../components/Touchable";
import { addAttachments } from "../../../database/itemWrites";
import { readAttachments } from "../../../database/queries/itemContents";
import { writeRecords } from "../../../database/writeRecords";
import { useAction } from "../../../hooks/useAction";
import { useDatabaseQuery } from "../../../hooks/useDatabaseQuery";
import { useDatabase } from "../../../state/contexts";
import { RADII } from "../../../theme/tokens";
import { createThemedStyles } from "../../../theme/useTheme";
import { AttachmentPicker } from "../fields/AttachmentPicker";

export function AttachmentSection({ itemId }: { itemId: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const database = useDatabase();
  const { data: attachments = [] } = useDatabaseQuery({
    key: ["attachments", itemId],
    dependsOn: ["attachment"],
    read: handle => readAttachments(handle, itemId),
  });
  const [assetIdToRemove, setAssetIdToRemove] = useState<string>();
  const attachmentToRemove = attachments.find(
    ({ assetId }) => assetId === assetIdToRemove,
  );
  const removeAttachment = useAction((id: string) =>
    writeRecords(database, writer => writer.delete("attachment", [id])),
  );

  return (
    <AssetGallery
      assets={attachments}
      onRemove={({ assetId }) => setAssetIdToRemove(assetId)}>
      <AttachmentPicker
        onPick={assets => addAttachments(database, itemId, assets)}
        renderButton={({ label, ...buttonProps }) =>
          attachments.length === 0 ? (
            <Chip isMuted icon="paperclip" label={label} {...buttonProps} />
          ) : (
            <Touchable aria-label={label} style={styles.add} {...buttonProps}>
              <Icon name="paperclip" color="textMuted" />
            </Touchable>
          )
        }
      />
      {attachmentToRemove && (
        <ConfirmSheet
          isDestructive
          title={t("items.attachments.removeTitle", {
            fileName: attachmentToRemove.fileName,
          })}
          message={t("items.attachments.removeMessage")}
          confirmLabel={t("common.remove")}
          onConfirm={() => removeAttachment.run(attachmentToRemove.id)}
          onClose={() => setAssetIdToRemove(undefined)}
        />
      )}
    </AssetGallery>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  add: {
    width: ASSET_TILE_SIZE,
    height: ASSET_TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.tile,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.textMuted,
  },
}));
