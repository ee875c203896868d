// What the app relies on, checked against both the fake and the real server.
import { strFromU8, strToU8 } from "fflate";
import { v4 as createUuid } from "uuid";
import WebSocket from "ws";
import { ApiClient, type ApiRecord } from "../../src/api/ApiClient";
import { buildItemData } from "../../src/domain/items";
import { subscribeToLiveUpdates } from "../../src/sync/liveUpdates";
import { createTestServices } from "../createTestServices";
import { startRealServer } from "../realServer";
import { FakeServer } from "./FakeServer";

const DEVICE_A = createUuid();
const DEVICE_B = createUuid();
const PROJECT_ID = createUuid();
const EARLIER = "2027-01-10T09:00:00.000Z";
const LATER = "2027-01-10T10:00:00.000Z";

async function startFake() {
  const server = new FakeServer();
  return Object.assign(server, { stop: async () => undefined });
}

async function startReal() {
  const { baseUrl, readSignInCode, stop } = await startRealServer();
  const createWebSocket = (url: string) =>
    new WebSocket(url) as unknown as globalThis.WebSocket;
  return { url: baseUrl, fetch, createWebSocket, readSignInCode, stop };
}

function buildItem({
  id = createUuid(),
  title = "Crash",
  updatedAt = EARLIER,
  deviceId = DEVICE_A,
} = {}) {
  const data = buildItemData({
    projectId: PROJECT_ID,
    kind: "bug",
    title,
    createdAt: EARLIER,
  });
  return {
    type: "item",
    id,
    updatedAt,
    deleted: false,
    editTimes: { [deviceId]: updatedAt },
    data,
  } satisfies ApiRecord;
}

function expectStatus(request: Promise<unknown>, status: number) {
  return expect(request).rejects.toMatchObject({ status });
}

