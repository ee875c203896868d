import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { GroupedCell } from "../../components/Card";
import { RecordList } from "../../components/RecordList";
import { useListPadding } from "../../components/Screen";
import type {
  SearchResponse,
  SearchResult,
} from "../../database/search/searchRecords";
import { SPACING } from "../../theme/tokens";
import { SearchResultRow } from "./SearchResultRow";

function getResultId(result: SearchResult): string {
  if (result.type === "item") {
    return result.item.id;
  }
  return result.type === "review" ? result.review.id : result.project.id;
}

export function SearchResults({
  response: { terms, results, isIndexing, isTruncated },
  projectNames,
}: {
  response: SearchResponse;
  projectNames: Map<string, string>;
}): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<SearchResult>>(null);
  const query = terms.join(" ");
  useEffect(() => listRef.current?.scrollToTop(), [query]);

  function getHeading(): string {
    if (terms.length === 0) {
      return t("data.search.recent");
    }
    if (isIndexing) {
      return t("data.search.indexing");
    }
    return isTruncated
      ? t("data.search.truncated")
      : t("data.search.resultCount", { count: results.length });
  }

  return (
    <RecordList
      ref={listRef}
      data={results}
      keyExtractor={getResultId}
      getItemType={result => result.type}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={useListPadding()}
      ListHeaderComponent={
        <AppText
          role="heading"
          aria-live="polite"
          variant="labelMedium"
          color="textMuted"
          style={styles.heading}>
          {getHeading()}
        </AppText>
      }
      renderItem={({ item: result, index }) => (
        <GroupedCell
          isFirst={index === 0}
          isLast={index === results.length - 1}>
          <SearchResultRow
            result={result}
            terms={terms}
            projectNames={projectNames}
          />
        </GroupedCell>
      )}
    />
  );
}

const styles = StyleSheet.create({
  heading: { padding: SPACING.xs, paddingBottom: SPACING.sm },
});
