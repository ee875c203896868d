import { fireEvent, screen } from "@testing-library/react-native";
import {
  insertComment,
  insertItem,
  insertProject,
} from "../../../test/insertRecords";
import {
  createTestDevice,
  fillField,
  pressButton,
  renderApp,
} from "../../../test/renderApp";
import { readProjects } from "../../database/queries/projectSummaries";
import { items } from "../../database/schema/tracker";
import { PermissionDeniedError } from "../../platform/files";

const NEW_PROJECT = { name: "ProjectEditor", params: {} };

it("invites the user to create the first project", async () => {
  const { services } = await createTestDevice();
  await renderApp(services);
  expect(await screen.findByText("No projects yet")).toBeOnTheScreen();
});

it("counts only open and in-progress bugs as open", async () => {
  const { services, database } = await createTestDevice();
  const projectId = await insertProject(database);
  for (const fields of [
    { status: "open" },
    { status: "inProgress" },
    { status: "resolved" },
    { kind: "idea" },
  ]) {
    await insertItem(database, projectId, fields);
  }
  await renderApp(services);
  expect(await screen.findByLabelText("Open bugs: 2")).toBeOnTheScreen();
});

it("leaves a won't-fix item out of the staged count", async () => {
  const { services, database } = await createTestDevice();
  const projectId = await insertProject(database);
  await insertItem(database, projectId, { staged: true });
  await insertItem(database, projectId, { staged: true, status: "wontFix" });
  await renderApp(services);
  expect(await screen.findByLabelText("Staged: 1")).toBeOnTheScreen();
});

it("refuses a project without a name", async () => {
  const { services } = await createTestDevice();
  await renderApp(services, NEW_PROJECT);
  await fillField("Name", "   ");
  await pressButton("Save");
  expect(await screen.findByRole("alert")).toHaveTextContent(
    "Give the project a name.",
  );
});

it("creates one project on a double tap", async () => {
  const { services, database } = await createTestDevice();
  await renderApp(services, NEW_PROJECT);
  await fillField("Name", "Tide Log");
  const saveButton = screen.getByRole("button", { name: "Save" });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await screen.findByRole("button", { name: "New item" });
  expect(await readProjects(database.reader)).toHaveLength(1);
});

it("restores an unsaved name after a restart", async () => {
  const { services } = await createTestDevice();
  await renderApp(services, NEW_PROJECT);
  await fillField("Name", "Tide Log");
  screen.unmount();
  await renderApp(services, NEW_PROJECT);
  expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Tide Log");
});

it("keeps the name and says why when the disk is full", async () => {
  const { services } = await createTestDevice();
  await renderApp(services, NEW_PROJECT);
  await fillField("Name", "Tide Log");
  const { writer } = await services.openSqlConnections();
  jest
    .spyOn(writer, "execute")
    .mockRejectedValue(new Error("database or disk is full"));
  await pressButton("Save");
  expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Tide Log");
});

it("links to the system's settings when photo access is denied", async () => {
  const { services } = await createTestDevice();
  jest
    .spyOn(services.pickers, "pickPhotos")
    .mockRejectedValue(new PermissionDeniedError("photos"));
  const openAppSettings = jest.spyOn(services.system, "openAppSettings");
  await renderApp(services, NEW_PROJECT);
  await pressButton("Choose icon");
  await pressButton("Open Settings");
  expect(openAppSettings).toHaveBeenCalledTimes(1);
});

describe("deleting a project", () => {
  async function openConfirmation() {
    const { services, database } = await createTestDevice();
    const projectId = await insertProject(database);
    await insertComment(database, await insertItem(database, projectId));
    await renderApp(services, {
      name: "ProjectOverview",
      params: { projectId },
    });
    await pressButton("More");
    await pressButton("Delete project");
    return database;
  }

  it("names what goes", async () => {
    await openConfirmation();
    expect(await screen.findByText("Comments")).toBeOnTheScreen();
  });

  it("removes its items", async () => {
    const database = await openConfirmation();
    await pressButton("Delete");
    await screen.findByText("No projects yet");
    expect(await database.reader.$count(items)).toBe(0);
  });
});
