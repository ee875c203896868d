import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { readRecentItems } from "../../database/search/readRecentItems";
import { SEARCHABLE_TYPES } from "../../database/search/searchDocuments";
import {
  searchRecords,
  type SearchResponse,
} from "../../database/search/searchRecords";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { useDatabase } from "../../state/contexts";

/** The matches of `query`, or the recent items while it has no terms. */
export function useSearch(
  query: string,
  projectId: string | undefined,
): UseQueryResult<SearchResponse> {
  const database = useDatabase();
  const search = useDatabaseQuery({
    key: ["search", projectId, query],
    dependsOn: [...SEARCHABLE_TYPES],
    keepsPreviousData: true,
    async read(handle): Promise<SearchResponse> {
      const response = await searchRecords(database, query, projectId);
      if (response.terms.length > 0) {
        return response;
      }
      const items = await readRecentItems(handle, projectId);
      return {
        ...response,
        results: items.map(item => ({ type: "item", item })),
      };
    },
  });

  // Each search indexes one batch, so repeating it works through a backlog.
  const { data, dataUpdatedAt, isFetching, isError, refetch } = search;
  const needsRepeat = !!data?.isIndexing && !isFetching && !isError;
  useEffect(() => {
    const timer = needsRepeat ? setTimeout(() => refetch(), 0) : undefined;
    return () => clearTimeout(timer);
  }, [needsRepeat, dataUpdatedAt, refetch]);

  return search;
}
