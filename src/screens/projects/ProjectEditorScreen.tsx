import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Chip, ChipGroup } from "../../components/Chip";
import { DraftNotice } from "../../components/DraftNotice";
import { Screen, ScrollContent } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { Section } from "../../components/Section";
import { FormTextField } from "../../components/TextField";
import { saveConflictCopy } from "../../database/saveConflictCopy";
import { updateProject } from "../../database/updateProject";
import { writeRecords } from "../../database/writeRecords";
import { APP_PLATFORMS } from "../../domain/projects";
import type { Project } from "../../domain/records";
import { toggleValue } from "../../domain/toggleValue";
import { useAction } from "../../hooks/useAction";
import { useRecord } from "../../hooks/useDatabaseQuery";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useDatabase } from "../../state/contexts";
import { EditorQueryView } from "../drafts/EditorQueryView";
import type { ScreenProps } from "../routes";
import { StoreAppField } from "../storeConnection/StoreAppField";
import { DeleteProjectRow } from "./DeleteProjectRow";
import { IconField } from "./IconField";
import {
  createProjectFormSchema,
  getProjectFormValues,
  type ProjectFormValues,
} from "./projectForm";

interface ProjectFormProps {
  project?: Project;
  onSaved(projectId: string): void;
}

function ProjectForm({ project, onSaved }: ProjectFormProps): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const {
    form,
    hasChanges,
    hasUnseenEdit,
    pickChanges,
    clearDraft,
    discardDraft,
  } = useDraftForm({
    draftName: project ? `project:${project.id}` : "newProject",
    savedValues: getProjectFormValues(project),
    schema: createProjectFormSchema(t),
  });
  const values = form.watch();

  const saveProject = useAction(
    async (submitted: ProjectFormValues) => {
      const fields = { ...submitted, bundleId: submitted.bundleId || null };
      if (project && hasUnseenEdit) {
        await saveConflictCopy(database, "project", project.id);
      }
      const projectId = await writeRecords(database, async writer => {
        if (!project) {
          return writer.create("project", { ...fields, createdAt: writer.now });
        }
        await updateProject(writer, project.id, pickChanges(fields));
        return project.id;
      });
      clearDraft();
      onSaved(projectId);
    },
    { runsOnce: true },
  );
  const submitForm = form.handleSubmit(saveProject.run);

  return (
    <>
      <ScreenHeader
        leading="close"
        title={t(project ? "projects.editor.editTitle" : "projects.new")}>
        <Button isCompact label={t("common.save")} onPress={submitForm} />
      </ScreenHeader>
      <ScrollContent>
        <DraftNotice hasChanges={hasChanges} onDiscard={discardDraft} />
        <IconField
          project={values}
          onChange={({ iconAssetId, washColor }) => {
            form.setValue("iconAssetId", iconAssetId);
            form.setValue("washColor", washColor);
          }}
        />
        <FormTextField
          control={form.control}
          name="name"
          label={t("projects.editor.name")}
          placeholder={t("projects.editor.namePlaceholder")}
          autoFocus={!project}
          autoCapitalize="words"
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
        <FormTextField
          control={form.control}
          name="bundleId"
          label={t("projects.editor.bundleId")}
          placeholder={t("projects.editor.bundleIdPlaceholder")}
          autoCapitalize="none"
          autoCorrect={false}
          keyboardType="url"
        />
        <Section title={t("projects.editor.platforms")}>
          <ChipGroup>
            {APP_PLATFORMS.map(platform => (
              <Chip
                key={platform}
                role="checkbox"
                label={t(`common.platform.${platform}`)}
                isSelected={values.platforms.includes(platform)}
                onPress={() =>
                  form.setValue(
                    "platforms",
                    toggleValue(values.platforms, platform),
                  )
                }
              />
            ))}
          </ChipGroup>
        </Section>
        <StoreAppField
          storeAppId={values.storeAppId}
          onChange={app => {
            form.setValue("storeAppId", app?.storeAppId ?? null);
            form.setValue("sku", app?.sku ?? null);
            form.setValue("bundleId", app?.bundleId ?? values.bundleId);
            form.setValue("name", values.name || (app?.name ?? ""));
          }}
        />
        {project && <DeleteProjectRow project={project} />}
      </ScrollContent>
    </>
  );
}

function ExistingProjectForm({
  projectId,
  onSaved,
}: {
  projectId: string;
  onSaved(): void;
}): ReactNode {
  const query = useRecord("project", projectId);
  return (
    <>
      {!query.data && <ScreenHeader leading="close" />}
      <EditorQueryView
        ownerId={projectId}
        query={query}
        skeleton={[64, 74, 74]}>
        {project => <ProjectForm project={project} onSaved={onSaved} />}
      </EditorQueryView>
    </>
  );
}

export function ProjectEditorScreen({
  navigation,
  route,
}: ScreenProps<"ProjectEditor">): ReactNode {
  const { projectId } = route.params;
  return (
    <Screen>
      {projectId ? (
        <ExistingProjectForm
          projectId={projectId}
          onSaved={() => navigation.goBack()}
        />
      ) : (
        <ProjectForm
          onSaved={newId =>
            navigation.replace("ProjectOverview", { projectId: newId })
          }
        />
      )}
    </Screen>
  );
}
