import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "../../components/Card";
import { KIND_APPEARANCE } from "../../components/itemAppearance";
import { ListRow } from "../../components/ListRow";
import { ProjectIcon } from "../../components/ProjectIcon";
import { ITEM_KINDS } from "../../domain/items";
import { shortenText } from "../../domain/shortenText";
import { useProjects } from "../../hooks/useProjects";
import type { ImportSession } from "../../importExport/importSession";
import { ChoiceRow } from "./ChoiceRow";
import type { ImportFlow } from "./useImportFlow";

/** Where a tracker's issues go. Each change makes a new preview. */
export function ImportChoices({
  session,
  flow,
}: {
  session: ImportSession;
  flow: ImportFlow;
}): ReactNode {
  const { t } = useTranslation();
  const { data: projects } = useProjects();
  const { target } = session;
  if (!target || !projects) {
    return null;
  }
  return (
    <RowGroup>
      <ChoiceRow
        title={t("data.preview.project")}
        options={[
          {
            value: session.newProjectId,
            label: t("data.preview.newProject", {
              name: shortenText(target.newProjectName),
            }),
            icon: "plus",
          },
          ...projects.map(project => ({
            value: project.id,
            label: project.name,
            leading: <ProjectIcon project={project} size={24} />,
          })),
        ]}
        value={target.projectId}
        onSelect={projectId => flow.showPreview({ ...session, projectId })}
      />
      {target.usesDefaultKind && (
        <ChoiceRow
          title={t("data.preview.defaultKind")}
          options={ITEM_KINDS.map(kind => ({
            value: kind,
            label: t(`common.kinds.${kind}`),
            icon: KIND_APPEARANCE[kind].icon,
            iconColor: KIND_APPEARANCE[kind].iconColor,
          }))}
          value={session.defaultKind}
          onSelect={defaultKind =>
            flow.showPreview({ ...session, defaultKind })
          }
        />
      )}
      {session.source.format === "table" && (
        <ListRow
          title={t("data.mapping.title")}
          onPress={() => flow.showSession({ ...session, preview: undefined })}
        />
      )}
    </RowGroup>
  );
}
