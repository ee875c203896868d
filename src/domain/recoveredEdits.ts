import isEqual from "fast-deep-equal";
import type { ConflictCopy, RecordData } from "./records";

/** The types whose losing edits the server keeps. */
export type RecoverableType = ConflictCopy["losingRecord"]["type"];

/** The types that can outlive their parent, when one device adds what another deletes. */
export type OrphanType = Exclude<RecoverableType, "project">;

type KeysOfUnion<Union> = Union extends unknown ? keyof Union : never;

export type UserField = KeysOfUnion<RecordData<RecoverableType>>;
export type FieldValues = Partial<Record<UserField, unknown>>;

/** The fields that a user can compare, in display order. */
const COMPARED_FIELDS = {
  project: ["name", "iconAssetId", "bundleId", "storeAppId", "platforms"],
  item: [
    "title",
    "body",
    "kind",
    "status",
    "severity",
    "priority",
    "tags",
    "platforms",
    "effort",
    "staged",
    "releaseId",
    "projectId",
  ],
  release: [
    "version",
    "notes",
    "changelog",
    "targetDate",
    "state",
    "projectId",
  ],
  comment: ["body", "itemId"],
  attachment: ["fileName", "itemId"],
} as const satisfies {
  [Type in RecoverableType]: readonly (keyof RecordData<Type>)[];
};

export const RECOVERABLE_TYPES = Object.keys(
  COMPARED_FIELDS,
) as RecoverableType[];

export type ComparedField = (typeof COMPARED_FIELDS)[RecoverableType][number];

/** Fields that the app derives from a compared field, and that are restored with it. */
const DERIVED_FIELDS: Partial<Record<ComparedField, UserField>> = {
  iconAssetId: "washColor",
  storeAppId: "sku",
  state: "releasedAt",
};

export function isBlank(value: unknown): boolean {
  return Array.isArray(value) ? value.length === 0 : !value;
}

/** Without a current copy, the fields that have a value. */
export function findDifferingFields(
  { type, data }: ConflictCopy["losingRecord"],
  current: FieldValues | null,
): ComparedField[] {
  return COMPARED_FIELDS[type].filter(field =>
    current ? !isEqual(data[field], current[field]) : !isBlank(data[field]),
  );
}

export function pickRestoredValues(
  recovered: FieldValues,
  fields: ComparedField[],
): FieldValues {
  return Object.fromEntries(
    fields
      .flatMap(field => [field, DERIVED_FIELDS[field] ?? []].flat())
      .map(field => [field, recovered[field]]),
  );
}

/** The text by which a user recognizes a record. */
export function getRecordLabel(
  type: RecoverableType,
  data: FieldValues,
): string {
  return String(data[COMPARED_FIELDS[type][0]]);
}
