import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { STORE_CATEGORIES, type StoreCategory } from "../../appStore/refresh";
import { RowGroup } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import { Notice } from "../../components/Notice";
import { Section } from "../../components/Section";
import type { Project } from "../../domain/records";
import { useStoreConnection } from "../../hooks/useStoreConnection";
import { useStoreRefresh } from "../../hooks/useStoreRefresh";
import type { RouteName } from "../routes";
import { CATEGORY_APPEARANCE } from "../storeConnection/categoryAppearance";
import { useStoreRowValues } from "./useStoreRowValues";

const ROUTES = {
  reviews: "ReviewList",
  sales: "ProjectTrends",
  analytics: "Analytics",
  beta: "BetaFeedbackList",
  performance: "Performance",
  versions: "Versions",
} as const satisfies Record<StoreCategory, RouteName>;

function CategoryRow({
  project,
  category,
  value,
}: {
  project: Project;
  category: StoreCategory;
  value: string | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { result, isRefreshing } = useStoreRefresh(category, project.id);
  const status = project.storeAppId && !isRefreshing ? result?.kind : undefined;
  const hasProblem = status === "failed" || status === "notPermitted";
  const statusText =
    status && t(`trends.overview.${hasProblem ? status : "noData"}`);
  return (
    <ListRow
      {...CATEGORY_APPEARANCE[category]}
      title={t(`storeConnection.category.${category}`)}
      value={value ?? statusText}
      trailing={
        hasProblem ? (
          <View
            accessible
            role="img"
            aria-hidden={!value}
            aria-label={statusText}>
            <Icon name="triangle-exclamation" size={12} color="warningIcon" />
          </View>
        ) : undefined
      }
      onPress={() =>
        navigation.navigate(ROUTES[category], { projectId: project.id })
      }
    />
  );
}

/** Offers the next step to a project without a store app. */
function LinkNotice({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isConnected } = useStoreConnection();
  const step = isConnected ? "link" : "connect";
  return (
    <Notice
      icon="link"
      color="accent"
      title={t("trends.overview.setUp.title")}
      message={t("trends.overview.setUp.message")}
      action={{
        label: t(`trends.overview.setUp.${step}`),
        onPress: () =>
          isConnected
            ? navigation.navigate("ProjectEditor", { projectId })
            : navigation.navigate("StoreConnection"),
      }}
    />
  );
}

export function StoreSection({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const values = useStoreRowValues(project);
  const { updatedLabel, isRefreshing } = useStoreRefresh(undefined, project.id);
  const refreshLabel = isRefreshing
    ? t("storeConnection.refresh.running")
    : updatedLabel;
  return (
    <Section
      title={t("storeConnection.title")}
      detail={project.storeAppId ? refreshLabel : undefined}>
      {!project.storeAppId && <LinkNotice projectId={project.id} />}
      <RowGroup>
        {STORE_CATEGORIES.map(category => (
          <CategoryRow
            key={category}
            project={project}
            category={category}
            value={values[category]}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
