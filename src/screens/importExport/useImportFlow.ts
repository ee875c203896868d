import { useState } from "react";
import { applyImport, type ImportResult } from "../../importExport/applyImport";
import type { ImportBatch } from "../../importExport/importBatch";
import {
  previewSession,
  startImportSession,
  type ImportSession,
} from "../../importExport/importSession";
import { createCheckpoint, waitUnlessAborted } from "../../importExport/task";
import { useDatabase, useServices } from "../../state/contexts";
import { useSyncEngine } from "../../state/SyncProvider";
import { useTask, type Task } from "./useTask";

export interface ImportFlow {
  /** Undefined until a file has been read. */
  session: ImportSession | undefined;
  result: ImportResult | undefined;
  /** Picks, reads and previews a file. */
  readTask: Task;
  applyTask: Task;
  pickFile(): void;
  /** Shows the session as it is, or with undefined the first step. */
  showSession(session: ImportSession | undefined): void;
  showPreview(session: ImportSession): void;
  confirmImport(batch: ImportBatch, overwritesNewer: boolean): void;
}

export function useImportFlow(): ImportFlow {
  const { files, pickers } = useServices();
  const dependencies = { database: useDatabase(), files };
  const engine = useSyncEngine();
  const [session, setSession] = useState<ImportSession>();
  const [result, setResult] = useState<ImportResult>();
  const readTask = useTask();
  const applyTask = useTask();

  function showSession(newSession: ImportSession | undefined): void {
    readTask.clearError();
    applyTask.clearError();
    setSession(newSession);
  }

  return {
    session,
    result,
    readTask,
    applyTask,
    showSession,

    pickFile: () =>
      readTask.run(async options => {
        const [file] = await pickers.pickFiles({ allowsMultiple: false });
        if (file) {
          const checkpoint = createCheckpoint(options);
          const syncRecords = (): Promise<void> =>
            waitUnlessAborted(engine.sync(), options.signal);
          showSession(
            await startImportSession(
              { ...dependencies, syncRecords },
              file,
              checkpoint,
            ),
          );
        }
      }),

    showPreview: choices =>
      readTask.run(async options => {
        const checkpoint = createCheckpoint(options);
        showSession(await previewSession(dependencies, choices, checkpoint));
      }),

    confirmImport: (batch, overwritesNewer) =>
      applyTask.run(async options =>
        setResult(
          await applyImport(dependencies, batch, {
            ...options,
            overwritesNewer,
          }),
        ),
      ),
  };
}
