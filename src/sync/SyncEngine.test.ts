import { FakeServer } from "../../test/fakeServer/FakeServer";
import { insertItem, insertProject } from "../../test/insertRecords";
import { createSyncedPair } from "../../test/sync/createSyncedPair";
import {
  syncDevices,
  TEST_EMAIL,
  TestDevice,
} from "../../test/sync/TestDevice";
import { NetworkError } from "../api/errors";
import { getRecordData } from "../database/readRecords";
import { unlinkAccount } from "../database/syncAccount";
import { writeRecords } from "../database/writeRecords";

const OTHER_EMAIL = "other@example.com";

describe("signing in", () => {
  it("sends nothing without an account", async () => {
    const server = new FakeServer();
    const device = await TestDevice.launch(server);
    await insertProject(device.database);

    await device.engine.sync();

    expect(server.requests).toEqual([]);
    expect(device.status.failure).toBeNull();
  });

  it("uploads what is there, and deletes nothing, when the server is empty", async () => {
    const server = new FakeServer();
    const device = await TestDevice.launch(server);
    await insertItem(device.database, await insertProject(device.database));
    const localRecords = await device.readAllEnvelopes();

    await device.signIn();
    await syncDevices(device);

    expect(await device.readAllEnvelopes()).toEqual(localRecords);
    expect(server.getAccount(TEST_EMAIL)?.records).toHaveLength(2);
  });

  it("stays signed in after a restart", async () => {
    const { deviceA } = await createSyncedPair();

    await deviceA.restart();

    expect(deviceA.status).toMatchObject({
      isSignedIn: true,
      account: { email: TEST_EMAIL },
      lastSyncAt: "2027-01-10T09:00:00.000Z",
    });
  });

  it("ignores a token that outlasted the database", async () => {
    const { deviceA } = await createSyncedPair();
    await deviceA.database.runTransaction(unlinkAccount);

    await deviceA.restart();

    expect(deviceA.status.isSignedIn).toBe(false);
  });
});

describe("after a 401", () => {
  async function expireSession() {
    const pair = await createSyncedPair();
    pair.server.expireSessions();
    await pair.deviceA.updateItem(pair.itemId, { title: "Unsent" });
    await pair.deviceA.engine.sync();
    return pair;
  }

  it("signs out and keeps the account and the queue", async () => {
    const { deviceA } = await expireSession();

    expect(deviceA.status).toMatchObject({
      isSignedIn: false,
      account: { email: TEST_EMAIL },
      failure: null,
    });
    expect(await deviceA.countQueued()).toEqual({ pending: 1, failed: 0 });
  });

  it("queues nothing more when the same account signs in again", async () => {
    const { deviceA } = await expireSession();

    await deviceA.signIn();

    expect(await deviceA.countQueued()).toEqual({ pending: 1, failed: 0 });
  });
});

describe("signing in to another account", () => {
  it("needs a decision when the device holds records", async () => {
    const { deviceA } = await createSyncedPair();

    const signIn = await deviceA.verifyEmail(OTHER_EMAIL);

    expect(await deviceA.engine.holdsOtherAccountData(signIn)).toBe(true);
  });

  it("needs a decision when the device holds only deletes", async () => {
    const { deviceA, projectId } = await createSyncedPair();
    await deviceA.deleteRecord("project", projectId);

    const signIn = await deviceA.verifyEmail(OTHER_EMAIL);

    expect(await deviceA.engine.holdsOtherAccountData(signIn)).toBe(true);
  });

  it("sends nothing to that account before the decision", async () => {
    const { server, deviceA, itemId } = await createSyncedPair();
    await deviceA.engine.signOut("keep");
    await deviceA.updateItem(itemId, { title: "Unsent" });

    await deviceA.verifyEmail(OTHER_EMAIL);
    await deviceA.engine.sync();

    expect(server.getAccount(OTHER_EMAIL)?.records).toEqual([]);
  });

  it("merges the records of both", async () => {
    const { server, deviceA } = await createSyncedPair();
    const otherDevice = await TestDevice.launchSignedIn(server, OTHER_EMAIL);
    await insertProject(otherDevice.database);
    await syncDevices(otherDevice);

    await deviceA.signIn(OTHER_EMAIL, "keep");
    await syncDevices(deviceA, otherDevice);

    expect(await deviceA.readAllEnvelopes()).toHaveLength(3);
    expect(await otherDevice.readAllEnvelopes()).toHaveLength(3);
  });

  it("erases the local records without deleting them from their account", async () => {
    const { server, deviceA, deviceB, itemId } = await createSyncedPair();

    await deviceA.signIn(OTHER_EMAIL, "erase");
    await syncDevices(deviceA, deviceB);

    expect(await deviceA.readAllEnvelopes()).toEqual([]);
    expect(server.getAccount(OTHER_EMAIL)?.records).toEqual([]);
    expect(await deviceB.readItem(itemId)).not.toBeNull();
  });
});

