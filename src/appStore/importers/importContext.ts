import type { Database } from "../../database/database";
import { readRecord } from "../../database/readRecords";
import { writeRecords, type RecordWriter } from "../../database/writeRecords";
import type { FileSystem } from "../../platform/files";
import type { StoreApi } from "../storeApi";

export interface ImportContext {
  api: StoreApi;
  database: Database;
  files: FileSystem;
  onProgress(fraction: number): void;
}

/** A project and the store app that it was linked to when the import began. */
export interface ProjectLink {
  projectId: string;
  appId: string;
}

export interface ImportOutcome {
  /** The records that were written or deleted. */
  changeCount: number;
  /** The store has yet to publish what was asked for. */
  isAwaitingStore?: boolean;
}

/**
 * Returns the count that `operation` returns. Writes nothing when the user
 * deleted or relinked the project while the request was in flight.
 */
export function writeIfStillLinked(
  database: Database,
  { projectId, appId }: ProjectLink,
  operation: (writer: RecordWriter) => Promise<number>,
): Promise<number> {
  return writeRecords(database, async writer => {
    const project = await readRecord(writer.handle, "project", projectId);
    return project?.storeAppId === appId ? operation(writer) : 0;
  });
}
