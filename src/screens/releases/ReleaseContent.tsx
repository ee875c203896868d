import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GroupedCell, GroupHeader } from "../../components/Card";
import { ItemRow } from "../../components/ItemRow";
import { RecordList } from "../../components/RecordList";
import { ReadableColumn } from "../../components/Screen";
import { Column } from "../../components/Stack";
import type { ReleaseDetails } from "../../database/queries/releases";
import type { ItemSummary } from "../../domain/items";
import { useFormatters } from "../../state/contexts";
import { SPACING } from "../../theme/tokens";
import { ReleaseFeedbackNotice } from "../inbox/ReleaseFeedbackNotice";
import { RecoveredEditsNotice } from "../sync/RecoveredEditsNotice";
import { ReleaseSummaryCard } from "./ReleaseSummaryCard";
import { StagingNotice } from "./StagingNotice";

type ListEntry =
  | { title: string; itemCount: number }
  | { item: ItemSummary; isLast: boolean };

function buildGroup(title: string, items: ItemSummary[]): ListEntry[] {
  const rows = items.map((item, index) => ({
    item,
    isLast: index === items.length - 1,
  }));
  return rows.length > 0 ? [{ title, itemCount: rows.length }, ...rows] : [];
}

/** A release's summary, then its staged and assigned items. */
export function ReleaseContent({
  details,
}: {
  details: ReleaseDetails;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const { release, isNext, staged, assigned } = details;
  const assignedGroup = buildGroup(
    t(
      release.state === "released"
        ? "releases.detail.shippedItems"
        : "releases.detail.assigned",
    ),
    assigned,
  );
  const entries = isNext
    ? [...buildGroup(t("common.staged"), staged), ...assignedGroup]
    : [
        ...assignedGroup,
        ...buildGroup(t("releases.detail.stagedElsewhere"), staged),
      ];

  function renderEntry({ item: entry }: { item: ListEntry }): ReactElement {
    return "title" in entry ? (
      <View style={styles.group}>
        <GroupedCell isFirst isLast={false}>
          <GroupHeader
            title={entry.title}
            detail={formatNumber(entry.itemCount)}
          />
        </GroupedCell>
      </View>
    ) : (
      <GroupedCell isFirst={false} isLast={entry.isLast}>
        <ItemRow
          item={entry.item}
          showsKind
          hidesReleaseState
          onPress={() =>
            navigation.navigate("ItemDetail", { itemId: entry.item.id })
          }
        />
      </GroupedCell>
    );
  }

  return (
    <ReadableColumn>
      <RecordList
        data={entries}
        renderItem={renderEntry}
        keyExtractor={entry => ("title" in entry ? entry.title : entry.item.id)}
        getItemType={entry => ("title" in entry ? "header" : "item")}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Column gap="md">
            <RecoveredEditsNotice recordId={release.id} />
            <ReleaseSummaryCard details={details} />
            <ReleaseFeedbackNotice release={release} />
            {isNext && <StagingNotice details={details} />}
          </Column>
        }
      />
    </ReadableColumn>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
  group: { marginTop: SPACING.md },
});
