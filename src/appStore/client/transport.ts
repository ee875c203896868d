import type { Services } from "../../platform/services";
import type { StoreCredentials } from "../credentials";
import { isStoreError, StoreError } from "../storeError";
import { createRequestLimiter } from "./requestLimiter";
import { readResponseError } from "./responseError";
import { signToken } from "./token";

export const STORE_ORIGIN = "https://api.appstoreconnect.apple.com";
export const REQUEST_TIMEOUT_MS = 30_000;
/** A report file or a screenshot can have many megabytes. */
const DOWNLOAD_TIMEOUT_MS = 180_000;
const TOKEN_REUSE_MS = 4 * 60_000;

export type TransportServices = Pick<Services, "fetch" | "clock" | "base64">;

export interface RequestOptions {
  method?: "GET" | "POST" | "PATCH" | "DELETE";
  accept?: string;
  body?: object;
}

/** Every method rejects with a `StoreError`. */
export interface Transport {
  /** Resolves with null for an empty body. */
  requestJson(url: string, options?: RequestOptions): Promise<unknown>;
  requestBytes(url: string, options?: RequestOptions): Promise<Uint8Array>;
  /** For pre-signed URLs on other hosts: sends no token. */
  download(url: string): Promise<Uint8Array>;
}

type BodyReader<Body> = (response: Response) => Promise<Body>;

const readBytes: BodyReader<Uint8Array> = async response =>
  new Uint8Array(await response.arrayBuffer());

const readJson: BodyReader<unknown> = async response => {
  const text = await response.text();
  try {
    return text ? JSON.parse(text) : null;
  } catch {
    throw new StoreError("invalidResponse", "The response body is not JSON");
  }
};

export function createTransport(
  { fetch: fetchResource, clock, base64 }: TransportServices,
  credentials: StoreCredentials,
): Transport {
  const limiter = createRequestLimiter(clock);
  let token: { value: string; signedAt: number } | undefined;

  function getToken(): string {
    const now = clock.now();
    if (!token || Math.abs(now - token.signedAt) > TOKEN_REUSE_MS) {
      token = { value: signToken(credentials, now, base64), signedAt: now };
    }
    return token.value;
  }

  /** The timeout covers the body too. */
  async function send<Body>(
    url: string,
    init: RequestInit,
    readBody: BodyReader<Body>,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ): Promise<Body> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await fetchResource(url, {
        ...init,
        signal: controller.signal,
      });
      limiter.recordResponse(response);
      if (!response.ok) {
        throw await readResponseError(response);
      }
      return await readBody(response);
    } catch (error) {
      if (error instanceof StoreError) {
        throw error;
      }
      throw (error as Error).name === "AbortError"
        ? new StoreError("timeout", `No response in ${timeoutMs} ms`)
        : new StoreError("network", "The request did not reach the store");
    } finally {
      clearTimeout(timer);
    }
  }

  async function sendWithToken<Body>(
    url: string,
    { method = "GET", accept = "application/json", body }: RequestOptions,
    readBody: BodyReader<Body>,
  ): Promise<Body> {
    // The slash ends the authority, which rules out `origin.other.host` and `origin@other.host`.
    if (!url.startsWith(`${STORE_ORIGIN}/`)) {
      throw new StoreError("invalidResponse", `url is outside ${STORE_ORIGIN}`);
    }
    const schedule =
      method === "GET" ? limiter.scheduleRead : limiter.scheduleWrite;
    const sendOnce = (): Promise<Body> =>
      schedule(() => {
        const headers = {
          Authorization: `Bearer ${getToken()}`,
          Accept: accept,
          ...(body && { "Content-Type": "application/json" }),
        };
        return send(
          url,
          { method, headers, body: body && JSON.stringify(body) },
          readBody,
        );
      });

    try {
      return await sendOnce();
    } catch (error) {
      // A valid key gets a sporadic 401.
      if (isStoreError(error, "unauthorized")) {
        token = undefined;
        return sendOnce();
      }
      // A write may have been applied before the 5xx, so only a read is repeated.
      if (isStoreError(error, "serverError") && method === "GET") {
        return sendOnce();
      }
      throw error;
    }
  }

  return {
    requestJson: (url, options = {}) => sendWithToken(url, options, readJson),
    requestBytes: (url, options = {}) => sendWithToken(url, options, readBytes),
    async download(url) {
      if (!url.startsWith("https://")) {
        throw new StoreError("invalidResponse", "A download url is not HTTPS");
      }
      try {
        return await send(url, {}, readBytes, DOWNLOAD_TIMEOUT_MS);
      } catch (error) {
        // An expired URL gets 403, which says nothing about the key's role.
        throw isStoreError(error, "roleRequired")
          ? new StoreError("invalidResponse", "The download url has expired")
          : error;
      }
    },
  };
}
