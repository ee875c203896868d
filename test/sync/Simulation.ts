import { desc, sql } from "drizzle-orm";
import { strToU8 } from "fflate";
import { v4 as createUuid } from "uuid";
import { getAssetPath } from "../../src/database/assetFiles";
import { getRecordTable } from "../../src/database/recordTables";
import { restoreConflictCopy } from "../../src/database/queries/recoveredEdits";
import {
  writeRecords,
  type RecordWriter,
} from "../../src/database/writeRecords";
import { buildItemData } from "../../src/domain/items";
import { buildProjectData } from "../../src/domain/projects";
import type {
  Envelope,
  RecordType,
  StoredRecord,
} from "../../src/domain/records";
import { FakeServer, type FakeBackup } from "../fakeServer/FakeServer";
import { SeededRandom } from "./SeededRandom";
import { syncDevices, TEST_EMAIL, TestDevice } from "./TestDevice";

const HOUR_MS = 3_600_000;
const CLOCK_OFFSETS_MS = [0, -3 * HOUR_MS, 5 * HOUR_MS];

// Edits go to the newest few records, so that devices often edit the same one.
const CONTENDED_RECORD_COUNT = 4;

/** Each edit adds a unique marker such as `<17>` to a text. */
export function findMarkers(records: Envelope[]): Set<string> {
  return new Set(JSON.stringify(records).match(/<\d+>/g));
}

type Step = (device: TestDevice) => Promise<unknown> | void;

/** Random users, networks and failures around three real engines. */
export class Simulation {
  readonly server = new FakeServer();
  readonly devices: TestDevice[] = [];
  /** The text that users saved and have not deleted. */
  readonly expectedMarkers = new Set<string>();
  private readonly random: SeededRandom;
  private backup: FakeBackup = new Map();
  private markerCount = 0;
  private hasFaults = false;

  private readonly edits: [weight: number, step: Step][] = [
    [1, device => this.createProject(device)],
    [4, device => this.createItem(device)],
    [14, device => this.editItem(device)],
    [2, device => this.createComment(device)],
    [2, device => this.createAttachment(device)],
    [2, device => this.writeTriageEntry(device)],
    [0.8, device => this.deleteRecord(device, "item")],
    [0.05, device => this.deleteRecord(device, "project")],
    [0.3, device => this.deleteRecord(device, "conflictCopy")],
    [0.3, device => this.restoreEdit(device)],
  ];

  private readonly steps: [weight: number, step: Step][] = [
    [50, device => this.random.pickWeighted(this.edits)(device)],
    [34, device => device.engine.sync()],
    [4, () => Promise.all(this.devices.map(device => device.engine.sync()))],
    [5, device => this.killDuringSync(device)],
    [1, device => device.restart()],
    [3, device => this.signInAgain(device)],
    [0.3, () => this.server.expireSessions()],
    [0.3, device => device.engine.resyncEverything()],
    [0.2, device => this.reinstall(device)],
    [1, () => this.createBackup()],
    [0.3, () => this.restoreBackup()],
  ];

  constructor(seed: number) {
    this.random = new SeededRandom(seed);
  }

  get serverRecords() {
    return this.server.getAccount(TEST_EMAIL)!.records;
  }

  async run(stepCount: number) {
    for (const offsetMs of CLOCK_OFFSETS_MS) {
      const device = await TestDevice.launchSignedIn(this.server);
      device.clock.advance(offsetMs);
      device.interceptRequest = (_request, send) =>
        this.sendUnreliably(device, send);
      this.devices.push(device);
    }
    this.createBackup();
    this.hasFaults = true;
    for (let index = 0; index < stepCount; index++) {
      // Often no time passes, which gives equal timestamps.
      const elapsedMs = this.random.pick([0, 0, 1, 1000, 60_000, HOUR_MS]);
      this.devices.forEach(device => device.clock.advance(elapsedMs));
      await this.random.pickWeighted(this.steps)(
        this.random.pick(this.devices),
      );
    }
    this.hasFaults = false;
    for (const device of this.devices) {
      await device.signIn();
    }
    await syncDevices(...this.devices, ...this.devices);
  }

  private async sendUnreliably(
    device: TestDevice,
    send: () => Promise<Response>,
  ) {
    const fault = this.hasFaults ? this.random.next() : 1;
    if (fault < 0.06) {
      throw new TypeError("The request was lost");
    }
    if (fault < 0.08) {
      return new Response(null, { status: 503 });
    }
    const response = await send();
    if (fault < 0.14) {
      throw new TypeError("The response was lost");
    }
    if (fault < 0.24 && !device.isKillScheduled) {
      await this.editItem(device);
    }
    return response;
  }

  private async runWithoutFaults(operation: () => Promise<void>) {
    this.hasFaults = false;
    await operation();
    this.hasFaults = true;
  }

  private async killDuringSync(device: TestDevice) {
    device.killAfterSteps(this.random.nextInteger(50));
    await device.engine.sync();
    await device.restart();
  }

  private signInAgain(device: TestDevice) {
    return this.runWithoutFaults(() => device.signIn());
  }

