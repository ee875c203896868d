import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { DraftNotice } from "../../components/DraftNotice";
import { Screen, ScrollContent } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { Section } from "../../components/Section";
import { SegmentedControl } from "../../components/SegmentedControl";
import { FormTextField } from "../../components/TextField";
import { readReleases } from "../../database/queries/releases";
import { readRecord } from "../../database/readRecords";
import {
  createRelease,
  updateRelease,
  type ReleaseFields,
} from "../../database/releaseWrites";
import { saveConflictCopy } from "../../database/saveConflictCopy";
import type { Release } from "../../domain/records";
import { RELEASE_STATES } from "../../domain/releases";
import { useAction } from "../../hooks/useAction";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useDatabase } from "../../state/contexts";
import { EditorQueryView } from "../drafts/EditorQueryView";
import type { ScreenProps } from "../routes";
import { createReleaseFormSchema, getReleaseFormValues } from "./releaseForm";
import { TargetDateField } from "./TargetDateField";

interface ReleaseFormProps {
  projectId: string;
  release?: Release;
  projectReleases: Release[];
}

function ReleaseForm({
  projectId,
  release,
  projectReleases,
}: ReleaseFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const database = useDatabase();
  const takenVersions = projectReleases
    .map(other => other.version)
    .filter(version => version !== release?.version);
  const {
    form,
    hasChanges,
    hasUnseenEdit,
    pickChanges,
    clearDraft,
    discardDraft,
  } = useDraftForm({
    draftName: release ? `release:${release.id}` : `newRelease:${projectId}`,
    savedValues: getReleaseFormValues(release),
    schema: createReleaseFormSchema(t, takenVersions),
  });
  const { targetDate, state } = form.watch();

  const saveRelease = useAction(
    async (values: ReleaseFields) => {
      if (release) {
        if (hasUnseenEdit) {
          await saveConflictCopy(database, "release", release.id);
        }
        await updateRelease(database, release.id, pickChanges(values));
        navigation.goBack();
      } else {
        const releaseId = await createRelease(database, projectId, values);
        navigation.dispatch(
          StackActions.replace("ReleaseDetail", { releaseId }),
        );
      }
      clearDraft();
    },
    { runsOnce: true },
  );

  return (
    <>
      <ScreenHeader
        leading="close"
        title={t(release ? "releases.detail.edit" : "releases.new")}>
        <Button
          isCompact
          label={t("common.save")}
          onPress={form.handleSubmit(saveRelease.run)}
        />
      </ScreenHeader>
      <ScrollContent>
        <DraftNotice hasChanges={hasChanges} onDiscard={discardDraft} />
        <FormTextField
          control={form.control}
          name="version"
          label={t("releases.editor.version")}
          placeholder={t("releases.editor.versionPlaceholder")}
          autoFocus={!release}
          autoCapitalize="none"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
        />
        <TargetDateField
          value={targetDate}
          onChange={date => form.setValue("targetDate", date)}
        />
        <Section
          title={t("releases.editor.state")}
          footnote={
            state === "released" && release?.state !== "released"
              ? t("releases.editor.releasedHint")
              : undefined
          }>
          <SegmentedControl
            options={RELEASE_STATES.map(value => ({
              value,
              label: t(`releases.state.${value}`),
            }))}
            value={state}
            onChange={value => form.setValue("state", value)}
          />
        </Section>
        <FormTextField
          control={form.control}
          name="notes"
          multiline
          label={t("releases.editor.notes")}
          placeholder={t("releases.editor.notesPlaceholder")}
        />
      </ScrollContent>
    </>
  );
}

export function ReleaseEditorScreen({
  route,
}: ScreenProps<"ReleaseEditor">): ReactNode {
  const { projectId, releaseId } = route.params;
  const query = useDatabaseQuery({
    key: ["releaseEditor", projectId, releaseId],
    dependsOn: ["project", "release"],
    async read(handle) {
      const projectReleases = await readReleases(handle, projectId);
      const release = projectReleases.find(({ id }) => id === releaseId);
      const owner = releaseId
        ? release
        : await readRecord(handle, "project", projectId);
      return owner ? { release, projectReleases } : null;
    },
  });

  return (
    <Screen>
      {!query.data && <ScreenHeader leading="close" />}
      <EditorQueryView
        ownerId={releaseId ?? projectId}
        query={query}
        skeleton={[74, 74, 74]}>
        {data => <ReleaseForm projectId={projectId} {...data} />}
      </EditorQueryView>
    </Screen>
  );
}
