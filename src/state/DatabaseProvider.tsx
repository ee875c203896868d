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

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { dependsOn: QueryDependency[] };
  }
}

function isAffected(query: Query, { changedIds }: Commit): boolean {
  return (query.meta?.dependsOn ?? []).some(dependency =>
    typeof dependency === "string"
      ? changedIds.has(dependency)
      : changedIds.get(dependency.type)?.has(dependency.id),
  );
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
      database.subscribe(async commit => {
        const filters = {
          predicate: (query: Query) => isAffected(query, commit),
        };
        // Invalidating alone would keep a first read that began before the commit.
        await queryClient.cancelQueries(filters);
        await queryClient.invalidateQueries(filters);
      }),
    [database, queryClient],
  );

  return (
    <DatabaseContext value={database}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DatabaseContext>
  );
}
