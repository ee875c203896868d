import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { Section } from "../../components/Section";

export function DataSettingsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t("data.settings.title")}>
      <RowGroup>
        <ListRow
          icon="file-export"
          iconColor="accentSecondary"
          title={t("data.settings.export")}
          onPress={() => navigation.navigate("Export", {})}
        />
        <ListRow
          icon="file-import"
          iconColor="accentSecondary"
          title={t("data.settings.import")}
          onPress={() => navigation.navigate("Import")}
        />
      </RowGroup>
    </Section>
  );
}
