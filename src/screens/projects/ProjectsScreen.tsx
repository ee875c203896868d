import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { Grid } from "../../components/Grid";
import { QueryView } from "../../components/QueryView";
import { Screen, ScrollContent } from "../../components/Screen";
import { TabHeader } from "../../components/ScreenHeader";
import { SearchButton } from "../../components/SearchButton";
import {
  readProjectSummaries,
  SUMMARY_RECORD_TYPES,
} from "../../database/queries/projectSummaries";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { useSyncRefreshControl } from "../../hooks/useSyncRefreshControl";
import { OrphanedDraftNotice } from "../drafts/OrphanedDraftNotice";
import { SyncBanner } from "../sync/SyncBanner";
import { ProjectCard } from "./ProjectCard";

export function ProjectsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshControl = useSyncRefreshControl();
  const query = useDatabaseQuery({
    key: ["projectSummaries"],
    dependsOn: [...SUMMARY_RECORD_TYPES],
    read: readProjectSummaries,
  });
  const openEditor = (): void => navigation.navigate("ProjectEditor", {});

  return (
    <Screen>
      <TabHeader title={t("common.tabs.Projects")}>
        <IconButton
          icon="plus"
          label={t("projects.new")}
          variant={query.data?.length === 0 ? "secondary" : "primary"}
          onPress={openEditor}
        />
      </TabHeader>
      <QueryView query={query} skeleton={[44, 182, 182, 182]}>
        {summaries => (
          <ScrollContent isFullWidth refreshControl={refreshControl}>
            {summaries.length > 0 && (
              <SearchButton
                label={t("projects.searchPlaceholder")}
                onPress={() => navigation.navigate("Search", {})}
              />
            )}
            <SyncBanner />
            <OrphanedDraftNotice />
            {summaries.length === 0 ? (
              <EmptyState
                icon="rocket"
                iconColor="accent"
                sideIcons={[
                  { name: "bug", color: "danger" },
                  { name: "star", color: "warningIcon" },
                ]}
                title={t("projects.empty.title")}
                message={t("projects.empty.message")}
                action={{
                  icon: "plus",
                  label: t("projects.empty.create"),
                  onPress: openEditor,
                }}
                secondaryAction={{
                  label: t("projects.empty.connect"),
                  onPress: () => navigation.navigate("StoreConnection"),
                }}
              />
            ) : (
              <Grid minColumnWidth={336} maxColumnCount={3}>
                {summaries.map(summary => (
                  <ProjectCard key={summary.project.id} summary={summary} />
                ))}
              </Grid>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
