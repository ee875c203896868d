import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { listUnsentRecords } from "../../database/queries/unsentRecords";
import { RECOVERABLE_TYPES } from "../../domain/recoveredEdits";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { useFormatters } from "../../state/contexts";
import { RECORD_ICONS, shortenLabel } from "./recordAppearance";

const NAMED_RECORD_COUNT = 4;

/** Names a few of the `totalCount` unsent changes, and counts the rest. */
export function UnsentRecords({
  totalCount,
  isFailedOnly = false,
}: {
  totalCount: number;
  isFailedOnly?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { data: records = [] } = useDatabaseQuery({
    key: ["unsentRecords", isFailedOnly],
    dependsOn: RECOVERABLE_TYPES,
    read: handle =>
      listUnsentRecords(handle, { isFailedOnly, limit: NAMED_RECORD_COUNT }),
  });
  const count = totalCount - records.length;
  return (
    <RowGroup>
      {records.map(({ type, id, label }) => (
        <ListRow
          key={id}
          icon={RECORD_ICONS[type]}
          title={shortenLabel(label)}
        />
      ))}
      {count > 0 && (
        <ListRow
          icon="ellipsis"
          title={t(
            records.length > 0
              ? "sync.settings.moreCount"
              : "sync.settings.changeCount",
            {
              count,
              amount: formatNumber(count),
            },
          )}
        />
      )}
    </RowGroup>
  );
}
