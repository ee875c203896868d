import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { findProjectForApp } from "../../appStore/projectLinks";
import type { ListedApp } from "../../appStore/storeApps";
import { Button } from "../../components/Button";
import { RowGroup } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { Section } from "../../components/Section";
import { showToast } from "../../components/toast";
import type { Project } from "../../domain/records";
import { toggleValue } from "../../domain/toggleValue";
import { useAction } from "../../hooks/useAction";
import {
  useStoreActions,
  useStoreConnection,
} from "../../hooks/useStoreConnection";
import { AppCheckbox } from "./AppCheckbox";
import { StoreAppIcon } from "./StoreAppIcon";

/** The account's apps: a linked one opens its project, and the others can be added together. */
export function AppsSection({ projects }: { projects: Project[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { apps } = useStoreConnection();
  const actions = useStoreActions();
  const unlinkedApps = apps.filter(
    app => !findProjectForApp(projects, app)?.storeAppId,
  );
  // On the first visit every app is selected; later, those that the user left out stay out.
  const [selectedIds, setSelectedIds] = useState(() =>
    unlinkedApps.length === apps.length ? apps.map(app => app.id) : [],
  );
  const selectedApps = unlinkedApps.filter(app => selectedIds.includes(app.id));

  const addApps = useAction(async () => {
    await actions.addProjects(selectedApps);
    showToast({
      message: t("storeConnection.apps.added", { count: selectedApps.length }),
    });
  });

  function renderApp(app: ListedApp): ReactNode {
    const project = findProjectForApp(projects, app);
    return project?.storeAppId ? (
      <ListRow
        key={app.id}
        leading={<StoreAppIcon app={app} />}
        title={app.name}
        subtitle={app.bundleId ?? undefined}
        onPress={() =>
          navigation.navigate("ProjectOverview", { projectId: project.id })
        }
      />
    ) : (
      <AppCheckbox
        key={app.id}
        app={app}
        description={
          project
            ? t("storeConnection.apps.willLink", { name: project.name })
            : app.bundleId
        }
        isChecked={selectedIds.includes(app.id)}
        onPress={() => setSelectedIds(toggleValue(selectedIds, app.id))}
      />
    );
  }

  const hasUnlinkedApps = unlinkedApps.length > 0;
  return (
    <Section
      title={t("storeConnection.apps.title")}
      detail={t("storeConnection.apps.addedCount", {
        amount: apps.length - unlinkedApps.length,
        total: apps.length,
      })}
      footnote={
        hasUnlinkedApps ? t("storeConnection.apps.footnote") : undefined
      }>
      <RowGroup>
        {apps.length > 0 ? (
          apps.map(renderApp)
        ) : (
          <ListRow
            icon="mobile-screen"
            title={t("storeConnection.apps.none")}
            subtitle={t("storeConnection.apps.noneHint")}
          />
        )}
      </RowGroup>
      {hasUnlinkedApps && (
        <Button
          label={
            selectedApps.length > 0
              ? t("storeConnection.apps.add", { count: selectedApps.length })
              : t("storeConnection.apps.select")
          }
          disabled={selectedApps.length === 0}
          isLoading={addApps.isRunning}
          onPress={addApps.run}
        />
      )}
    </Section>
  );
}
