import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  STORE_CATEGORIES,
  type RefreshResult,
  type StoreCategory,
} from "../../appStore/refresh";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { RowGroup } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import { Section } from "../../components/Section";
import { describeStoreFailure } from "../../hooks/useStoreErrorMessage";
import { useStoreRefresh } from "../../hooks/useStoreRefresh";
import { useFormatters } from "../../state/contexts";
import { CATEGORY_APPEARANCE } from "./categoryAppearance";
import { RefreshProgressBar } from "./RefreshProgressBar";

function describeResult(
  t: TFunction,
  category: StoreCategory,
  result: RefreshResult | null,
): string {
  if (!result) {
    return t(
      category === "sales"
        ? "storeConnection.refresh.never"
        : "storeConnection.refresh.noApps",
    );
  }
  switch (result.kind) {
    case "updated":
      return t("storeConnection.refresh.changes", { count: result.count });
    case "unchanged":
      return t("storeConnection.refresh.unchanged");
    case "notPublished":
      return t(`storeConnection.refresh.notPublished.${category}`);
    default:
      return describeStoreFailure(t, result.failure, category).message;
  }
}

function CategoryRow({ category }: { category: StoreCategory }): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const { result, lastRefreshAt, isRefreshing } = useStoreRefresh(category);

  const trailing = isRefreshing ? (
    <View style={styles.progress}>
      <RefreshProgressBar category={category} />
    </View>
  ) : (
    <View style={styles.status}>
      {result && "failure" in result && (
        <Icon name="triangle-exclamation" color="warningIcon" />
      )}
      {lastRefreshAt && (
        <AppText variant="label" color="textMuted">
          {formatAge(lastRefreshAt)}
        </AppText>
      )}
    </View>
  );
  return (
    <ListRow
      {...CATEGORY_APPEARANCE[category]}
      title={t(`storeConnection.category.${category}`)}
      subtitle={
        isRefreshing
          ? t("storeConnection.refresh.running")
          : describeResult(t, category, result)
      }
      trailing={trailing}
    />
  );
}

export function RefreshSection(): ReactNode {
  const { t } = useTranslation();
  const { isRefreshing, refresh } = useStoreRefresh();
  return (
    <Section
      title={t("storeConnection.refresh.title")}
      footnote={t("storeConnection.refresh.footnote")}>
      <RowGroup>
        {STORE_CATEGORIES.map(category => (
          <CategoryRow key={category} category={category} />
        ))}
      </RowGroup>
      <Button
        variant="secondary"
        icon="rotate"
        label={t("storeConnection.refresh.now")}
        isLoading={isRefreshing}
        onPress={refresh}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  progress: { width: 56 },
  status: { alignItems: "flex-end" },
});
