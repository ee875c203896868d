import {
  countJsonBytes,
  type ApiClient,
  type ApiRecord,
} from "../api/ApiClient";
import { hasStatus } from "../api/errors";
import type { Database } from "../database/database";
import { readEnvelopes } from "../database/readRecords";
import {
  readPendingGroups,
  storePushResult,
  type PushResult,
  type RecordGroup,
} from "../database/syncQueue";
import { getAssetIds } from "../domain/assetReferences";
import type { Envelope } from "../domain/records";
import type { AssetUploads } from "./assetUploads";

const MAX_BATCH_RECORDS = 500;
const MAX_BATCH_BYTES = 1_000_000;
const INVALID_RECORD_STATUSES = [413, 422];

export interface PushContext {
  database: Database;
  api: ApiClient;
  uploads: AssetUploads;
  /** From 0 to 1; scales the size of a batch. */
  sizeFactor: number;
  onDeletesConfirmed(assetIds: string[]): Promise<void>;
}

function cutBatches(records: Envelope[], maxBytes: number): Envelope[][] {
  const batches: Envelope[][] = [];
  let batchBytes = Infinity;
  for (const record of records) {
    const recordBytes = countJsonBytes(record);
    if (batchBytes + recordBytes > maxBytes) {
      batches.push([]);
      batchBytes = 0;
    }
    batches.at(-1)?.push(record);
    batchBytes += recordBytes;
  }
  return batches;
}

async function sendRecord(api: ApiClient, sent: Envelope): Promise<PushResult> {
  try {
    const current = await api.putRecord(sent as ApiRecord);
    return current ? { rejected: [{ sent, current }] } : { accepted: [sent] };
  } catch (error) {
    if (hasStatus(error, ...INVALID_RECORD_STATUSES)) {
      return { invalid: [sent] };
    }
    throw error;
  }
}

/** Undefined when the server refuses the whole batch because of one of its records. */
async function sendBatch(
  api: ApiClient,
  batch: Envelope[],
): Promise<PushResult | undefined> {
  try {
    const currentCopies = await api.putRecords(batch as ApiRecord[]);
    const currentById = new Map(currentCopies.map(copy => [copy.id, copy]));
    return {
      accepted: batch.filter(sent => !currentById.has(sent.id)),
      rejected: batch.flatMap(sent => {
        const current = currentById.get(sent.id);
        return current ? [{ sent, current }] : [];
      }),
    };
  } catch (error) {
    if (hasStatus(error, ...INVALID_RECORD_STATUSES)) {
      return undefined;
    }
    throw error;
  }
}

async function partitionByAssets(
  uploads: AssetUploads,
  records: Envelope[],
): Promise<{
  ready: Envelope[];
  refused: Envelope[];
  neededAssetIds: string[];
}> {
  const ready: Envelope[] = [];
  const refused: Envelope[] = [];
  const neededAssetIds: string[] = [];
  for (const record of records) {
    const assetIds = getAssetIds(record.type, record.data);
    const states = await Promise.all(assetIds.map(id => uploads.getState(id)));
    if (states.includes("refused")) {
      refused.push(record);
    } else if (states.includes("needed")) {
      neededAssetIds.push(
        ...assetIds.filter((_, index) => states[index] === "needed"),
      );
    } else {
      ready.push(record);
    }
  }
  return { ready, refused, neededAssetIds };
}

async function pushChunk(
  { database, api, uploads, sizeFactor, onDeletesConfirmed }: PushContext,
  group: RecordGroup,
  ids: string[],
): Promise<string[]> {
  async function storeResult(result: PushResult): Promise<void> {
    await onDeletesConfirmed(
      await database.runTransaction(transaction =>
        storePushResult(transaction, group, result),
      ),
    );
  }

  const envelopes = await readEnvelopes(database.reader, group.type, ids);
  const { ready, refused, neededAssetIds } = await partitionByAssets(
    uploads,
    // A record can have been deleted or revived since its id was read.
    [...envelopes.values()].filter(({ deleted }) => deleted === group.deleted),
  );
  if (refused.length > 0) {
    await storeResult({ invalid: refused });
  }
  for (const batch of cutBatches(ready, MAX_BATCH_BYTES * sizeFactor)) {
    const result = await sendBatch(api, batch);
    if (result) {
      await storeResult(result);
    } else {
      for (const record of batch) {
        await storeResult(await sendRecord(api, record));
      }
    }
  }
  return neededAssetIds;
}

/** Sends the pending records, except those that wait for an upload. Returns the assets that they wait for. */
export async function pushRecords(context: PushContext): Promise<string[]> {
  const neededAssetIds = new Set<string>();
  for (const { ids, ...group } of await readPendingGroups(
    context.database.reader,
  )) {
    for (let start = 0; start < ids.length; start += MAX_BATCH_RECORDS) {
      const chunk = ids.slice(start, start + MAX_BATCH_RECORDS);
      for (const assetId of await pushChunk(context, group, chunk)) {
        neededAssetIds.add(assetId);
      }
    }
  }
  return [...neededAssetIds];
}
