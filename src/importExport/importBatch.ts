import { v5 as createNamedUuid } from "uuid";
import type { z } from "zod";
import type { RecordData } from "../domain/records";
import {
  ID_SCHEMA,
  RECORD_SCHEMAS,
  TIMESTAMP_SCHEMA,
  type UserRecordType,
} from "../domain/recordSchemas";
import { removeUnstorableText } from "../domain/storableText";
import type { ImportErrorCode, ImportErrorDetails } from "./importError";

/** Changing it would make every repeated import create duplicates. */
const IMPORT_ID_NAMESPACE = "6f0c1d0e-5b57-4b0a-9d0f-3a7c52e8f4b1";

const EDIT_TIME_SCHEMA = TIMESTAMP_SCHEMA.nullish();

/** The same `keys` always give the same id, so a repeated import finds its earlier records. */
export function deriveRecordId(...keys: string[]): string {
  return createNamedUuid(JSON.stringify(keys), IMPORT_ID_NAMESPACE);
}

/** A valid record from a file. */
export interface IncomingRecord {
  type: UserRecordType;
  id: string;
  /** What the preview calls it. */
  label: string;
  /** Null when the file does not say. */
  updatedAt: string | null;
  data: RecordData<UserRecordType>;
  /** The fields that the file does not give. A stored copy keeps its own values for them. */
  defaultedFields: string[];
}

export interface IncomingAsset {
  sizeBytes: number;
  stream(onChunk: (chunk: Uint8Array) => Promise<void>): Promise<void>;
}

export type SkipReason =
  | ImportErrorCode
  | "invalidField"
  | "missingField"
  | "fieldTooLarge"
  | "duplicate"
  | "extraCells"
  | "outsideProject";

export type AdjustmentReason =
  | "missingFile"
  | "unknownValue"
  | "shortened"
  | "limited";

export interface ImportNotice<Reason> extends ImportErrorDetails {
  reason: Reason;
  label: string;
  field?: string;
  value?: string;
}

export interface RecordCandidate<Type extends UserRecordType> {
  id: unknown;
  label: string;
  rowNumber?: number;
  updatedAt?: unknown;
  /** The file's values, not yet validated. An undefined one falls back to `defaults`. */
  fields: Record<string, unknown>;
  defaults?: Partial<RecordData<Type>>;
}

function describeIssue(
  { code, path }: z.core.$ZodIssue,
  data: Record<string, unknown>,
): { reason: SkipReason; field: string } {
  const field = String(path[0]);
  if ((data[field] ?? "") === "") {
    return { reason: "missingField", field };
  }
  return {
    reason: code === "too_big" ? "fieldTooLarge" : "invalidField",
    field,
  };
}

/** Everything that one file holds. It accepts only records that the server would. */
export class ImportBatch {
  readonly records: IncomingRecord[] = [];
  readonly assets = new Map<string, IncomingAsset>();
  readonly skipped: ImportNotice<SkipReason>[] = [];
  readonly adjusted: ImportNotice<AdjustmentReason>[] = [];
  private readonly recordIds = new Set<string>();

  /** Returns the record's id, or undefined after listing the record in `skipped`. */
  addRecord<Type extends UserRecordType>(
    type: Type,
    candidate: RecordCandidate<Type>,
  ): string | undefined {
    const { label, rowNumber, defaults = {} } = candidate;
    const skipRecord = (reason: SkipReason, field?: string): undefined => {
      this.skipped.push({ reason, label, rowNumber, field });
      return undefined;
    };
    const fields = Object.fromEntries(
      Object.entries(candidate.fields).filter(
        ([, value]) => value !== undefined,
      ),
    );
    const values = removeUnstorableText<Record<string, unknown>>({
      ...defaults,
      ...fields,
    });
    const id = ID_SCHEMA.safeParse(candidate.id);
    const updatedAt = EDIT_TIME_SCHEMA.safeParse(candidate.updatedAt);
    const data = RECORD_SCHEMAS[type].safeParse(values);
    if (!data.success) {
      const [issue] = data.error.issues;
      const problem = issue && describeIssue(issue, values);
      return skipRecord(problem?.reason ?? "invalidField", problem?.field);
    }
    if (!id.success || !updatedAt.success) {
      return skipRecord("invalidField", id.success ? "updatedAt" : "id");
    }
    if (this.recordIds.has(id.data)) {
      return skipRecord("duplicate");
    }
    this.recordIds.add(id.data);
    this.records.push({
      type,
      id: id.data,
      label,
      updatedAt: updatedAt.data ?? null,
      data: data.data,
      defaultedFields: Object.keys(defaults).filter(name => !(name in fields)),
    });
    return id.data;
  }
}
