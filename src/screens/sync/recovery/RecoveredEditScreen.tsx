import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { QueryView } from "../../../components/QueryView";
import { BottomBar, Screen, ScrollContent } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { Column } from "../../../components/Stack";
import { showToast } from "../../../components/toast";
import {
  readConflict,
  RECOVERED_EDIT_TYPES,
  restoreConflictCopy,
  type Conflict,
} from "../../../database/queries/recoveredEdits";
import { writeRecords } from "../../../database/writeRecords";
import {
  findDifferingFields,
  getRecordLabel,
} from "../../../domain/recoveredEdits";
import { toggleValue } from "../../../domain/toggleValue";
import { useAction } from "../../../hooks/useAction";
import { useDatabaseQuery } from "../../../hooks/useDatabaseQuery";
import { useDatabase, useFormatters } from "../../../state/contexts";
import type { ScreenProps } from "../../routes";
import { shortenLabel } from "../recordAppearance";
import { FieldChoice } from "./FieldChoice";
import { FieldValue } from "./FieldValue";

function ConflictResolver({
  conflict: { copy, current },
  onResolved,
}: {
  conflict: Conflict;
  onResolved(message: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const { type, data } = copy.losingRecord;
  const fields = findDifferingFields(copy.losingRecord, current);
  // Of several differences, some are the other device's edits, which a restore must not undo unasked.
  const [restoredFields, setRestoredFields] = useState(
    fields.length === 1 ? fields : [],
  );
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const restore = useAction(
    async () => {
      await restoreConflictCopy(database, copy.id, restoredFields);
      onResolved(t("sync.recovered.restored"));
    },
    { runsOnce: true },
  );
  const discard = useAction(
    async () => {
      await writeRecords(database, writer =>
        writer.delete("conflictCopy", [copy.id]),
      );
      onResolved(t("sync.recovered.discarded"));
    },
    { runsOnce: true },
  );
  const comparisonMessage = t(
    fields.length > 0
      ? "sync.recovered.chooseMessage"
      : "sync.recovered.identicalMessage",
  );

  return (
    <>
      <ScrollContent>
        <Column gap="xs">
          <AppText role="heading" variant="title">
            {shortenLabel(getRecordLabel(type, current ?? data))}
          </AppText>
          <AppText color="textMuted">
            {current ? comparisonMessage : t("sync.recovered.deletedMessage")}
          </AppText>
        </Column>
        {current ? (
          fields.map(field => (
            <FieldChoice
              key={field}
              field={field}
              currentValue={current[field]}
              recoveredValue={data[field]}
              isRestored={restoredFields.includes(field)}
              onToggle={() =>
                setRestoredFields(toggleValue(restoredFields, field))
              }
            />
          ))
        ) : (
          <Card>
            {fields.map(field => (
              <Column key={field}>
                <AppText variant="label" color="textMuted">
                  {t(`sync.field.${field}`)}
                </AppText>
                <FieldValue field={field} value={data[field]} />
              </Column>
            ))}
          </Card>
        )}
      </ScrollContent>
      <BottomBar>
        <Button
          grows
          variant="secondary"
          label={t("sync.recovered.discard")}
          onPress={() => setIsConfirmingDiscard(true)}
        />
        <Button
          grows
          label={t("sync.recovered.restore")}
          disabled={current !== null && restoredFields.length === 0}
          onPress={restore.run}
        />
      </BottomBar>
      {isConfirmingDiscard && (
        <ConfirmSheet
          isDestructive
          title={t("sync.recovered.discardTitle")}
          message={t("sync.recovered.discardMessage")}
          confirmLabel={t("sync.recovered.discardConfirm")}
          onConfirm={discard.run}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

export function RecoveredEditScreen({
  navigation,
  route,
}: ScreenProps<"RecoveredEdit">): ReactNode {
  const { copyId } = route.params;
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const query = useDatabaseQuery({
    key: ["conflict", copyId],
    dependsOn: RECOVERED_EDIT_TYPES,
    read: handle => readConflict(handle, copyId),
  });
  const editedAt = query.data?.copy.losingRecord.updatedAt;

  return (
    <Screen>
      <ScreenHeader
        title={t("sync.recovered.detailTitle")}
        subtitle={editedAt && formatDateTime(editedAt)}
      />
      <QueryView query={query} skeleton={[64, 140, 140]}>
        {conflict => (
          <ConflictResolver
            conflict={conflict}
            onResolved={message => {
              showToast({ message });
              navigation.goBack();
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
