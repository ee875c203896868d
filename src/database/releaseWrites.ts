import { and, eq, or, type SQL } from "drizzle-orm";
import { FIELD_LIMITS } from "../api/generated/fieldLimits";
import { generateChangelog, type ChangelogText } from "../domain/changelog";
import { isUnresolved, type ItemSummary } from "../domain/items";
import type { RecordData } from "../domain/records";
import { buildReleaseData } from "../domain/releases";
import { assertRecordExists } from "./assertRecordExists";
import { IS_STAGED_ITEM, IS_UNRESOLVED_ITEM } from "./conditions";
import type { Database } from "./database";
import { readReleaseItems } from "./queries/releases";
import { readRecord } from "./readRecords";
import { items } from "./schema/tracker";
import {
  RecordNotFoundError,
  writeRecords,
  type RecordWriter,
} from "./writeRecords";

/** What happens to staged items that are still open or in progress. */
export type UnresolvedHandling = "ship" | "resolve" | "keep";

function getIds(rows: Pick<ItemSummary, "id">[]): string[] {
  return rows.map(row => row.id);
}

async function unassignItems(
  writer: RecordWriter,
  releaseId: string,
  condition?: SQL,
): Promise<void> {
  const assigned = await writer.handle
    .select({ id: items.id })
    .from(items)
    .where(and(eq(items.releaseId, releaseId), condition));
  await writer.update("item", getIds(assigned), { releaseId: null });
}

export type ReleaseFields = Pick<
  RecordData<"release">,
  "version" | "targetDate" | "state" | "notes"
>;

/** Returns the new release's id. */
export function createRelease(
  database: Database,
  projectId: string,
  fields: ReleaseFields,
): Promise<string> {
  return writeRecords(database, async writer => {
    await assertRecordExists(writer, "project", projectId);
    return writer.create(
      "release",
      buildReleaseData({
        ...fields,
        projectId,
        releasedAt: fields.state === "released" ? writer.now : null,
        createdAt: writer.now,
      }),
    );
  });
}

/** Unlike `markReleased`, a change of state to released ships nothing: staged and unresolved items leave the release. */
export function updateRelease(
  database: Database,
  releaseId: string,
  changes: Partial<ReleaseFields>,
): Promise<void> {
  return writeRecords(database, async writer => {
    const isReleased = changes.state === "released";
    await writer.update("release", [releaseId], {
      ...changes,
      ...(changes.state && { releasedAt: isReleased ? writer.now : null }),
    });
    if (isReleased) {
      await unassignItems(
        writer,
        releaseId,
        or(IS_UNRESOLVED_ITEM, IS_STAGED_ITEM),
      );
    }
  });
}

/** Ships the staged items with the release and stores its changelog, in one transaction. */
export function markReleased(
  database: Database,
  releaseId: string,
  handling: UnresolvedHandling,
  changelogText: ChangelogText,
): Promise<void> {
  return writeRecords(database, async writer => {
    const release = await readRecord(writer.handle, "release", releaseId);
    if (!release) {
      throw new RecordNotFoundError("release", releaseId);
    }
    if (release.state === "released") {
      return;
    }
    const { staged, assigned } = await readReleaseItems(writer.handle, release);
    const unresolved = staged.filter(isUnresolved);
    const shipped =
      handling === "keep" ? staged.filter(item => !isUnresolved(item)) : staged;
    const postponed = [
      ...assigned.filter(isUnresolved),
      ...(handling === "keep" ? unresolved : []),
    ];

    await writer.update("item", getIds(shipped), { releaseId, staged: false });
    if (handling === "resolve") {
      await writer.update("item", getIds(unresolved), { status: "resolved" });
    }
    // An item that did not ship must not read as fixed in this version.
    await writer.update(
      "item",
      getIds(postponed.filter(item => item.releaseId === releaseId)),
      { releaseId: null },
    );

    const changelog = generateChangelog(
      release.version,
      shipped,
      changelogText,
    );
    await writer.update("release", [releaseId], {
      state: "released",
      releasedAt: writer.now,
      // The server would refuse a longer one; the screen then generates it from the shipped items.
      changelog:
        changelog.length <= FIELD_LIMITS.ReleaseData.changelog
          ? changelog
          : null,
    });
  });
}

/** Deletes the release and keeps its items. */
export function deleteRelease(
  database: Database,
  releaseId: string,
): Promise<void> {
  return writeRecords(database, async writer => {
    await unassignItems(writer, releaseId);
    await writer.delete("release", [releaseId]);
  });
}
