import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../components/Notice";

/** Says why the composer has no project to save into. */
export function ProjectNotice({
  hasProjects,
}: {
  hasProjects: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return hasProjects ? (
    <Notice
      icon="triangle-exclamation"
      color="warningIcon"
      title={t("items.composer.projectMissing")}
      message={t("items.composer.projectMissingMessage")}
    />
  ) : (
    <Notice
      icon="layer-group"
      color="info"
      title={t("items.composer.noProjects")}
      message={t("items.composer.noProjectsMessage")}
      action={{
        label: t("projects.empty.create"),
        onPress: () => navigation.navigate("ProjectEditor", {}),
      }}
    />
  );
}
