import { useNavigation } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { Notice } from "../../components/Notice";
import { ProjectIcon } from "../../components/ProjectIcon";
import { Skeleton } from "../../components/Skeleton";
import type { Project } from "../../domain/records";
import { ProjectSheet } from "../items/fields/ProjectSheet";

interface ProjectFieldProps {
  projectsQuery: UseQueryResult<Project[]>;
  project: Project | undefined;
  onChange(projectId: string): void;
}

/** Its loading and error states take only its own space, so that the rest of the form stays. */
export function ProjectField({
  projectsQuery,
  project,
  onChange,
}: ProjectFieldProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isChoosing, setIsChoosing] = useState(false);
  const { data: projects, isError, refetch } = projectsQuery;

  if (!projects) {
    return isError ? (
      <Notice
        icon="triangle-exclamation"
        color="danger"
        title={t("system.share.projectsFailed")}
        action={{ label: t("common.retry"), onPress: refetch }}
      />
    ) : (
      <Skeleton blockHeights={[64]} />
    );
  }
  if (!project) {
    return (
      <Notice
        icon="layer-group"
        color="info"
        title={t("system.share.noProjects")}
        action={{
          label: t("system.share.createProject"),
          onPress: () => navigation.navigate("ProjectEditor", {}),
        }}
      />
    );
  }
  return (
    <>
      <RowGroup>
        <ListRow
          title={project.name}
          subtitle={t("system.project")}
          leading={<ProjectIcon project={project} size={36} />}
          onPress={() => setIsChoosing(true)}
        />
      </RowGroup>
      {isChoosing && (
        <ProjectSheet
          title={t("system.project")}
          projectId={project.id}
          onChange={({ id }) => onChange(id)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
