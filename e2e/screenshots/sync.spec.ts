import type { Page } from "@playwright/test";
import { FakeServer } from "../../test/fakeServer/FakeServer";
import {
  insertComment,
  insertItem,
  insertProject,
} from "../../test/insertRecords";
import { insertItems } from "../../test/sync/insertItems";
import { TEST_EMAIL, TestDevice } from "../../test/sync/TestDevice";
import { chooseImportFile, downloadExport } from "../support/dataFiles";
import { requestCode, signIn } from "../support/signIn";
import {
  createProject,
  fillField,
  getVisibleText,
  openTab,
  pressButton,
} from "../support/test";
import { captureScreens } from "./captureScreens";

const STEPS =
  "Open a station with no cached tides, then lock the phone and wait for midnight.";

async function connectFakeServer(page: Page) {
  const server = new FakeServer();
  await page.route("**/api/**", async route => {
    const request = route.request();
    const response = await server.fetch(
      server.url + request.url().split("/api")[1],
      {
        method: request.method(),
        headers: request.headers(),
        body: request.postData(),
      },
    );
    await route.fulfill({
      status: response.status,
      body: await response.text(),
    });
  });
  await page.routeWebSocket("**/sync/live", () => undefined);
  return server;
}

/** Two other devices leave a conflict, an edit of a deleted item, and two orphans. */
async function createRecoveredEdits(server: FakeServer) {
  const deviceA = await TestDevice.launchSignedIn(server);
  const deviceB = await TestDevice.launchSignedIn(server);
  const projectId = await insertProject(deviceA.database);
  const oldProjectId = await insertProject(deviceA.database, {
    name: "Loaf Timer",
  });
  const itemId = await insertItem(deviceA.database, projectId, {
    title: "Widget is blank",
    body: STEPS,
  });
  const deletedId = await insertItem(deviceA.database, projectId, {
    title: "Moon phase icon is mirrored",
  });
  await deviceA.attachText(itemId, "log");
  await deviceA.engine.sync();
  await deviceB.engine.sync();

  await deviceA.updateItem(itemId, {
    title: "Widget is blank after midnight",
    priority: "p1",
  });
  await deviceA.updateItem(deletedId, {
    body: "Only in the southern hemisphere.",
    tags: ["ui"],
  });
  await insertComment(
    deviceA.database,
    deletedId,
    "Same on iPad, in landscape too.",
  );
  await insertItem(deviceA.database, oldProjectId, {
    title: "Second proof timer stays silent",
  });
  deviceB.clock.advance(60_000);
  await deviceB.updateItem(itemId, {
    body: STEPS.replace("lock the phone", "turn on Low Power Mode"),
  });
  await deviceB.deleteRecord("item", deletedId);
  await deviceB.deleteRecord("project", oldProjectId);
  await deviceB.engine.sync();
  await deviceA.engine.sync();
}

captureScreens("sign-in", async (page, capture) => {
  const server = await connectFakeServer(page);
  await page.goto("/");
  await getVisibleText(page, "Saved on this device only").waitFor();
  await capture("sync-banner");
  await pressButton(page, "Sign in");
  await capture("sign-in");
  await pressButton(page, "Change server");
  server.refusal = { status: 503 };
  await fillField(page, "Email", TEST_EMAIL);
  await pressButton(page, "Send code");
  await capture("sign-in-failed");
  server.refusal = undefined;
  await requestCode(page, TEST_EMAIL);
  await capture("sign-in-code");
  await fillField(page, "Code", "482913");
  await capture("sign-in-code-wrong");
});

captureScreens("sync account", async (page, capture) => {
  const server = await connectFakeServer(page);
  await createRecoveredEdits(server);
  await page.goto("/");
  await signIn(page, TEST_EMAIL, () => server.readSignInCode(TEST_EMAIL));
  await openTab(page, "Settings");
  await getVisibleText(page, "Up to date").waitFor();
  await getVisibleText(page, /^Signed in as/).waitFor({ state: "detached" });
  await capture("sync-section");
  await pressButton(page, /^Up to date/);
  await capture("sync-settings");
  await pressButton(page, /^Server/);
  await capture("sync-server");
  await pressButton(page, "Cancel");
  await pressButton(page, "Delete account");
  await capture("sync-delete-account");
  await pressButton(page, "Cancel");
  await pressButton(page, /^Recovered edits/);
  await capture("recovered-edits");
  await pressButton(page, /^Widget is blank/);
  await page.getByRole("radio", { name: /^Recovered Widget/ }).click();
  await capture("recovered-edit");
  await pressButton(page, "Back");
  await pressButton(page, /^Moon phase/);
  await capture("recovered-edit-deleted");
  await pressButton(page, "Back");
  await page.getByRole("button", { name: "Move" }).last().click();
  await capture("recovered-move");
});

captureScreens("sync outage", async (page, capture) => {
  const server = await connectFakeServer(page);
  await page.goto("/");
  await signIn(page, TEST_EMAIL, () => server.readSignInCode(TEST_EMAIL));
  server.refusal = { status: 503 };
  await createProject(page, "Tide Log");
  await pressButton(page, "Back");
  await page.getByRole("button", { name: "Details" }).waitFor();
  await capture("sync-banner-outage");
  await pressButton(page, "Details");
  await capture("sync-settings-outage");
  await pressButton(page, /^Recovered edits/);
  await capture("recovered-edits-empty");
  await pressButton(page, "Back");
  await pressButton(page, "Sign out");
  await capture("sign-out");
  await pressButton(page, /^Erase from this device/);
  await capture("sign-out-erase");
  await pressButton(page, "Cancel");
  await pressButton(page, /^Keep data/);
  await capture("sync-settings-paused");
  server.refusal = undefined;
  await pressButton(page, "Sign in");
  await requestCode(page, "studio@example.com");
  await fillField(
    page,
    "Code",
    await server.readSignInCode("studio@example.com"),
  );
  await capture("sign-in-other-account");
});

captureScreens("unsynced restore", async (page, capture) => {
  const server = await connectFakeServer(page);
  await page.goto("/");
  await signIn(page, TEST_EMAIL, () => server.readSignInCode(TEST_EMAIL));
  server.refusal = { status: 503 };
  await createProject(page, "Tide Log");
  await pressButton(page, "Back");
  await openTab(page, "Settings");
  await pressButton(page, "Export all to Markdown");
  const archive = await downloadExport(page);
  await pressButton(page, "Back");
  await pressButton(page, "Restore or import");
  await chooseImportFile(page, "fixfinch-backup.zip", archive);
  await getVisibleText(page, "Skipped").waitFor();
  await getVisibleText(page, /^Signed in as/).waitFor({ state: "detached" });
  await capture("restore-unsynced");
});

captureScreens("first sync", async (page, capture) => {
  const server = await connectFakeServer(page);
  const device = await TestDevice.launchSignedIn(server);
  await insertItems(
    device.database,
    await insertProject(device.database),
    1500,
  );
  await device.engine.sync();
  // The second page never arrives.
  await page.route(/since=/, () => undefined);
  await page.goto("/");
  await signIn(page, TEST_EMAIL, () => server.readSignInCode(TEST_EMAIL));
  await getVisibleText(page, /^1,000 records so far/).waitFor();
  await capture("sync-banner-downloading");
});
