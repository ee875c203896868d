import type { Clock } from "../../src/platform/services";

export function addFakeStore(
  networkFetch: typeof fetch,
  _clock: Clock,
  _parameters: URLSearchParams,
): typeof fetch {
  return networkFetch;
}
