import { createHash } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import type { ConflictCopy, Envelope } from "../../src/domain/records";

const CONFLICT_TYPES = ["project", "item", "release", "comment", "attachment"];

function hasUnseenEdit(loser: Envelope, winner: Envelope) {
  return Object.entries(loser.editTimes).some(
    ([deviceId, time]) => time > (winner.editTimes[deviceId] ?? ""),
  );
}

function buildConflictCopy(loser: Envelope): Envelope {
  const { type, id, updatedAt, data } = loser;
  const sortedFields = Object.entries(data ?? {}).sort();
  return {
    type: "conflictCopy",
    id: createHash("sha256")
      .update(JSON.stringify([type, id, updatedAt, sortedFields]))
      .digest("hex"),
    updatedAt,
    deleted: false,
    editTimes: {},
    data: { recordId: id, losingRecord: loser as ConflictCopy["losingRecord"] },
  };
}

/** One account's records and assets, under the server's rules. */
export class FakeAccount {
  constructor(
    readonly id: string,
    readonly assets = new Map<string, Uint8Array>(),
    /** In the order of their last change. */
    private readonly changes = new Map<
      string,
      { record: Envelope; sequence: number }
    >(),
    private lastSequence = 0,
  ) {}

  get records(): Envelope[] {
    return [...this.changes.values()].map(change => change.record);
  }

  clone(): FakeAccount {
    return new FakeAccount(
      this.id,
      new Map(this.assets),
      new Map(this.changes),
      this.lastSequence,
    );
  }

  /** Returns the stored copy when it wins. */
  writeRecord(record: Envelope): Envelope | undefined {
    const stored = this.changes.get(`${record.type}/${record.id}`)?.record;
    if (isDeepStrictEqual(stored, record)) {
      return undefined;
    }
    if (stored && stored.updatedAt >= record.updatedAt) {
      this.keepLosingEdit(record, stored);
      return stored;
    }
    this.storeRecord(record);
    if (stored) {
      this.keepLosingEdit(stored, record);
    }
    return undefined;
  }

  readPage(cursor: string | null, limit: number) {
    const changes = [...this.changes.values()].filter(
      change => change.sequence > Number(cursor),
    );
    const page = changes.slice(0, limit);
    return {
      records: page.map(change => change.record),
      nextCursor: String(page.at(-1)?.sequence ?? Number(cursor)),
      hasMore: changes.length > limit,
    };
  }

  private storeRecord(record: Envelope) {
    const key = `${record.type}/${record.id}`;
    this.changes.delete(key);
    this.changes.set(key, { record, sequence: ++this.lastSequence });
  }

  private keepLosingEdit(loser: Envelope, winner: Envelope) {
    if (
      CONFLICT_TYPES.includes(loser.type) &&
      !loser.deleted &&
      hasUnseenEdit(loser, winner) &&
      !isDeepStrictEqual(loser.data, winner.data)
    ) {
      const copy = buildConflictCopy(loser);
      if (!this.changes.has(`conflictCopy/${copy.id}`)) {
        this.storeRecord(copy);
      }
    }
  }
}
