import { FakeServer } from "../fakeServer/FakeServer";
import { insertItem, insertProject } from "../insertRecords";
import { syncDevices, TestDevice } from "./TestDevice";

/** Two devices on one account, which both have one project with one item. */
export async function createSyncedPair() {
  const server = new FakeServer();
  const deviceA = await TestDevice.launchSignedIn(server);
  const deviceB = await TestDevice.launchSignedIn(server);
  const projectId = await insertProject(deviceA.database);
  const itemId = await insertItem(deviceA.database, projectId);
  await syncDevices(deviceA, deviceB);
  server.requests.length = 0;
  return { server, deviceA, deviceB, projectId, itemId };
}
