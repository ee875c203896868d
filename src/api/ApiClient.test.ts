import { createTestServices } from "../../test/createTestServices";
import { FakeServer } from "../../test/fakeServer/FakeServer";
import type { FileTransfer } from "../platform/files";
import {
  ApiClient,
  REQUEST_TIMEOUT_MS,
  TRANSFER_INACTIVITY_TIMEOUT_MS,
  type ApiClientOptions,
} from "./ApiClient";
import { type HttpError, NetworkError, TimeoutError } from "./errors";

function createClient(overrides: Partial<ApiClientOptions> = {}) {
  const server = new FakeServer();
  const { transfer } = createTestServices();
  const api = new ApiClient({
    serverUrl: server.url,
    fetch: server.fetch,
    transfer,
    ...overrides,
  });
  return { server, api };
}

/** Reports progress every `intervalMs`, finishes after the third report, and ignores an abort. */
function createSlowTransfer(intervalMs: number): FileTransfer {
  const upload: FileTransfer["upload"] = ({ onProgress }) =>
    new Promise(resolve => {
      [1, 2, 3].forEach(step =>
        setTimeout(() => onProgress?.(step / 3), step * intervalMs),
      );
      setTimeout(resolve, 3 * intervalMs, 204);
    });
  return { upload, download: upload };
}

async function getOutcome(request: Promise<unknown>, durationMs: number) {
  const outcome = request.catch(error => error);
  await jest.advanceTimersByTimeAsync(durationMs);
  return outcome;
}

afterEach(() => jest.useRealTimers());

it("times out after 10 seconds", async () => {
  jest.useFakeTimers();
  const { server, api } = createClient();
  server.latencyMs = REQUEST_TIMEOUT_MS + 1;

  expect(
    await getOutcome(api.fetchPage(null, 1), REQUEST_TIMEOUT_MS),
  ).toBeInstanceOf(TimeoutError);
});

it("lets a transfer run for as long as it makes progress", async () => {
  jest.useFakeTimers();
  const intervalMs = TRANSFER_INACTIVITY_TIMEOUT_MS - 1;
  const { api } = createClient({ transfer: createSlowTransfer(intervalMs) });

  expect(
    await getOutcome(api.uploadAsset("id", { path: "file" }), 3 * intervalMs),
  ).toBeUndefined();
});

it("times out a transfer that stalls", async () => {
  jest.useFakeTimers();
  const intervalMs = TRANSFER_INACTIVITY_TIMEOUT_MS + 1;
  const { api } = createClient({ transfer: createSlowTransfer(intervalMs) });

  expect(
    await getOutcome(api.uploadAsset("id", { path: "file" }), intervalMs),
  ).toBeInstanceOf(TimeoutError);
});

it("takes a captive portal's page for a network error", async () => {
  const { api } = createClient({
    fetch: async () => new Response("<html>Accept the terms</html>"),
  });

  await expect(api.putRecords([])).rejects.toThrow(NetworkError);
});

it("does not take a 409 without a record for an accepted write", async () => {
  const { server, api } = createClient();
  server.refusal = { status: 409 };

  await expect(
    api.putRecord({
      type: "item",
      id: "id",
      updatedAt: "2027-01-10T09:00:00.000Z",
      deleted: true,
      editTimes: {},
      data: null,
    }),
  ).rejects.toMatchObject({ status: 409 });
});

it("reports the Retry-After of a 429", async () => {
  const { server, api } = createClient();
  server.refusal = { status: 429, headers: { "Retry-After": "120" } };

  const error: HttpError = await api
    .requestCode("kim@example.com", "en")
    .catch(cause => cause);

  expect([error.status, error.retryAfterSeconds]).toEqual([429, 120]);
});

it("asks for the code in the app's language", async () => {
  const { server, api } = createClient();

  await api.requestCode("kim@example.com", "pt-BR");

  expect(server.requests[0]?.headers.get("Accept-Language")).toBe("pt-BR");
});
