import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
  within,
} from "@testing-library/react-native";
import { FakeServer } from "../../../test/fakeServer/FakeServer";
import {
  insertItem,
  insertProject,
  insertRelease,
} from "../../../test/insertRecords";
import { fillField, pressButton } from "../../../test/renderApp";
import { createSyncedPair } from "../../../test/sync/createSyncedPair";
import { renderDevice } from "../../../test/sync/renderDevice";
import {
  syncDevices,
  TEST_EMAIL,
  TestDevice,
} from "../../../test/sync/TestDevice";
import type { Services } from "../../platform/services";

async function openSignIn(overrides: Partial<Services> = {}) {
  const server = new FakeServer();
  const device = await TestDevice.launch(server);
  await renderDevice(device, { name: "SignIn" }, overrides);
  return { server, device };
}

async function requestCode(email = TEST_EMAIL) {
  await fillField("Email", email);
  await pressButton("Send code");
}

async function autofillCode(server: FakeServer, email = TEST_EMAIL) {
  const field = await screen.findByLabelText("Code");
  fireEvent.changeText(field, await server.readSignInCode(email));
}

describe("signing in", () => {
  it("uploads the device's projects once the code is entered", async () => {
    const server = new FakeServer();
    const device = await TestDevice.launch(server);
    await insertProject(device.database);
    await renderDevice(device);

    await pressButton("Sign in");
    await requestCode();
    await autofillCode(server);

    await waitFor(() =>
      expect(server.getAccount(TEST_EMAIL)?.records).toHaveLength(1),
    );
    expect(screen.queryByText("Saved on this device only")).toBeNull();
  });

  it("takes the code from the clipboard", async () => {
    const { server, device } = await openSignIn();
    await requestCode();
    await screen.findByText("Check your email");
    device.services.clipboard.setText(
      `Your code is ${await server.readSignInCode(TEST_EMAIL)}.`,
    );

    await pressButton("Paste code");

    expect(
      await screen.findByText(`Signed in as ${TEST_EMAIL}`),
    ).toBeOnTheScreen();
  });

  it("explains a wrong code", async () => {
    await openSignIn();
    await requestCode();

    await fillField("Code", "000000");

    expect(
      await screen.findByText(/That code is wrong or has expired/),
    ).toBeVisible();
  });

  it("offers a new code after 30 seconds", async () => {
    const { device } = await openSignIn();
    await requestCode();
    expect(await screen.findByText(/send a new code in 30 s/)).toBeVisible();

    device.clock.advance(30_000);

    expect(
      await screen.findByRole("button", { name: "Send a new code" }),
    ).toBeEnabled();
  });

  it.each([
    [429, "Too many codes were requested. Try again in 10 minutes."],
    [503, "The server couldn’t send the email. Try again in a few minutes."],
    [422, "Enter a valid email address."],
    [404, "No Fixfinch server answers at that address."],
  ])(
    "explains a %i answer to the request for a code",
    async (status, message) => {
      const { server } = await openSignIn();
      server.refusal = { status, headers: { "Retry-After": "600" } };

      await requestCode();

      expect(await screen.findByText(message)).toBeVisible();
    },
  );

  it("asks for an HTTPS server when the build has none", async () => {
    const { server } = await openSignIn({
      build: {
        appVersion: "1.0.0",
        defaultServerUrl: undefined,
        isHttpAllowed: false,
      },
    });

    await fillField("Server address", "http://sync.example.com");
    await requestCode();

    expect(
      await screen.findByText("The address must start with https://."),
    ).toBeVisible();
    expect(server.requests).toEqual([]);
  });

  it("sends another account's data only after the user chooses to merge", async () => {
    const { server, deviceA } = await createSyncedPair();
    await deviceA.engine.signOut("keep");
    await renderDevice(deviceA, { name: "SignIn" });
    await requestCode("other@example.com");
    await autofillCode(server, "other@example.com");
    await screen.findByText("This device has another account’s data");
    const account = server.getAccount("other@example.com")!;
    expect(account.records).toEqual([]);

    await pressButton(/^Merge into this account/);

    await waitFor(() => expect(account.records).toHaveLength(2));
  });
});

describe("the state of sync", () => {
  it("shows no pending marker to a user who never signed in", async () => {
    const device = await TestDevice.launch(new FakeServer());
    const projectId = await insertProject(device.database);
    await insertRelease(device.database, projectId);

    await renderDevice(device, { name: "ReleaseList", params: { projectId } });

    expect(await screen.findByText("2.4")).toBeVisible();
    expect(screen.queryByText("Pending sync")).toBeNull();
  });

  it("keeps the pending marker after a 401", async () => {
    const { server, deviceA, projectId } = await createSyncedPair();
    await insertRelease(deviceA.database, projectId);
    server.expireSessions();
    await deviceA.engine.sync();

    await renderDevice(deviceA, { name: "ReleaseList", params: { projectId } });

    expect(await screen.findByText("Pending sync")).toBeVisible();
  });

  it("shows the banner after a 401", async () => {
    const { server, deviceA } = await createSyncedPair();
    server.expireSessions();

    await renderDevice(deviceA);

    expect(await screen.findByText("Sync is paused")).toBeVisible();
  });

  it("names a record that the server refused", async () => {
    const { server, deviceA, itemId } = await createSyncedPair();
    server.refusal = { status: 413, pattern: /^PUT/ };
    await deviceA.attachText(itemId, "log");

    await renderDevice(deviceA, { name: "SyncSettings" });

    expect(await screen.findByText("log.txt")).toBeVisible();
  });
});

