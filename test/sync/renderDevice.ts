import { createFetchTransfer } from "../../dev/standIns/fetchTransfer";
import type { Services } from "../../src/platform/services";
import { renderApp, type Route } from "../renderApp";
import type { TestDevice } from "./TestDevice";

/** Starts the app on `device`'s storage, connected to its server. */
export function renderDevice(
  device: TestDevice,
  route?: Route,
  overrides: Partial<Services> = {},
) {
  const { services, server, connection } = device;
  return renderApp(
    {
      ...services,
      openSqlConnections: async () => ({ writer: connection }),
      fetch: server.fetch,
      transfer: createFetchTransfer(services.files, server.fetch),
      ...overrides,
    },
    ...(route ? [route] : []),
  );
}
