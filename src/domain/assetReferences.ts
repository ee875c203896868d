import type { RecordData, RecordType } from "./records";

type AssetIdReaders = {
  [Type in RecordType]?: (data: RecordData<Type>) => string[];
};

const ASSET_ID_READERS: AssetIdReaders = {
  project: ({ iconAssetId }) => (iconAssetId ? [iconAssetId] : []),
  attachment: ({ assetId }) => [assetId],
  betaFeedback: ({ screenshots, crashLog }) =>
    [...screenshots, ...(crashLog ? [crashLog] : [])].map(file => file.assetId),
  conflictCopy: ({ losingRecord: { type, data } }) =>
    getAssetIds(type, data as RecordData<typeof type>),
};

export const TYPES_WITH_ASSETS = Object.keys(ASSET_ID_READERS) as RecordType[];

export function getAssetIds<Type extends RecordType>(
  type: Type,
  data: RecordData<Type> | null,
): string[] {
  return (data && ASSET_ID_READERS[type]?.(data)) ?? [];
}
