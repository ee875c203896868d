import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Chip, ChipGroup } from "../../../components/Chip";
import { IconTile } from "../../../components/Icon";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { Column, Row } from "../../../components/Stack";
import { showToast } from "../../../components/toast";
import {
  moveOrphan,
  type MoveTarget,
  type Orphan,
} from "../../../database/queries/recoveredEdits";
import { writeRecords } from "../../../database/writeRecords";
import { getRecordLabel } from "../../../domain/recoveredEdits";
import { useAction } from "../../../hooks/useAction";
import { useDatabase } from "../../../state/contexts";
import { RECORD_ICONS, shortenLabel } from "../recordAppearance";
import { MoveSheet } from "./MoveSheet";

export function OrphanCard({ orphan }: { orphan: Orphan }): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const [openSheet, setOpenSheet] = useState<"move" | "delete">();
  const closeSheet = (): void => setOpenSheet(undefined);
  const { type, record } = orphan;
  const label = getRecordLabel(type, record);
  const parentType = "projectId" in record ? "project" : "item";

  const move = useAction(async ({ id, name }: MoveTarget) => {
    await moveOrphan(database, orphan, id);
    showToast({
      message: t("sync.orphan.moved", { name: shortenLabel(name) }),
    });
  });
  const deletion = useAction(() =>
    writeRecords(database, writer => writer.delete(type, [record.id])),
  );

  return (
    <Card>
      <Row gap="md">
        <IconTile name={RECORD_ICONS[type]} color="warningIcon" />
        <Column grows>
          <AppText variant="bodyMedium" numberOfLines={6}>
            {label}
          </AppText>
          <AppText variant="label" color="textMuted">
            {t(`sync.orphan.${parentType}Deleted`)}
          </AppText>
        </Column>
      </Row>
      <ChipGroup>
        <Chip
          icon="arrow-right"
          iconColor="accent"
          label={t("sync.orphan.move")}
          onPress={() => setOpenSheet("move")}
        />
        <Chip
          icon="trash-can"
          iconColor="danger"
          label={t("common.delete")}
          onPress={() => setOpenSheet("delete")}
        />
      </ChipGroup>
      {openSheet === "move" && (
        <MoveSheet
          parentType={parentType}
          onSelect={move.run}
          onClose={closeSheet}
        />
      )}
      {openSheet === "delete" && (
        <ConfirmSheet
          isDestructive
          title={t("sync.orphan.deleteTitle", { name: shortenLabel(label) })}
          message={t("sync.orphan.deleteMessage")}
          confirmLabel={t("common.delete")}
          onConfirm={deletion.run}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}
