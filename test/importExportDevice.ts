import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { createPickedFile } from "../dev/standIns/pickedFile";
import { getAssetPath, storeAssetFile } from "../src/database/assetFiles";
import { openDatabase } from "../src/database/database";
import { getRecordTable } from "../src/database/recordTables";
import { writeRecords } from "../src/database/writeRecords";
import type { StoredRecord } from "../src/domain/records";
import type { UserRecordType } from "../src/domain/recordSchemas";
import { applyImport } from "../src/importExport/applyImport";
import { exportProjects } from "../src/importExport/exportProjects";
import {
  previewSession,
  startImportSession,
} from "../src/importExport/importSession";
import { openImportFile } from "../src/importExport/openImportFile";
import { createCheckpoint } from "../src/importExport/task";
import type { Services } from "../src/platform/services";
import { createTestServices } from "./createTestServices";
import { createTestClock } from "./testClock";

export type ImportExportDevice = Awaited<
  ReturnType<typeof createImportExportDevice>
>;

/** A device with shortcuts through the export and import flows, which take each default choice. */
export async function createImportExportDevice(
  overrides: Partial<Services> = {},
) {
  const clock = createTestClock();
  const services = createTestServices({ clock, ...overrides });
  const { files } = services;
  const database = await openDatabase(services);
  const dependencies = {
    database,
    files,
    syncRecords: () => Promise.resolve(),
    downloadAsset: (_assetId: string): Promise<unknown> =>
      Promise.reject(new Error("The device is offline")),
  };

  function pickFile(fileName: string, content: Uint8Array | string) {
    const bytes = typeof content === "string" ? strToU8(content) : content;
    return createPickedFile(files, fileName, bytes);
  }

  async function openFile(fileName: string, content: Uint8Array | string) {
    const file = await pickFile(fileName, content);
    return openImportFile(dependencies, file, createCheckpoint());
  }

  async function previewFile(fileName: string, content: Uint8Array | string) {
    const file = await pickFile(fileName, content);
    const checkpoint = createCheckpoint();
    const session = await startImportSession(dependencies, file, checkpoint);
    const { preview } = session.preview
      ? session
      : await previewSession(dependencies, session, checkpoint);
    return preview!;
  }

  async function readAll<Type extends UserRecordType>(type: Type) {
    const table = getRecordTable(type);
    const rows = await database.reader.select().from(table).orderBy(table.id);
    return rows as unknown as StoredRecord<Type>[];
  }

  return {
    ...dependencies,
    services,
    clock,
    openFile,
    previewFile,
    readAll,
    readAsset: (assetId: string) => files.readBytes(getAssetPath(assetId)),

    async importFile(
      fileName: string,
      content: Uint8Array | string,
      options?: Parameters<typeof applyImport>[2],
    ) {
      const { batch } = await previewFile(fileName, content);
      return applyImport(dependencies, batch, options);
    },

    async exportArchive(projectId?: string) {
      const { path } = await exportProjects(dependencies, { projectId });
      return files.readBytes(path);
    },

    async insertAttachment(
      itemId: string,
      fileName: string,
      bytes: Uint8Array,
    ) {
      const file = await createPickedFile(files, fileName, bytes);
      const asset = await storeAssetFile(files, file);
      await writeRecords(database, writer =>
        writer.create("attachment", {
          ...asset,
          itemId,
          createdAt: writer.now,
        }),
      );
      return asset.assetId;
    },
  };
}

/** Each file's text by its path. */
export function unzipTexts(archive: Uint8Array): Record<string, string> {
  return Object.fromEntries(
    Object.entries(unzipSync(archive)).map(([path, bytes]) => [
      path,
      strFromU8(bytes),
    ]),
  );
}

export function zipTexts(texts: Record<string, string>): Uint8Array {
  return zipSync(
    Object.fromEntries(
      Object.entries(texts).map(([path, text]) => [path, strToU8(text)]),
    ),
  );
}
