import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { ReadableColumn, Screen, ScrollContent } from "../../components/Screen";
import { TabHeader } from "../../components/ScreenHeader";
import { Section } from "../../components/Section";
import { useServices } from "../../state/contexts";
import { DataSettingsSection } from "../importExport/DataSettingsSection";
import { StoreSettingsSection } from "../storeConnection/StoreSettingsSection";
import { SyncSettingsSection } from "../sync/SyncSettingsSection";
import { AppearanceRow, LanguageRow } from "./PreferenceRows";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appVersion } = useServices().build;
  return (
    <Screen>
      <ReadableColumn>
        <TabHeader title={t("common.tabs.Settings")} />
        <ScrollContent>
          <SyncSettingsSection />
          <StoreSettingsSection />
          <DataSettingsSection />
          <Section title={t("settings.general")}>
            <RowGroup>
              <AppearanceRow />
              <LanguageRow />
              <ListRow
                icon="circle-info"
                title={t("settings.about.title")}
                value={appVersion}
                onPress={() => navigation.navigate("About")}
              />
            </RowGroup>
          </Section>
        </ScrollContent>
      </ReadableColumn>
    </Screen>
  );
}
