import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import type { RefreshScope } from "../../appStore/refresh";
import { Notice, type NoticeProps } from "../../components/Notice";
import { useStoreConnection } from "../../hooks/useStoreConnection";
import { useStoreRefresh } from "../../hooks/useStoreRefresh";
import { useServices } from "../../state/contexts";
import { SPACING } from "../../theme/tokens";
import { useStoreProblem } from "./useStoreProblem";

const OUTDATED_AFTER_MS = 24 * 3_600_000;

function useNotice(scope: RefreshScope): NoticeProps | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const { status } = useStoreConnection();
  const { lastRefreshAt, updatedLabel, isRefreshing, refresh } =
    useStoreRefresh(scope.category, scope.projectId);
  const problem = useStoreProblem(scope);

  if (status === "disconnected") {
    return {
      icon: "key",
      color: "info",
      title: t("storeConnection.gate.noKeyHere.title"),
      message: t("storeConnection.gate.noKeyHere.message"),
      action: {
        label: t("storeConnection.gate.connect"),
        onPress: () => navigation.navigate("StoreConnection"),
      },
    };
  }
  const isOutdated =
    !isRefreshing &&
    !!lastRefreshAt &&
    clock.now() - Date.parse(lastRefreshAt) > OUTDATED_AFTER_MS;
  if (isOutdated && !problem) {
    return {
      icon: "clock-rotate-left",
      color: "warningIcon",
      title: t("storeConnection.gate.outdated"),
      message: updatedLabel,
      action: { label: t("storeConnection.refresh.action"), onPress: refresh },
    };
  }
  return problem;
}

/** Above store data: says so when it is old, failed to refresh, or comes from another device. */
export function StoreStatusNotice(scope: RefreshScope): ReactNode {
  const notice = useNotice(scope);
  return (
    notice && (
      <ScrollView alwaysBounceVertical={false} style={styles.notice}>
        <Notice {...notice} />
      </ScrollView>
    )
  );
}

const styles = StyleSheet.create({
  // With large text the notice scrolls, so that it leaves room for the data.
  notice: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: "40%",
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
  },
});
