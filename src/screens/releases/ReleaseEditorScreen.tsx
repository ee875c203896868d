import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { DraftNotice } from "../../components/DraftNotice";
import { QueryView } from "../../components/QueryView";
import { Screen, ScrollContent } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { Section } from "../../components/Section";
import { SegmentedControl } from "../../components/SegmentedControl";
import { FormTextField } from "../../components/TextField";
import { readReleases } from "../../database/queries/releases";
import { writeRecords } from "../../database/writeRecords";
import type { Release } from "../../domain/records";
import { buildReleaseData, RELEASE_STATES } from "../../domain/releases";
import { useAction } from "../../hooks/useAction";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useDatabase } from "../../state/contexts";
import type { ScreenProps } from "../routes";
import {
  createReleaseFormSchema,
  getReleaseFormValues,
  type ReleaseFormValues,
} from "./releaseForm";
import { TargetDateField } from "./TargetDateField";

interface ReleaseFormProps {
  projectId: string;
  release?: Release;
  projectReleases: Release[];
  onSaved(releaseId: string): void;
}

function ReleaseForm({
  projectId,
  release,
  projectReleases,
  onSaved,
}: ReleaseFormProps): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const takenVersions = projectReleases
    .map(other => other.version)
    .filter(version => version !== release?.version);
  const { form, hasChanges, pickChanges, clearDraft, discardDraft } =
    useDraftForm({
      draftName: release ? `release:${release.id}` : `release:new:${projectId}`,
      savedValues: getReleaseFormValues(release),
      schema: createReleaseFormSchema(t, takenVersions),
    });
  const { targetDate, state } = form.watch();

  const saveRelease = useAction(
    async (values: ReleaseFormValues) => {
      const releaseId = await writeRecords(database, async writer => {
        const changes = pickChanges(values);
        const fields = changes.state
          ? {
              ...changes,
              releasedAt: changes.state === "released" ? writer.now : null,
            }
          : changes;
        if (!release) {
          return writer.create(
            "release",
            buildReleaseData({
              ...values,
              ...fields,
              projectId,
              createdAt: writer.now,
            }),
          );
        }
        await writer.update("release", [release.id], fields);
        return release.id;
      });
      clearDraft();
      onSaved(releaseId);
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
  navigation,
  route,
}: ScreenProps<"ReleaseEditor">): ReactNode {
  const { projectId, releaseId } = route.params;
  const query = useDatabaseQuery({
    key: ["releaseEditor", projectId, releaseId],
    dependsOn: ["release"],
    async read(handle) {
      const projectReleases = await readReleases(handle, projectId);
      const release = projectReleases.find(({ id }) => id === releaseId);
      return releaseId && !release ? null : { release, projectReleases };
    },
  });
  const leaveEditor = (savedId: string): void =>
    releaseId
      ? navigation.goBack()
      : navigation.replace("ReleaseDetail", { releaseId: savedId });

  return (
    <Screen>
      <QueryView query={query} skeleton={[44, 74, 74, 74]}>
        {data => (
          <ReleaseForm projectId={projectId} {...data} onSaved={leaveEditor} />
        )}
      </QueryView>
    </Screen>
  );
}
