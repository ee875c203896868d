import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, IconButton } from "../../components/Button";
import { RowGroup } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { BottomBar, ScrollContent } from "../../components/Screen";
import { Section } from "../../components/Section";
import { showToast } from "../../components/toast";
import {
  MAX_ARCHIVE_BYTES,
  MAX_TRACKER_FILE_BYTES,
} from "../../importExport/limits";
import { GITHUB_EXPORT_COMMAND } from "../../importExport/trackers/gitHubIssues";
import { useFormatters, useServices } from "../../state/contexts";
import { FORMAT_APPEARANCE, IMPORT_FORMATS } from "./formatAppearance";

interface ChooseFileStepProps {
  headline: ReactNode;
  errorNotice: ReactNode;
  onChoose(): void;
}

export function ChooseFileStep({
  headline,
  errorNotice,
  onChoose,
}: ChooseFileStepProps): ReactNode {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { formatBytes } = useFormatters();
  const copyButton = (
    <IconButton
      icon="copy"
      variant="plain"
      label={t("data.import.copyCommand")}
      onPress={() => {
        clipboard.setText(GITHUB_EXPORT_COMMAND);
        showToast({ message: t("data.import.commandCopied") });
      }}
    />
  );
  return (
    <>
      <ScrollContent>
        {errorNotice || headline}
        <Section
          title={t("data.import.worksWith")}
          footnote={t("data.import.limits", {
            archiveLimit: formatBytes(MAX_ARCHIVE_BYTES),
            fileLimit: formatBytes(MAX_TRACKER_FILE_BYTES),
          })}>
          <RowGroup>
            {IMPORT_FORMATS.map(format => (
              <ListRow
                key={format}
                {...FORMAT_APPEARANCE[format]}
                title={t(`data.import.formats.${format}`)}
                subtitle={t(`data.import.hints.${format}`)}
                trailing={format === "gitHub" && copyButton}
              />
            ))}
          </RowGroup>
        </Section>
      </ScrollContent>
      <BottomBar>
        <Button grows label={t("data.import.chooseFile")} onPress={onChoose} />
      </BottomBar>
    </>
  );
}
