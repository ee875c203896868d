import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { RowGroup } from "../../components/Card";
import { ListRow, type ListRowProps } from "../../components/ListRow";

const ADDED_ROW_COUNT = 25;

/** A `RowGroup` that renders a long list a part at a time. */
export function ExpandableRows<Entry>({
  entries,
  initialRowCount = 5,
  getRow,
}: {
  entries: Entry[];
  initialRowCount?: number;
  getRow(entry: Entry): ListRowProps;
}): ReactNode {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(initialRowCount);
  return (
    <RowGroup>
      {entries.slice(0, rowCount).map((entry, index) => (
        <ListRow key={index} {...getRow(entry)} />
      ))}
      {entries.length > rowCount && (
        <Button
          variant="plain"
          label={t("data.showMore")}
          onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
        />
      )}
    </RowGroup>
  );
}
