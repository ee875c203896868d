import type { ReactNode } from "react";
import { ProjectIcon } from "../../../components/ProjectIcon";
import { OptionSheet } from "../../../components/sheets/OptionSheet";
import type { Project } from "../../../domain/records";
import { useProjects } from "../../../hooks/useProjects";

export function ProjectSheet({
  title,
  projectId,
  onChange,
  onClose,
}: {
  title: string;
  projectId: string;
  /** Called only for a project other than `projectId`. */
  onChange(project: Project): void;
  onClose(): void;
}): ReactNode {
  const { data: projects = [] } = useProjects();
  return (
    <OptionSheet
      title={title}
      options={projects.map(project => ({
        value: project.id,
        label: project.name,
        leading: <ProjectIcon project={project} size={28} />,
      }))}
      value={projectId}
      onSelect={selectedId => {
        const project = projects.find(({ id }) => id === selectedId);
        if (project && selectedId !== projectId) {
          onChange(project);
        }
      }}
      onClose={onClose}
    />
  );
}
