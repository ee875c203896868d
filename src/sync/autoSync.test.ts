import { createSyncedPair } from "../../test/sync/createSyncedPair";
import { syncDevices } from "../../test/sync/TestDevice";
import { EDIT_DELAY_MS, POLL_INTERVAL_MS, startAutoSync } from "./autoSync";

/** Only device A syncs by itself. */
async function startDeviceA({ hasSocket = true } = {}) {
  const pair = await createSyncedPair();
  const { server, deviceA } = pair;
  const listeners = {
    setOnline: (_value: boolean) => {},
    setForeground: (_value: boolean) => {},
  };
  startAutoSync({
    engine: deviceA.engine,
    database: deviceA.database,
    services: {
      createWebSocket: hasSocket
        ? server.createWebSocket
        : deviceA.services.createWebSocket,
      connectivity: {
        subscribe(listener) {
          listeners.setOnline = listener;
          return () => undefined;
        },
      },
    },
    subscribeToForeground(listener) {
      listeners.setForeground = listener;
      return () => undefined;
    },
    getRandom: () => 1,
  });
  await advanceTime(0);
  server.requests.length = 0;

  async function editOnDeviceB() {
    await pair.deviceB.updateItem(pair.itemId, { title: "From B" });
    await syncDevices(pair.deviceB);
  }
  return { ...pair, ...listeners, editOnDeviceB };
}

const advanceTime = (durationMs: number) =>
  jest.advanceTimersByTimeAsync(durationMs);

// Node reads a request's body through these.
beforeEach(() =>
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] }),
);
afterEach(() => jest.useRealTimers());

it("pushes a run of edits in one batch", async () => {
  const { server, deviceA, itemId } = await startDeviceA();

  await deviceA.updateItem(itemId, { title: "First edit" });
  await deviceA.updateItem(itemId, { title: "Second edit" });
  await advanceTime(EDIT_DELAY_MS);

  expect(
    server.requests.filter(request => request.method === "POST"),
  ).toHaveLength(1);
  expect(await deviceA.countQueued()).toEqual({ pending: 0, failed: 0 });
});

it("pulls on a live event", async () => {
  const { deviceA, itemId, editOnDeviceB } = await startDeviceA();

  await editOnDeviceB();
  await advanceTime(0);

  expect((await deviceA.readItem(itemId))?.title).toBe("From B");
});

it("pulls what it missed when the socket reconnects", async () => {
  const { server, deviceA, itemId, editOnDeviceB } = await startDeviceA();
  server.closeSockets();

  await editOnDeviceB();
  await advanceTime(2000);

  expect((await deviceA.readItem(itemId))?.title).toBe("From B");
});

it("polls every 30 seconds while the socket is down", async () => {
  const { server } = await startDeviceA({ hasSocket: false });

  await advanceTime(2 * POLL_INTERVAL_MS);

  expect(server.requests).toHaveLength(2);
});

it("skips that poll while the socket is up", async () => {
  const { server } = await startDeviceA();

  await advanceTime(2 * POLL_INTERVAL_MS);

  expect(server.requests).toEqual([]);
});

it("pulls when the app returns to the foreground", async () => {
  const { deviceA, itemId, editOnDeviceB, setForeground } = await startDeviceA({
    hasSocket: false,
  });
  await editOnDeviceB();

  setForeground(true);
  await advanceTime(0);

  expect((await deviceA.readItem(itemId))?.title).toBe("From B");
});

it("sends nothing while the device is offline", async () => {
  const { server, deviceA, itemId, setOnline } = await startDeviceA();
  setOnline(false);

  await deviceA.updateItem(itemId, { title: "Offline edit" });
  await advanceTime(10 * POLL_INTERVAL_MS);

  expect(server.requests).toEqual([]);
});

it("pushes as soon as the device is online again", async () => {
  const { deviceA, itemId, setOnline } = await startDeviceA();
  setOnline(false);
  await deviceA.updateItem(itemId, { title: "Offline edit" });

  setOnline(true);
  await advanceTime(0);

  expect((await deviceA.readItem(itemId))?.syncState).toBe("synced");
});

it("doubles the delay after each failure, up to a limit", async () => {
  const { server, deviceA } = await startDeviceA();
  server.refusal = { status: 503 };
  const startTime = Date.now();
  const attemptSeconds: number[] = [];
  deviceA.interceptRequest = (_request, send) => {
    attemptSeconds.push((Date.now() - startTime) / 1000);
    return send();
  };

  await deviceA.engine.sync();
  await advanceTime(170_000);

  expect(attemptSeconds).toEqual([0, 2, 6, 14, 30, 62, 112, 162]);
});

it("stops after a 401", async () => {
  const { server, deviceA } = await startDeviceA();
  server.expireSessions();

  await deviceA.engine.sync();
  await advanceTime(100 * POLL_INTERVAL_MS);

  expect(server.requests).toHaveLength(1);
});
