import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { RowGroup } from "../../components/Card";
import { BottomBar, ScrollContent } from "../../components/Screen";
import { Section } from "../../components/Section";
import { StatusGlyph } from "../../components/StatusGlyph";
import { ITEM_STATUSES } from "../../domain/items";
import { shortenText } from "../../domain/shortenText";
import { useLayout } from "../../hooks/useLayout";
import { parseDate } from "../../importExport/trackers/parseDate";
import type { Table } from "../../importExport/trackers/parseTable";
import {
  assignColumn,
  COLUMN_FIELDS,
  findOpenQuestion,
  findSampleValue,
  listStatusValues,
  MAX_STATUS_COUNT,
  resolveDateOrder,
  type TableMapping,
} from "../../importExport/trackers/tableMapping";
import { useFormatters } from "../../state/contexts";
import { ChoiceRow } from "./ChoiceRow";

interface MappingProps {
  table: Table;
  mapping: TableMapping;
  onChange(mapping: TableMapping): void;
}

function DateOrderSection({
  table,
  mapping,
  onChange,
}: MappingProps): ReactNode {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const { ambiguousValue: value } = resolveDateOrder(table, mapping);
  if (value === undefined) {
    return null;
  }
  const options = (["dayFirst", "monthFirst"] as const).map(order => ({
    value: order,
    icon: "calendar-day" as const,
    label: formatLongDate(parseDate(value, order)?.calendarDate ?? ""),
  }));
  return (
    <Section title={t("data.mapping.dates")}>
      <RowGroup>
        <ChoiceRow
          title={t("data.mapping.dateQuestion", { value })}
          options={options}
          value={mapping.dateOrder}
          onSelect={dateOrder => onChange({ ...mapping, dateOrder })}
        />
      </RowGroup>
    </Section>
  );
}

function StatusSection({ table, mapping, onChange }: MappingProps): ReactNode {
  const { t } = useTranslation();
  const values = listStatusValues(table, mapping);
  if (values.length === 0 || values.length > MAX_STATUS_COUNT) {
    return null;
  }
  const options = ITEM_STATUSES.map(status => ({
    value: status,
    label: t(`common.status.${status}`),
    leading: <StatusGlyph status={status} />,
  }));
  return (
    <Section title={t("data.mapping.statuses")}>
      <RowGroup>
        {values.map(({ text, rowCount, status }) => (
          <ChoiceRow
            key={text}
            title={shortenText(text)}
            subtitle={t("data.mapping.rowCount", { count: rowCount })}
            options={options}
            value={status}
            onSelect={choice =>
              onChange({
                ...mapping,
                statuses: new Map(mapping.statuses).set(text, choice),
              })
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function ColumnSection({ table, mapping, onChange }: MappingProps): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const sampleValues = useMemo(
    () => table.headers.map((_, index) => findSampleValue(table, index)),
    [table],
  );
  const options = [
    ...COLUMN_FIELDS.map(field => ({
      value: field,
      label: t(`data.fields.${field}`),
    })),
    { value: null, label: t("data.mapping.ignore") },
  ];
  return (
    <Section
      title={t("data.mapping.columns")}
      footnote={
        sampleValues.includes(undefined)
          ? t("data.mapping.columnsFootnote")
          : undefined
      }>
      <RowGroup>
        {sampleValues.map(
          (sampleValue, index) =>
            sampleValue !== undefined && (
              <ChoiceRow
                key={index}
                title={
                  shortenText(table.headers[index] ?? "") ||
                  t("data.mapping.unnamedColumn", { number: index + 1 })
                }
                subtitle={shortenText(sampleValue, isWide ? 60 : 22)}
                options={options}
                value={mapping.columns[index]}
                onSelect={field =>
                  onChange(assignColumn(mapping, index, field))
                }
              />
            ),
        )}
      </RowGroup>
    </Section>
  );
}

export function MappingStep({
  errorNotice,
  onContinue,
  ...props
}: MappingProps & { errorNotice: ReactNode; onContinue(): void }): ReactNode {
  const { t } = useTranslation();
  const question = findOpenQuestion(props.table, props.mapping);
  return (
    <>
      <ScrollContent>
        {errorNotice}
        <ColumnSection {...props} />
        <StatusSection {...props} />
        <DateOrderSection {...props} />
      </ScrollContent>
      <BottomBar>
        {question && (
          <AppText
            aria-live="polite"
            variant="labelMedium"
            color="warningText"
            isCentered
            style={styles.question}>
            {t(`data.mapping.questions.${question}`)}
          </AppText>
        )}
        <Button
          grows
          label={t("data.mapping.continue")}
          disabled={question !== undefined}
          onPress={onContinue}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  question: { width: "100%" },
});
