import type { RecordType } from "../domain/records";
import { storeEnvelopes } from "./storeEnvelopes";
import type { RecordInput, RecordWriter } from "./writeRecords";

/**
 * Adds records that this device has never stored, each under the time of its
 * last edit elsewhere. Lists then keep their order after a restore, and an old
 * backup loses to newer copies that the server holds.
 */
export function insertBackdatedRecords<Type extends RecordType>(
  writer: RecordWriter,
  deviceId: string,
  type: Type,
  records: (RecordInput<Type> & { updatedAt: string | null })[],
): Promise<void> {
  const envelopes = records.map(({ id, data, updatedAt: editTime }) => {
    const updatedAt = editTime && editTime < writer.now ? editTime : writer.now;
    return {
      type,
      id,
      data,
      updatedAt,
      deleted: false,
      editTimes: { [deviceId]: updatedAt },
    };
  });
  return storeEnvelopes(writer.transaction, type, envelopes, "pending");
}