describe("signing out", () => {
  it("revokes the token", async () => {
    const { server, deviceA } = await createSyncedPair();

    await deviceA.engine.signOut("keep");

    expect(server.requests).toMatchObject([
      { method: "DELETE", url: `${server.url}/auth/session` },
    ]);
  });

  it("works offline", async () => {
    const { server, deviceA } = await createSyncedPair();
    server.isOffline = true;

    await deviceA.engine.signOut("keep");
    await deviceA.restart();

    expect(deviceA.status.isSignedIn).toBe(false);
  });

  it("reports the erased records in a commit", async () => {
    const { deviceA, projectId, itemId } = await createSyncedPair();
    const onCommit = jest.fn();
    deviceA.database.subscribe(onCommit);

    await deviceA.engine.signOut("erase");

    expect(onCommit).toHaveBeenCalledWith({
      changedIds: new Map([
        ["project", new Set([projectId])],
        ["item", new Set([itemId])],
      ]),
      hasLocalEdits: false,
    });
  });

  it("erases drafts and files, but not preferences", async () => {
    const { deviceA, itemId } = await createSyncedPair();
    const { assetId } = await deviceA.attachText(itemId, "log");
    const { storage } = deviceA.services;
    storage.set("draft:item", "Unsaved");
    storage.set("preferences", "dark");

    await deviceA.engine.signOut("erase");

    expect(storage.getAllKeys()).toEqual(["preferences"]);
    expect(await deviceA.hasAssetFile(assetId)).toBe(false);
  });

  it("keeps the device's earlier edit when an erased record is recreated from an old copy", async () => {
    const { deviceA, itemId } = await createSyncedPair();
    const data = getRecordData<"item">((await deviceA.readItem(itemId))!);
    await deviceA.updateItem(itemId, { body: "Steps to reproduce" });
    await syncDevices(deviceA);
    await deviceA.engine.signOut("erase");
    deviceA.clock.advance(60_000);

    await writeRecords(deviceA.database, writer =>
      writer.put("item", [{ id: itemId, data }]),
    );
    await deviceA.signIn();
    await syncDevices(deviceA);

    expect(await deviceA.listConflictCopies()).toMatchObject([
      { losingRecord: { data: { body: "Steps to reproduce" } } },
    ]);
  });

  it("stores no page that was in flight during an erase", async () => {
    const { deviceA, deviceB, projectId } = await createSyncedPair();
    await insertItem(deviceB.database, projectId);
    await syncDevices(deviceB);
    let signOut: Promise<void> | undefined;
    deviceA.interceptRequest = async (_request, send) => {
      const response = await send();
      signOut ??= deviceA.engine.signOut("erase");
      return response;
    };

    await deviceA.engine.sync();
    await signOut;

    expect(await deviceA.readAllEnvelopes()).toEqual([]);
  });
});

describe("deleting the account", () => {
  it("removes it from the server and keeps the local records", async () => {
    const { server, deviceA, itemId } = await createSyncedPair();

    await deviceA.engine.deleteAccount();

    expect(server.getAccount(TEST_EMAIL)).toBeUndefined();
    expect(deviceA.status).toMatchObject({ account: null, isSignedIn: false });
    expect(await deviceA.readItem(itemId)).not.toBeNull();
  });

  it("stays signed in when the server is unreachable", async () => {
    const { server, deviceA } = await createSyncedPair();
    server.isOffline = true;

    await expect(deviceA.engine.deleteAccount()).rejects.toThrow(NetworkError);

    expect(deviceA.status.isSignedIn).toBe(true);
  });
});
