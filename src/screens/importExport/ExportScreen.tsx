import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/EmptyState";
import { QueryView } from "../../components/QueryView";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { readProjects } from "../../database/queries/projectSummaries";
import { readRecord } from "../../database/readRecords";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import type { ScreenProps } from "../routes";
import { ExportFlow } from "./ExportFlow";

export function ExportScreen({
  navigation,
  route,
}: ScreenProps<"Export">): ReactNode {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const query = useDatabaseQuery({
    key: ["exportedProjects", projectId],
    dependsOn: ["project"],
    async read(handle) {
      if (projectId === undefined) {
        return readProjects(handle);
      }
      const project = await readRecord(handle, "project", projectId);
      return project && [project];
    },
  });

  return (
    <Screen>
      <ScreenHeader
        title={t("data.export.title")}
        subtitle={
          projectId ? query.data?.[0]?.name : t("data.export.allProjects")
        }
      />
      <QueryView query={query} skeleton={[140, 190]}>
        {projects =>
          projects.length > 0 ? (
            <ExportFlow projectId={projectId} />
          ) : (
            <EmptyState
              icon="file-export"
              title={t("data.export.empty.title")}
              message={t("data.export.empty.message")}
              secondaryAction={{
                label: t("data.settings.import"),
                onPress: () => navigation.replace("Import"),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
