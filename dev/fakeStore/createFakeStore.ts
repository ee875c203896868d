import { STORE_ORIGIN } from "../../src/appStore/client/transport";
import type { Clock } from "../../src/platform/services";
import { createDataEditor, type DataEditor } from "./dataEditor";
import { FAILURES, waitForLatency, type FailureKind } from "./failures";
import type { FakeData } from "./fakeData";
import { ANALYTICS_ROUTES } from "./routes/analyticsRoutes";
import { APP_ROUTES } from "./routes/appRoutes";
import { BETA_ROUTES } from "./routes/betaRoutes";
import {
  createErrorResponse,
  DOWNLOAD_ORIGIN,
  HttpError,
  requireResource,
  type Route,
} from "./routes/http";
import { REVIEW_ROUTES } from "./routes/reviewRoutes";
import { SALES_ROUTES } from "./routes/salesRoutes";
import { VERSION_ROUTES } from "./routes/versionRoutes";
import { createSampleData } from "./sampleData/createSampleData";
import { isAuthorized } from "./verifyToken";

const ROUTES = [
  ...APP_ROUTES,
  ...REVIEW_ROUTES,
  ...SALES_ROUTES,
  ...ANALYTICS_ROUTES,
  ...BETA_ROUTES,
  ...VERSION_ROUTES,
];

export interface RecordedRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body: string | undefined;
}

/** Leaving out a property selects every request. */
export interface FailureFilter {
  category?: Route["category"];
  method?: string;
  /** This many matching requests succeed first. */
  skipCount?: number;
  /** This many fail; later ones succeed again. */
  count?: number;
}

export interface FakeStore extends DataEditor {
  /** Answers for the store's hosts, and passes other requests to `fallbackFetch`. */
  fetch: typeof fetch;
  data: FakeData;
  requests: RecordedRequest[];
  latencyMs: number;
  maxPageSize: number;
  failWith(kind: FailureKind, filter?: FailureFilter): void;
  clearFailures(): void;
}

interface FakeStoreOptions {
  clock: Clock;
  /** Without one, a request to any other host fails as if offline. */
  fallbackFetch?: typeof fetch;
}

function parseQuery(queryString: string): Record<string, string> {
  const parameters = queryString.split("&").filter(Boolean);
  return Object.fromEntries(
    parameters.map(parameter => parameter.split("=").map(decodeURIComponent)),
  );
}

export function createFakeStore({
  clock,
  fallbackFetch,
}: FakeStoreOptions): FakeStore {
  const data = createSampleData(clock.now());
  let failures: {
    kind: FailureKind;
    filter: FailureFilter;
    matchCount: number;
  }[] = [];

  function throwConfiguredFailure(route: Route): void {
    for (const failure of failures) {
      const {
        category = route.category,
        method = route.method,
        skipCount = 0,
        count = Infinity,
      } = failure.filter;
      if (category === route.category && method === route.method) {
        failure.matchCount += 1;
        if (
          failure.matchCount > skipCount &&
          failure.matchCount <= skipCount + count
        ) {
          throw FAILURES[failure.kind]();
        }
      }
    }
  }

  function handleRequest(
    origin: string,
    { method, url, headers, body }: RecordedRequest,
  ): Response {
    const [path = "", queryString = ""] = url.slice(origin.length).split("?");
    const route = requireResource(
      ROUTES.find(other => other.method === method && other.pattern.test(path)),
    );
    throwConfiguredFailure(route);
    if (
      origin === STORE_ORIGIN &&
      !isAuthorized(headers.Authorization, clock.now())
    ) {
      throw FAILURES.unauthorized();
    }
    if (origin === DOWNLOAD_ORIGIN && headers.Authorization) {
      throw new HttpError(
        400,
        "InvalidArgument",
        "Only one auth mechanism allowed.",
      );
    }
    return route.handle({
      data,
      now: clock.now(),
      path,
      id: decodeURIComponent(route.pattern.exec(path)?.[1] ?? ""),
      query: parseQuery(queryString),
      accept: headers.Accept,
      resource: body && JSON.parse(body).data,
      maxPageSize: store.maxPageSize,
    });
  }

  const store: FakeStore = {
    ...createDataEditor(data, clock),
    data,
    requests: [],
    latencyMs: 0,
    maxPageSize: 200,

    failWith(kind, filter = {}) {
      failures.push({ kind, filter, matchCount: 0 });
    },

    clearFailures() {
      failures = [];
    },

    async fetch(input, init) {
      const url = String(input);
      const origin = [STORE_ORIGIN, DOWNLOAD_ORIGIN].find(other =>
        url.startsWith(`${other}/`),
      );
      if (!origin) {
        return fallbackFetch
          ? fallbackFetch(input, init)
          : Promise.reject(FAILURES.offline());
      }
      const request = {
        method: init?.method ?? "GET",
        url,
        headers: (init?.headers ?? {}) as Record<string, string>,
        body: init?.body as string | undefined,
      };
      store.requests.push(request);
      if (store.latencyMs > 0) {
        await waitForLatency(store.latencyMs, init?.signal);
      }
      try {
        return handleRequest(origin, request);
      } catch (error) {
        if (error instanceof HttpError) {
          return createErrorResponse(error);
        }
        throw error;
      }
    },
  };
  return store;
}
