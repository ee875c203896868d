import { HttpError } from "./routes/http";

function createAbortError(): Error {
  return Object.assign(new Error("Aborted"), { name: "AbortError" });
}

/** An `HttpError` becomes a response; any other error rejects the fetch. */
export const FAILURES = {
  unauthorized: () =>
    new HttpError(
      401,
      "NOT_AUTHORIZED",
      "Provide a properly configured and signed bearer token.",
    ),
  agreement: () =>
    new HttpError(
      403,
      "FORBIDDEN.REQUIRED_AGREEMENTS_MISSING_OR_EXPIRED",
      "This request requires an in-effect agreement.",
    ),
  role: () =>
    new HttpError(
      403,
      "FORBIDDEN_ERROR",
      "The API key in use does not allow this request.",
    ),
  rejected: () =>
    new HttpError(
      409,
      "STATE_ERROR",
      "The request cannot be fulfilled because of the state of another resource.",
    ),
  rateLimit: () =>
    new HttpError(429, "RATE_LIMIT_EXCEEDED", "Too many requests."),
  serverError: () =>
    new HttpError(503, "SERVICE_UNAVAILABLE", "The service is unavailable."),
  /** Ends as a request does when the client's timeout aborts it, but at once. */
  timeout: createAbortError,
  offline: () => new TypeError("Network request failed"),
} satisfies Record<string, () => Error>;

export type FailureKind = keyof typeof FAILURES;

export function waitForLatency(
  latencyMs: number,
  signal: AbortSignal | null | undefined,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, latencyMs);
    signal?.addEventListener("abort", () => {
      clearTimeout(timer);
      reject(createAbortError());
    });
  });
}
