/** The server answered with a status that the call does not expect. */
export class HttpError extends Error {
  constructor(readonly status: number, readonly retryAfterSeconds?: number) {
    super(`The server answered with status ${status}`);
  }
}

/** No readable answer arrived. The server may still have handled the request. */
export class NetworkError extends Error {
  constructor(message: string, cause?: unknown) {
    super(message, { cause });
  }
}

export class TimeoutError extends NetworkError {
  constructor(timeoutMs: number) {
    super(`The server did not answer within ${timeoutMs} ms`);
  }
}

export function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof HttpError && statuses.includes(error.status);
}