describe("the account", () => {
  it("names the unsent edits before it erases them", async () => {
    const { server, deviceA, itemId } = await createSyncedPair();
    server.isOffline = true;
    await deviceA.updateItem(itemId, { title: "Unsent title" });
    await renderDevice(deviceA, { name: "SyncSettings" });

    await pressButton(/Sign out/);
    await pressButton(/^Erase from this device/);
    expect(await screen.findByText("Unsent title")).toBeVisible();
    await pressButton("Erase");

    await screen.findByText("This device’s data was erased");
    expect(await deviceA.readAllEnvelopes()).toEqual([]);
  });

  it("signs out when the server's address changes", async () => {
    const { deviceA } = await createSyncedPair();
    await renderDevice(deviceA, { name: "SyncSettings" });

    await pressButton(/Server/);
    await fillField("Server address", "other.example.com");
    await pressButton("Save");

    expect(await screen.findByText("Sync is paused")).toBeVisible();
    expect(await screen.findByText("other.example.com")).toBeVisible();
  });

  it("warns of files that are only on the server before it is deleted", async () => {
    const { server, deviceA, deviceB, itemId } = await createSyncedPair();
    await deviceA.attachText(itemId, "log");
    await syncDevices(deviceA, deviceB);
    await renderDevice(deviceB, { name: "SyncSettings" });

    await pressButton(/Delete account/);
    expect(
      await screen.findByText("1 file isn’t on this device"),
    ).toBeVisible();
    await pressButton("Delete");

    await screen.findByText("Account deleted");
    expect(server.getAccount(TEST_EMAIL)).toBeUndefined();
  });
});

describe("recovered edits", () => {
  async function openConflict() {
    const { deviceA, deviceB, itemId } = await createSyncedPair();
    await deviceA.updateItem(itemId, { title: "Title from A" });
    deviceB.clock.advance(1000);
    await deviceB.updateItem(itemId, { body: "Body from B" });
    await syncDevices(deviceB, deviceA);
    await renderDevice(deviceA, { name: "RecoveredEdits" });
    await pressButton(/Title from A/);
    return { device: deviceA, itemId };
  }

  it("restores only the chosen field", async () => {
    const { device, itemId } = await openConflict();

    const titleChoice = within(await screen.findByLabelText("Title"));
    await userEvent.press(
      titleChoice.getByRole("radio", { name: /Recovered/ }),
    );
    await pressButton("Restore");

    await screen.findByText("Nothing to recover");
    expect(await device.readItem(itemId)).toMatchObject({
      title: "Title from A",
      body: "Body from B",
    });
  });

  it("discards an edit without changing the record", async () => {
    const { device, itemId } = await openConflict();

    await pressButton("Discard");
    await pressButton("Discard edit");

    await screen.findByText("Nothing to recover");
    expect((await device.readItem(itemId))?.title).toBe("Crash on launch");
  });

  it("moves an item whose project was deleted", async () => {
    const { deviceA, deviceB, projectId } = await createSyncedPair();
    const orphanId = await insertItem(deviceB.database, projectId);
    const otherProjectId = await insertProject(deviceB.database, {
      name: "Loaf Timer",
    });
    await deviceA.deleteRecord("project", projectId);
    await syncDevices(deviceA, deviceB);
    await renderDevice(deviceB, { name: "RecoveredEdits" });

    await pressButton("Move");
    await pressButton("Loaf Timer");

    await screen.findByText("Nothing to recover");
    expect((await deviceB.readItem(orphanId))?.projectId).toBe(otherProjectId);
  });
});

describe("a project's icon", () => {
  async function syncProjectWithIcon() {
    const { server, deviceA, deviceB, itemId } = await createSyncedPair();
    const { assetId } = await deviceA.attachText(itemId, "icon");
    await insertProject(deviceA.database, { iconAssetId: assetId });
    await syncDevices(deviceA, deviceB);
    return { server, device: deviceB, assetId };
  }

  it("is downloaded when it is first shown", async () => {
    const { device, assetId } = await syncProjectWithIcon();

    await renderDevice(device);

    await waitFor(async () =>
      expect(await device.hasAssetFile(assetId)).toBe(true),
    );
  });

  it("is downloaded after the next sync when the first attempt failed", async () => {
    const { server, device, assetId } = await syncProjectWithIcon();
    server.refusal = { status: 503, pattern: /^GET \/assets/ };
    await renderDevice(device, { name: "SyncSettings" });
    await waitFor(() =>
      expect(server.requests).toContainEqual(
        expect.objectContaining({
          method: "GET",
          url: expect.stringContaining(assetId),
        }),
      ),
    );

    server.refusal = undefined;
    device.clock.advance(1000);
    await pressButton("Sync now");

    await waitFor(async () =>
      expect(await device.hasAssetFile(assetId)).toBe(true),
    );
  });
});
