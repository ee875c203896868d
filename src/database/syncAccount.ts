import type { SqlHandle, Transaction } from "./database";
import { getRecordTable, RECORD_TYPES } from "./recordTables";
import { syncAccount, tombstones } from "./schema/sync";
import { reportChanges } from "./storeEnvelopes";
import { queueAllRecords } from "./syncQueue";

export type SyncAccount = typeof syncAccount.$inferSelect;

export async function readSyncAccount(
  handle: SqlHandle,
): Promise<SyncAccount | null> {
  const [account] = await handle.select().from(syncAccount);
  return account ?? null;
}

export async function updateSyncAccount(
  { handle }: Transaction,
  changes: Partial<SyncAccount>,
): Promise<void> {
  await handle.update(syncAccount).set(changes);
}

/** Makes the next cycle send every record and tombstone, and pull from the start. */
export async function resetSyncProgress(
  transaction: Transaction,
): Promise<void> {
  await updateSyncAccount(transaction, { cursor: null });
  await queueAllRecords(transaction);
}

export async function unlinkAccount({ handle }: Transaction): Promise<void> {
  await handle.delete(syncAccount);
}

/** Assigns the local records to `account`, which has none of them yet. */
export async function linkAccount(
  transaction: Transaction,
  account: Omit<SyncAccount, "cursor" | "lastSyncAt">,
): Promise<void> {
  await unlinkAccount(transaction);
  await transaction.handle.insert(syncAccount).values(account);
  await queueAllRecords(transaction);
}

/** Removes every record without a tombstone, so that no other device is affected. */
export async function eraseRecords(transaction: Transaction): Promise<void> {
  for (const type of RECORD_TYPES) {
    const table = getRecordTable(type);
    const rows = await transaction.handle
      .delete(table)
      .returning({ id: table.id });
    reportChanges(
      transaction,
      type,
      rows.map(row => String(row.id)),
    );
  }
  await transaction.handle.delete(tombstones);
}
