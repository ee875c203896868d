import { strToU8 } from "fflate";
import createClient, { type Client } from "openapi-fetch";
import type { FileTransfer, TransferRequest } from "../platform/files";
import { HttpError } from "./errors";
import type { paths } from "./generated/schema";
import { runWithTimeout } from "./runWithTimeout";

export const REQUEST_TIMEOUT_MS = 10_000;
export const TRANSFER_INACTIVITY_TIMEOUT_MS = 30_000;
const MIN_UPLOAD_BYTES_PER_MS = 10;

type JsonContent<Message> = Message extends {
  content: { "application/json": infer Content };
}
  ? Content
  : never;

export type SignInResult = JsonContent<
  paths["/auth/verify"]["post"]["responses"][200]
>;
export type SyncPage = JsonContent<paths["/sync"]["get"]["responses"][200]>;
export type ApiRecord = SyncPage["records"][number];

export interface ApiClientOptions {
  serverUrl: string;
  fetch: typeof fetch;
  transfer: FileTransfer;
  token?: string;
  /** Aborts every request of this client. */
  signal?: AbortSignal;
}

type AssetTransfer = Pick<TransferRequest, "path" | "onProgress">;

function createHttpError({ status, headers }: Response): HttpError {
  return new HttpError(status, Number(headers.get("Retry-After")) || undefined);
}

export function countJsonBytes(value: object): number {
  return strToU8(JSON.stringify(value)).length;
}

/** A batch is split after a timeout. A single record cannot be, so it gets time for its size. */
function getWriteTimeoutMs(records: ApiRecord[]): number {
  const indivisibleBytes = records.length === 1 ? countJsonBytes(records) : 0;
  return Math.max(
    REQUEST_TIMEOUT_MS,
    indivisibleBytes / MIN_UPLOAD_BYTES_PER_MS,
  );
}

/** The sync server's API. Each method rejects with an `HttpError` or a `NetworkError`. */
export class ApiClient {
  private readonly headers: Record<string, string>;
  private readonly client: Client<paths>;

  constructor(private readonly options: ApiClientOptions) {
    const { serverUrl, token } = options;
    this.headers = token ? { Authorization: `Bearer ${token}` } : {};
    this.client = createClient<paths>({
      baseUrl: serverUrl,
      fetch: options.fetch,
      headers: this.headers,
    });
  }

  /** `language` is a BCP 47 tag, for the text of the mail. */
  async requestCode(email: string, language: string): Promise<void> {
    await this.send([204], signal =>
      this.client.POST("/auth/code", {
        body: { email },
        headers: { "Accept-Language": language },
        signal,
      }),
    );
  }

  verifyCode(email: string, code: string): Promise<SignInResult> {
    return this.fetchData(signal =>
      this.client.POST("/auth/verify", { body: { email, code }, signal }),
    );
  }

  async revokeSession(): Promise<void> {
    await this.send([204], signal =>
      this.client.DELETE("/auth/session", { signal }),
    );
  }

  async deleteAccount(): Promise<void> {
    await this.send([204], signal =>
      this.client.DELETE("/account", { signal }),
    );
  }

  /** Returns the server's copy when that copy wins. */
  async putRecord(record: ApiRecord): Promise<ApiRecord | undefined> {
    const { error, response } = await this.send(
      [204, 409],
      signal =>
        this.client.PUT("/records/{type}/{id}", {
          params: { path: { type: record.type, id: record.id } },
          body: record,
          signal,
        }),
      getWriteTimeoutMs([record]),
    );
    if (response.ok) {
      return undefined;
    }
    if (typeof error === "object" && "currentRecord" in error) {
      return error.currentRecord;
    }
    throw createHttpError(response);
  }

  /** Returns the server's copies of the records that lost. */
  async putRecords(records: ApiRecord[]): Promise<ApiRecord[]> {
    const { rejectedRecords } = await this.fetchData(
      signal =>
        this.client.POST("/records/batch", { body: { records }, signal }),
      getWriteTimeoutMs(records),
    );
    return rejectedRecords;
  }

  fetchPage(cursor: string | null, limit: number): Promise<SyncPage> {
    return this.fetchData(signal =>
      this.client.GET("/sync", {
        params: { query: { since: cursor ?? undefined, limit } },
        signal,
      }),
    );
  }

  uploadAsset(assetId: string, file: AssetTransfer): Promise<void> {
    return this.transferAsset("upload", 204, assetId, file);
  }

  downloadAsset(assetId: string, file: AssetTransfer): Promise<void> {
    return this.transferAsset("download", 200, assetId, file);
  }

  private async send<Result extends { response: Response }>(
    expectedStatuses: number[],
    request: (signal: AbortSignal) => Promise<Result>,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ): Promise<Result> {
    const result = await runWithTimeout(
      ({ signal }) => request(signal),
      timeoutMs,
      this.options.signal,
    );
    if (!expectedStatuses.includes(result.response.status)) {
      throw createHttpError(result.response);
    }
    return result;
  }

  private async fetchData<Data>(
    request: (
      signal: AbortSignal,
    ) => Promise<{ data?: Data; response: Response }>,
    timeoutMs?: number,
  ): Promise<Data> {
    const { data, response } = await this.send([200], request, timeoutMs);
    if (!data) {
      throw createHttpError(response);
    }
    return data;
  }

  private async transferAsset(
    direction: keyof FileTransfer,
    expectedStatus: number,
    assetId: string,
    { path, onProgress }: AssetTransfer,
  ): Promise<void> {
    const status = await runWithTimeout(
      ({ signal, restartTimeout }) =>
        this.options.transfer[direction]({
          url: `${this.options.serverUrl}/assets/${assetId}`,
          path,
          headers: this.headers,
          signal,
          onProgress(fraction) {
            restartTimeout();
            onProgress?.(fraction);
          },
        }),
      TRANSFER_INACTIVITY_TIMEOUT_MS,
      this.options.signal,
    );
    if (status !== expectedStatus) {
      throw new HttpError(status);
    }
  }
}
