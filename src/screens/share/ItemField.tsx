import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { QueryView } from "../../components/QueryView";
import { SheetRow } from "../../components/sheets/SheetRow";
import { StatusGlyph } from "../../components/StatusGlyph";
import { TextField } from "../../components/TextField";
import { readRecentItems } from "../../database/queries/recentRecords";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";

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
            <View role="radiogroup">
              {items.map(item => (
                <SheetRow
                  key={item.id}
                  role="radio"
                  label={item.title}
                  description={t(`common.kind.${item.kind}`)}
                  leading={<StatusGlyph status={item.status} />}
                  isChecked={item.id === itemId}
                  onPress={() => onChange(item.id)}
                />
              ))}
            </View>
          )
        }
      </QueryView>
    </>
  );
}
