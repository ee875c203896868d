import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { startRealServer, type RealServer } from "../test/realServer";
import { API_PORT } from "./support/ports";
import { signIn } from "./support/signIn";
import {
  createProject,
  expect,
  fillField,
  getVisibleText,
  pressButton,
  test as baseTest,
} from "./support/test";

const ORIGINAL_TITLE = "Crash on launch";

let server: RealServer;

/** `page` is device A. Device B has a context of its own, so that it goes offline alone. */
const test = baseTest.extend<{ deviceB: Page }>({
  async deviceB({ page, browser }, runTest) {
    const context = await browser.newContext();
    const deviceB = await context.newPage();
    const email = `${randomUUID()}@example.com`;
    for (const device of [page, deviceB]) {
      await device.goto("/");
      await signIn(device, email, () => server.readSignInCode(email));
    }
    await runTest(deviceB);
    await context.close();
  },
});

// The preview proxies to one port, so these tests share one server and one worker.
test.describe.configure({ mode: "default" });
test.beforeAll(async () => {
  server = await startRealServer({ port: API_PORT });
});
test.afterAll(() => server.stop());

/** Starts on Projects. */
async function openBugs(device: Page) {
  await pressButton(device, /Tide Log/);
  await pressButton(device, /^Bugs/);
}

async function fileBug(device: Page, title: string) {
  await device.getByRole("button", { name: "New bug" }).last().click();
  await fillField(device, "Title", title);
  await pressButton(device, "Save");
}

/** Ends with both devices on the project's list of bugs. */
async function createSharedProject(deviceA: Page, deviceB: Page) {
  await createProject(deviceA, "Tide Log");
  await pressButton(deviceA, /^Bugs/);
  await openBugs(deviceB);
}

/** Ends with both devices on the bug. */
async function createSharedBug(deviceA: Page, deviceB: Page) {
  await createSharedProject(deviceA, deviceB);
  await fileBug(deviceA, ORIGINAL_TITLE);
  for (const device of [deviceA, deviceB]) {
    await pressButton(device, new RegExp(ORIGINAL_TITLE));
  }
}

async function editText(
  device: Page,
  label: "Title" | "Description",
  text: string,
) {
  await pressButton(device, /^Edit title:/);
  await fillField(device, label, text);
  await pressButton(device, "Save");
  await expect(getVisibleText(device, text)).toBeVisible();
}

function getPendingBadge(device: Page) {
  return getVisibleText(device, "Pending sync");
}

test("acceptance 3: a title edit reaches the other device, and an older offline edit does not overwrite it", async ({
  page: deviceA,
  deviceB,
}) => {
  await createSharedBug(deviceA, deviceB);
  await editText(deviceA, "Title", "Crash on cold launch");
  await expect(getVisibleText(deviceB, "Crash on cold launch")).toBeVisible();

  await deviceB.context().setOffline(true);
  await editText(deviceB, "Title", "Older title from B");
  await editText(deviceA, "Title", "Newer title from A");
  await expect(getPendingBadge(deviceA)).toHaveCount(0);
  await deviceB.context().setOffline(false);

  for (const device of [deviceB, deviceA]) {
    await expect(getVisibleText(device, "An edit was recovered")).toBeVisible();
    await expect(getVisibleText(device, "Newer title from A")).toBeVisible();
  }
});

test("acceptance 9: a bug filed in airplane mode shows Pending sync until the device reconnects", async ({
  page: deviceA,
  deviceB,
}) => {
  await createSharedProject(deviceA, deviceB);

  await deviceA.context().setOffline(true);
  await fileBug(deviceA, "Filed in airplane mode");
  await expect(getPendingBadge(deviceA)).toBeVisible();
  await deviceA.context().setOffline(false);

  await expect(getPendingBadge(deviceA)).toHaveCount(0);
  await expect(getVisibleText(deviceB, "Filed in airplane mode")).toBeVisible();
});

