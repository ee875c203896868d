// The queue is the `syncState` column of the record tables and of `tombstones`.
import { and, eq, ne, sql, type SQL } from "drizzle-orm";
import { getAssetIds } from "../domain/assetReferences";
import type { Envelope, RecordType, SyncState } from "../domain/records";
import { inList } from "./conditions";
import type { SqlHandle, Transaction } from "./database";
import { getRecordTable, RECORD_TYPES, type RecordTable } from "./recordTables";
import { isUnsynced } from "./schema/recordColumns";
import { tombstones } from "./schema/sync";
import { reportChanges, storeEnvelopes } from "./storeEnvelopes";

/** The live records or the tombstones of one type. */
export interface RecordGroup {
  type: RecordType;
  deleted: boolean;
}

/** Parents before children, then tombstones with children first. */
const RECORD_GROUPS: RecordGroup[] = [
  ...RECORD_TYPES.map(type => ({ type, deleted: false })),
  ...RECORD_TYPES.map(type => ({ type, deleted: true })).reverse(),
];

function getGroupRows({ type, deleted }: RecordGroup): {
  table: RecordTable;
  isInGroup?: SQL;
} {
  return deleted
    ? { table: tombstones, isInGroup: eq(tombstones.type, type) }
    : { table: getRecordTable(type) };
}

/** Every record and tombstone that is not synced, read through the partial indexes. */
const QUEUE = sql.join(
  [
    ...RECORD_TYPES.map(type => {
      const table = getRecordTable(type);
      return sql`select ${type} as type, 0 as deleted, id, sync_state from ${table} where ${isUnsynced(
        table,
      )}`;
    }),
    sql`select type, 1, id, sync_state from ${tombstones} where ${isUnsynced(
      tombstones,
    )}`,
  ],
  sql` union all `,
);

/** The groups that have pending records, in the order to push them. */
export async function readPendingGroups(
  handle: SqlHandle,
): Promise<(RecordGroup & { ids: string[] })[]> {
  const rows = await handle.values<[RecordType, number, string]>(sql`
    select type, deleted, json_group_array(id) from (${QUEUE})
    where sync_state = 'pending' group by type, deleted`);
  return RECORD_GROUPS.flatMap(group =>
    rows
      .filter(
        ([type, deleted]) =>
          type === group.type && Boolean(deleted) === group.deleted,
      )
      .map(([, , ids]) => ({ ...group, ids: JSON.parse(ids) })),
  );
}

export type QueueCounts = Record<"pending" | "failed", number>;

export async function countQueuedRecords(
  handle: SqlHandle,
): Promise<QueueCounts> {
  const rows = await handle.values<[keyof QueueCounts, number]>(
    sql`select sync_state, count(*) from (${QUEUE}) group by sync_state`,
  );
  return { pending: 0, failed: 0, ...Object.fromEntries(rows) };
}

export interface StoredVersion {
  updatedAt: string;
  syncState: SyncState;
}

/** The versions of `ids` that are stored, live or deleted, by id. */
export async function readStoredVersions(
  handle: SqlHandle,
  type: RecordType,
  ids: string[],
): Promise<Map<string, StoredVersion>> {
  const versions = new Map<string, StoredVersion>();
  for (const deleted of [false, true]) {
    const { table, isInGroup } = getGroupRows({ type, deleted });
    const rows = await handle
      .select({
        id: table.id,
        updatedAt: table.updatedAt,
        syncState: table.syncState,
      })
      .from(table)
      .where(and(isInGroup, inList(table.id, ids)));
    rows.forEach(row => versions.set(String(row.id), row as StoredVersion));
  }
  return versions;
}

async function setSyncState(
  transaction: Transaction,
  group: RecordGroup,
  syncState: SyncState,
  buildCondition: (table: RecordTable) => SQL,
): Promise<void> {
  const { table, isInGroup } = getGroupRows(group);
  const rows = await transaction.handle
    .update(table)
    .set({ syncState })
    .where(and(isInGroup, buildCondition(table)))
    .returning({ id: table.id });
  reportChanges(
    transaction,
    group.type,
    rows.map(row => String(row.id)),
  );
}

export async function queueAllRecords(transaction: Transaction): Promise<void> {
  for (const group of RECORD_GROUPS) {
    await setSyncState(transaction, group, "pending", table =>
      ne(table.syncState, "pending"),
    );
  }
}

export async function queueFailedRecords(
  transaction: Transaction,
): Promise<void> {
  for (const group of RECORD_GROUPS) {
    await setSyncState(
      transaction,
      group,
      "pending",
      table => sql`${isUnsynced(table)} and ${table.syncState} = 'failed'`,
    );
  }
}

/** What the server answered for records of one group. */
export interface PushResult {
  accepted?: Envelope[];
  /** Each record that lost, with the server's copy. */
  rejected?: { sent: Envelope; current: Envelope }[];
  invalid?: Envelope[];
}

/** Returns the assets that the purged data referred to. */
async function purgeDeletedData(
  handle: SqlHandle,
  type: RecordType,
  ids: string[],
): Promise<string[]> {
  const isPurged = and(eq(tombstones.type, type), inList(tombstones.id, ids));
  const rows = await handle
    .select({ data: tombstones.deletedData })
    .from(tombstones)
    .where(isPurged);
  await handle.update(tombstones).set({ deletedData: null }).where(isPurged);
  return rows.flatMap(row => getAssetIds(type, row.data));
}

/**
 * A record that was edited since it was sent stays pending. Returns the assets
 * of the records whose delete is now confirmed.
 */
export async function storePushResult(
  transaction: Transaction,
  group: RecordGroup,
  { accepted = [], rejected = [], invalid = [] }: PushResult,
): Promise<string[]> {
  const { handle } = transaction;
  const sentRecords = [
    ...accepted,
    ...invalid,
    ...rejected.map(({ sent }) => sent),
  ];
  const versions = await readStoredVersions(
    handle,
    group.type,
    sentRecords.map(record => record.id),
  );
  const isUnchanged = ({ id, updatedAt }: Envelope): boolean =>
    versions.get(id)?.updatedAt === updatedAt;
  const acceptedIds = accepted.filter(isUnchanged).map(record => record.id);
  const invalidIds = invalid.filter(isUnchanged).map(record => record.id);

  await setSyncState(transaction, group, "synced", table =>
    inList(table.id, acceptedIds),
  );
  if (invalidIds.length > 0) {
    await setSyncState(transaction, group, "failed", table =>
      inList(table.id, invalidIds),
    );
  }
  await storeEnvelopes(
    transaction,
    group.type,
    rejected
      .filter(({ sent }) => isUnchanged(sent))
      .map(({ current }) => current),
    "synced",
  );
  return group.deleted ? purgeDeletedData(handle, group.type, acceptedIds) : [];
}
