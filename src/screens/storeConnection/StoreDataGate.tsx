import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type RefreshControlProps } from "react-native";
import type { RefreshScope } from "../../appStore/refresh";
import { AppText } from "../../components/AppText";
import { EmptyState, type EmptyStateProps } from "../../components/EmptyState";
import { QueryView } from "../../components/QueryView";
import { Skeleton } from "../../components/Skeleton";
import { Column } from "../../components/Stack";
import { useProjects } from "../../hooks/useProjects";
import { useStoreConnection } from "../../hooks/useStoreConnection";
import {
  useStoreRefresh,
  useStoreRefreshControl,
} from "../../hooks/useStoreRefresh";
import { SPACING } from "../../theme/tokens";
import { RefreshProgressBar } from "./RefreshProgressBar";
import { StoreStatusNotice } from "./StoreStatusNotice";
import { useStoreProblem } from "./useStoreProblem";

const SKELETON_HEIGHTS = [44, 220, 120, 120];

interface StoreDataGateProps extends RefreshScope {
  /** Whether the database holds anything for this screen, ignoring its filters. */
  hasData: boolean;
  /** Shown when the store has nothing yet. Its icon also heads the other states. */
  emptyState: EmptyStateProps;
  /** Give `refreshControl` to the screen's list or `ScrollContent`. */
  children(refreshControl: ReactElement<RefreshControlProps>): ReactNode;
}

function MissingData({
  scope,
  emptyState,
  isLinked,
}: {
  scope: RefreshScope;
  emptyState: EmptyStateProps;
  isLinked: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = useStoreConnection();
  const { isRefreshing, refresh } = useStoreRefresh(
    scope.category,
    scope.projectId,
  );
  const problem = useStoreProblem(scope);
  const { projectId } = scope;
  const openConnection = (): void => navigation.navigate("StoreConnection");

  if (status === "loading") {
    return <Skeleton blockHeights={SKELETON_HEIGHTS} />;
  }
  if (status === "disconnected" || !isLinked) {
    const linkState = projectId ? "notLinked" : "noApps";
    const state = status === "disconnected" ? "notConnected" : linkState;
    return (
      <EmptyState
        {...emptyState}
        title={t(`storeConnection.gate.${state}.title`)}
        message={t(`storeConnection.gate.${state}.message`)}
        action={{
          label: t(`storeConnection.gate.${state}.action`),
          onPress:
            projectId && state === "notLinked"
              ? () => navigation.navigate("ProjectEditor", { projectId })
              : openConnection,
        }}
        secondaryAction={undefined}
      />
    );
  }
  if (problem) {
    const { color, ...content } = problem;
    return (
      <EmptyState
        {...content}
        iconColor={color}
        sideIcons={emptyState.sideIcons}
      />
    );
  }
  if (isRefreshing) {
    return (
      <>
        <Column gap="sm" style={styles.importing}>
          <AppText variant="label" color="textMuted">
            {t("storeConnection.gate.importing")}
          </AppText>
          <RefreshProgressBar {...scope} />
        </Column>
        <Skeleton blockHeights={SKELETON_HEIGHTS} />
      </>
    );
  }
  return (
    <EmptyState
      secondaryAction={{
        label: t("storeConnection.refresh.action"),
        icon: "rotate",
        onPress: refresh,
      }}
      {...emptyState}
    />
  );
}

/**
 * Goes under the header of every screen of store data. With data it shows
 * `children`, also without a key; otherwise it says why there is none.
 */
export function StoreDataGate({
  category,
  projectId,
  hasData,
  emptyState,
  children,
}: StoreDataGateProps): ReactNode {
  const scope = { category, projectId };
  const projectsQuery = useProjects();
  const { isRefreshing } = useStoreRefresh(category, projectId);
  const refreshControl = useStoreRefreshControl(category, projectId);

  if (hasData) {
    return (
      <Column grows>
        <StoreStatusNotice {...scope} />
        {children(refreshControl)}
        {isRefreshing && (
          <View style={styles.progress}>
            <RefreshProgressBar {...scope} />
          </View>
        )}
      </Column>
    );
  }
  const projectsInScope = projectsQuery.data?.filter(
    project => !projectId || project.id === projectId,
  );
  const isProjectDeleted = !!projectId && projectsInScope?.length === 0;
  return (
    <QueryView
      query={{
        ...projectsQuery,
        data: isProjectDeleted ? null : projectsInScope,
      }}
      skeleton={SKELETON_HEIGHTS}>
      {projects => (
        <MissingData
          scope={scope}
          emptyState={emptyState}
          isLinked={projects.some(project => project.storeAppId)}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  importing: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  // Drawn in the header's padding, so that a refresh moves no content.
  progress: {
    position: "absolute",
    top: -SPACING.sm,
    left: SPACING.lg,
    right: SPACING.lg,
  },
});
