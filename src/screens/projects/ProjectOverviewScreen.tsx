import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton } from "../../components/Button";
import { OverWashContext } from "../../components/Card";
import { Grid } from "../../components/Grid";
import { QueryView } from "../../components/QueryView";
import { Screen, ScrollContent } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { MenuSheet } from "../../components/sheets/MenuSheet";
import {
  readProjectSummary,
  SUMMARY_RECORD_TYPES,
  type ProjectSummary,
} from "../../database/queries/projectSummaries";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { useLayout } from "../../hooks/useLayout";
import { useSyncRefreshControl } from "../../hooks/useSyncRefreshControl";
import { useServices } from "../../state/contexts";
import { useTheme } from "../../theme/useTheme";
import { getWashGradient } from "../../theme/wash";
import type { ScreenProps } from "../routes";
import { DownloadsChartCard } from "../storeOverview/DownloadsChartCard";
import { StoreSection } from "../storeOverview/StoreSection";
import { RecoveredEditsNotice } from "../sync/RecoveredEditsNotice";
import { DeleteProjectSheet } from "./DeleteProjectSheet";
import { OverviewStats } from "./OverviewStats";
import { ProjectIdentity } from "./ProjectIdentity";
import { TrackerSection } from "./TrackerSection";

function Overview({ summary }: { summary: ProjectSummary }): ReactNode {
  const { isWide } = useLayout();
  const { project } = summary;

  return (
    <ScrollContent isFullWidth refreshControl={useSyncRefreshControl()}>
      <ProjectIdentity project={project} />
      <RecoveredEditsNotice recordId={project.id} />
      <OverviewStats summary={summary} />
      <Grid minColumnWidth={300} maxColumnCount={3}>
        <TrackerSection summary={summary} />
        <StoreSection project={project} />
        {isWide && <DownloadsChartCard project={project} />}
      </Grid>
    </ScrollContent>
  );
}

export function ProjectOverviewScreen({
  navigation,
  route,
}: ScreenProps<"ProjectOverview">): ReactNode {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const theme = useTheme();
  const { Gradient } = useServices().views;
  const [openSheet, setOpenSheet] = useState<"menu" | "delete">();
  const closeSheet = (): void => setOpenSheet(undefined);
  const query = useDatabaseQuery({
    key: ["projectSummary", projectId],
    dependsOn: [...SUMMARY_RECORD_TYPES],
    read: handle => readProjectSummary(handle, projectId),
  });
  const project = query.data?.project;

  return (
    <Screen
      background={
        project && (
          <Gradient
            colors={getWashGradient(project.washColor, theme)}
            style={styles.wash}
          />
        )
      }>
      <ScreenHeader>
        {project && (
          <>
            <IconButton
              icon="magnifying-glass"
              label={t("projects.search")}
              onPress={() => navigation.navigate("Search", { projectId })}
            />
            <IconButton
              icon="ellipsis"
              label={t("common.more")}
              onPress={() => setOpenSheet("menu")}
            />
            <IconButton
              icon="plus"
              variant="primary"
              label={t("projects.overview.newItem")}
              onPress={() => navigation.navigate("ItemComposer", { projectId })}
            />
          </>
        )}
      </ScreenHeader>
      <OverWashContext value>
        <QueryView query={query} skeleton={[64, 104, 104, 204]}>
          {summary => <Overview summary={summary} />}
        </QueryView>
      </OverWashContext>

      {project && openSheet === "menu" && (
        <MenuSheet
          title={project.name}
          onClose={closeSheet}
          actions={[
            {
              icon: "pen",
              label: t("projects.overview.edit"),
              onPress: () =>
                navigation.navigate("ProjectEditor", { projectId }),
            },
            {
              icon: "file-export",
              label: t("projects.overview.export"),
              onPress: () => navigation.navigate("Export", { projectId }),
            },
            {
              icon: "trash-can",
              label: t("projects.delete.action"),
              isDestructive: true,
              onPress: () => setOpenSheet("delete"),
            },
          ]}
        />
      )}
      {project && openSheet === "delete" && (
        <DeleteProjectSheet project={project} onClose={closeSheet} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  wash: { position: "absolute", top: 0, left: 0, right: 0, height: 560 },
});
