import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";
import type {
  RecordMetadata,
  RecordType,
  StoredRecord,
} from "../domain/records";
import {
  analyticsDays,
  betaFeedback,
  perfMetrics,
  reviews,
  salesReports,
  versionStates,
} from "./schema/store";
import { conflictCopies } from "./schema/sync";
import {
  attachments,
  comments,
  items,
  projects,
  releases,
} from "./schema/tracker";
import { triageEntries } from "./schema/triage";

export type RecordTable = SQLiteTable &
  Record<keyof RecordMetadata, SQLiteColumn>;

interface Registration<Type extends RecordType> {
  table: RecordTable & { $inferSelect: StoredRecord<Type> };
  parent?: { type: RecordType; column: SQLiteColumn };
}

function registerProjectChild<
  Table extends RecordTable & { projectId: SQLiteColumn },
>(
  table: Table,
): { table: Table; parent: { type: "project"; column: SQLiteColumn } } {
  return { table, parent: { type: "project", column: table.projectId } };
}

/** Every record type, parents before their children. */
export const RECORD_TABLES: { [Type in RecordType]: Registration<Type> } = {
  project: { table: projects },
  release: registerProjectChild(releases),
  item: registerProjectChild(items),
  comment: {
    table: comments,
    parent: { type: "item", column: comments.itemId },
  },
  attachment: {
    table: attachments,
    parent: { type: "item", column: attachments.itemId },
  },
  triageEntry: registerProjectChild(triageEntries),
  review: registerProjectChild(reviews),
  betaFeedback: registerProjectChild(betaFeedback),
  salesReport: { table: salesReports },
  analyticsDay: registerProjectChild(analyticsDays),
  perfMetric: registerProjectChild(perfMetrics),
  versionState: registerProjectChild(versionStates),
  conflictCopy: { table: conflictCopies },
};

export const RECORD_TYPES = Object.keys(RECORD_TABLES) as RecordType[];

export function getRecordTable(type: RecordType): RecordTable {
  return RECORD_TABLES[type].table;
}
