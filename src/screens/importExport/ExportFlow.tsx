import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { RowGroup } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { Notice } from "../../components/Notice";
import { BottomBar, ScrollContent } from "../../components/Screen";
import { Section } from "../../components/Section";
import { useAction } from "../../hooks/useAction";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { ArchiveTooLargeError } from "../../importExport/archive/zipWriter";
import {
  exportProjects,
  type ExportResult,
} from "../../importExport/exportProjects";
import { MAX_ARCHIVE_BYTES } from "../../importExport/limits";
import { useDatabase, useFormatters, useServices } from "../../state/contexts";
import { useSyncEngine } from "../../state/SyncProvider";
import { ExportSummary } from "./ExportSummary";
import { Headline } from "./Headline";
import { TaskProgress } from "./TaskProgress";
import { useTask } from "./useTask";

const CONTENTS = [
  { key: "folders", icon: "folder" },
  { key: "items", icon: "file-lines" },
  { key: "attachments", icon: "paperclip" },
] as const;

function ExportContents(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section
      title={t("data.export.contents.title")}
      footnote={t("data.export.contents.footnote")}>
      <RowGroup>
        {CONTENTS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`data.export.contents.${key}`)}
            subtitle={t(`data.export.contents.${key}Detail`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function ExportFlow({ projectId }: { projectId?: string }): ReactNode {
  const { t } = useTranslation();
  const { files, shareSheet } = useServices();
  const database = useDatabase();
  const engine = useSyncEngine();
  const getErrorMessage = useErrorMessage();
  const { formatBytes } = useFormatters();
  const task = useTask();
  const [result, setResult] = useState<ExportResult>();
  const share = useAction(({ path }: ExportResult) =>
    shareSheet.shareFile({ path, mimeType: "application/zip" }),
  );

  function startExport(): void {
    task.run(async options => {
      setResult(undefined);
      const newResult = await exportProjects(
        { database, files, downloadAsset: id => engine.downloadAsset(id) },
        { ...options, projectId },
      );
      setResult(newResult);
      // An incomplete backup is shared only after the user has seen what it lacks.
      if (newResult.missingFiles.length === 0) {
        share.run(newResult);
      }
    });
  }

  const headline = (
    <Headline
      icon="file-export"
      title={t("data.export.headline")}
      message={t("data.export.message")}
    />
  );
  if (task.progress !== null) {
    return (
      <TaskProgress
        headline={headline}
        label={t("data.export.running")}
        fraction={task.progress}
        onCancel={task.cancel}
      />
    );
  }
  if (result) {
    return (
      <>
        <ScrollContent>
          <ExportSummary result={result} onRetry={startExport} />
        </ScrollContent>
        <BottomBar>
          <Button
            grows
            icon="arrow-up-from-bracket"
            label={t("data.export.share")}
            onPress={() => share.run(result)}
          />
        </BottomBar>
      </>
    );
  }
  return (
    <>
      <ScrollContent>
        {headline}
        {task.error !== undefined && (
          <Notice
            icon="triangle-exclamation"
            color="danger"
            title={t("data.export.failed")}
            message={
              task.error instanceof ArchiveTooLargeError
                ? t("data.export.tooLarge", {
                    limit: formatBytes(MAX_ARCHIVE_BYTES),
                  })
                : getErrorMessage(task.error)
            }
          />
        )}
        <ExportContents />
      </ScrollContent>
      <BottomBar>
        <Button grows label={t("data.export.start")} onPress={startExport} />
      </BottomBar>
    </>
  );
}
