import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppIcon } from "../../components/AppIcon";
import { AppText } from "../../components/AppText";
import { RowGroup } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { Screen, ScrollContent } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { Section } from "../../components/Section";
import { Column } from "../../components/Stack";
import { useServices } from "../../state/contexts";
import { SPACING } from "../../theme/tokens";

const PRIVACY_POINTS = [
  { name: "noTracking", icon: "eye-slash", color: "accent" },
  { name: "localData", icon: "mobile-screen", color: "info" },
  { name: "storeKey", icon: "key", color: "accentSecondary" },
] as const;

const CREDITS = [
  { name: "typeface", credit: "Poppins · SIL OFL 1.1" },
  { name: "icons", credit: "Font Awesome Free · CC BY 4.0" },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useServices().build;
  return (
    <Screen>
      <ScreenHeader title={t("settings.about.title")} />
      <ScrollContent>
        <Column gap="xs" style={styles.identity}>
          <AppIcon size={88} />
          <AppText variant="display">{t("common.appName")}</AppText>
          <AppText color="textMuted" isCentered>
            {t("settings.about.tagline")}
          </AppText>
          <AppText variant="label" color="textMuted">
            {t("settings.about.version", { version: appVersion })}
          </AppText>
        </Column>
        <Section title={t("settings.about.privacy")}>
          <RowGroup>
            {PRIVACY_POINTS.map(({ name, icon, color }) => (
              <ListRow
                key={name}
                icon={icon}
                iconColor={color}
                title={t(`settings.about.${name}.title`)}
                subtitle={t(`settings.about.${name}.message`)}
              />
            ))}
          </RowGroup>
        </Section>
        <Section title={t("settings.about.credits")}>
          <RowGroup>
            {CREDITS.map(({ name, credit }) => (
              <ListRow
                key={name}
                title={t(`settings.about.${name}`)}
                value={credit}
              />
            ))}
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", paddingVertical: SPACING.xl },
});
