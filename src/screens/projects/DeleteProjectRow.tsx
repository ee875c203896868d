import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import type { Project } from "../../domain/records";
import { DeleteProjectSheet } from "./DeleteProjectSheet";

export function DeleteProjectRow({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="trash-can"
          title={t("projects.delete.action")}
          isDestructive
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && (
        <DeleteProjectSheet
          project={project}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
