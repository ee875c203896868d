import type { PropsWithChildren, ReactNode } from "react";
import { AppText } from "../AppText";
import { ConfirmFooter } from "./ConfirmFooter";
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
  function confirmAction(): void {
    onClose();
    onConfirm();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <ConfirmFooter
          confirmLabel={confirmLabel}
          isDestructive={isDestructive}
          onConfirm={confirmAction}
          onCancel={onClose}
        />
      }>
      <AppText color="textMuted">{message}</AppText>
      {children}
    </Sheet>
  );
}
