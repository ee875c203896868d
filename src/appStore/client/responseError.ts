import { z } from "zod";
import { StoreError, type StoreErrorKind } from "../storeError";

const errorBodySchema = z.object({
  errors: z.array(
    z.object({
      code: z.string().catch(""),
      detail: z.string().optional().catch(undefined),
    }),
  ),
});

const AGREEMENT_CODES = [
  "FORBIDDEN.REQUIRED_AGREEMENTS",
  "FORBIDDEN_ERROR.PLA_NOT_VALID",
];

const KIND_BY_STATUS: Record<number, StoreErrorKind> = {
  401: "unauthorized",
  403: "roleRequired",
  404: "notFound",
  410: "notFound",
  429: "rateLimited",
};

function getErrorKind(status: number, code: string): StoreErrorKind {
  if (AGREEMENT_CODES.some(prefix => code.startsWith(prefix))) {
    return "agreementRequired";
  }
  return KIND_BY_STATUS[status] ?? (status >= 500 ? "serverError" : "rejected");
}

/** A gateway can answer with HTML, so the body is optional. */
export async function readResponseError(
  response: Response,
): Promise<StoreError> {
  const { status } = response;
  const body = errorBodySchema.safeParse(
    await response.json().catch(() => null),
  );
  const { code = "", detail } = body.data?.errors[0] ?? {};
  return new StoreError(
    getErrorKind(status, code),
    `The store answered with status ${status} ${code}`,
    { status, detail },
  );
}
