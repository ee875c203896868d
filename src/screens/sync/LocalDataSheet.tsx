import { useState, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { Sheet } from "../../components/sheets/Sheet";
import {
  SheetRow,
  type SheetRowContent,
} from "../../components/sheets/SheetRow";
import { Column } from "../../components/Stack";
import { useFormatters } from "../../state/contexts";
import type { LocalDataChoice } from "../../sync/SyncEngine";
import { UnsentRecords } from "./UnsentRecords";
import { useQueueCounts } from "./useSyncQueries";

function useUnsentCount(): { count: number; amount: string } {
  const { pending, failed } = useQueueCounts();
  const count = pending + failed;
  return { count, amount: useFormatters().formatNumber(count) };
}

export function EraseSheet({
  onErase,
  onClose,
}: {
  onErase(): void;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const unsent = useUnsentCount();
  return (
    <ConfirmSheet
      isDestructive
      title={t("sync.erase.title")}
      message={t("sync.erase.message")}
      confirmLabel={t("sync.erase.confirm")}
      onConfirm={onErase}
      onClose={onClose}>
      {unsent.count > 0 && (
        <>
          <AppText variant="labelMedium" color="danger">
            {t("sync.erase.unsent", unsent)}
          </AppText>
          <UnsentRecords totalCount={unsent.count} />
        </>
      )}
    </ConfirmSheet>
  );
}

interface LocalDataSheetProps {
  title: string;
  message: string;
  keepOption: SheetRowContent;
  /** The sheet stays open; the caller closes it. */
  onChoose(choice: LocalDataChoice): void;
  onClose(): void;
}

/** Asks whether to keep or erase the device's data, and confirms an erase. */
export function LocalDataSheet({
  title,
  message,
  keepOption,
  onChoose,
  onClose,
  children,
}: PropsWithChildren<LocalDataSheetProps>): ReactNode {
  const { t } = useTranslation();
  const unsent = useUnsentCount();
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);

  if (isConfirmingErase) {
    return (
      <EraseSheet
        onErase={() => onChoose("erase")}
        onClose={() => setIsConfirmingErase(false)}
      />
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          grows
          variant="secondary"
          label={t("common.cancel")}
          onPress={onClose}
        />
      }>
      <AppText color="textMuted">{message}</AppText>
      {children}
      <Column gap="xs">
        <SheetRow
          {...keepOption}
          iconColor="accent"
          onPress={() => onChoose("keep")}
        />
        <SheetRow
          isDestructive
          icon="trash-can"
          label={t("sync.erase.action")}
          description={
            unsent.count > 0
              ? t("sync.erase.unsentDescription", unsent)
              : t("sync.erase.description")
          }
          onPress={() => setIsConfirmingErase(true)}
        />
      </Column>
    </Sheet>
  );
}
