import type { components } from "../api/generated/schema";

type Schemas = components["schemas"];

export interface RecordDataByType {
  project: Schemas["ProjectData"];
  release: Schemas["ReleaseData"];
  item: Schemas["ItemData"];
  comment: Schemas["CommentData"];
  attachment: Schemas["AttachmentData"];
  triageEntry: Schemas["TriageEntryData"];
  review: Schemas["ReviewData"];
  betaFeedback: Schemas["BetaFeedbackData"];
  salesReport: Schemas["SalesReportData"];
  analyticsDay: Schemas["AnalyticsDayData"];
  perfMetric: Schemas["PerfMetricData"];
  versionState: Schemas["VersionStateData"];
  conflictCopy: Schemas["ConflictCopyData"];
}

export type RecordType = keyof RecordDataByType;
export type RecordData<Type extends RecordType> = RecordDataByType[Type];

/** For each device that edited a record, the `updatedAt` of its last edit. */
export type EditTimes = Record<string, string>;

/** `failed` means that the server refused the record as invalid. */
export type SyncState = "synced" | "pending" | "failed";

export interface RecordMetadata {
  id: string;
  updatedAt: string;
  editTimes: EditTimes;
  syncState: SyncState;
}

/** A live record as the device's database returns it. */
export type StoredRecord<Type extends RecordType> = RecordData<Type> &
  RecordMetadata;

/** A record as it travels. A tombstone has `deleted: true` and `data: null`. */
export interface Envelope<Type extends RecordType = RecordType> {
  type: Type;
  id: string;
  updatedAt: string;
  deleted: boolean;
  editTimes: EditTimes;
  data: RecordData<Type> | null;
}

export type Project = StoredRecord<"project">;
export type Release = StoredRecord<"release">;
export type Item = StoredRecord<"item">;
export type Comment = StoredRecord<"comment">;
export type Attachment = StoredRecord<"attachment">;
export type TriageEntry = StoredRecord<"triageEntry">;
export type Review = StoredRecord<"review">;
export type BetaFeedback = StoredRecord<"betaFeedback">;
export type AnalyticsDay = StoredRecord<"analyticsDay">;
export type PerfMetric = StoredRecord<"perfMetric">;
export type VersionState = StoredRecord<"versionState">;
export type ConflictCopy = StoredRecord<"conflictCopy">;

export type AssetFile = Schemas["AssetFile"];
export type SalesRow = Schemas["SalesRow"];
