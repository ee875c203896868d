import { screen, userEvent } from "@testing-library/react-native";
import {
  insertItem,
  insertProject,
  insertRelease,
} from "../../../test/insertRecords";
import {
  createTestDevice,
  fillField,
  pressButton,
  renderApp,
} from "../../../test/renderApp";
import { writeRemotely } from "../../../test/writeRemotely";
import { readRecord } from "../../database/readRecords";

async function setUpRelease(releaseFields = {}) {
  const { services, database } = await createTestDevice();
  const projectId = await insertProject(database);
  const releaseId = await insertRelease(database, projectId, releaseFields);
  const itemId = await insertItem(database, projectId, { staged: true });
  return { services, database, projectId, releaseId, itemId };
}

async function openRelease(releaseFields = {}) {
  const context = await setUpRelease(releaseFields);
  await renderApp(context.services, {
    name: "ReleaseDetail",
    params: { releaseId: context.releaseId },
  });
  return context;
}

it("counts the days to the target date", async () => {
  await openRelease({ targetDate: "2027-01-16" });
  expect(await screen.findByLabelText("Days left: 6")).toBeOnTheScreen();
});

it("copies the changelog as Markdown", async () => {
  const { services } = await openRelease({ targetDate: "2027-01-16" });
  await pressButton("Generate changelog");
  await pressButton("Copy");
  expect(await services.clipboard.getText()).toBe(
    "## 2.4 – January 16, 2027\n\n### Fixed\n\n- Crash on launch\n",
  );
});

it("shows the stored changelog of a released version", async () => {
  await openRelease({ state: "released", changelog: "Shipped long ago" });
  await pressButton("View changelog");
  expect(await screen.findByText("Shipped long ago")).toBeOnTheScreen();
});

it("lists unresolved staged items before releasing", async () => {
  await openRelease();
  await pressButton("Mark released");
  await screen.findByText("Staged but not resolved");
  expect(screen.getByText("Crash on launch")).toBeOnTheScreen();
});

it("applies the chosen handling of unresolved items", async () => {
  const { database, itemId } = await openRelease();
  await pressButton("Mark released");
  await userEvent.press(
    await screen.findByRole("radio", { name: "Resolve and ship" }),
  );
  await pressButton("Mark released");
  await screen.findByText("2.4 is released");
  expect((await readRecord(database.reader, "item", itemId)).status).toBe(
    "resolved",
  );
});

it("refuses a version that the project already has", async () => {
  const { services, projectId } = await setUpRelease();
  await renderApp(services, { name: "ReleaseEditor", params: { projectId } });
  await fillField("Version", "2.4");
  await pressButton("Save");
  expect(await screen.findByRole("alert")).toHaveTextContent(
    "This project already has that version.",
  );
});

it("says so when the release is gone", async () => {
  const { services } = await createTestDevice();
  await renderApp(services, {
    name: "ReleaseDetail",
    params: { releaseId: "missing" },
  });
  expect(await screen.findByText("No longer here")).toBeOnTheScreen();
});

it("opens the editor from the summary card", async () => {
  await openRelease();
  await pressButton("Edit release");
  expect(await screen.findByLabelText("Version")).toHaveDisplayValue("2.4");
});

it("lists resolved items when browsing for something to stage", async () => {
  const { services, database } = await createTestDevice();
  const projectId = await insertProject(database);
  const releaseId = await insertRelease(database, projectId);
  await insertItem(database, projectId, { status: "resolved" });
  await renderApp(services, { name: "ReleaseDetail", params: { releaseId } });
  await pressButton("Browse");
  expect(await screen.findByText("Crash on launch")).toBeOnTheScreen();
});

it("ships no unresolved item when the editor records the state", async () => {
  const { services, database, projectId, releaseId } = await setUpRelease();
  const itemId = await insertItem(database, projectId, { releaseId });
  await renderApp(services, {
    name: "ReleaseEditor",
    params: { projectId, releaseId },
  });
  await userEvent.press(await screen.findByRole("tab", { name: "Released" }));
  await pressButton("Save");
  await screen.findByRole("button", { name: "New project" });
  expect(await readRecord(database.reader, "item", itemId)).toMatchObject({
    releaseId: null,
  });
});

it("offers no new release in a deleted project", async () => {
  const { services, projectId } = await setUpRelease();
  await renderApp(services, { name: "ReleaseList", params: { projectId } });
  await writeRemotely(writer => writer.delete("project", [projectId]));
  expect(await screen.findByText("No longer here")).toBeOnTheScreen();
});
