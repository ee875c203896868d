import type { ByteSource } from "./archive/byteSource";
import { readZipDirectory, type ZipEntry } from "./archive/zipDirectory";
import { readZipEntry, streamZipEntry } from "./archive/zipEntries";
import { ImportBatch } from "./importBatch";
import { ImportError } from "./importError";
import { MAX_ARCHIVE_TEXT_BYTES, MAX_DOCUMENT_BYTES } from "./limits";
import {
  ATTACHMENT_DIRECTORY,
  ITEM_DIRECTORY,
  PROJECT_FILE,
  RELEASE_DIRECTORY,
  TRIAGE_FILE,
} from "./markdown/layout";
import {
  restoreItem,
  restoreProject,
  restoreRelease,
  restoreTriageEntries,
  type RestoreDocument,
} from "./markdown/restoreDocuments";
import { decodeText } from "./parseText";
import { scaleCheckpoint, type Checkpoint } from "./task";

/** Finder's resource forks, `.DS_Store`, `.git` and the like. */
const HIDDEN_PATH = /(^|\/)(__MACOSX\/|\.[^/])/;

/** The first group is the project's directory, which can lie at any depth. */
const DOCUMENT_KINDS = [
  { suffix: `${ITEM_DIRECTORY}/[^/]+\\.md`, restore: restoreItem },
  { suffix: `${RELEASE_DIRECTORY}/[^/]+\\.md`, restore: restoreRelease },
  { suffix: TRIAGE_FILE, restore: restoreTriageEntries },
].map(({ suffix, restore }) => ({
  pattern: new RegExp(`^(.*/|)${suffix}$`, "i"),
  restore,
}));

function getDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf("/") + 1);
}

function getParentDirectory(path: string): string {
  return getDirectory(getDirectory(path).slice(0, -1));
}

/** Leaves out the items and attachments that happen to be named like a project's file. */
function findProjectEntries(entries: ZipEntry[]): ZipEntry[] {
  const candidates = entries.filter(
    ({ path }) => path === getDirectory(path) + PROJECT_FILE,
  );
  const paths = new Set(candidates.map(entry => entry.path));
  return candidates.filter(
    ({ path }) =>
      path === PROJECT_FILE ||
      !paths.has(getParentDirectory(path) + PROJECT_FILE),
  );
}

/** Resolves `.` and `..`, and ignores the differences that file systems ignore. */
function getPathKey(path: string): string {
  const segments: string[] = [];
  for (const segment of path.normalize("NFC").toLowerCase().split(/[/\\]/)) {
    if (segment === "..") {
      segments.pop();
    } else if (segment !== "." && segment !== "") {
      segments.push(segment);
    }
  }
  return segments.join("/");
}

/** The returned function lists an unreadable document in `batch.skipped` and resolves with undefined. */
function createDocumentReader(
  source: ByteSource,
  entries: ZipEntry[],
  { batch, now }: Pick<RestoreDocument, "batch" | "now">,
): <Result>(
  entry: ZipEntry,
  restore: (document: RestoreDocument) => Result,
) => Promise<Result | undefined> {
  const entriesByKey = new Map(
    entries.map(entry => [getPathKey(entry.path), entry]),
  );
  let textByteCount = 0;

  return async (entry, restore) => {
    const { path, sizeBytes } = entry;
    textByteCount += sizeBytes;
    if (
      sizeBytes > MAX_DOCUMENT_BYTES ||
      textByteCount > MAX_ARCHIVE_TEXT_BYTES
    ) {
      throw new ImportError("expandsTooMuch");
    }
    const findFile: RestoreDocument["findFile"] = link => {
      const file = entriesByKey.get(getPathKey(getDirectory(path) + link));
      return (
        file && {
          sizeBytes: file.sizeBytes,
          checksum: file.checksum,
          stream: onChunk => streamZipEntry(source, file, onChunk),
        }
      );
    };
    const bytes = await readZipEntry(source, entry);
    try {
      return restore({ batch, path, text: decodeText(bytes), now, findFile });
    } catch (error) {
      if (!(error instanceof ImportError) || error.code === "newerFormat") {
        throw error;
      }
      batch.skipped.push({ reason: error.code, label: path, ...error.details });
      return undefined;
    }
  };
}

/** Reads every record of an export. Attachments stay in the archive until the import is applied. */
export async function readExportArchive(
  source: ByteSource,
  now: string,
  checkpoint: Checkpoint,
): Promise<ImportBatch> {
  const allEntries = await readZipDirectory(
    source,
    scaleCheckpoint(checkpoint, 0, 0.05),
  );
  const entries = allEntries.filter(entry => !HIDDEN_PATH.test(entry.path));
  const batch = new ImportBatch();
  const readDocument = createDocumentReader(source, entries, { batch, now });

  const projectIds = new Map<string, string | undefined>();
  for (const entry of findProjectEntries(entries)) {
    const projectId = await readDocument(entry, restoreProject);
    projectIds.set(getDirectory(entry.path), projectId);
    await checkpoint(0.05);
  }
  if (projectIds.size === 0) {
    throw new ImportError("notAnExport");
  }

  for (const [index, entry] of entries.entries()) {
    const { path } = entry;
    const kind = DOCUMENT_KINDS.find(({ pattern }) => pattern.test(path));
    const projectId = kind && projectIds.get(path.replace(kind.pattern, "$1"));
    // `items/project.md` of a project named Items, and an attached `triage.json`, only look like documents.
    const isLookalike =
      projectIds.has(getDirectory(path)) ||
      getDirectory(path).endsWith(`${ATTACHMENT_DIRECTORY}/`);
    if (kind && projectId) {
      await readDocument(entry, document => kind.restore(document, projectId));
    } else if (kind && !isLookalike) {
      batch.skipped.push({ reason: "outsideProject", label: path });
    }
    await checkpoint(0.05 + (0.95 * index) / entries.length);
  }
  return batch;
}
