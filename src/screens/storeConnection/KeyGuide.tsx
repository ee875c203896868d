import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { RowGroup } from "../../components/Card";
import { IconTile } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import { Sheet } from "../../components/sheets/Sheet";
import { Column, Row } from "../../components/Stack";

const STEPS = [
  { name: "open", icon: "users" },
  { name: "generate", icon: "key" },
  { name: "download", icon: "download" },
  { name: "vendor", icon: "coins" },
] as const;

/** A row that opens the steps for creating a key. */
export function KeyGuide(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t("storeConnection.form.guideTitle");
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="circle-question"
          iconColor="accentSecondary"
          title={title}
          subtitle={t("storeConnection.form.guideSubtitle")}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <Sheet
          title={title}
          onClose={closeSheet}
          footer={
            <Button grows label={t("common.done")} onPress={closeSheet} />
          }>
          <Column gap="lg">
            {STEPS.map(({ name, icon }) => (
              <Row key={name} gap="md" style={styles.step}>
                <IconTile name={icon} color="info" size={32} />
                <Column grows>
                  <AppText variant="bodyMedium">
                    {t(`storeConnection.guide.${name}.title`)}
                  </AppText>
                  <AppText variant="label" color="textMuted">
                    {t(`storeConnection.guide.${name}.message`)}
                  </AppText>
                </Column>
              </Row>
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: "flex-start" },
});
