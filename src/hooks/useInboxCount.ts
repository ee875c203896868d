import type { UseQueryResult } from "@tanstack/react-query";
import {
  countInboxEntries,
  INBOX_RECORD_TYPES,
  type InboxCounts,
} from "../database/queries/inbox";
import { useDatabaseQuery } from "./useDatabaseQuery";

/** The tab and the Inbox's filters share this query. */
export function useInboxCounts(): UseQueryResult<InboxCounts> {
  return useDatabaseQuery({
    key: ["inboxCounts"],
    dependsOn: INBOX_RECORD_TYPES,
    read: countInboxEntries,
  });
}

export function useInboxCount(): number {
  return useInboxCounts().data?.all ?? 0;
}
