import type { PickedFile } from "../platform/files";
import { createByteSource } from "./archive/byteSource";
import type { ImportBatch } from "./importBatch";
import { ImportError } from "./importError";
import { MAX_ARCHIVE_BYTES, MAX_TRACKER_FILE_BYTES, MEGABYTE } from "./limits";
import { decodeText } from "./parseText";
import type { ImportDependencies } from "./previewImport";
import { readExportArchive } from "./readExportArchive";
import type { Checkpoint } from "./task";
import { parseGitHubIssues } from "./trackers/gitHubIssues";
import { parseTable, type Table } from "./trackers/parseTable";
import { suggestMapping, type TableMapping } from "./trackers/tableMapping";
import type { TrackerFile } from "./trackers/trackerIssue";

export type ImportSource =
  | { format: "fixfinch"; batch: ImportBatch }
  | { format: "gitHub"; trackerFile: TrackerFile }
  | { format: "table"; table: Table; mapping: TableMapping };

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const WORKBOOK_NAME = /\.(xlsx?|numbers|ods)$/i;
const TEXT_FILE_NAME = /^[^.]*$|\.(csv|tsv|tab|txt|json)$/i;

/** An array of objects or an object. A spreadsheet's first cell can also start with a bracket. */
const JSON_START = /^\s*(\{\s*["}]|\[\s*([[\]{]|$))/;

function checkFileSize(sizeBytes: number, maxBytes: number): void {
  if (sizeBytes > maxBytes) {
    throw new ImportError("fileTooLarge", { limit: maxBytes / MEGABYTE });
  }
}

/** Reads a picked file, or throws `ImportError`. The file must stay until the import is applied. */
export async function openImportFile(
  { database, files }: ImportDependencies,
  file: PickedFile,
  checkpoint: Checkpoint,
): Promise<ImportSource> {
  const { path, fileName, sizeBytes } = file;
  if (sizeBytes === 0) {
    throw new ImportError("emptyFile");
  }
  if (WORKBOOK_NAME.test(fileName)) {
    throw new ImportError("workbook");
  }
  const source = createByteSource(files, file);
  const head = await source.readBytes(0, Math.min(4, sizeBytes));
  if (ZIP_SIGNATURE.every((byte, index) => head[index] === byte)) {
    checkFileSize(sizeBytes, MAX_ARCHIVE_BYTES);
    const now = new Date(database.clock.now()).toISOString();
    const batch = await readExportArchive(source, now, checkpoint);
    return { format: "fixfinch", batch };
  }

  if (!TEXT_FILE_NAME.test(fileName)) {
    throw new ImportError("unknownFormat");
  }
  checkFileSize(sizeBytes, MAX_TRACKER_FILE_BYTES);
  const text = decodeText(await files.readBytes(path));
  await checkpoint(0);
  if (/\.json$/i.test(fileName) || JSON_START.test(text)) {
    const trackerFile = await parseGitHubIssues(text, checkpoint);
    return { format: "gitHub", trackerFile };
  }
  const table = parseTable(text);
  return { format: "table", table, mapping: suggestMapping(table) };
}
