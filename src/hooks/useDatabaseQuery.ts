import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useMemo } from "react";
import type { PageRequest, SqlHandle } from "../database/database";
import { readRecord } from "../database/readRecords";
import type { RecordType, StoredRecord } from "../domain/records";
import { useDatabase } from "../state/contexts";
import type { ApplyCommit, QueryDependency } from "../state/DatabaseProvider";
import {
  PAGE_SIZE,
  updatePages,
  type LoadedPage,
  type RowUpdates,
} from "./loadedPages";

interface QueryOptions {
  /** Names the query, and holds every value that it uses. */
  key: QueryKey;
  /** The query runs again after a commit that changed one of these. */
  dependsOn: QueryDependency[];
  /** Shows the previous key's result, instead of a skeleton, until the new one arrives. */
  keepsPreviousData?: boolean;
}

export function useDatabaseQuery<Data>({
  key,
  dependsOn,
  keepsPreviousData,
  read,
}: QueryOptions & {
  read(handle: SqlHandle): Promise<Data>;
}): UseQueryResult<Data> {
  const { reader } = useDatabase();
  return useQuery({
    queryKey: key,
    queryFn: () => read(reader),
    meta: { dependsOn },
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** `data` is null when the record is deleted or missing. */
export function useRecord<Type extends RecordType>(
  type: Type,
  id: string,
): UseQueryResult<StoredRecord<Type> | null> {
  return useDatabaseQuery({
    key: ["record", type, id],
    dependsOn: [{ type, id }],
    read: handle => readRecord(handle, type, id),
  });
}

export interface PagedQuery<Row> {
  data: Row[] | undefined;
  isError: boolean;
  refetch(): void;
  loadNextPage(): void;
}

export function usePagedQuery<Row>({
  key,
  dependsOn,
  keepsPreviousData,
  readPage,
  rowUpdates,
}: QueryOptions & {
  readPage(handle: SqlHandle, page: PageRequest<Row>): Promise<Row[]>;
  /** Lets a long list read only the rows that a commit changed, instead of every loaded page. */
  rowUpdates?: RowUpdates<Row>;
}): PagedQuery<Row> {
  const { reader } = useDatabase();
  const applyCommit: ApplyCommit | undefined =
    rowUpdates &&
    (async (cachedData, commit) => {
      const { pages, pageParams } = cachedData as InfiniteData<LoadedPage<Row>>;
      const newPages = await updatePages(reader, pages, commit, rowUpdates);
      return newPages && { pages: newPages, pageParams };
    });
  const { data, isError, isFetching, hasNextPage, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey: key,
      async queryFn({ pageParam }): Promise<LoadedPage<Row>> {
        const rows = await readPage(reader, pageParam as PageRequest<Row>);
        return { rows, cursor: rows[PAGE_SIZE - 1] };
      },
      initialPageParam: {
        after: undefined,
        limit: PAGE_SIZE,
      } as PageRequest<Row>,
      getNextPageParam: ({ cursor }: LoadedPage<Row>) =>
        cursor && { after: cursor, limit: PAGE_SIZE },
      meta: { dependsOn, applyCommit },
      placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    });
  return {
    data: useMemo(() => data?.pages.flatMap(page => page.rows), [data]),
    isError,
    refetch,
    loadNextPage() {
      // Fetching a page would cancel a refetch, and leave the loaded pages stale.
      if (hasNextPage && !isFetching) {
        fetchNextPage();
      }
    },
  };
}
