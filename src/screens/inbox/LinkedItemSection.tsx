import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { Section } from "../../components/Section";
import { StatusGlyph } from "../../components/StatusGlyph";
import type { LinkedItem } from "../../domain/feedback";
import { describeItem } from "./describeItem";

export function LinkedItemSection({ item }: { item: LinkedItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t("inbox.link.linkedItem")}>
      <RowGroup>
        <ListRow
          leading={<StatusGlyph status={item.status} />}
          title={item.title}
          subtitle={describeItem(t, item)}
          onPress={() => navigation.navigate("ItemDetail", { itemId: item.id })}
        />
      </RowGroup>
    </Section>
  );
}
