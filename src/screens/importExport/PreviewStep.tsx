import { useState, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Card, RowGroup } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { MetricTile, MetricTileRow } from "../../components/MetricTile";
import { BottomBar, ScrollContent } from "../../components/Screen";
import { Section } from "../../components/Section";
import { SegmentedControl } from "../../components/SegmentedControl";
import type { ImportPreview } from "../../importExport/previewImport";
import { useFormatters } from "../../state/contexts";
import { ProblemSection } from "./ProblemSection";
import { RecordSummary } from "./RecordSummary";

interface PreviewStepProps {
  preview: ImportPreview;
  confirmLabel: string;
  errorNotice: ReactNode;
  onConfirm(overwritesNewer: boolean): void;
}

/** Its children are the choices that the preview depends on. */
export function PreviewStep({
  preview: { batch, records, newFileCount },
  confirmLabel,
  errorNotice,
  onConfirm,
  children,
}: PropsWithChildren<PreviewStepProps>): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [newerChoice, setNewerChoice] = useState<"keep" | "replace">("keep");
  const overwritesNewer = newerChoice === "replace";
  const overwrittenCount = overwritesNewer ? records.newer.length : 0;
  const keptCount = records.newer.length - overwrittenCount;
  const changedCount = records.changed.length + overwrittenCount;
  const skippedCount =
    batch.skipped.length + records.unchanged.length + keptCount;
  const hasWork = records.new.length + changedCount + newFileCount > 0;

  return (
    <>
      <ScrollContent>
        {errorNotice}
        <Card>
          <MetricTileRow>
            <MetricTile
              label={t("data.preview.new")}
              value={formatNumber(records.new.length)}
              color="accent"
            />
            <MetricTile
              label={t("data.preview.changed")}
              value={formatNumber(changedCount)}
              color="info"
            />
            <MetricTile
              label={t("data.preview.skipped")}
              value={formatNumber(skippedCount)}
              color={batch.skipped.length > 0 ? "warningIcon" : "textMuted"}
            />
          </MetricTileRow>
        </Card>
        {children}
        {(["new", "changed"] as const).map(
          outcome =>
            records[outcome].length > 0 && (
              <Section key={outcome} title={t(`data.preview.${outcome}`)}>
                <RecordSummary records={records[outcome]} />
              </Section>
            ),
        )}
        {newFileCount > 0 && (
          <RowGroup>
            <ListRow
              icon="file"
              title={t("data.preview.files")}
              value={formatNumber(newFileCount)}
            />
          </RowGroup>
        )}
        {records.newer.length > 0 && (
          <Section
            title={t("data.preview.newer.title")}
            footnote={t("data.preview.newer.footnote")}>
            <SegmentedControl
              options={[
                { value: "keep", label: t("data.preview.newer.keep") },
                { value: "replace", label: t("data.preview.newer.replace") },
              ]}
              value={newerChoice}
              onChange={setNewerChoice}
            />
            <RecordSummary records={records.newer} />
          </Section>
        )}
        <ProblemSection
          title={t("data.preview.unreadable")}
          problems={batch.skipped}
        />
        <ProblemSection
          title={t("data.preview.adjusted")}
          problems={batch.adjusted}
        />
        {records.unchanged.length > 0 && (
          <Section title={t("data.preview.unchanged")}>
            <RecordSummary records={records.unchanged} />
          </Section>
        )}
      </ScrollContent>
      <BottomBar>
        <Button
          grows
          label={hasWork ? confirmLabel : t("data.preview.nothingToDo")}
          disabled={!hasWork}
          onPress={() => onConfirm(overwritesNewer)}
        />
      </BottomBar>
    </>
  );
}
