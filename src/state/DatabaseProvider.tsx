import {
  QueryClient,
  QueryClientProvider,
  type Query,
} from "@tanstack/react-query";
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import type { Commit, Database } from "../database/database";
import type { RecordType } from "../domain/records";
import { DatabaseContext } from "./contexts";

/** Every record of a type, or one record. */
export type QueryDependency = RecordType | { type: RecordType; id: string };

/** Returns a query's data as it is after `commit`, or undefined when the query must run again. */
export type ApplyCommit = (data: unknown, commit: Commit) => Promise<unknown>;

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { dependsOn: QueryDependency[]; applyCommit?: ApplyCommit };
  }
}

function isAffected(query: Query, { changedIds }: Commit): boolean {
  return (query.meta?.dependsOn ?? []).some(dependency =>
    typeof dependency === "string"
      ? changedIds.has(dependency)
      : changedIds.get(dependency.type)?.has(dependency.id),
  );
}

async function refreshQuery(
  queryClient: QueryClient,
  query: Query,
  commit: Commit,
): Promise<void> {
  const { queryKey, meta, state } = query;
  if (
    meta?.applyCommit &&
    state.status === "success" &&
    state.fetchStatus === "idle"
  ) {
    const data = await meta
      .applyCommit(state.data, commit)
      .catch(() => undefined);
    // After a fetch or another commit in the meantime, `data` would undo its result.
    if (data !== undefined && query.state === state) {
      queryClient.setQueryData(queryKey, data);
      return;
    }
  }
  // Invalidating alone would keep a first read that began before the commit.
  await queryClient.cancelQueries({ queryKey, exact: true });
  await queryClient.invalidateQueries({ queryKey, exact: true });
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Commits invalidate the queries, and a closed screen reads again in milliseconds.
      queries: {
        networkMode: "always",
        staleTime: Infinity,
        gcTime: 0,
        retry: false,
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

export function DatabaseProvider({
  database,
  children,
}: PropsWithChildren<{ database: Database }>): ReactNode {
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      database.subscribe(commit =>
        queryClient
          .getQueryCache()
          .findAll({ predicate: query => isAffected(query, commit) })
          .forEach(query => refreshQuery(queryClient, query, commit)),
      ),
    [database, queryClient],
  );

  return (
    <DatabaseContext value={database}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DatabaseContext>
  );
}
