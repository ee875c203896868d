import {
  getSyncCondition,
  INITIAL_SYNC_STATUS,
  type SyncStatus,
} from "./syncStatus";

const SYNCED_STATUS: SyncStatus = {
  ...INITIAL_SYNC_STATUS,
  isLoaded: true,
  isSignedIn: true,
  account: {
    accountId: "1",
    email: "kim@example.com",
    serverUrl: "https://sync.example.com",
  },
  lastSyncAt: "2027-01-10T09:00:00.000Z",
};
const EMPTY_QUEUE = { pending: 0, failed: 0 };

it("is not up to date before the first sync has finished", () => {
  expect(
    getSyncCondition({ ...SYNCED_STATUS, lastSyncAt: null }, EMPTY_QUEUE),
  ).toBe("downloading");
});

it("is not up to date while a record is refused", () => {
  expect(getSyncCondition(SYNCED_STATUS, { pending: 0, failed: 1 })).toBe(
    "refused",
  );
});

it("blames the missing connection, not the server, while the device is offline", () => {
  const status: SyncStatus = {
    ...SYNCED_STATUS,
    isOnline: false,
    failure: { kind: "network", count: 3 },
  };

  expect(getSyncCondition(status, EMPTY_QUEUE)).toBe("offline");
});

it("reports a keychain that cannot be read, instead of a missing account", () => {
  const status: SyncStatus = {
    ...INITIAL_SYNC_STATUS,
    failure: { kind: "storage", count: 1 },
  };

  expect(getSyncCondition(status, EMPTY_QUEUE)).toBe("storage");
});
