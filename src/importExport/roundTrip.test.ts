import fc from "fast-check";
import { v4 as createUuid } from "uuid";
import {
  createImportExportDevice,
  type ImportExportDevice,
} from "../../test/importExportDevice";
import {
  insertComment,
  insertItem,
  insertProject,
  insertRelease,
} from "../../test/insertRecords";
import { PROJECT_ARBITRARY } from "../../test/recordArbitraries";
import { ASSET_DIRECTORY, getAssetPath } from "../database/assetFiles";
import { writeRecords } from "../database/writeRecords";
import { USER_RECORD_TYPES } from "../domain/recordSchemas";

type GeneratedProject = typeof PROJECT_ARBITRARY extends fc.Arbitrary<
  infer Value
>
  ? Value
  : never;

async function insertGeneratedProject(
  device: ImportExportDevice,
  project: GeneratedProject,
) {
  const { database, files } = device;
  const iconAssetId = project.icon && createUuid();
  if (project.icon && iconAssetId) {
    await files.writeBytes(getAssetPath(iconAssetId), project.icon);
  }
  const projectId = await insertProject(database, {
    ...project.data,
    iconAssetId,
  });
  for (const release of project.releases) {
    await insertRelease(database, projectId, release);
  }
  for (const entry of project.triageEntries) {
    await writeRecords(database, writer =>
      writer.create("triageEntry", { ...entry, projectId }),
    );
  }
  for (const { data, comments, attachments } of project.items) {
    const itemId = await insertItem(database, projectId, data);
    for (const body of comments) {
      await insertComment(database, itemId, body);
    }
    for (const [fileName, bytes] of attachments) {
      await device.insertAttachment(itemId, fileName, bytes);
    }
  }
}

async function readUserData(device: ImportExportDevice) {
  const records = await Promise.all(USER_RECORD_TYPES.map(device.readAll));
  const assetNames = await device.files.listFiles(ASSET_DIRECTORY);
  return {
    records: records.flat().map(({ editTimes, ...record }) => record),
    assets: await Promise.all(
      assetNames.sort().map(async name => ({
        name,
        bytes: await device.files.readBytes(`${ASSET_DIRECTORY}/${name}`),
      })),
    ),
  };
}

it("restores equal records and files from an export", async () => {
  const projects = fc.array(PROJECT_ARBITRARY, { minLength: 1, maxLength: 3 });
  await fc.assert(
    fc.asyncProperty(projects, async generatedProjects => {
      const source = await createImportExportDevice();
      for (const project of generatedProjects) {
        await insertGeneratedProject(source, project);
      }
      const target = await createImportExportDevice();
      target.clock.advance(60_000);

      await target.importFile("backup.zip", await source.exportArchive());

      expect(await readUserData(target)).toEqual(await readUserData(source));
    }),
    { seed: 11, numRuns: 100 },
  );
});
