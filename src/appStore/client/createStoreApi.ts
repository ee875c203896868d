import type { StoreCredentials } from "../credentials";
import type { StoreApi } from "../storeApi";
import { createAnalyticsEndpoints } from "./analyticsEndpoints";
import { createAppEndpoints } from "./appEndpoints";
import { createBetaEndpoints } from "./betaEndpoints";
import { createReviewEndpoints } from "./reviewEndpoints";
import { createSalesEndpoints } from "./salesEndpoints";
import { createTransport, type TransportServices } from "./transport";
import { createVersionEndpoints } from "./versionEndpoints";

export function createStoreApi(
  services: TransportServices,
  credentials: StoreCredentials,
): StoreApi {
  const transport = createTransport(services, credentials);
  return {
    ...createAppEndpoints(transport),
    ...createReviewEndpoints(transport),
    ...createSalesEndpoints(transport),
    ...createAnalyticsEndpoints(transport),
    ...createBetaEndpoints(transport),
    ...createVersionEndpoints(transport),
  };
}
