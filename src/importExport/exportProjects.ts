import { v4 as createUuid } from "uuid";
import { getAssetPath } from "../database/assetFiles";
import type { Database } from "../database/database";
import { toCalendarDate } from "../domain/calendarDates";
import type { Project } from "../domain/records";
import { splitIntoBatches } from "../domain/splitIntoBatches";
import { TEMPORARY_DIRECTORY, type FileSystem } from "../platform/files";
import { ZipWriter } from "./archive/zipWriter";
import {
  readItemContents,
  readProjectContents,
  type ItemContents,
  type ProjectContents,
} from "./exportQueries";
import {
  createAsciiSlug,
  createNameAllocator,
  createSlug,
  getExtension,
} from "./markdown/fileNames";
import {
  formatItemDocument,
  formatProjectDocument,
  formatReleaseDocument,
  formatTriageDocument,
  type ExportedAsset,
  type ExportedAttachment,
} from "./markdown/formatDocuments";
import {
  ATTACHMENT_DIRECTORY,
  ITEM_DIRECTORY,
  PROJECT_FILE,
  RELEASE_DIRECTORY,
  TRIAGE_FILE,
} from "./markdown/layout";
import { createCheckpoint, waitUnlessAborted, type TaskOptions } from "./task";

export interface ExportDependencies {
  database: Database;
  files: FileSystem;
  /** Stores the asset at `getAssetPath(assetId)`, or rejects. */
  downloadAsset(assetId: string): Promise<unknown>;
}

export interface MissingFile {
  /** Null for a project's icon. */
  fileName: string | null;
  /** The item's title or the project's name. */
  ownerName: string;
}

export interface ExportResult {
  path: string;
  fileName: string;
  sizeBytes: number;
  projectCount: number;
  itemCount: number;
  attachmentCount: number;
  missingFiles: MissingFile[];
}

interface ExportRun extends ExportDependencies {
  zip: ZipWriter;
  signal: AbortSignal | undefined;
  result: ExportResult;
  reportProgress(): Promise<void>;
}

const ITEM_BATCH_SIZE = 100;
const PNG_FIRST_BYTE = 0x89;

/** Downloads the asset if needed. Undefined when that fails: the export names the file and goes on. */
async function obtainAssetFile(
  { files, downloadAsset, signal }: ExportRun,
  assetId: string,
): Promise<ExportedAsset | undefined> {
  const path = getAssetPath(assetId);
  if ((await files.getSize(path)) === undefined) {
    await waitUnlessAborted(
      downloadAsset(assetId).catch(() => undefined),
      signal,
    );
  }
  const sizeBytes = await files.getSize(path);
  return sizeBytes === undefined ? undefined : { path, sizeBytes };
}

async function writeIcon(
  run: ExportRun,
  directory: string,
  { iconAssetId, name }: Project,
): Promise<ExportedAsset | undefined> {
  if (iconAssetId === null) {
    return undefined;
  }
  const file = await obtainAssetFile(run, iconAssetId);
  if (!file) {
    run.result.missingFiles.push({ fileName: null, ownerName: name });
    return undefined;
  }
  // An icon is a PNG or a JPEG, and its record does not say which.
  const head = await run.files.readBytes(file.path, { offset: 0, length: 1 });
  const path = head[0] === PNG_FIRST_BYTE ? "icon.png" : "icon.jpg";
  await run.zip.addFile(`${directory}/${path}`, file, run.reportProgress);
  return { path, sizeBytes: file.sizeBytes };
}

