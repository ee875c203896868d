import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MenuSheet } from "../../../components/sheets/MenuSheet";
import { PermissionSheet } from "../../../components/sheets/PermissionSheet";
import { showToast } from "../../../components/toast";
import { storeAssetFile } from "../../../database/assetFiles";
import type { AssetFile } from "../../../domain/records";
import { useAction } from "../../../hooks/useAction";
import { useErrorMessage } from "../../../hooks/useErrorMessage";
import { PermissionDeniedError } from "../../../platform/files";
import { useServices } from "../../../state/contexts";

type Source = PermissionDeniedError["permission"];

interface AttachmentPickerProps {
  /** Receives the files once they are in the app's storage. */
  onPick(assets: AssetFile[]): Promise<void> | void;
  renderButton(buttonProps: {
    label: string;
    disabled: boolean;
    onPress(): void;
  }): ReactNode;
}

export function AttachmentPicker({
  onPick,
  renderButton,
}: AttachmentPickerProps): ReactNode {
  const { t } = useTranslation();
  const { files, pickers } = useServices();
  const getErrorMessage = useErrorMessage();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [deniedSource, setDeniedSource] = useState<Source>();

  function showError(error: unknown): void {
    if (error instanceof PermissionDeniedError) {
      setDeniedSource(error.permission);
    } else {
      showToast({ message: getErrorMessage(error), isError: true });
    }
  }

  const pickAttachments = useAction(
    async (source: Source) => {
      const options = { allowsMultiple: true };
      const pickedFiles = await (source === "photos"
        ? pickers.pickPhotos(options)
        : pickers.pickFiles(options));
      const assets: AssetFile[] = [];
      for (const file of pickedFiles) {
        // A refused file does not discard the others.
        try {
          assets.push(await storeAssetFile(files, file));
        } catch (error) {
          showError(error);
          await files.remove(file.path);
        }
      }
      if (assets.length > 0) {
        await onPick(assets);
      }
    },
    { onError: showError },
  );

  return (
    <>
      {renderButton({
        label: t("items.attachments.add"),
        disabled: pickAttachments.isRunning,
        onPress: () => setIsMenuOpen(true),
      })}
      {isMenuOpen && (
        <MenuSheet
          title={t("items.attachments.add")}
          actions={(["photos", "files"] as const).map(source => ({
            icon: source === "photos" ? "image" : "folder",
            label: t(`items.attachments.${source}`),
            onPress: () => pickAttachments.run(source),
          }))}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {deniedSource && (
        <PermissionSheet
          permission={deniedSource}
          onClose={() => setDeniedSource(undefined)}
        />
      )}
    </>
  );
}
