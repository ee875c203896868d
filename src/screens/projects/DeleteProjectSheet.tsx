import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CountRows } from "../../components/CountRows";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { showToast } from "../../components/toast";
import { countProjectContents } from "../../database/queries/projectContents";
import { writeRecords } from "../../database/writeRecords";
import type { Project } from "../../domain/records";
import { useAction } from "../../hooks/useAction";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { useDatabase, useServices } from "../../state/contexts";
import { removeDrafts } from "../../state/drafts";

const CONTENT_NAMES = ["items", "releases", "comments", "attachments"] as const;

export function DeleteProjectSheet({
  project,
  onClose,
}: {
  project: Project;

  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();

  const navigation = useNavigation();
  const database = useDatabase();
  const { storage } = useServices();
  const { data: counts } = useDatabaseQuery({
    key: ["projectContents", project.id],
    dependsOn: ["item", "release", "comment", "attachment"],
    read: handle => countProjectContents(handle, project.id),
  });
  const deleteProject = useAction(async () => {
    await writeRecords(database, writer =>
      writer.delete("project", [project.id]),
    );
    removeDrafts(storage, project.id);
    navigation.dispatch(StackActions.popToTop());
    showToast({ message: t("projects.delete.done") });
  });
  const rows = CONTENT_NAMES.map(name => ({
    title: t(`projects.delete.${name}`),
    count: counts?.[name],
  }));

  return (
    <ConfirmSheet
      isDestructive
      title={t("projects.delete.title", { name: project.name })}
      message={t("projects.delete.message")}
      confirmLabel={t("common.delete")}
      onConfirm={deleteProject.run}
      onClose={onClose}>
      <CountRows rows={rows} />
    </ConfirmSheet>
  );
}
