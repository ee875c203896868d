import isEqual from "fast-deep-equal";
import { v4 as createUuid } from "uuid";
import type { Envelope, RecordData, RecordType } from "../domain/records";
import { splitIntoBatches } from "../domain/splitIntoBatches";
import { removeUnstorableText } from "../domain/storableText";
import { inList } from "./conditions";
import type { Database, SqlHandle, Transaction } from "./database";
import { getRecordData, readEnvelopes, readRecords } from "./readRecords";
import { RECORD_TABLES, RECORD_TYPES } from "./recordTables";
import { conflictCopies } from "./schema/sync";
import { storeEnvelopes } from "./storeEnvelopes";

export class RecordNotFoundError extends Error {
  constructor(type: RecordType, id: string) {
    super(`No live ${type} record has the id ${id}`);
  }
}

/** The UI runs between statements, so this bounds the time for which a large edit blocks it. */
const BATCH_SIZE = 200;

export interface RecordInput<Type extends RecordType> {
  id: string;
  data: RecordData<Type>;
  /** When a restored or imported edit was made, so that it loses to later ones on the server. Defaults to now. */
  editedAt?: string | null;
}

/** Makes this device's edits. Each gets its `updatedAt`, `editTimes` entry and pending marker. */
export class RecordWriter {
  /** For reads that must see the transaction's own writes. */
  readonly handle: SqlHandle;
  /** The transaction's time, as an ISO timestamp. */
  readonly now: string;

  constructor(
    readonly transaction: Transaction,
    private readonly database: Database,
  ) {
    this.handle = transaction.handle;
    this.now = new Date(database.clock.now()).toISOString();
  }

  /** Returns the new record's id. */
  async create<Type extends RecordType>(
    type: Type,
    data: RecordData<Type>,
  ): Promise<string> {
    const id = createUuid();
    await this.put(type, [{ id, data }]);
    return id;
  }

  /** Creates, replaces or revives records, skips those that are unchanged, and returns the number written. */
  async put<Type extends RecordType>(
    type: Type,
    records: RecordInput<Type>[],
  ): Promise<number> {
    const storedCopies = await readEnvelopes(
      this.handle,
      type,
      records.map(record => record.id),
    );
    const envelopes = removeUnstorableText(records)
      .filter(({ id, data }) => !isEqual(data, storedCopies.get(id)?.data))
      .map(({ id, data, editedAt }) => ({
        type,
        id,
        data,
        deleted: false,
        ...this.stampEdit(storedCopies.get(id), editedAt),
      }));
    await storeEnvelopes(this.transaction, type, envelopes, "pending");
    return envelopes.length;
  }

  /** Changes only the given fields. Throws `RecordNotFoundError` if one of the records is gone. */
  async update<Type extends RecordType>(
    type: Type,
    ids: string[],
    changes: Partial<RecordData<Type>>,
  ): Promise<void> {
    for (const batchIds of splitIntoBatches(ids, BATCH_SIZE)) {
      await this.updateBatch(type, batchIds, changes);
    }
  }

  /** Deletes the records with their children and conflict copies. */
  async delete(type: RecordType, ids: string[]): Promise<void> {
    for (const batchIds of splitIntoBatches(ids, BATCH_SIZE)) {
      await this.deleteBatch(type, batchIds);
    }
  }

  private async updateBatch<Type extends RecordType>(
    type: Type,
    ids: string[],
    changes: Partial<RecordData<Type>>,
  ): Promise<void> {
    const records = await readRecords(this.handle, type, ids);
    const foundIds = new Set(records.map(record => record.id));
    const missingId = ids.find(id => !foundIds.has(id));
    if (missingId) {
      throw new RecordNotFoundError(type, missingId);
    }
    await this.put(
      type,
      records.map(record => ({
        id: record.id,
        data: { ...getRecordData(record), ...changes },
      })),
    );
  }

  private async deleteBatch(type: RecordType, ids: string[]): Promise<void> {
    for (const childType of RECORD_TYPES) {
      const { table, parent } = RECORD_TABLES[childType];
      if (parent?.type === type) {
        const children = await this.handle
          .select({ id: table.id })
          .from(table)
          .where(inList(parent.column, ids));
        await this.delete(
          childType,
          children.map(child => String(child.id)),
        );
      }
    }
    const copies = await this.handle
      .select({ id: conflictCopies.id })
      .from(conflictCopies)
      .where(inList(conflictCopies.recordId, ids));
    await this.delete(
      "conflictCopy",
      copies.map(copy => copy.id),
    );

    const records = await readRecords(this.handle, type, ids);
    const envelopes = records.map(record => ({
      type,
      id: record.id,
      data: getRecordData(record),
      deleted: true,
      ...this.stampEdit(record),
    }));
    await storeEnvelopes(this.transaction, type, envelopes, "pending");
  }

  /** An edit must beat the copy that it was made on, whatever the clock says. */
  private stampEdit(
    previous: EditStamp | undefined,
    editedAt?: string | null,
  ): EditStamp {
    const editTime = editedAt && editedAt < this.now ? editedAt : this.now;
    const updatedAt =
      previous && previous.updatedAt >= editTime
        ? new Date(Date.parse(previous.updatedAt) + 1).toISOString()
        : editTime;
    return {
      updatedAt,
      editTimes: {
        ...previous?.editTimes,
        [this.database.deviceId]: updatedAt,
      },
    };
  }
}

type EditStamp = Pick<Envelope, "updatedAt" | "editTimes">;

/** The only write path for records: everything in `operation` commits together or not at all. */
export function writeRecords<Result>(
  database: Database,
  operation: (writer: RecordWriter) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction(transaction =>
    operation(new RecordWriter(transaction, database)),
  );
}
