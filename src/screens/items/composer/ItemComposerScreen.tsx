import { useNavigation } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AssetGallery } from "../../../components/assets/AssetGallery";
import { Button } from "../../../components/Button";
import { DraftNotice } from "../../../components/DraftNotice";
import { Notice } from "../../../components/Notice";
import { ProjectIcon } from "../../../components/ProjectIcon";
import { QueryView } from "../../../components/QueryView";
import { Screen, ScrollContent } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { showToast } from "../../../components/toast";
import { createItem } from "../../../database/itemWrites";
import { ITEM_KINDS } from "../../../domain/items";
import type { Project } from "../../../domain/records";
import { useAction } from "../../../hooks/useAction";
import { useErrorMessage } from "../../../hooks/useErrorMessage";
import { useProjectsByLastUse } from "../../../hooks/useProjects";
import { useDatabase } from "../../../state/contexts";
import type { ScreenProps } from "../../routes";
import { SimilarItems } from "../../search/SimilarItems";
import { ItemTextFields } from "../fields/ItemTextFields";
import { ProjectSheet } from "../fields/ProjectSheet";
import { PropertyChip } from "../fields/PropertyChip";
import { ComposerToolbar } from "./ComposerToolbar";
import { ProjectNotice } from "./ProjectNotice";
import {
  getDraftName,
  useComposerForm,
  type ComposerParams,
  type ComposerValues,
} from "./useComposerForm";

function ItemComposer({
  params,
  projects,
}: {
  params: ComposerParams;
  projects: Project[];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const database = useDatabase();
  const getErrorMessage = useErrorMessage();

  const { form, values, setValues, hasChanges, clearDraft, discardDraft } =
    useComposerForm(params, projects[0]?.id ?? "");
  const project = projects.find(({ id }) => id === values.projectId);
  const [saveError, setSaveError] = useState<string>();

  const saveItem = useAction(
    async ({ assets, ...fields }: ComposerValues) => {
      const itemId = await createItem(database, fields, assets);
      clearDraft();

      navigation.goBack();
      showToast({
        message: t(`items.composer.saved.${fields.kind}`),
        action: {
          label: t("items.composer.open"),
          onPress: () => navigation.navigate("ItemDetail", { itemId }),
        },
      });
    },
    // A toast would be under the keyboard.
    { runsOnce: true, onError: error => setSaveError(getErrorMessage(error)) },
  );

  // Properties alone are not worth a draft. A listener also covers the system's back button and gesture.
  const isBlank = !values.title && !values.body && values.assets.length === 0;
  useEffect(
    () =>
      isBlank ? navigation.addListener("beforeRemove", clearDraft) : undefined,
    [clearDraft, isBlank, navigation],
  );

  const projectChip = (
    <PropertyChip
      name={t(
        project ? "items.composer.project" : "items.composer.chooseProject",
      )}
      values={project ? [project.name] : []}
      leading={project && <ProjectIcon project={project} size={20} />}
      trailingIcon="chevron-down"
      disabled={projects.length === 0}
      renderSheet={sheetProps => (
        <ProjectSheet
          {...sheetProps}
          projectId={values.projectId}
          onChange={({ id }) => setValues({ projectId: id, releaseId: null })}
        />
      )}
    />
  );

  return (
    <>
      <ScreenHeader leading="close" title={projectChip}>
        <Button
          isCompact
          label={t("common.save")}
          disabled={!project}
          onPress={form.handleSubmit(fields => saveItem.run(fields))}
        />
      </ScreenHeader>
      <ScrollContent>
        {saveError !== undefined && (
          <Notice
            icon="circle-exclamation"
            color="danger"
            title={t("items.composer.saveFailed")}
            message={saveError}
          />
        )}
        {!project && <ProjectNotice hasProjects={projects.length > 0} />}
        <DraftNotice hasChanges={hasChanges} onDiscard={discardDraft} />
        <SegmentedControl
          options={ITEM_KINDS.map(value => ({
            value,
            label: t(`common.kind.${value}`),
          }))}
          value={values.kind}
          onChange={kind => setValues({ kind })}
        />
        <ItemTextFields
          control={form.control}
          kind={values.kind}
          autoFocus="title"
          onSubmitTitle={() => form.setFocus("body")}
        />
        {values.assets.length > 0 && (
          <AssetGallery
            assets={values.assets}
            onRemove={removed =>
              setValues({
                assets: values.assets.filter(
                  asset => asset.assetId !== removed.assetId,
                ),
              })
            }
          />
        )}
        {project && (
          <SimilarItems projectId={project.id} title={values.title} />
        )}
      </ScrollContent>
      <ComposerToolbar
        values={values}
        onChange={setValues}
        onAddAssets={assets =>
          setValues({ assets: [...form.getValues("assets"), ...assets] })
        }
      />
    </>
  );
}

export function ItemComposerScreen({
  route,
}: ScreenProps<"ItemComposer">): ReactNode {
  // A link without a query string has no params.
  const params = route.params ?? {};
  const query = useProjectsByLastUse();
  return (
    <Screen>
      {!query.data && <ScreenHeader leading="close" />}
      <QueryView query={query} skeleton={[44, 120]}>
        {projects => (
          <ItemComposer
            key={getDraftName(params)}
            params={params}
            projects={projects}
          />
        )}
      </QueryView>
    </Screen>
  );
}