function createItemWriter(
  run: ExportRun,
  directory: string,
): (contents: ItemContents) => Promise<void> {
  const allocateItemName = createNameAllocator();
  const allocateAttachmentName = createNameAllocator();

  return async ({ item, comments, attachments }) => {
    const exportedAttachments: ExportedAttachment[] = [];
    for (const attachment of attachments) {
      const { id, assetId, fileName } = attachment;
      const extension = getExtension(fileName);
      const stem = fileName.slice(0, fileName.length - extension.length);
      const name = allocateAttachmentName(createAsciiSlug(stem), id, extension);
      const path = `${ATTACHMENT_DIRECTORY}/${name}`;
      const file = await obtainAssetFile(run, assetId);
      if (file) {
        await run.zip.addFile(`${directory}/${path}`, file, run.reportProgress);
        run.result.attachmentCount++;
      } else {
        run.result.missingFiles.push({ fileName, ownerName: item.title });
      }
      exportedAttachments.push({
        ...attachment,
        path: file ? `../${path}` : null,
      });
      await run.reportProgress();
    }
    const itemName = allocateItemName(createSlug(item.title), item.id, ".md");
    await run.zip.addText(
      `${directory}/${ITEM_DIRECTORY}/${itemName}`,
      formatItemDocument(item, comments, exportedAttachments),
    );
    run.result.itemCount++;
    await run.reportProgress();
  };
}

async function writeProject(
  run: ExportRun,
  directory: string,
  { project, releases, triageEntries, itemIds }: ProjectContents,
): Promise<void> {
  const icon = await writeIcon(run, directory, project);
  await run.zip.addText(
    `${directory}/${PROJECT_FILE}`,
    formatProjectDocument(project, icon),
  );
  const allocateReleaseName = createNameAllocator();
  for (const release of releases) {
    const slug = createSlug(release.version);
    const name = allocateReleaseName(slug, release.id, ".md");
    await run.zip.addText(
      `${directory}/${RELEASE_DIRECTORY}/${name}`,
      formatReleaseDocument(release),
    );
    await run.reportProgress();
  }
  if (triageEntries.length > 0) {
    await run.zip.addText(
      `${directory}/${TRIAGE_FILE}`,
      formatTriageDocument(triageEntries),
    );
  }
  const writeItem = createItemWriter(run, directory);
  for (const ids of splitIntoBatches(itemIds, ITEM_BATCH_SIZE)) {
    for (const contents of await readItemContents(run.database.reader, ids)) {
      await writeItem(contents);
    }
  }
  await run.reportProgress();
}

/** Writes every project, or the one with `projectId`, to a temporary zip file. */
export async function exportProjects(
  dependencies: ExportDependencies,
  options: TaskOptions & { projectId?: string } = {},
): Promise<ExportResult> {
  const { database, files } = dependencies;
  const checkpoint = createCheckpoint(options);
  await checkpoint(0);
  const projects = await readProjectContents(
    database.reader,
    options.projectId,
  );
  const totalItemCount = projects.flatMap(({ itemIds }) => itemIds).length;
  const archiveName = [
    "fixfinch",
    options.projectId && createAsciiSlug(projects[0]?.project.name ?? ""),
    toCalendarDate(database.clock.now()),
  ]
    .filter(Boolean)
    .join("-");
  const fileName = `${archiveName}.zip`;
  const path = `${TEMPORARY_DIRECTORY}/${createUuid()}/${fileName}`;
  const result: ExportResult = {
    path,
    fileName,
    sizeBytes: 0,
    projectCount: projects.length,
    itemCount: 0,
    attachmentCount: 0,
    missingFiles: [],
  };
  const run: ExportRun = {
    ...dependencies,
    zip: new ZipWriter(files, path),
    signal: options.signal,
    result,
    reportProgress: () => checkpoint(result.itemCount / (totalItemCount + 1)),
  };

  try {
    const allocateDirectoryName = createNameAllocator();
    for (const contents of projects) {
      const { name, id } = contents.project;
      const directory = allocateDirectoryName(createSlug(name), id);
      await writeProject(run, directory, contents);
    }
    await run.zip.finish();
  } catch (error) {
    await files.remove(path);
    throw error;
  }
  return { ...result, sizeBytes: (await files.getSize(path)) ?? 0 };
}
