import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { Screen, ScrollContent } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { SegmentedControl } from "../../components/SegmentedControl";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { FormTextField } from "../../components/TextField";
import { showToast } from "../../components/toast";
import { useAction } from "../../hooks/useAction";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useProjectsByLastUse } from "../../hooks/useProjects";
import { useDatabase, useServices } from "../../state/contexts";
import { saveQueueEntry } from "../../system/applyQueue";
import { removeQueueEntry } from "../../system/queueEntries";
import { MAX_TEXT_WIDTH, SPACING } from "../../theme/tokens";
import type { ScreenProps } from "../routes";
import { ItemField } from "./ItemField";
import { ProjectField } from "./ProjectField";
import { SharedImages } from "./SharedImages";
import {
  createShareFormSchema,
  getShareFormValues,
  type ShareFormValues,
} from "./shareForm";

const MODES = ["newBug", "existingItem"] as const;

/** Asks where a queue entry goes. The entry stays in the queue until it is saved or discarded. */
export function ShareScreen({
  navigation,
  route,
}: ScreenProps<"Share">): ReactNode {
  const { entry } = route.params;
  const { t } = useTranslation();
  const { files } = useServices();
  const database = useDatabase();
  const getErrorMessage = useErrorMessage();
  const [saveError, setSaveError] = useState<string>();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [isFinished, setIsFinished] = useState(false);

  const { form, clearDraft } = useDraftForm({
    draftName: `share:${entry.id}`,
    savedValues: getShareFormValues(entry),
    schema: createShareFormSchema(t),
  });
  const { mode, projectId, itemId, imagePaths } = form.watch();
  const images = entry.images.filter(image => imagePaths.includes(image.path));
  const projectsQuery = useProjectsByLastUse();
  const project =
    projectsQuery.data?.find(({ id }) => id === projectId) ??
    projectsQuery.data?.[0];

  // A deep link may replace the screen, which the queue then reopens. Only going back discards.
  usePreventRemove(!isFinished, ({ data: { action } }) =>
    ["GO_BACK", "POP"].includes(action.type)
      ? setIsConfirmingDiscard(true)
      : navigation.dispatch(action),
  );
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  function finishEntry(): void {
    clearDraft();
    setIsFinished(true);
  }

  const saveEntry = useAction(
    async (values: ShareFormValues, destinationProjectId: string) => {
      const destination =
        values.mode === "newBug"
          ? { projectId: destinationProjectId, title: values.title }
          : { itemId: values.itemId! };
      const savedItemId = await saveQueueEntry(
        database,
        files,
        { ...entry, images },
        destination,
      );
      finishEntry();
      showToast({
        message: t(`system.share.saved.${values.mode}`),
        action: {
          label: t("system.share.open"),
          onPress: () =>
            navigation.navigate("ItemDetail", { itemId: savedItemId }),
        },
      });
    },
    { runsOnce: true, onError: error => setSaveError(getErrorMessage(error)) },
  );
  const submitForm = form.handleSubmit(values =>
    project
      ? saveEntry.run(values, project.id)
      : setSaveError(t("system.share.projectRequired")),
  );
  const discardEntry = useAction(
    async () => {
      await removeQueueEntry(files, entry.id);
      finishEntry();
    },
    { runsOnce: true },
  );

  function chooseProject(newProjectId: string): void {
    form.setValue("projectId", newProjectId);
    form.setValue("itemId", null);
  }

  function chooseItem(newItemId: string | null): void {
    form.setValue("itemId", newItemId);
    form.clearErrors("itemId");
  }

  return (
    <Screen>
      <ScreenHeader
        leading="close"
        title={
          images.length > 0
            ? t("system.share.title", { count: images.length })
            : t("system.share.modes.newBug")
        }>
        <Button
          isCompact
          label={t("common.save")}
          isLoading={saveEntry.isRunning}
          onPress={submitForm}
        />
      </ScreenHeader>
      {/* Outside the scrolling content, so that it shows however far the user has scrolled. */}
      {saveError !== undefined && (
        <View style={styles.error}>
          <Notice
            icon="triangle-exclamation"
            color="danger"
            title={t("system.share.saveFailed")}
            message={saveError}
          />
        </View>
      )}
      <ScrollContent>
        {images.length > 0 && (
          <SharedImages
            images={images}
            onRemove={image =>
              form.setValue(
                "imagePaths",
                imagePaths.filter(path => path !== image.path),
              )
            }
          />
        )}
        <ProjectField
          projectsQuery={projectsQuery}
          project={project}
          onChange={chooseProject}
        />
        {images.length > 0 && project && (
          <SegmentedControl
            options={MODES.map(value => ({
              value,
              label: t(`system.share.modes.${value}`),
            }))}
            value={mode}
            onChange={value => form.setValue("mode", value)}
          />
        )}
        {mode === "existingItem" && project ? (
          <ItemField
            projectId={project.id}
            itemId={itemId}
            error={form.formState.errors.itemId?.message}
            onChange={chooseItem}
          />
        ) : (
          <FormTextField
            control={form.control}
            name="title"
            label={t("system.share.bugTitle")}
            placeholder={t("system.share.bugTitlePlaceholder")}
            returnKeyType="done"
            onSubmitEditing={() => submitForm()}
          />
        )}
      </ScrollContent>
      {isConfirmingDiscard && (
        <ConfirmSheet
          isDestructive
          title={t("system.share.discardTitle")}
          message={
            images.length > 0
              ? t("system.share.discardImages", { count: images.length })
              : t("system.share.discardBug")
          }
          confirmLabel={t("common.discardDraft")}
          onConfirm={discardEntry.run}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  error: {
    width: "100%",
    maxWidth: MAX_TEXT_WIDTH + 2 * SPACING.lg,
    alignSelf: "center",
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
