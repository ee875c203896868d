import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { RowGroup } from "../../components/Card";
import type { IconName } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import { Sheet } from "../../components/sheets/Sheet";
import type { UserRecordType } from "../../domain/recordSchemas";
import { shortenText } from "../../domain/shortenText";
import { groupByKey } from "../../importExport/collections";
import type { PreviewRecord } from "../../importExport/previewImport";
import { useFormatters } from "../../state/contexts";
import { ExpandableRows } from "./ExpandableRows";

const TYPE_ICONS: Record<UserRecordType, IconName> = {
  project: "layer-group",
  release: "rocket",
  item: "list-check",
  comment: "comment",
  attachment: "paperclip",
  triageEntry: "inbox",
};

/** A count for each type of record. A row opens a sheet that lists them. */
export function RecordSummary({
  records,
}: {
  records: PreviewRecord[];
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [listedType, setListedType] = useState<UserRecordType>();
  const recordsByType = groupByKey(records, record => record.type);
  const closeList = (): void => setListedType(undefined);
  return (
    <>
      <RowGroup>
        {[...recordsByType].map(([type, recordsOfType]) => (
          <ListRow
            key={type}
            icon={TYPE_ICONS[type]}
            title={t(`data.types.${type}`)}
            value={formatNumber(recordsOfType.length)}
            // Inbox decisions have no names to list.
            onPress={
              type === "triageEntry" ? undefined : () => setListedType(type)
            }
          />
        ))}
      </RowGroup>
      {listedType && (
        <Sheet
          title={t(`data.types.${listedType}`)}
          footer={
            <Button
              grows
              variant="secondary"
              label={t("common.done")}
              onPress={closeList}
            />
          }
          onClose={closeList}>
          <ExpandableRows
            entries={recordsByType.get(listedType) ?? []}
            initialRowCount={20}
            getRow={({ label }) => ({ title: shortenText(label, 120) })}
          />
        </Sheet>
      )}
    </>
  );
}
