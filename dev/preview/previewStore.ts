import { STORE_CATEGORIES } from "../../src/appStore/refresh";
import type { Clock } from "../../src/platform/services";
import { createFakeStore, type FakeStore } from "../fakeStore";
import type { FailureFilter } from "../fakeStore/createFakeStore";
import type { FailureKind } from "../fakeStore/failures";

declare global {
  /** For browser tests and the console: `fakeStore.addReview(…)`, `fakeStore.failWith(…)`. */
  var fakeStore: FakeStore;
}

/**
 * `?storeFailure=role:sales` fails a category, and `?storeFailure=timeout` all
 * of them; `?storeLatency=200` delays each answer; `?storeData=none` leaves
 * the apps without data.
 */
export function addFakeStore(
  networkFetch: typeof fetch,
  clock: Clock,
  parameters: URLSearchParams,
): typeof fetch {
  const store = createFakeStore({ clock, fallbackFetch: networkFetch });
  store.latencyMs = Number(parameters.get("storeLatency"));
  if (parameters.get("storeData") === "none") {
    store.clearData();
  }
  for (const value of parameters.getAll("storeFailure")) {
    const [kind, category] = value.split(":") as [
      FailureKind,
      FailureFilter["category"],
    ];
    for (const failingCategory of category ? [category] : STORE_CATEGORIES) {
      store.failWith(kind, { category: failingCategory });
    }
  }
  globalThis.fakeStore = store;
  return store.fetch;
}
