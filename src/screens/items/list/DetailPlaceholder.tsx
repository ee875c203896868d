import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText";
import { Column } from "../../../components/Stack";

/** Fills the pane beside a list that has no item to open. */
export function DetailPlaceholder(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column grows style={styles.pane}>
      <AppText color="textMuted" isCentered>
        {t("items.list.nothingOpen")}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  pane: { justifyContent: "center" },
});
