import {
  countRecoveredEdits,
  RECOVERED_EDIT_TYPES,
} from "../../database/queries/recoveredEdits";
import { RECORD_TYPES } from "../../database/recordTables";
import { countQueuedRecords, type QueueCounts } from "../../database/syncQueue";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { useSyncStatus } from "../../state/SyncProvider";

const EMPTY_QUEUE: QueueCounts = { pending: 0, failed: 0 };

/** Zero without an account: every record is pending then, and counting them would cost each save. */
export function useQueueCounts(): QueueCounts {
  const hasAccount = useSyncStatus(status => status.account !== null);
  const { data = EMPTY_QUEUE } = useDatabaseQuery({
    key: ["queueCounts", hasAccount],
    dependsOn: hasAccount ? RECORD_TYPES : [],
    read: async handle =>
      hasAccount ? countQueuedRecords(handle) : EMPTY_QUEUE,
  });
  return data;
}

export function useRecoveredEditCount(): number {
  const { data = 0 } = useDatabaseQuery({
    key: ["recoveredEditCount"],
    dependsOn: RECOVERED_EDIT_TYPES,
    read: countRecoveredEdits,
  });
  return data;
}