test("has both an offline title edit and an offline description edit after a restore", async ({
  page: deviceA,
  deviceB,
}) => {
  await createSharedBug(deviceA, deviceB);
  await Promise.all(
    [deviceA, deviceB].map(device => device.context().setOffline(true)),
  );
  await editText(deviceA, "Title", "Title from A");
  await editText(deviceB, "Description", "Description from B");
  await Promise.all(
    [deviceA, deviceB].map(device => device.context().setOffline(false)),
  );

  await pressButton(deviceA, "Review");
  await deviceA.getByRole("radio", { name: "Recovered Title from A" }).click();
  await pressButton(deviceA, "Restore");

  await expect(getVisibleText(deviceB, "Title from A")).toBeVisible();
  await expect(getVisibleText(deviceB, "Description from B")).toBeVisible();
});

test("keeps typed text, and the other device's field, when a pull arrives during an edit", async ({
  page: deviceA,
  deviceB,
}) => {
  await createSharedBug(deviceA, deviceB);
  await pressButton(deviceB, /^Edit title:/);
  await fillField(deviceB, "Description", "Typed on B");

  await editText(deviceA, "Title", "Title from A");
  await expect(deviceB.getByRole("textbox", { name: "Title" })).toHaveValue(
    "Title from A",
  );
  await pressButton(deviceB, "Save");

  await expect(getVisibleText(deviceA, "Typed on B")).toBeVisible();
  await expect(getVisibleText(deviceA, "Title from A")).toBeVisible();
});

test("recovers the other device's text when an open editor saves over it", async ({
  page: deviceA,
  deviceB,
}) => {
  await createSharedBug(deviceA, deviceB);
  await pressButton(deviceB, /^Edit title:/);
  await fillField(deviceB, "Description", "Typed on B");
  await pressButton(deviceA, /^Edit title:/);
  await fillField(deviceA, "Title", "Title from A");
  await fillField(deviceA, "Description", "Saved on A");
  await pressButton(deviceA, "Save");
  await expect(deviceB.getByRole("textbox", { name: "Title" })).toHaveValue(
    "Title from A",
  );

  await pressButton(deviceB, "Save");

  await pressButton(deviceA, "Review");
  await expect(
    deviceA.getByText("Saved on A").filter({ visible: true }),
  ).toBeVisible();
});

test("downloads an attachment on the other device", async ({
  page: deviceA,
  deviceB,
}) => {
  const file = {
    name: "crash.txt",
    mimeType: "text/plain",
    buffer: Buffer.from("Thread 0 crashed"),
  };
  await createSharedBug(deviceA, deviceB);
  deviceA.once("filechooser", chooser => chooser.setFiles(file));
  await pressButton(deviceA, "Add attachment");
  await pressButton(deviceA, "Choose files");

  await pressButton(deviceB, /^Download crash\.txt/);
  const [download] = await Promise.all([
    deviceB.waitForEvent("download"),
    pressButton(deviceB, /^crash\.txt/),
  ]);

  expect(await readFile(await download.path())).toEqual(file.buffer);
});

test("shows a project's icon on the other device", async ({
  page: deviceA,
  deviceB,
}) => {
  const buffer = await deviceA.screenshot({
    clip: { x: 0, y: 0, width: 96, height: 96 },
  });
  await pressButton(deviceA, "New project");
  deviceA.once("filechooser", chooser =>
    chooser.setFiles({ name: "icon.png", mimeType: "image/png", buffer }),
  );
  await pressButton(deviceA, "Choose icon");
  await deviceA.getByRole("button", { name: "Change icon" }).waitFor();
  await fillField(deviceA, "Name", "Tide Log");
  await pressButton(deviceA, "Save");

  const icon = deviceB.getByRole("button", { name: /Tide Log/ }).locator("img");

  await expect(icon).toHaveJSProperty("naturalWidth", 96);
});
