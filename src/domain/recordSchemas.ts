// The server's rules for the records that the user writes, for data that comes from outside the app.
import { z } from "zod";
import { FIELD_LIMITS } from "../api/generated/fieldLimits";
import {
  ITEM_KINDS,
  ITEM_PRIORITIES,
  ITEM_SEVERITIES,
  ITEM_STATUSES,
} from "./items";
import { APP_PLATFORMS } from "./projects";
import type { RecordData } from "./records";

/** Parents before their children. */
export const USER_RECORD_TYPES = [
  "project",
  "release",
  "item",
  "comment",
  "attachment",
  "triageEntry",
] as const;

export type UserRecordType = (typeof USER_RECORD_TYPES)[number];

const {
  AttachmentData,
  CommentData,
  ItemData,
  ProjectData,
  ReleaseData,
  TriageEntryData,
} = FIELD_LIMITS;

export const ID_SCHEMA = z
  .string()
  .regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
export const TIMESTAMP_SCHEMA = z.iso.datetime({ precision: 3 });

const platforms = z.array(z.enum(APP_PLATFORMS)).max(ItemData.platforms);

export const RECORD_SCHEMAS: {
  [Type in UserRecordType]: z.ZodType<RecordData<Type>>;
} = {
  project: z.object({
    name: z.string().min(1).max(ProjectData.name),
    bundleId: z.string().max(ProjectData.bundleId).nullable(),
    storeAppId: z.string().max(ProjectData.storeAppId).nullable(),
    sku: z.string().max(ProjectData.sku).nullable(),
    iconAssetId: ID_SCHEMA.nullable(),
    washColor: z
      .string()
      .regex(/^#[0-9a-fA-F]{6}$/)
      .nullable(),
    platforms,
    createdAt: TIMESTAMP_SCHEMA,
  }),
  release: z.object({
    projectId: ID_SCHEMA,
    version: z.string().min(1).max(ReleaseData.version),
    targetDate: z.iso.date().nullable(),
    state: z.enum(["planned", "submitted", "released"]),
    releasedAt: TIMESTAMP_SCHEMA.nullable(),
    notes: z.string().max(ReleaseData.notes),
    changelog: z.string().max(ReleaseData.changelog).nullable(),
    createdAt: TIMESTAMP_SCHEMA,
  }),
  item: z.object({
    projectId: ID_SCHEMA,
    kind: z.enum(ITEM_KINDS),
    title: z.string().min(1).max(ItemData.title),
    body: z.string().max(ItemData.body),
    status: z.enum(ITEM_STATUSES),
    severity: z.enum(ITEM_SEVERITIES).nullable(),
    priority: z.enum(ITEM_PRIORITIES),
    tags: z.array(z.string().min(1).max(ItemData.tagsEntry)).max(ItemData.tags),
    platforms,
    effort: z.int().min(1).max(ItemData.effort).nullable(),
    staged: z.boolean(),
    releaseId: ID_SCHEMA.nullable(),
    source: z.enum([
      "manual",
      "review",
      "beta",
      "assistant",
      "voice",
      "import",
    ]),
    sourceRef: z.string().max(ItemData.sourceRef).nullable(),
    createdAt: TIMESTAMP_SCHEMA,
  }),
  comment: z.object({
    itemId: ID_SCHEMA,
    body: z.string().min(1).max(CommentData.body),
    createdAt: TIMESTAMP_SCHEMA,
  }),
  attachment: z.object({
    itemId: ID_SCHEMA,
    assetId: ID_SCHEMA,
    fileName: z.string().min(1).max(AttachmentData.fileName),
    mimeType: z.string().max(AttachmentData.mimeType),
    sizeBytes: z.int().min(0).max(AttachmentData.sizeBytes),
    createdAt: TIMESTAMP_SCHEMA,
  }),
  triageEntry: z.object({
    projectId: ID_SCHEMA,
    source: z.enum(["review", "beta"]),
    sourceRef: z.string().min(1).max(TriageEntryData.sourceRef),
    itemId: ID_SCHEMA.nullable(),
    dismissedAt: TIMESTAMP_SCHEMA.nullable(),
  }),
};
