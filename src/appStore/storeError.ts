export type StoreErrorKind =
  | "notConnected"
  /** A wrong or revoked key, or a wrong clock: the store does not say which. */
  | "unauthorized"
  | "agreementRequired"
  | "roleRequired"
  | "adminRequired"
  | "vendorNumberRequired"
  | "vendorNumberRejected"
  | "rateLimited"
  | "timeout"
  | "network"
  | "serverError"
  | "notFound"
  /** The store refused a request, and `detail` says why. */
  | "rejected"
  | "invalidResponse"
  /** A fault on the device, such as a full disk. */
  | "unexpected";

/** The part of an error that is kept and shown. */
export interface StoreFailure {
  kind: StoreErrorKind;
  /** The store's own explanation, in English. */
  detail?: string;
}

export class StoreError extends Error implements StoreFailure {
  readonly status?: number;
  readonly detail?: string;

  constructor(
    readonly kind: StoreErrorKind,
    message: string,
    response: { status?: number; detail?: string } = {},
  ) {
    super(message);
    this.status = response.status;
    this.detail = response.detail;
  }
}

export function isStoreError(
  error: unknown,
  kind: StoreErrorKind,
): error is StoreError {
  return error instanceof StoreError && error.kind === kind;
}

export function toStoreFailure(error: unknown): StoreFailure {
  return error instanceof StoreError
    ? { kind: error.kind, detail: error.detail }
    : { kind: "unexpected" };
}

/** Resolves with null when `request` fails because its resource does not exist. */
export async function ignoreNotFound<Result>(
  request: Promise<Result>,
): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (isStoreError(error, "notFound")) {
      return null;
    }
    throw error;
  }
}
