import { STORE_ORIGIN } from "../../../src/appStore/client/transport";
import type { StoreCategory } from "../../../src/appStore/refresh";
import type { FakeApp, FakeData } from "../fakeData";

/** Stands for the hosts of pre-signed downloads, which must never get the token. */
export const DOWNLOAD_ORIGIN = "https://downloads.fake-store.example";

const DEFAULT_PAGE_SIZE = 50;

export interface RouteContext {
  data: FakeData;
  now: number;
  path: string;
  /** The route pattern's capture group. */
  id: string;
  query: Record<string, string | undefined>;
  accept: string | undefined;
  /** The `data` of a JSON:API request body. */
  resource: {
    attributes: Record<string, string>;
    relationships: Record<string, { data: { id: string } }>;
  };
  maxPageSize: number;
}

export interface Route {
  method: string;
  /** Matches the path, without the query. */
  pattern: RegExp;
  /** What a failure switch selects. */
  category: StoreCategory | "apps";
  handle(context: RouteContext): Response;
}

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly detail: string,
  ) {
    super(`${status} ${code}`);
  }
}

export function requireResource<Resource>(
  resource: Resource | undefined,
): Resource {
  if (resource === undefined) {
    throw new HttpError(
      404,
      "NOT_FOUND",
      "The specified resource does not exist.",
    );
  }
  return resource;
}

export function findApp(data: FakeData, appId: string | undefined): FakeApp {
  return requireResource(data.apps.find(app => app.id === appId));
}

export function createJsonResponse(
  body: object,
  status = 200,
  headers: Record<string, string> = {},
): Response {
  return new Response(JSON.stringify(body), {
    status,
    headers: { "Content-Type": "application/json", ...headers },
  });
}

export function createErrorResponse({
  status,
  code,
  detail,
}: HttpError): Response {
  return createJsonResponse(
    { errors: [{ status: String(status), code, title: code, detail }] },
    status,
    status === 429 ? { "Retry-After": "30" } : {},
  );
}

export function createBytesResponse(bytes: Uint8Array): Response {
  return new Response(bytes.slice().buffer);
}

export interface FakeResource {
  type: string;
  id: string;
  attributes: object;
  /** By relationship name. Sent only when the request's `include` names it, as the store does. */
  related?: Record<string, FakeResource | undefined>;
}

export function createResourceResponse(
  { path }: RouteContext,
  { related, ...data }: FakeResource,
  status = 200,
): Response {
  return createJsonResponse(
    { data, links: { self: STORE_ORIGIN + path } },
    status,
  );
}

export function createPageResponse(
  { path, query, maxPageSize }: RouteContext,
  resources: FakeResource[],
): Response {
  const limit = Math.min(Number(query.limit ?? DEFAULT_PAGE_SIZE), maxPageSize);
  const start = Number(query.cursor ?? 0);
  const included = new Map<string, FakeResource>();

  const data = resources
    .slice(start, start + limit)
    .map(({ related, ...resource }) => {
      const relationships: Record<string, object> = {};
      for (const name of query.include?.split(",") ?? []) {
        const target = related?.[name];
        relationships[name] = target
          ? { data: { type: target.type, id: target.id } }
          : {};
        if (target) {
          included.set(`${target.type}/${target.id}`, target);
        }
      }
      return query.include ? { ...resource, relationships } : resource;
    });

  const self = STORE_ORIGIN + path;
  const nextQuery = Object.entries({ ...query, cursor: start + limit })
    .map(entry => entry.map(part => encodeURIComponent(part)).join("="))
    .join("&");
  return createJsonResponse({
    data,
    included: included.size > 0 ? [...included.values()] : undefined,
    links: {
      self,
      next:
        start + limit < resources.length ? `${self}?${nextQuery}` : undefined,
    },
    meta: { paging: { total: resources.length, limit } },
  });
}

export function sortNewestFirst<Entry extends { createdDate: string }>(
  entries: Entry[],
): Entry[] {
  return [...entries].sort(
    (left, right) =>
      Date.parse(right.createdDate) - Date.parse(left.createdDate),
  );
}

export function formatTsv(rows: (string | number)[][]): string {
  return rows.map(cells => `${cells.join("\t")}\n`).join("");
}
