import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { KIND_APPEARANCE } from "../../components/itemAppearance";
import { QueryView } from "../../components/QueryView";
import { SheetRow } from "../../components/sheets/SheetRow";
import { TextField } from "../../components/TextField";
import { readRecentItems } from "../../database/queries/recentRecords";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { joinDetails } from "../../i18n/joinDetails";
import { SPACING } from "../../theme/tokens";

const ITEM_LIMIT = 30;

interface ItemFieldProps {
  projectId: string;
  itemId: string | null;
  error: string | undefined;
  onChange(itemId: string | null): void;
}

export function ItemField({
  projectId,
  itemId,
  error,
  onChange,
}: ItemFieldProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const titlePart = searchText.trim();
  const query = useDatabaseQuery({
    key: ["recentItems", projectId, titlePart],
    dependsOn: ["item"],
    keepsPreviousData: true,
    read: handle => readRecentItems(handle, projectId, ITEM_LIMIT, titlePart),
  });

  function changeSearchText(text: string): void {
    setSearchText(text);
    // The chosen item may leave the list, and Save must not use one that the user cannot see.
    onChange(null);
  }

  return (
    <>
      <TextField
        label={t("system.share.item")}
        placeholder={t("system.share.itemPlaceholder")}
        value={searchText}
        error={error}
        returnKeyType="search"
        onChangeText={changeSearchText}
      />
      <QueryView query={query} skeleton={[48, 48, 48]}>
        {items =>
          items.length === 0 ? (
            <AppText color="textMuted" isCentered>
              {t(titlePart ? "system.share.noMatches" : "system.share.noItems")}
            </AppText>
          ) : (
            <Card style={styles.card}>
              <View role="radiogroup">
                {items.map(item => (
                  <SheetRow
                    key={item.id}
                    role="radio"
                    label={item.title}
                    description={joinDetails(
                      t(`common.status.${item.status}`),
                      t(`common.kind.${item.kind}`),
                    )}
                    icon={KIND_APPEARANCE[item.kind].icon}
                    iconColor={KIND_APPEARANCE[item.kind].iconColor}
                    isChecked={item.id === itemId}
                    onPress={() => onChange(item.id)}
                  />
                ))}
              </View>
            </Card>
          )
        }
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
});
