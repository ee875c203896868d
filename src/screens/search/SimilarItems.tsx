import { useNavigation } from "@react-navigation/native";
import { useDeferredValue, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "../../components/Card";
import { ItemRow } from "../../components/ItemRow";
import { Section } from "../../components/Section";
import { findSimilarItems } from "../../database/search/findSimilarItems";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { useDatabase } from "../../state/contexts";

/** Possible duplicates of the item being composed. Without any, or on an error, it shows nothing. */
export function SimilarItems({
  projectId,
  title,
}: {
  projectId: string;
  title: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const database = useDatabase();
  const deferredTitle = useDeferredValue(title);
  const { data: items = [] } = useDatabaseQuery({
    key: ["similarItems", projectId, deferredTitle],
    // Depending on items would list the new item itself as it is saved.
    dependsOn: [],
    keepsPreviousData: true,
    read: () => findSimilarItems(database, projectId, deferredTitle),
  });

  return (
    items.length > 0 && (
      <Section title={t("data.search.similar")}>
        <RowGroup>
          {items.map(item => (
            <ItemRow
              key={item.id}
              item={item}
              showsKind
              onPress={() =>
                navigation.navigate("ItemDetail", { itemId: item.id })
              }
            />
          ))}
        </RowGroup>
      </Section>
    )
  );
}
