import { CACHE_DIRECTORY, type FileSystem } from "../platform/files";
import { runConcurrently } from "./runConcurrently";
import type { StoreApi, StoreApp } from "./storeApi";
import { StoreError } from "./storeError";

export interface ListedApp extends StoreApp {
  /** A cached PNG, which the system may have removed since. */
  iconPath: string | null;
}

/** The account's apps by name. An icon is optional: the key's role may not cover builds. */
export async function listAppsWithIcons(
  api: StoreApi,
  files: FileSystem,
): Promise<ListedApp[]> {
  const apps: ListedApp[] = (await api.listApps()).map(app => ({
    ...app,
    iconPath: null,
  }));
  await runConcurrently(apps, async app => {
    const bytes = await api.getAppIcon(app.id).catch(error => {
      if (error instanceof StoreError) {
        return null;
      }
      throw error;
    });
    if (bytes) {
      app.iconPath = `${CACHE_DIRECTORY}/storeIcons/${encodeURIComponent(
        app.id,
      )}.png`;
      await files.writeBytes(app.iconPath, bytes);
    }
  });
  return apps.sort((left, right) => left.name.localeCompare(right.name));
}
