import { v5 as deriveUuid } from "uuid";
import type { Database, SqlHandle } from "../database/database";
import { readProjects } from "../database/queries/projectSummaries";
import { readEnvelopes } from "../database/readRecords";
import { updateProject } from "../database/updateProject";
import { writeRecords } from "../database/writeRecords";
import { buildProjectData } from "../domain/projects";
import type { Project } from "../domain/records";
import { computeWashColor } from "../domain/washColor";
import type { FileSystem } from "../platform/files";
import { saveAsset } from "./saveAsset";
import type { ListedApp } from "./storeApps";

const PROJECT_ID_NAMESPACE = "c3a7f1d2-48be-4e69-8d05-91b6e2f47a30";

interface LinkContext {
  database: Database;
  files: FileSystem;
}

type IconFields = Pick<Project, "iconAssetId" | "washColor">;

/** Null when the app has no icon, or the cached file is gone or is not an image. */
async function importIcon(
  files: FileSystem,
  { iconPath }: ListedApp,
): Promise<IconFields | null> {
  if (!iconPath || !(await files.getSize(iconPath))) {
    return null;
  }
  const bytes = await files.readBytes(iconPath);
  let washColor: string | null;
  try {
    washColor = computeWashColor(bytes);
  } catch {
    return null;
  }
  const { assetId } = await saveAsset(files, bytes, {
    fileName: "icon.png",
    mimeType: "image/png",
  });
  return { iconAssetId: assetId, washColor };
}

function getLinkFields(
  app: ListedApp,
): Pick<Project, "storeAppId" | "sku" | "bundleId"> {
  return { storeAppId: app.id, sku: app.sku, bundleId: app.bundleId };
}

/** An icon that the user chose stays. */
async function linkProject(
  { database, files }: LinkContext,
  project: Project,
  app: ListedApp,
): Promise<void> {
  const icon = project.iconAssetId ? null : await importIcon(files, app);
  await writeRecords(database, writer =>
    updateProject(writer, project.id, { ...getLinkFields(app), ...icon }),
  );
}

/**
 * Equal on every device, so that adding an app on two before they sync makes one project.
 * It skips the ids of the app's earlier projects, which were deleted or relinked.
 */
async function deriveProjectId(
  handle: SqlHandle,
  appId: string,
): Promise<string> {
  let id = deriveUuid(appId, PROJECT_ID_NAMESPACE);
  while ((await readEnvelopes(handle, "project", [id])).has(id)) {
    id = deriveUuid(id, PROJECT_ID_NAMESPACE);
  }
  return id;
}

async function createProject(
  { database, files }: LinkContext,
  app: ListedApp,
): Promise<string> {
  const icon = await importIcon(files, app);
  return writeRecords(database, async writer => {
    const id = await deriveProjectId(writer.handle, app.id);
    const data = buildProjectData({
      name: app.name,
      createdAt: writer.now,
      ...getLinkFields(app),
      ...icon,
    });
    await writer.put("project", [{ id, data }]);
    return id;
  });
}

/** The project that is linked to `app`, or else an unlinked one with its bundle id or name. */
export function findProjectForApp(
  allProjects: Project[],
  app: ListedApp,
): Project | undefined {
  const unlinkedProjects = allProjects.filter(project => !project.storeAppId);
  return (
    allProjects.find(project => project.storeAppId === app.id) ??
    unlinkedProjects.find(({ bundleId, name }) =>
      bundleId ? bundleId === app.bundleId : name === app.name,
    )
  );
}

/** Links each app to its existing project, or creates one. Returns the projects' ids in the order of `apps`. */
export async function addProjectsForApps(
  context: LinkContext,
  apps: ListedApp[],
): Promise<string[]> {
  const projectIds: string[] = [];
  for (const app of apps) {
    const project = findProjectForApp(
      await readProjects(context.database.reader),
      app,
    );
    if (project) {
      await linkProject(context, project, app);
      projectIds.push(project.id);
    } else {
      projectIds.push(await createProject(context, app));
    }
  }
  return projectIds;
}
