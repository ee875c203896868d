import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Screen } from "../../components/Screen";
import { TabHeader } from "../../components/ScreenHeader";
import { useStoreRefresh } from "../../hooks/useStoreRefresh";
import { TrendsContent } from "./TrendsContent";

export function TrendsScreen(): ReactNode {
  const { t } = useTranslation();
  const { updatedLabel } = useStoreRefresh("sales");
  return (
    <Screen>
      <TabHeader title={t("common.tabs.Trends")}>
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {updatedLabel}
        </AppText>
      </TabHeader>
      <TrendsContent />
    </Screen>
  );
}
