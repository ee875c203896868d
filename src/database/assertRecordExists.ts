import type { RecordType } from "../domain/records";
import { readRecord } from "./readRecords";
import { RecordNotFoundError, type RecordWriter } from "./writeRecords";

/** Call before writing a child record, which no screen could reach under a parent that sync has just deleted. */
export async function assertRecordExists(
  writer: RecordWriter,
  type: RecordType,
  id: string,
): Promise<void> {
  if (!(await readRecord(writer.handle, type, id))) {
    throw new RecordNotFoundError(type, id);
  }
}
