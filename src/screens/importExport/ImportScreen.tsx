import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { PermissionSheet } from "../../components/sheets/PermissionSheet";
import { joinDetails } from "../../i18n/joinDetails";
import { getImportFormat } from "../../importExport/importSession";
import { PermissionDeniedError } from "../../platform/files";
import type { ScreenProps } from "../routes";
import { ChooseFileStep } from "./ChooseFileStep";
import { Headline } from "./Headline";
import { ImportChoices } from "./ImportChoices";
import { ImportDone } from "./ImportDone";
import { ImportErrorNotice } from "./ImportErrorNotice";
import { MappingStep } from "./MappingStep";
import { PreviewStep } from "./PreviewStep";
import { TaskProgress } from "./TaskProgress";
import { UnsyncedNotice } from "./UnsyncedNotice";
import { useImportFlow, type ImportFlow } from "./useImportFlow";

function ImportStep({ flow }: { flow: ImportFlow }): ReactNode {
  const { t } = useTranslation();
  const { session, readTask, applyTask } = flow;
  const headline = (
    <Headline
      icon="file-import"
      title={t("data.import.headline")}
      message={t(
        applyTask.progress === null
          ? "data.import.message"
          : "data.import.applyingMessage",
      )}
    />
  );
  const task = applyTask.progress === null ? readTask : applyTask;
  if (task.progress !== null) {
    return (
      <TaskProgress
        headline={headline}
        label={t(`data.import.${task === readTask ? "reading" : "applying"}`)}
        fraction={task.progress}
        onCancel={task.cancel}
      />
    );
  }

  const error = readTask.error ?? applyTask.error;
  const errorNotice = error !== undefined &&
    !(error instanceof PermissionDeniedError) && (
      <ImportErrorNotice error={error} />
    );
  if (session?.preview) {
    const { source, preview } = session;
    return (
      <PreviewStep
        preview={preview}
        errorNotice={errorNotice}
        confirmLabel={t(
          source.format === "fixfinch"
            ? "data.preview.confirmRestore"
            : "data.preview.confirm",
        )}
        onConfirm={overwritesNewer =>
          flow.confirmImport(preview.batch, overwritesNewer)
        }>
        {source.format === "fixfinch" && <UnsyncedNotice />}
        <ImportChoices session={session} flow={flow} />
      </PreviewStep>
    );
  }
  if (session?.source.format === "table") {
    const { source } = session;
    return (
      <MappingStep
        table={source.table}
        mapping={source.mapping}
        errorNotice={errorNotice}
        onChange={mapping =>
          flow.showSession({ ...session, source: { ...source, mapping } })
        }
        onContinue={() => flow.showPreview(session)}
      />
    );
  }
  return (
    <ChooseFileStep
      headline={headline}
      errorNotice={errorNotice}
      onChoose={flow.pickFile}
    />
  );
}

export function ImportScreen({ navigation }: ScreenProps<"Import">): ReactNode {
  const { t } = useTranslation();
  const flow = useImportFlow();
  const { session, result, readTask, applyTask } = flow;
  const isIdle = readTask.progress === null && applyTask.progress === null;
  const reviewedSession = isIdle && !result ? session : undefined;

  return (
    <Screen>
      {reviewedSession ? (
        <ScreenHeader
          title={t(
            reviewedSession.preview
              ? "data.preview.title"
              : "data.mapping.title",
          )}
          subtitle={joinDetails(
            t(`data.import.formats.${getImportFormat(reviewedSession.source)}`),
            reviewedSession.fileName,
          )}
          onLeadingPress={() => flow.showSession(undefined)}
        />
      ) : (
        <ScreenHeader title={t("data.settings.import")} />
      )}
      {result ? (
        <ImportDone
          navigation={navigation}
          result={result}
          projectId={session?.target?.projectId}
        />
      ) : (
        <ImportStep flow={flow} />
      )}
      {readTask.error instanceof PermissionDeniedError && (
        <PermissionSheet
          permission={readTask.error.permission}
          onClose={readTask.clearError}
        />
      )}
    </Screen>
  );
}
