import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { ProjectIcon } from "../../components/ProjectIcon";
import { Column, Row } from "../../components/Stack";
import { readVersionTimelines } from "../../database/queries/versions";
import type { Project } from "../../domain/records";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { joinDetails } from "../../i18n/joinDetails";
import { SPACING } from "../../theme/tokens";
import { describeProject } from "./describeProject";

/** The overview's icon and name, over the platforms and the version that is on the store. */
export function ProjectIdentity({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const { data: timelines } = useDatabaseQuery({
    key: ["overviewVersions", project.id],
    dependsOn: ["versionState"],
    read: handle => readVersionTimelines(handle, project.id),
  });
  const version = timelines?.find(({ stage }) => stage === "live")?.version;
  const description = joinDetails(
    describeProject(t, project),
    version && t("projects.overview.liveVersion", { version }),
  );

  return (
    <Row gap="lg" style={styles.identity}>
      <ProjectIcon project={project} size={64} />
      <Column grows>
        <AppText role="heading" variant="display" numberOfLines={3}>
          {project.name}
        </AppText>
        {description !== "" && <AppText variant="label">{description}</AppText>}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  identity: { marginBottom: SPACING.xs },
});