describe.each([
  ["the fake", startFake],
  ["the real server", startReal],
])("%s", (_name, startServer) => {
  let server: Awaited<ReturnType<typeof startReal>>;
  beforeAll(async () => {
    server = await startServer();
  });
  afterAll(() => server.stop());

  function createClient(token?: string) {
    const { files, transfer } = createTestServices({ fetch: server.fetch });
    const api = new ApiClient({
      serverUrl: server.url,
      fetch: server.fetch,
      transfer,
      token,
    });
    const pullRecords = async () => (await api.fetchPage(null, 1000)).records;
    return { api, files, pullRecords };
  }

  async function requestCode() {
    const email = `${createUuid()}@example.com`;
    const { api } = createClient();
    await api.requestCode(email, "en");
    return { api, email, code: await server.readSignInCode(email) };
  }

  async function signIn() {
    const { api, email, code } = await requestCode();
    const { token } = await api.verifyCode(email, code);
    return { ...createClient(token), token };
  }

  async function uploadText(
    { api, files }: ReturnType<typeof createClient>,
    assetId: string,
    text: string,
  ) {
    await files.writeBytes("upload", strToU8(text));
    await api.uploadAsset(assetId, { path: "upload" });
  }

  async function downloadText(
    { api, files }: ReturnType<typeof createClient>,
    assetId: string,
  ) {
    await api.downloadAsset(assetId, { path: "download" });
    return strFromU8(await files.readBytes("download"));
  }

  it("ignores case and spaces in an address", async () => {
    const { api, email, code } = await requestCode();

    expect(await api.verifyCode(` ${email.toUpperCase()} `, code)).toEqual({
      token: expect.any(String),
      accountId: expect.any(String),
      epoch: 1,
    });
  });

  it("accepts a code only once", async () => {
    const { api, email, code } = await requestCode();
    await api.verifyCode(email, code);

    await expectStatus(api.verifyCode(email, code), 401);
  });

  it("refuses a request without a token", async () => {
    await expectStatus(createClient().pullRecords(), 401);
  });

  it.each(["revokeSession", "deleteAccount"] as const)(
    "refuses the token after %s",
    async method => {
      const { api, pullRecords } = await signIn();

      await api[method]();

      await expectStatus(pullRecords(), 401);
    },
  );

  it("accepts an identical repeat", async () => {
    const { api, pullRecords } = await signIn();
    const item = buildItem();
    await api.putRecords([item]);

    expect(await api.putRecords([item])).toEqual([]);
    expect(await pullRecords()).toEqual([item]);
  });

  it("answers an older copy with the stored one", async () => {
    const { api } = await signIn();
    const stored = buildItem({ updatedAt: LATER });
    await api.putRecord(stored);

    expect(await api.putRecord(buildItem({ id: stored.id }))).toEqual(stored);
  });

  it("keeps the stored copy on a tie", async () => {
    const { api } = await signIn();
    const stored = buildItem();
    await api.putRecord(stored);

    expect(
      await api.putRecords([buildItem({ id: stored.id, title: "Other" })]),
    ).toEqual([stored]);
  });

  it("saves a concurrent loser as one conflict copy, however often it is sent", async () => {
    const { api, pullRecords } = await signIn();
    const loser = buildItem({ title: "Loser" });
    await api.putRecord(loser);
    await api.putRecord(
      buildItem({ id: loser.id, updatedAt: LATER, deviceId: DEVICE_B }),
    );
    await api.putRecord(loser);

    expect(
      (await pullRecords()).filter(record => record.type === "conflictCopy"),
    ).toMatchObject([
      {
        updatedAt: EARLIER,
        editTimes: {},
        data: { recordId: loser.id, losingRecord: loser },
      },
    ]);
  });

  it("saves no conflict copy of a version that the winner has seen", async () => {
    const { api, pullRecords } = await signIn();
    const first = buildItem();
    const second = buildItem({
      id: first.id,
      title: "Edited",
      updatedAt: LATER,
    });
    await api.putRecord(first);
    await api.putRecord(second);

    expect(await pullRecords()).toEqual([second]);
  });

  it("keeps a tombstone against an older copy", async () => {
    const { api } = await signIn();
    const tombstone = {
      ...buildItem({ updatedAt: LATER }),
      deleted: true,
      data: null,
    };
    await api.putRecord(tombstone);

    expect(await api.putRecord(buildItem({ id: tombstone.id }))).toEqual(
      tombstone,
    );
  });

  it("takes a natural key with reserved characters in the path", async () => {
    const { api, pullRecords } = await signIn();
    const id = `${PROJECT_ID}:review:../a b/ü?#%2F`;
    const tombstone = {
      ...buildItem(),
      type: "triageEntry",
      id,
      deleted: true,
      data: null,
    } as const;

    await api.putRecord(tombstone);

    expect(await pullRecords()).toEqual([tombstone]);
  });

  it("refuses a whole batch for one invalid record", async () => {
    const { api, pullRecords } = await signIn();

    await expectStatus(
      api.putRecords([buildItem(), buildItem({ title: "x".repeat(501) })]),
      422,
    );

    expect(await pullRecords()).toEqual([]);
  });

  it("pages in the order of arrival, not of updatedAt", async () => {
    const { api } = await signIn();
    const [first, second] = [buildItem({ updatedAt: LATER }), buildItem()];
    await api.putRecord(first);
    await api.putRecord(second);

    const firstPage = await api.fetchPage(null, 1);
    const secondPage = await api.fetchPage(firstPage.nextCursor, 1);

    expect([firstPage, secondPage]).toMatchObject([
      { records: [first], hasMore: true },
      { records: [second], hasMore: false },
    ]);
  });

  it("keeps the first content of an asset", async () => {
    const client = await signIn();
    const assetId = createUuid();
    await uploadText(client, assetId, "First");
    await uploadText(client, assetId, "Second");

    expect(await downloadText(client, assetId)).toBe("First");
  });

  it("lets no account read or change another's records", async () => {
    const [owner, other] = [await signIn(), await signIn()];
    const item = buildItem();
    const otherItem = buildItem({
      id: item.id,
      title: "Other",
      updatedAt: LATER,
    });
    await owner.api.putRecord(item);
    await other.api.putRecord(otherItem);

    expect([await owner.pullRecords(), await other.pullRecords()]).toEqual([
      [item],
      [otherItem],
    ]);
  });

  it("lets no account read or change another's assets", async () => {
    const [owner, other] = [await signIn(), await signIn()];
    const assetId = createUuid();
    await uploadText(owner, assetId, "Private");

    await expectStatus(downloadText(other, assetId), 404);
    await uploadText(other, assetId, "Other");

    expect(await downloadText(owner, assetId)).toBe("Private");
  });

  it("sends a live event on connect and after a write", async () => {
    const { api, token } = await signIn();
    const onChange = jest.fn();
    const waitForEvent = () =>
      new Promise<void>(resolve => onChange.mockImplementationOnce(resolve));
    const connected = waitForEvent();
    const unsubscribe = subscribeToLiveUpdates({
      credentials: { serverUrl: server.url, token },
      createWebSocket: server.createWebSocket,
      getRandom: () => 0,
      onChange,
      onDisconnect: () => undefined,
    });
    await connected;

    await Promise.all([waitForEvent(), api.putRecord(buildItem())]);
    unsubscribe();

    expect(onChange).toHaveBeenCalledTimes(2);
  });
});
