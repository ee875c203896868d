import type { ReactNode } from "react";
import { useFormatters } from "../state/contexts";
import { RowGroup } from "./Card";
import { ListRow } from "./ListRow";

/** Lists what a deletion removes, without the rows whose count is zero or still loading. */
export function CountRows({
  rows,
}: {
  rows: { title: string; count: number | undefined }[];
}): ReactNode {
  const { formatNumber } = useFormatters();
  const listRows = rows.flatMap(({ title, count }) =>
    count ? (
      <ListRow key={title} title={title} value={formatNumber(count)} />
    ) : (
      []
    ),
  );
  return listRows.length > 0 && <RowGroup>{listRows}</RowGroup>;
}
