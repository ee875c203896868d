import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { RowGroup } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { ReadableColumn, Screen, ScrollContent } from "../../components/Screen";
import { TabHeader } from "../../components/ScreenHeader";
import { Section } from "../../components/Section";
import { OptionSheet } from "../../components/sheets/OptionSheet";
import { usePreferencesStore, useServices } from "../../state/contexts";
import { DataSettingsSection } from "../importExport/DataSettingsSection";
import { StoreSettingsSection } from "../storeConnection/StoreSettingsSection";
import { SyncSettingsSection } from "../sync/SyncSettingsSection";

const APPEARANCES = [
  { value: "system", icon: "circle-half-stroke" },
  { value: "light", icon: "sun" },
  { value: "dark", icon: "moon" },
] as const;

function AppearanceRow(): ReactNode {
  const { t } = useTranslation();
  const preferences = usePreferencesStore();
  const { appearance } = useStore(preferences);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="circle-half-stroke"
        title={t("settings.appearance.title")}
        value={t(`settings.appearance.${appearance}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t("settings.appearance.title")}
          options={APPEARANCES.map(option => ({
            ...option,
            label: t(`settings.appearance.${option.value}`),
          }))}
          value={appearance}
          onSelect={value => preferences.setState({ appearance: value })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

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
