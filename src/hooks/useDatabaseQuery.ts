import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useMemo } from "react";
import type { PageRequest, SqlHandle } from "../database/database";
import { readRecord } from "../database/readRecords";
import type { RecordType, StoredRecord } from "../domain/records";
import { useDatabase } from "../state/contexts";
import type { QueryDependency } from "../state/DatabaseProvider";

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

const PAGE_SIZE = 50;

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
}: QueryOptions & {
  readPage(handle: SqlHandle, page: PageRequest<Row>): Promise<Row[]>;
}): PagedQuery<Row> {
  const { reader } = useDatabase();
  const { data, isError, isFetching, hasNextPage, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey: key,
      queryFn: ({ pageParam }) =>
        readPage(reader, pageParam as PageRequest<Row>),
      initialPageParam: {
        after: undefined,
        limit: PAGE_SIZE,
      } as PageRequest<Row>,
      getNextPageParam: (page: Row[]) =>
        page.length === PAGE_SIZE
          ? { after: page.at(-1), limit: PAGE_SIZE }
          : undefined,
      meta: { dependsOn },
      placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    });
  return {
    data: useMemo(() => data?.pages.flat(), [data]),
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
