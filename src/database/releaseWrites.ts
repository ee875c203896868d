import { eq } from "drizzle-orm";
import { FIELD_LIMITS } from "../api/generated/fieldLimits";
import { generateChangelog, type ChangelogText } from "../domain/changelog";
import { isUnresolved, type ItemSummary } from "../domain/items";
import type { Database } from "./database";
import { readReleaseItems } from "./queries/releases";
import { readRecord } from "./readRecords";
import { items } from "./schema/tracker";
import { RecordNotFoundError, writeRecords } from "./writeRecords";

/** What happens to staged items that are still open or in progress. */
export type UnresolvedHandling = "ship" | "resolve" | "keep";

function getIds(rows: Pick<ItemSummary, "id">[]): string[] {
  return rows.map(row => row.id);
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
    const assigned = await writer.handle
      .select({ id: items.id })
      .from(items)
      .where(eq(items.releaseId, releaseId));
    await writer.update("item", getIds(assigned), { releaseId: null });
    await writer.delete("release", [releaseId]);
  });
}
