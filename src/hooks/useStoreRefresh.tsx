import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useStore } from "zustand";
import { isInScope, type RefreshScope } from "../appStore/refresh";
import {
  summarizeStatuses,
  type RefreshSummary,
} from "../appStore/refreshStatus";
import { useFormatters } from "../state/contexts";
import { useStoreController } from "../state/StoreProvider";
import { useTheme } from "../theme/useTheme";
import { useStoreConnection } from "./useStoreConnection";

type Categories = RefreshScope["category"];

export interface StoreRefresh extends RefreshSummary {
  isRefreshing: boolean;
  /** "Updated 8 min ago", for a header; undefined before the first refresh on this device. */
  updatedLabel: string | undefined;
  /** Never rejects: a failure arrives as `result`. */
  refresh(): Promise<void>;
}

/** Without `category` or `projectId`, it covers all categories or all projects. */
export function useStoreRefresh(
  category?: Categories,
  projectId?: string,
): StoreRefresh {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const controller = useStoreController();
  const scope = { category, projectId };
  const statuses = useStore(controller.state, state => state.refreshStatuses);
  const isRefreshing = useStore(controller.state, ({ jobs }) =>
    Object.values(jobs).some(
      job => job.isRunning && isInScope(job.target, scope),
    ),
  );
  const { result, lastRefreshAt } = summarizeStatuses(
    Object.values(statuses),
    scope,
  );
  return {
    result,
    lastRefreshAt,
    isRefreshing,
    updatedLabel: lastRefreshAt
      ? t("storeConnection.refresh.updated", {
          time: formatTimeAgo(lastRefreshAt),
        })
      : undefined,
    refresh: () => controller.refresh(scope),
  };
}

/** From 0 to 1. Apart from `useStoreRefresh`, because it changes with every request. */
export function useStoreProgress(
  category?: Categories,
  projectId?: string,
): number {
  return useStore(useStoreController().state, ({ jobs }) => {
    const jobsInScope = Object.values(jobs).filter(job =>
      isInScope(job.target, { category, projectId }),
    );
    return jobsInScope.reduce(
      (sum, job) => sum + job.fraction / jobsInScope.length,
      0,
    );
  });
}

/** Pull to refresh; disabled without a key. It spins only for the user's own pull. */
export function useStoreRefreshControl(
  category?: Categories,
  projectId?: string,
): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const controller = useStoreController();
  const { isConnected } = useStoreConnection();
  const [isPulled, setIsPulled] = useState(false);

  async function refreshOnPull(): Promise<void> {
    setIsPulled(true);
    await controller.refresh({ category, projectId });
    setIsPulled(false);
  }

  return (
    <RefreshControl
      enabled={isConnected}
      refreshing={isPulled}
      onRefresh={refreshOnPull}
      tintColor={colors.textMuted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}
