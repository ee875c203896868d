import { strToU8 } from "fflate";
import { createFetchTransfer } from "../../dev/standIns/fetchTransfer";
import { createPickedFile } from "../../dev/standIns/pickedFile";
import { getAssetPath, storeAssetFile } from "../../src/database/assetFiles";
import { openDatabase, type Database } from "../../src/database/database";
import { readEnvelopes, readRecord } from "../../src/database/readRecords";
import { getRecordTable, RECORD_TYPES } from "../../src/database/recordTables";
import { listConflictCopies } from "../../src/database/queries/recoveredEdits";
import { tombstones } from "../../src/database/schema/sync";
import { countQueuedRecords } from "../../src/database/syncQueue";
import { writeRecords } from "../../src/database/writeRecords";
import type {
  Envelope,
  RecordData,
  RecordType,
} from "../../src/domain/records";
import type { Services } from "../../src/platform/services";
import { SyncEngine, type LocalDataChoice } from "../../src/sync/SyncEngine";
import { createTestServices } from "../createTestServices";
import { openNodeSqlite } from "../nodeSqlite";
import { createTestClock } from "../testClock";

export const TEST_EMAIL = "kim@example.com";

export interface TestServer {
  url: string;
  fetch: typeof fetch;
  readSignInCode(email: string): Promise<string>;
}

/** A phone with the real engine on real SQLite, whose process and network a test can break. */
export class TestDevice {
  readonly clock = createTestClock();
  readonly connection = openNodeSqlite();
  /** What outlasts the process. */
  readonly services = createTestServices({ clock: this.clock });
  database!: Database;
  engine!: SyncEngine;
  /** Wraps each request. `send` delivers it to the server. */
  interceptRequest = (_request: Request, send: () => Promise<Response>) =>
    send();
  /** The number of steps that the process may still take: SQL statements, requests, and file or keychain calls. */
  private process = { remainingStepCount: Infinity };

  private constructor(public server: TestServer) {}

  static async launch(server: TestServer) {
    const device = new TestDevice(server);
    await device.restart();
    return device;
  }

  static async launchSignedIn(server: TestServer, email = TEST_EMAIL) {
    const device = await TestDevice.launch(server);
    await device.signIn(email);
    return device;
  }

  get status() {
    return this.engine.status.getState();
  }

  get isKilled() {
    return this.process.remainingStepCount < 0;
  }

  get isKillScheduled() {
    return this.process.remainingStepCount !== Infinity;
  }

  killAfterSteps(stepCount: number) {
    this.process.remainingStepCount = stepCount;
  }

  async restart() {
    this.killAfterSteps(-1);
    // SQLite rolls back the open transaction of a process that died. Without one, this fails.
    await this.connection.execute("rollback").catch(() => undefined);
    this.process = { remainingStepCount: Infinity };
    const services = this.createProcessServices();
    this.database = await openDatabase(services);
    this.engine = new SyncEngine(this.database, services);
    await this.engine.load();
  }

  async verifyEmail(email = TEST_EMAIL) {
    await this.engine.requestCode(this.server.url, email, "en");
    const code = await this.server.readSignInCode(email);
    return this.engine.verifyCode(this.server.url, email, code);
  }

  async signIn(email = TEST_EMAIL, localData: LocalDataChoice = "keep") {
    await this.engine.signIn(await this.verifyEmail(email), localData);
  }

  readItem(id: string) {
    return readRecord(this.database.reader, "item", id);
  }

  updateItem(id: string, changes: Partial<RecordData<"item">>) {
    return writeRecords(this.database, writer =>
      writer.update("item", [id], changes),
    );
  }

  deleteRecord(type: RecordType, id: string) {
    return writeRecords(this.database, writer => writer.delete(type, [id]));
  }

  async attachText(itemId: string, text: string) {
    const { files } = this.services;
    const file = await storeAssetFile(
      files,
      await createPickedFile(files, "log.txt", strToU8(text)),
    );
    const id = await writeRecords(this.database, writer =>
      writer.create("attachment", { ...file, itemId, createdAt: writer.now }),
    );
    return { id, assetId: file.assetId };
  }

  async hasAssetFile(assetId: string) {
    return (
      (await this.services.files.getSize(getAssetPath(assetId))) !== undefined
    );
  }

  countQueued() {
    return countQueuedRecords(this.database.reader);
  }

  listConflictCopies() {
    return listConflictCopies(this.database.reader, { limit: 10_000 });
  }

  /** Every record and tombstone. */
  async readAllEnvelopes(): Promise<Envelope[]> {
    const { reader } = this.database;
    const deletedRows = await reader
      .select({ type: tombstones.type, id: tombstones.id })
      .from(tombstones);
    const envelopes: Envelope[] = [];
    for (const type of RECORD_TYPES) {
      const table = getRecordTable(type);
      const liveRows = await reader.select({ id: table.id }).from(table);
      const ids = [
        ...liveRows,
        ...deletedRows.filter(row => row.type === type),
      ].map(row => String(row.id));
      if (ids.length > 0) {
        envelopes.push(...(await readEnvelopes(reader, type, ids)).values());
      }
    }
    return sortEnvelopes(envelopes);
  }

  private createProcessServices(): Services {
    const { process } = this;
    function guardMethods<Target extends object>(target: Target): Target {
      return new Proxy(target, {
        get:
          (_target, name) =>
          async (...parameters: unknown[]) => {
            if (--process.remainingStepCount < 0) {
              throw new Error("The process was killed");
            }
            return Reflect.apply(
              Reflect.get(target, name) as () => unknown,
              target,
              parameters,
            );
          },
      });
    }
    const network = guardMethods({
      send: (request: Request) =>
        this.interceptRequest(request, () => this.server.fetch(request)),
    });
    const fetchResource: typeof fetch = (input, init) =>
      network.send(input instanceof Request ? input : new Request(input, init));
    const files = guardMethods(this.services.files);
    return {
      ...this.services,
      openSqlConnections: async () => ({
        writer: guardMethods(this.connection),
      }),
      keychain: guardMethods(this.services.keychain),
      files,
      fetch: fetchResource,
      transfer: createFetchTransfer(files, fetchResource),
    };
  }
}

export function sortEnvelopes(envelopes: Envelope[]) {
  const getKey = ({ type, id }: Envelope) => `${type}/${id}`;
  return [...envelopes].sort((left, right) =>
    getKey(left) < getKey(right) ? -1 : 1,
  );
}

/** Syncs the devices in turn, and expects each sync to succeed. */
export async function syncDevices(...devices: TestDevice[]) {
  for (const device of devices) {
    await device.engine.sync();
    expect(device.status).toMatchObject({ isSignedIn: true, failure: null });
  }
}
