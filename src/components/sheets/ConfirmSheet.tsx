import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Sheet } from "./Sheet";

interface ConfirmSheetProps {
  title: string;
  /** Names what the action removes or changes. */
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  onClose,
  children,
}: PropsWithChildren<ConfirmSheetProps>): ReactNode {
  const { t } = useTranslation();

  function confirmAction(): void {
    onClose();
    onConfirm();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            grows
            variant="secondary"
            label={t("common.cancel")}
            onPress={onClose}
          />
          <Button
            grows
            variant={isDestructive ? "danger" : "primary"}
            label={confirmLabel}
            onPress={confirmAction}
          />
        </>
      }>
      <AppText color="textMuted">{message}</AppText>
      {children}
    </Sheet>
  );
}
