import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";

/** Cancels an edit, and asks first when that would lose typed text. */
export function DiscardButton({
  hasChanges,
  onDiscard,
}: {
  hasChanges: boolean;
  onDiscard(): void;
}): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        grows
        variant="secondary"
        label={t("common.cancel")}
        onPress={hasChanges ? () => setIsConfirming(true) : onDiscard}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t("items.detail.discardTitle")}
          message={t("items.detail.discardMessage")}
          confirmLabel={t("common.discardDraft")}
          onConfirm={onDiscard}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
