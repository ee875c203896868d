import type { StoreApi, VersionLocalization } from "./storeApi";

const EDITABLE_STATES = [
  "PREPARE_FOR_SUBMISSION",
  "READY_FOR_REVIEW",
  "DEVELOPER_REJECTED",
  "REJECTED",
  "METADATA_REJECTED",
  "INVALID_BINARY",
];

export interface EditableLocalization extends VersionLocalization {
  version: string;
  platform: string;
}

/** Empty when no version is being prepared. A platform's first version has no What's New. */
export async function listEditableLocalizations(
  api: StoreApi,
  appId: string,
): Promise<EditableLocalization[]> {
  const versions = await api.listVersions(appId);
  const editableVersions = versions.filter(
    ({ id, platform, state }) =>
      EDITABLE_STATES.includes(state) &&
      versions.some(other => other.platform === platform && other.id !== id),
  );
  const localizationsByVersion = await Promise.all(
    editableVersions.map(async ({ id, version, platform }) => {
      const localizations = await api.listLocalizations(id);
      return localizations.map(localization => ({
        ...localization,
        version,
        platform,
      }));
    }),
  );
  return localizationsByVersion.flat();
}
