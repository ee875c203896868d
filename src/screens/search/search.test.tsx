import { screen } from "@testing-library/react-native";
import { insertGeneratedItems } from "../../../dev/sampleData/loadLargeData";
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
import { INDEX_BATCH_SIZE } from "../../database/search/indexPendingRecords";

async function createDeviceWithItem() {
  const { services, database } = await createTestDevice();
  const projectId = await insertProject(database);
  const itemId = await insertItem(database, projectId, { title: "Über uns" });
  return { services, database, projectId, itemId };
}

it("lists recent items before anything is typed", async () => {
  const { services } = await createDeviceWithItem();

  await renderApp(services, { name: "Search", params: {} });

  expect(await screen.findByRole("button", { name: /Über uns/ })).toBeVisible();
});

it("shows the part of a comment that matches", async () => {
  const { services, database, itemId } = await createDeviceWithItem();
  await insertComment(database, itemId, "Only in Low Power Mode");
  await renderApp(services, { name: "Search", params: {} });

  await fillField("Search", "power");

  expect(await screen.findByText("Power")).toBeVisible();
});

it("opens the record of a result", async () => {
  const { services } = await createDeviceWithItem();
  await renderApp(services, { name: "Search", params: {} });
  await fillField("Search", "tide");
  await screen.findByText("1 result");

  await pressButton("Project");

  expect(
    await screen.findByRole("button", { name: /^Releases/ }),
  ).toBeVisible();
});

it("offers all projects when one has no match", async () => {
  const { services, database } = await createDeviceWithItem();
  const projectId = await insertProject(database, { name: "Loaf Timer" });
  await renderApp(services, { name: "Search", params: { projectId } });
  await fillField("Search", "uber");

  await pressButton("Search all projects");

  expect(await screen.findByText("1 result")).toBeVisible();
});

it("works through an index backlog until it finds an old item", async () => {
  const { services, database, projectId } = await createDeviceWithItem();
  await insertGeneratedItems(database, projectId, 4 * INDEX_BATCH_SIZE);
  await renderApp(services, { name: "Search", params: {} });

  await fillField("Search", "uber");

  expect(
    await screen.findByText("1 result", {}, { timeout: 30_000 }),
  ).toBeVisible();
});

it("shows a similar item while a title is typed in the composer", async () => {
  const { services, database, projectId } = await createDeviceWithItem();
  await insertItem(database, projectId, { title: "Widget is blank" });
  await renderApp(services, { name: "ItemComposer", params: { projectId } });

  await fillField("Title", "Blank widgets at midnight");

  expect(await screen.findByText("Widget is blank")).toBeVisible();
});
