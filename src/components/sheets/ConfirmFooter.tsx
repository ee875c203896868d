import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../Button";

interface ConfirmFooterProps {
  confirmLabel: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** A sheet's `footer` with Cancel and one confirming button. */
export function ConfirmFooter({
  confirmLabel,
  isDestructive,
  isLoading,
  onConfirm,
  onCancel,
}: ConfirmFooterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Button
        grows
        variant="secondary"
        label={t("common.cancel")}
        onPress={onCancel}
      />
      <Button
        grows
        variant={isDestructive ? "danger" : "primary"}
        label={confirmLabel}
        isLoading={isLoading}
        onPress={onConfirm}
      />
    </>
  );
}