  private reinstall(device: TestDevice) {
    return this.runWithoutFaults(async () => {
      await device.signIn();
      await syncDevices(device);
      await device.engine.signOut("erase");
      await device.signIn();
      await syncDevices(device);
      for (const assetId of this.server.getAccount(TEST_EMAIL)!.assets.keys()) {
        await device.engine.downloadAsset(assetId);
      }
    });
  }

  private createBackup() {
    this.backup = this.server.createBackup();
  }

  /** A documented limit: a restore loses the conflict copies that no device has pulled. */
  private async restoreBackup() {
    const pulledIds = new Set<string>();
    for (const device of this.devices) {
      (await device.listConflictCopies()).forEach(copy =>
        pulledIds.add(copy.id),
      );
    }
    const lostCopies = this.serverRecords.filter(
      ({ type, id }) => type === "conflictCopy" && !pulledIds.has(id),
    );
    findMarkers(lostCopies).forEach(marker =>
      this.expectedMarkers.delete(marker),
    );
    this.server.restoreBackup(this.backup);
  }

  private createMarker() {
    const marker = `<${++this.markerCount}>`;
    this.expectedMarkers.add(marker);
    return marker;
  }

  private createId() {
    return createUuid({
      random: Uint8Array.from({ length: 16 }, () =>
        this.random.nextInteger(256),
      ),
    });
  }

  /** Does nothing when the device has no record of `type`. */
  private editRecord<Type extends RecordType>(
    device: TestDevice,
    type: Type,
    edit: (
      writer: RecordWriter,
      record: StoredRecord<Type>,
    ) => Promise<unknown>,
  ) {
    return writeRecords(device.database, async writer => {
      const table = getRecordTable(type);
      const rows = await writer.handle
        .select()
        .from(table)
        .orderBy(desc(sql`rowid`))
        .limit(CONTENDED_RECORD_COUNT);
      if (rows.length > 0) {
        await edit(writer, this.random.pick(rows) as StoredRecord<Type>);
      }
    });
  }

  private createProject(device: TestDevice) {
    return writeRecords(device.database, writer =>
      writer.put("project", [
        {
          id: this.createId(),
          data: buildProjectData({
            name: this.createMarker(),
            createdAt: writer.now,
          }),
        },
      ]),
    );
  }

  private createItem(device: TestDevice) {
    return this.editRecord(device, "project", (writer, { id: projectId }) => {
      const data = buildItemData({
        projectId,
        kind: "bug",
        title: this.createMarker(),
        createdAt: writer.now,
      });
      return writer.put("item", [{ id: this.createId(), data }]);
    });
  }

  private editItem(device: TestDevice) {
    return this.editRecord(device, "item", (writer, { id, body }) =>
      writer.update("item", [id], { body: body + this.createMarker() }),
    );
  }

  private createComment(device: TestDevice) {
    return this.editRecord(device, "item", (writer, { id: itemId }) =>
      writer.put("comment", [
        {
          id: this.createId(),
          data: { itemId, body: this.createMarker(), createdAt: writer.now },
        },
      ]),
    );
  }

  /** The file's content is its name. */
  private createAttachment(device: TestDevice) {
    return this.editRecord(device, "item", async (writer, { id: itemId }) => {
      const assetId = this.createId();
      const fileName = this.createMarker();
      await device.services.files.writeBytes(
        getAssetPath(assetId),
        strToU8(fileName),
      );
      const file = {
        assetId,
        fileName,
        mimeType: "text/plain",
        sizeBytes: fileName.length,
      };
      await writer.put("attachment", [
        {
          id: this.createId(),
          data: { ...file, itemId, createdAt: writer.now },
        },
      ]);
    });
  }

  /** A natural key, which several devices create. */
  private writeTriageEntry(device: TestDevice) {
    return this.editRecord(device, "project", (writer, { id: projectId }) =>
      writer.put("triageEntry", [
        {
          id: `${projectId}:review:r/1`,
          data: {
            projectId,
            source: "review",
            sourceRef: "r/1",
            itemId: null,
            dismissedAt: writer.now,
          },
        },
      ]),
    );
  }

  private deleteRecord(device: TestDevice, type: RecordType) {
    return this.removeText(device, () =>
      this.editRecord(device, type, (writer, { id }) =>
        writer.delete(type, [id]),
      ),
    );
  }

  private async restoreEdit(device: TestDevice) {
    const [copy] = await device.listConflictCopies();
    if (copy) {
      await this.removeText(device, () =>
        restoreConflictCopy(device.database, copy.id, ["body"]),
      );
    }
  }

  /** Only text that the user removed from a record on this device may be missing in the end. */
  private async removeText(device: TestDevice, operation: () => Promise<void>) {
    const recordsBefore = await device.readAllEnvelopes();
    await operation();
    const recordsAfter = new Map(
      (await device.readAllEnvelopes()).map(record => [record.id, record]),
    );
    for (const before of recordsBefore) {
      const keptMarkers = findMarkers([recordsAfter.get(before.id)!]);
      [...findMarkers([before])]
        .filter(marker => !keptMarkers.has(marker))
        .forEach(marker => this.expectedMarkers.delete(marker));
    }
  }
}
