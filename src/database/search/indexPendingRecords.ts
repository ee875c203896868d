import { sql } from "drizzle-orm";
import type { Database, SqlHandle } from "../database";
import { readRecords } from "../readRecords";
import { foldText } from "./foldText";
import {
  buildSearchDocument,
  SEARCHABLE_TYPES,
  type SearchableType,
} from "./searchDocuments";

export const INDEX_BATCH_SIZE = 200;

type QueueRow = [sequence: number, type: SearchableType, recordId: string];

export async function hasPendingRecords(handle: SqlHandle): Promise<boolean> {
  const rows = await handle.values(sql`select 1 from search_queue limit 1`);
  return rows.length > 0;
}

async function removeDocuments(
  handle: SqlHandle,
  recordIds: string[],
): Promise<void> {
  const documentIds = sql`
    select id from search_documents
    where record_id in (select value from json_each(${JSON.stringify(
      recordIds,
    )}))`;
  await handle.run(
    sql`delete from search_index where rowid in (${documentIds})`,
  );
  await handle.run(
    sql`delete from search_documents where id in (${documentIds})`,
  );
}

async function insertDocuments(
  handle: SqlHandle,
  queueRows: QueueRow[],
): Promise<void> {
  const documents = [];
  for (const type of SEARCHABLE_TYPES) {
    const sequences = new Map(
      queueRows
        .filter(([, rowType]) => rowType === type)
        .map(([sequence, , recordId]) => [recordId, sequence]),
    );
    for (const record of await readRecords(handle, type, [
      ...sequences.keys(),
    ])) {
      const { title, body, ...parents } = buildSearchDocument(type, record);
      documents.push({
        ...parents,
        id: sequences.get(record.id),
        type,
        recordId: record.id,
        title: foldText(title),
        body: foldText(body),
      });
    }
  }
  const documentRows = sql`json_each(${JSON.stringify(documents)})`;
  await handle.run(sql`
    insert into search_documents (id, type, record_id, project_id, item_id, title)
    select value ->> 'id', value ->> 'type', value ->> 'recordId',
      value ->> 'projectId', value ->> 'itemId', value ->> 'title'
    from ${documentRows}`);
  // FTS5 writes a new segment whenever a rowid is lower than the one before.
  await handle.run(sql`
    insert into search_index (rowid, title, body)
    select value ->> 'id', value ->> 'title', value ->> 'body'
    from ${documentRows} order by 1`);
}

/**
 * Indexes one batch of the queue and returns whether more remain. It takes the
 * latest changes, so that an edit is found at once even behind a long backlog.
 */
export async function indexPendingRecords(
  database: Database,
): Promise<boolean> {
  if (!(await hasPendingRecords(database.reader))) {
    return false;
  }
  return database.runTransaction(async ({ handle }) => {
    const queueRows = await handle.values<QueueRow>(sql`
      select sequence, type, record_id from search_queue
      order by sequence desc limit ${INDEX_BATCH_SIZE}`);
    queueRows.reverse();
    await removeDocuments(
      handle,
      queueRows.map(([, , recordId]) => recordId),
    );
    await insertDocuments(handle, queueRows);
    await handle.run(
      sql`delete from search_queue where sequence >= ${queueRows[0]?.[0] ?? 0}`,
    );
    return hasPendingRecords(handle);
  });
}
