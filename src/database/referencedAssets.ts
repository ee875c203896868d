import { getAssetIds, TYPES_WITH_ASSETS } from "../domain/assetReferences";
import type { RecordData, RecordType } from "../domain/records";
import type { SqlHandle } from "./database";
import { getRecordTable } from "./recordTables";

/** The assets that a live record or a conflict copy refers to. */
export async function readReferencedAssetIds(
  handle: SqlHandle,
): Promise<Set<string>> {
  const assetIds = new Set<string>();
  for (const type of TYPES_WITH_ASSETS) {
    for (const row of await handle.select().from(getRecordTable(type))) {
      getAssetIds(type, row as RecordData<RecordType>).forEach(assetId =>
        assetIds.add(assetId),
      );
    }
  }
  return assetIds;
}
