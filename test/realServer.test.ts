import { startRealServer, type RealServer } from "./realServer";

let server: RealServer;

beforeAll(async () => {
  server = await startRealServer();
});

afterAll(() => server.stop());

it("keeps a session across a restart with another epoch", async () => {
  const { token } = await server.signIn("ada@example.com");

  await server.restart({ SYNC_EPOCH: "2" });

  const response = await fetch(`${server.baseUrl}/sync`, {
    headers: { authorization: `Bearer ${token}` },
  });
  expect(await response.json()).toMatchObject({ records: [], epoch: 2 });
});
