import type { Envelope } from "../domain/records";
import type { Transaction } from "./database";
import { RECORD_TYPES } from "./recordTables";
import { storeEnvelopes } from "./storeEnvelopes";
import { readStoredVersions } from "./syncQueue";

/**
 * Skips unknown types, and never replaces a newer copy or an unsent edit: the
 * server decides about that edit when it is pushed.
 */
export async function storePulledRecords(
  transaction: Transaction,
  records: Envelope[],
): Promise<void> {
  for (const type of RECORD_TYPES) {
    const envelopes = records.filter(record => record.type === type);
    if (envelopes.length === 0) {
      continue;
    }
    const versions = await readStoredVersions(
      transaction.handle,
      type,
      envelopes.map(envelope => envelope.id),
    );
    const newerEnvelopes = envelopes.filter(({ id, updatedAt }) => {
      const stored = versions.get(id);
      return (
        !stored ||
        (stored.syncState === "synced" && stored.updatedAt < updatedAt)
      );
    });
    await storeEnvelopes(transaction, type, newerEnvelopes, "synced");
  }
}
