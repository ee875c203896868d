import { screen, waitFor } from "@testing-library/react-native";
import { insertReview } from "../../../test/insertFeedback";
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
  type Route,
} from "../../../test/renderApp";
import { writeRemotely } from "../../../test/writeRemotely";

const TYPED_TEXT = "Only after a restore";

async function createDevice() {
  const { services, database } = await createTestDevice();
  await insertProject(database, { name: "Chord Atlas" });
  const projectId = await insertProject(database);
  const itemId = await insertItem(database, projectId);
  const releaseId = await insertRelease(database, projectId);
  const review = await insertReview(database, projectId);
  const routes = {
    item: { name: "ItemDetail", params: { itemId } },
    composer: { name: "ItemComposer", params: { projectId } },
    project: { name: "ProjectEditor", params: { projectId } },
    release: { name: "ReleaseEditor", params: { projectId, releaseId } },
    newRelease: { name: "ReleaseEditor", params: { projectId } },
    reply: { name: "ReviewReply", params: { reviewId: review.id } },
  } satisfies Record<string, Route>;
  return {
    services,
    routes,
    deleteProjectRemotely: () =>
      writeRemotely(writer => writer.delete("project", [projectId])),
    listDraftKeys: () =>
      services.storage.getAllKeys().filter(key => key.startsWith("draft:")),
  };
}

it.each([
  ["project", "Name"],
  ["release", "Notes"],
  ["newRelease", "Notes"],
  ["reply", "Your reply"],
] as const)(
  "shows the %s editor's text when sync deletes its record",
  async (editor, label) => {
    const { services, routes, deleteProjectRemotely } = await createDevice();
    await renderApp(services, routes[editor]);
    await fillField(label, TYPED_TEXT);
    await deleteProjectRemotely();
    expect(await screen.findByText(TYPED_TEXT)).toBeOnTheScreen();
  },
);

it.each([
  ["item", "Add a comment"],
  ["composer", "Description"],
] as const)(
  "offers the %s draft of a deleted project on Projects",
  async (editor, label) => {
    const { services, routes, deleteProjectRemotely } = await createDevice();
    await renderApp(services, routes[editor]);
    await fillField(label, TYPED_TEXT);
    await deleteProjectRemotely();
    screen.unmount();
    await renderApp(services);
    await pressButton("Open");
    expect(await screen.findByLabelText("Description")).toHaveDisplayValue(
      TYPED_TEXT,
    );
  },
);

it("offers the draft of a prefilled item on Projects", async () => {
  const { services } = await createDevice();
  await renderApp(services, {
    name: "ItemComposer",
    params: { title: "From a link" },
  });
  await fillField("Description", TYPED_TEXT);
  await pressButton("Close");
  await pressButton("Open");
  expect(await screen.findByLabelText("Description")).toHaveDisplayValue(
    TYPED_TEXT,
  );
});

it("removes the draft once its text is saved as a new item", async () => {
  const { services, routes, deleteProjectRemotely, listDraftKeys } =
    await createDevice();
  await renderApp(services, routes.project);
  await fillField("Name", TYPED_TEXT);
  await deleteProjectRemotely();
  await pressButton("Save as new item");
  await pressButton("Save");
  await screen.findByText("Bug added");
  expect(listDraftKeys()).toEqual([]);
});

it("removes a deleted record's draft that has no text", async () => {
  const { services, routes, deleteProjectRemotely, listDraftKeys } =
    await createDevice();
  await renderApp(services, routes.release);
  await fillField("Version", "");
  await deleteProjectRemotely();
  screen.unmount();
  await renderApp(services);
  await waitFor(() => expect(listDraftKeys()).toEqual([]));
});
