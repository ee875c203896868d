import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { Section } from "../../components/Section";
import { useStoreConnection } from "../../hooks/useStoreConnection";
import { useStoreRefresh } from "../../hooks/useStoreRefresh";
import { useFormatters } from "../../state/contexts";

function LastRefreshRow({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const { result, lastRefreshAt, isRefreshing } = useStoreRefresh();
  const hasFailed = !isRefreshing && result?.kind === "failed";

  function getValue(): string {
    if (isRefreshing) {
      return t("storeConnection.refresh.running");
    }
    if (hasFailed) {
      return t("storeConnection.refresh.needsAttention");
    }
    return lastRefreshAt
      ? formatTimeAgo(lastRefreshAt)
      : t("storeConnection.refresh.never");
  }

  return (
    <ListRow
      icon={hasFailed ? "triangle-exclamation" : "rotate"}
      iconColor={hasFailed ? "warningIcon" : "info"}
      title={t("storeConnection.refresh.title")}
      value={getValue()}
      onPress={onPress}
    />
  );
}

export function StoreSettingsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isConnected, apps } = useStoreConnection();
  const openConnection = (): void => navigation.navigate("StoreConnection");
  const content = isConnected
    ? {
        title: t("storeConnection.connected"),
        value: t("storeConnection.appCount", { count: apps.length }),
      }
    : {
        title: t("storeConnection.connect"),
        subtitle: t("storeConnection.connectHint"),
      };

  return (
    <Section title={t("storeConnection.title")}>
      <RowGroup>
        <ListRow
          icon="key"
          iconColor="info"
          {...content}
          onPress={openConnection}
        />
        {isConnected && <LastRefreshRow onPress={openConnection} />}
      </RowGroup>
    </Section>
  );
}
