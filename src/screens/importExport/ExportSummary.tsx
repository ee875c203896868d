import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../components/Card";
import { MetricTile, MetricTileRow } from "../../components/MetricTile";
import { Notice } from "../../components/Notice";
import { joinDetails } from "../../i18n/joinDetails";
import type { ExportResult } from "../../importExport/exportProjects";
import { useFormatters } from "../../state/contexts";
import { ExpandableRows } from "./ExpandableRows";
import { Headline } from "./Headline";

export function ExportSummary({
  result,
  onRetry,
}: {
  result: ExportResult;
  onRetry(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatBytes, formatNumber } = useFormatters();
  const { missingFiles } = result;
  return (
    <>
      <Headline
        icon="file-zipper"
        color="accent"
        title={t("data.export.ready")}
        message={joinDetails(result.fileName, formatBytes(result.sizeBytes))}
      />
      <Card>
        <MetricTileRow>
          <MetricTile
            label={t("data.types.project")}
            value={formatNumber(result.projectCount)}
            color="accent"
          />
          <MetricTile
            label={t("data.types.item")}
            value={formatNumber(result.itemCount)}
            color="info"
          />
          <MetricTile
            label={t("data.export.fileCount")}
            value={formatNumber(result.attachmentCount)}
            color="accentSecondary"
          />
        </MetricTileRow>
      </Card>
      {missingFiles.length > 0 && (
        <>
          <Notice
            icon="triangle-exclamation"
            color="warningIcon"
            title={t("data.export.missing.title", {
              count: missingFiles.length,
            })}
            message={t("data.export.missing.message")}
            action={{ label: t("common.retry"), onPress: onRetry }}
          />
          <ExpandableRows
            entries={missingFiles}
            getRow={({ fileName, ownerName }) => ({
              icon: "paperclip",
              title: fileName ?? t("data.export.missing.icon"),
              subtitle: ownerName,
            })}
          />
        </>
      )}
    </>
  );
}
