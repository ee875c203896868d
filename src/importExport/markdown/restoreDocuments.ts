// Turns each kind of document back into records. A file that was added by hand needs
// no id, because one is derived from its name, and only the fields that have no default.
import mime from "mime/lite";
import { MAX_ASSET_BYTES } from "../../database/assetFiles";
import { buildItemData } from "../../domain/items";
import { buildProjectData } from "../../domain/projects";
import { ID_SCHEMA } from "../../domain/recordSchemas";
import { buildReleaseData } from "../../domain/releases";
import { createKeyNumberer } from "../collections";
import {
  deriveRecordId,
  type ImportBatch,
  type IncomingAsset,
} from "../importBatch";
import { ImportError } from "../importError";
import { parseJson } from "../parseText";
import { isFields, parseFrontMatter, type Fields } from "./frontMatter";
import { FORMAT_VERSION } from "./layout";
import { parseSections } from "./sections";

export interface RestoreDocument {
  batch: ImportBatch;
  /** The path in the archive. */
  path: string;
  text: string;
  /** The creation time of a record that has none. */
  now: string;
  /** Looks up a path that is relative to this document. */
  findFile(link: string): (IncomingAsset & { checksum: number }) | undefined;
}

function getFileName(path: string): string {
  return path.slice(path.lastIndexOf("/") + 1).normalize("NFC");
}

function getLabel(name: unknown, { path }: RestoreDocument): string {
  return typeof name === "string" && name !== "" ? name : path;
}

// Front matter holds only strings. These convert what they can, and leave the rest for validation to name.
function toNumber(value: unknown): unknown {
  return typeof value === "string" && /^\d+$/.test(value)
    ? Number(value)
    : value;
}

function toBoolean(value: unknown): unknown {
  return value === "true" || value === "false" ? value === "true" : value;
}

function toList(value: unknown): unknown {
  return value === null ? [] : value;
}

function toFieldsList(value: unknown): Fields[] {
  return [value ?? []].flat().map(entry => (isFields(entry) ? entry : {}));
}

/** Registers the linked file. An asset is immutable, so a file whose size was changed becomes a new one. */
function restoreAsset(
  source: RestoreDocument,
  ownerId: string,
  { path, assetId, sizeBytes, fileName }: Fields,
): { assetId: unknown; sizeBytes: unknown } {
  const file = typeof path === "string" ? source.findFile(path) : undefined;
  if (!file || file.sizeBytes > MAX_ASSET_BYTES) {
    const label = getLabel(fileName ?? path, source);
    source.batch.adjusted.push({ reason: "missingFile", label });
    return { assetId, sizeBytes: file?.sizeBytes ?? toNumber(sizeBytes) };
  }
  const restoredId =
    typeof assetId === "string" && file.sizeBytes === toNumber(sizeBytes)
      ? assetId
      : deriveRecordId(ownerId, "asset", `${file.sizeBytes}:${file.checksum}`);
  if (ID_SCHEMA.safeParse(restoredId).success) {
    source.batch.assets.set(restoredId, file);
  }
  return { assetId: restoredId, sizeBytes: file.sizeBytes };
}

/** Returns the project's id, or undefined when it was skipped. */
export function restoreProject(source: RestoreDocument): string | undefined {
  const { fields } = parseFrontMatter(source.text);
  if (Number(fields.fixfinchFormat) > FORMAT_VERSION) {
    throw new ImportError("newerFormat");
  }
  if (toNumber(fields.fixfinchFormat) !== FORMAT_VERSION) {
    throw new ImportError("notAnExport");
  }
  const id = fields.id ?? deriveRecordId("project", String(fields.name));
  return source.batch.addRecord("project", {
    id,
    label: getLabel(fields.name, source),
    updatedAt: fields.updatedAt,
    fields: {
      ...fields,
      platforms: toList(fields.platforms),
      iconAssetId: isFields(fields.icon)
        ? restoreAsset(source, String(id), fields.icon).assetId
        : fields.icon,
    },
    defaults: buildProjectData({ name: "", createdAt: source.now }),
  });
}

export function restoreRelease(
  source: RestoreDocument,
  projectId: string,
): void {
  const { fields, content } = parseFrontMatter(source.text);
  const { body, sections } = parseSections(content);
  const changelog = sections.find(section => section.name === "changelog");
  source.batch.addRecord("release", {
    id:
      fields.id ??
      deriveRecordId(projectId, "release", getFileName(source.path)),
    label: getLabel(fields.version, source),
    updatedAt: fields.updatedAt,
    fields: {
      ...fields,
      projectId,
      notes: body,
      changelog: changelog?.text ?? null,
    },
    defaults: buildReleaseData({
      projectId,
      version: "",
      createdAt: source.now,
    }),
  });
}

function restoreAttachment(
  source: RestoreDocument,
  itemId: string,
  fields: Fields,
): void {
  const fileName = getFileName(String(fields.path ?? ""));
  source.batch.addRecord("attachment", {
    id: fields.id ?? deriveRecordId(itemId, "attachment", fileName),
    label: getLabel(fields.fileName ?? fileName, source),
    updatedAt: fields.updatedAt,
    fields: { ...fields, ...restoreAsset(source, itemId, fields), itemId },
    defaults: {
      fileName,
      mimeType: mime.getType(fileName) ?? "application/octet-stream",
      createdAt: source.now,
    },
  });
}

export function restoreItem(source: RestoreDocument, projectId: string): void {
  const { batch, now } = source;
  const { fields, content } = parseFrontMatter(source.text);
  const { body, sections } = parseSections(content);
  const label = getLabel(fields.title, source);
  const itemId = batch.addRecord("item", {
    id:
      fields.id ?? deriveRecordId(projectId, "item", getFileName(source.path)),
    label,
    updatedAt: fields.updatedAt,
    fields: {
      ...fields,
      projectId,
      body,
      tags: toList(fields.tags),
      platforms: toList(fields.platforms),
      effort: toNumber(fields.effort),
      staged: toBoolean(fields.staged),
    },
    defaults: buildItemData({
      projectId,
      kind: "bug",
      title: "",
      createdAt: now,
    }),
  });
  if (itemId === undefined) {
    return;
  }
  const numberKey = createKeyNumberer();
  for (const { name, attributes, text } of sections) {
    if (name === "comment") {
      batch.addRecord("comment", {
        id: attributes.id ?? deriveRecordId(itemId, "comment", numberKey(text)),
        label: text || label,
        updatedAt: attributes.updatedAt,
        fields: { itemId, body: text, createdAt: attributes.createdAt },
        defaults: { createdAt: now },
      });
    }
  }
  for (const attachment of toFieldsList(fields.attachments)) {
    restoreAttachment(source, itemId, attachment);
  }
}

export function restoreTriageEntries(
  { batch, path, text }: RestoreDocument,
  projectId: string,
): void {
  for (const fields of toFieldsList(parseJson(text))) {
    batch.addRecord("triageEntry", {
      id: fields.id,
      label: path,
      updatedAt: fields.updatedAt,
      fields: { ...fields, projectId },
    });
  }
}
