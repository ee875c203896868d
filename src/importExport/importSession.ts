// One picked file on its way to a preview, with the choices made so far.
import { v4 as createUuid } from "uuid";
import type { ItemKind } from "../domain/items";
import type { PickedFile } from "../platform/files";
import { openImportFile, type ImportSource } from "./openImportFile";
import {
  previewImport,
  type ImportDependencies,
  type ImportPreview,
} from "./previewImport";
import { scaleCheckpoint, type Checkpoint } from "./task";
import { buildTrackerBatch } from "./trackers/buildTrackerBatch";
import { convertTable } from "./trackers/convertTable";
import { findTargetProjectId } from "./trackers/findTargetProject";
import { needsMappingReview } from "./trackers/tableMapping";

export interface ImportSession {
  fileName: string;
  source: ImportSource;
  defaultKind: ItemKind;
  /** The id that the project gets if the import creates one. */
  newProjectId: string;
  /** The user's choice. Without one, the preview proposes a project. */
  projectId?: string;
  /** Missing while the table's mapping is being edited. */
  preview?: ImportPreview;
  /** Set with the preview of a tracker's file. */
  target?: {
    projectId: string;
    newProjectName: string;
    usesDefaultKind: boolean;
  };
}

export interface SessionDependencies extends ImportDependencies {
  /** Also resolves when the device is signed out or offline. */
  syncRecords(): Promise<void>;
}

export type ImportFormat =
  | "fixfinch"
  | "gitHub"
  | "linear"
  | "jira"
  | "spreadsheet";

export function getImportFormat(source: ImportSource): ImportFormat {
  return source.format === "table" ? source.table.dialect : source.format;
}

/** Returns `session` with the preview of its current choices. */
export async function previewSession(
  dependencies: ImportDependencies,
  session: ImportSession,
  checkpoint: Checkpoint,
): Promise<ImportSession> {
  const { database } = dependencies;
  const { source, fileName, defaultKind, newProjectId } = session;
  if (source.format === "fixfinch") {
    const preview = await previewImport(dependencies, source.batch, checkpoint);
    return { ...session, preview };
  }

  const file =
    source.format === "gitHub"
      ? source.trackerFile
      : await convertTable(
          source.table,
          source.mapping,
          scaleCheckpoint(checkpoint, 0, 0.3),
        );
  const newProjectName =
    file.projectName ?? fileName.replace(/(.)\.\w+$/, "$1");
  const projectId =
    session.projectId ??
    (await findTargetProjectId(database.reader, file.issues, newProjectName)) ??
    newProjectId;
  const batch = await buildTrackerBatch(
    database,
    file,
    {
      projectId,
      defaultKind,
      newProjectName: projectId === newProjectId ? newProjectName : undefined,
    },
    scaleCheckpoint(checkpoint, 0.3, 0.9),
  );
  const usesDefaultKind = file.issues.some(issue => !issue.kind);
  return {
    ...session,
    target: { projectId, newProjectName, usesDefaultKind },
    preview: await previewImport(
      dependencies,
      batch,
      scaleCheckpoint(checkpoint, 0.9, 1),
    ),
  };
}

/** Reads `file` and previews it, unless the user first has to look at a table's mapping. */
export async function startImportSession(
  dependencies: SessionDependencies,
  file: PickedFile,
  checkpoint: Checkpoint,
): Promise<ImportSession> {
  await checkpoint(0);
  const source = await openImportFile(
    dependencies,
    file,
    scaleCheckpoint(checkpoint, 0, 0.7),
  );
  // A deletion that this device has not pulled yet would undo the restore at the next sync.
  await dependencies.syncRecords();
  // Linear and Jira label their bugs, so what has no label there is planned work.
  const isPlanningTool = ["linear", "jira"].includes(getImportFormat(source));
  const session: ImportSession = {
    fileName: file.fileName,
    source,
    defaultKind: isPlanningTool ? "feature" : "bug",
    newProjectId: createUuid(),
  };
  if (
    source.format === "table" &&
    needsMappingReview(source.table, source.mapping)
  ) {
    return session;
  }
  return previewSession(
    dependencies,
    session,
    scaleCheckpoint(checkpoint, 0.7, 1),
  );
}
