import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/EmptyState";
import type { ImportResult } from "../../importExport/applyImport";
import { useFormatters } from "../../state/contexts";
import type { ScreenProps } from "../routes";

interface ImportDoneProps extends Pick<ScreenProps<"Import">, "navigation"> {
  result: ImportResult;
  /** Undefined after a restore, which can cover several projects. */
  projectId: string | undefined;
}

export function ImportDone({
  navigation,
  result,
  projectId,
}: ImportDoneProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const action = projectId
    ? {
        label: t("data.import.done.openProject"),
        onPress: () => navigation.replace("ProjectOverview", { projectId }),
      }
    : {
        label: t("data.import.done.openProjects"),
        onPress: () => navigation.popTo("Tabs", { screen: "Projects" }),
      };
  return (
    <EmptyState
      icon="circle-check"
      iconColor="accent"
      sideIcons={[
        { name: "bug", color: "danger" },
        { name: "rocket", color: "accentSecondary" },
      ]}
      title={t("data.import.done.title")}
      message={t("data.import.done.message", {
        added: formatNumber(result.addedCount),
        updated: formatNumber(result.updatedCount),
      })}
      action={action}
      secondaryAction={{ label: t("common.done"), onPress: navigation.goBack }}
    />
  );
}
