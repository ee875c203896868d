import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { Sheet } from "../../../components/sheets/Sheet";
import { SheetRow } from "../../../components/sheets/SheetRow";
import { Column, Row } from "../../../components/Stack";
import {
  listMoveTargets,
  type MoveTarget,
} from "../../../database/queries/recoveredEdits";
import { useDatabaseQuery } from "../../../hooks/useDatabaseQuery";
import { SearchField } from "../../search/SearchField";
import { RECORD_ICONS, shortenLabel } from "../recordAppearance";

const MAX_TARGET_COUNT = 20;

interface MoveSheetProps {
  parentType: "project" | "item";
  onSelect(target: MoveTarget): void;
  onClose(): void;
}

export function MoveSheet({
  parentType,
  onSelect,
  onClose,
}: MoveSheetProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const { data: targets } = useDatabaseQuery({
    key: ["moveTargets", parentType, text.trim()],
    dependsOn: [parentType],
    keepsPreviousData: true,
    read: handle =>
      listMoveTargets(handle, parentType, {
        text: text.trim(),
        limit: MAX_TARGET_COUNT,
      }),
  });

  return (
    <Sheet
      title={t(
        parentType === "project"
          ? "sync.orphan.moveToProject"
          : "sync.orphan.moveToItem",
      )}
      onClose={onClose}>
      <Row>
        <SearchField
          value={text}
          placeholder={t("sync.orphan.search")}
          onChange={setText}
        />
      </Row>
      <Column>
        {targets?.map(target => (
          <SheetRow
            key={target.id}
            icon={RECORD_ICONS[parentType]}
            label={shortenLabel(target.name)}
            description={target.projectName}
            onPress={() => {
              onClose();
              onSelect(target);
            }}
          />
        ))}
        {targets?.length === 0 && (
          <AppText color="textMuted">{t("sync.orphan.noTargets")}</AppText>
        )}
      </Column>
    </Sheet>
  );
}
