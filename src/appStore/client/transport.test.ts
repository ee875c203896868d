import {
  createFakeStore,
  SAMPLE_APP_IDS,
  TEST_CREDENTIALS,
} from "../../../dev/fakeStore";
import { DOWNLOAD_ORIGIN } from "../../../dev/fakeStore/routes/http";
import { base64 } from "../../../dev/standIns/base64";
import { createTestClock } from "../../../test/testClock";
import { createStoreApi } from "./createStoreApi";
import { MAX_REQUESTS_PER_MINUTE } from "./requestLimiter";
import { REQUEST_TIMEOUT_MS, STORE_ORIGIN } from "./transport";

function createClient({ clockOffsetMs = 0 } = {}) {
  const clock = createTestClock();
  const store = createFakeStore({ clock });
  const deviceClock = { now: () => clock.now() + clockOffsetMs };
  const api = createStoreApi(
    { fetch: store.fetch, clock: deviceClock, base64 },
    TEST_CREDENTIALS,
  );
  return { clock, store, api };
}

/** A client whose every request gets the same answer. */
function createStubbedClient(body: string, status = 200, headers = {}) {
  const fetchResource = jest.fn(
    async () => new Response(body, { status, headers }),
  );
  const api = createStoreApi(
    { fetch: fetchResource, clock: createTestClock(), base64 },
    TEST_CREDENTIALS,
  );
  return { api, fetchResource };
}

afterEach(() => {
  jest.useRealTimers();
});

test("follows paging links to the last page", async () => {
  const { api, store } = createClient();
  store.maxPageSize = 1;

  expect(await api.listApps()).toHaveLength(3);
});

test.each([
  "https://other.example/v1/apps",
  `${STORE_ORIGIN}.other.example/v1/apps`,
  `${STORE_ORIGIN}@other.example/`,
])("does not follow the paging link %s", async next => {
  const { api, fetchResource } = createStubbedClient(
    JSON.stringify({ data: [], links: { next } }),
  );

  await expect(api.listApps()).rejects.toMatchObject({
    kind: "invalidResponse",
  });
  expect(fetchResource).toHaveBeenCalledTimes(1);
});

test("stops at a paging link that repeats", async () => {
  const { api } = createStubbedClient(
    JSON.stringify({ data: [], links: { next: `${STORE_ORIGIN}/v1/apps` } }),
  );

  await expect(api.listApps()).rejects.toMatchObject({
    kind: "invalidResponse",
  });
});

test("sends no token with a download", async () => {
  const { api, store } = createClient();

  await api.getAppIcon(SAMPLE_APP_IDS.tideLog);

  expect(
    store.requests.map(request => "Authorization" in request.headers),
  ).toEqual([true, false]);
});

test("tolerates missing, null and unknown attributes", async () => {
  const app = {
    type: "apps",
    id: "1",
    attributes: { name: "Tide Log", sku: null, rank: 3 },
  };
  const { api } = createStubbedClient(JSON.stringify({ data: [app] }));

  expect(await api.listApps()).toEqual([
    { id: "1", name: "Tide Log", bundleId: null, sku: null },
  ]);
});

test.each([
  [200, "invalidResponse"],
  [502, "serverError"],
])("reports an HTML body with status %d as %s", async (status, kind) => {
  const { api } = createStubbedClient("<html></html>", status);

  await expect(api.listApps()).rejects.toMatchObject({ kind });
});

test.each([-4, 4])(
  "is authorized with a clock that is %d minutes off",
  async minuteCount => {
    const { api } = createClient({ clockOffsetMs: minuteCount * 60_000 });

    expect(await api.listApps()).toHaveLength(3);
  },
);

test("renews its token before it expires", async () => {
  const { api, store, clock } = createClient();
  await api.listApps();
  clock.advance(11 * 60_000);

  await api.listApps();

  expect(store.requests).toHaveLength(2);
});

test("retries once after a sporadic 401", async () => {
  const { api, store } = createClient();
  store.failWith("unauthorized", { count: 1 });

  expect(await api.listApps()).toHaveLength(3);
});

test("gives up after a second 401", async () => {
  const { api, store } = createClient();
  store.failWith("unauthorized");

  await expect(api.listApps()).rejects.toMatchObject({ kind: "unauthorized" });
  expect(store.requests).toHaveLength(2);
});

test("does not repeat a write after a server error", async () => {
  const { api, store } = createClient();
  store.failWith("serverError");

  await expect(
    api.sendReply("tideLog-review-1", "Thanks"),
  ).rejects.toMatchObject({ kind: "serverError" });
  expect(store.requests).toHaveLength(1);
});

test("sends nothing until Retry-After has elapsed", async () => {
  const { api, store, clock } = createClient();
  store.failWith("rateLimit", { count: 1 });
  await expect(api.listApps()).rejects.toMatchObject({ kind: "rateLimited" });

  clock.advance(29_000);
  await expect(api.listApps()).rejects.toMatchObject({ kind: "rateLimited" });
  clock.advance(1_000);
  await api.listApps();

  expect(store.requests).toHaveLength(2);
});

test("times out when the store does not answer", async () => {
  jest.useFakeTimers();
  const { api, store } = createClient();
  store.latencyMs = 2 * REQUEST_TIMEOUT_MS;

  const outcome = api.listApps().catch(error => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await outcome).toMatchObject({ kind: "timeout" });
});

test("holds requests over the per-minute limit until the next minute", async () => {
  jest.useFakeTimers();
  const { api, store } = createClient();

  const listings = Array.from({ length: MAX_REQUESTS_PER_MINUTE + 1 }, () =>
    api.listApps(),
  );
  await jest.advanceTimersByTimeAsync(59_000);
  expect(store.requests).toHaveLength(MAX_REQUESTS_PER_MINUTE);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(await Promise.all(listings)).toHaveLength(MAX_REQUESTS_PER_MINUTE + 1);
});

test("sends a reply ahead of reads that wait for the per-minute limit", async () => {
  jest.useFakeTimers();
  const { api, store } = createClient();
  const review = store.addReview(SAMPLE_APP_IDS.tideLog);
  for (let index = 0; index < MAX_REQUESTS_PER_MINUTE + 10; index += 1) {
    api.listApps();
  }

  api.sendReply(review.id, "Thanks");
  await jest.advanceTimersByTimeAsync(1_000);

  expect(review.response?.body).toBe("Thanks");
});

test("leaves the end of the hourly quota to writes", async () => {
  const { api, fetchResource } = createStubbedClient(
    JSON.stringify({ data: [] }),
    200,
    { "X-Rate-Limit": "user-hour-lim:3600;user-hour-rem:20;" },
  );
  await api.listApps();

  await expect(api.listApps()).rejects.toMatchObject({ kind: "rateLimited" });
  await api.deleteReply("1");

  expect(fetchResource).toHaveBeenCalledTimes(2);
});

test("gives a download longer than a request", async () => {
  jest.useFakeTimers();
  const { api, store } = createClient();
  store.latencyMs = 2 * REQUEST_TIMEOUT_MS;

  const download = api.getScreenshot(`${DOWNLOAD_ORIGIN}/expired.png`);
  await jest.advanceTimersByTimeAsync(store.latencyMs);

  expect(await download).toBeNull();
});
