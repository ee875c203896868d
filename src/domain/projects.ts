import type { Project, RecordData } from "./records";

export type AppPlatform = Project["platforms"][number];

export const APP_PLATFORMS: AppPlatform[] = [
  "iphone",
  "ipad",
  "mac",
  "watch",
  "tv",
  "vision",
];

type ProjectData = RecordData<"project">;

export function buildProjectData(
  fields: Pick<ProjectData, "name" | "createdAt"> & Partial<ProjectData>,
): ProjectData {
  return {
    bundleId: null,
    storeAppId: null,
    sku: null,
    iconAssetId: null,
    washColor: null,
    platforms: [],
    ...fields,
  };
}
