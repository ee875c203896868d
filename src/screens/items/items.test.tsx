import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from "@testing-library/react-native";
import { Image, Linking } from "react-native";
import { createPickedFile } from "../../../dev/standIns/pickedFile";
import {
  insertComment,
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
import { ItemRowContent } from "../../components/ItemRow";
import { MAX_ASSET_BYTES } from "../../database/assetFiles";
import type { Database } from "../../database/database";
import { readRecord } from "../../database/readRecords";
import { attachments, comments, items } from "../../database/schema/tracker";
import type { RecordData } from "../../domain/records";
import { PermissionDeniedError } from "../../platform/files";

async function createDeviceWithProject() {
  const device = await createTestDevice();
  const projectId = await insertProject(device.database);
  const list: Route = { name: "ItemList", params: { projectId, kind: "bug" } };
  const composer: Route = { name: "ItemComposer", params: { projectId } };
  return { ...device, projectId, list, composer };
}

async function createDeviceWithItem(fields: Partial<RecordData<"item">> = {}) {
  const device = await createDeviceWithProject();
  const itemId = await insertItem(device.database, device.projectId, fields);
  const detail: Route = { name: "ItemDetail", params: { itemId } };
  const readItem = () => readRecord(device.database.reader, "item", itemId);
  return { ...device, itemId, detail, readItem };
}

async function pressByRole(
  role: "radio" | "checkbox" | "tab" | "link",
  name: string | RegExp,
) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

function failWrites(database: Database) {
  return database.runTransaction(async ({ handle }) => {
    await handle.run("pragma query_only = 1");
  });
}

describe("list", () => {
  it("names the version that an item shipped in, but not a planned one", async () => {
    const { services, database, projectId, list } =
      await createDeviceWithProject();
    for (const [version, state] of [
      ["2.4", "planned"],
      ["2.3", "released"],
    ] as const) {
      const releaseId = await insertRelease(database, projectId, {
        version,
        state,
      });
      await insertItem(database, projectId, { releaseId });
    }
    await renderApp(services, list);
    expect(await screen.findByText(/^Shipped in/)).toHaveTextContent(
      "Shipped in 2.3",
    );
  });

  it("hides resolved items until the filter is cleared", async () => {
    const { services, list } = await createDeviceWithItem({
      status: "resolved",
    });
    await renderApp(services, list);
    expect(await screen.findByText("No open bugs")).toBeOnTheScreen();
    await pressButton("Show all");
    expect(await screen.findByText("Crash on launch")).toBeOnTheScreen();
  });

  it("remembers a filter after a restart", async () => {
    const { services, list } = await createDeviceWithItem();
    await renderApp(services, list);
    await pressButton("Priority");
    await pressByRole("checkbox", /^P0/);
    await screen.findByText("Nothing matches", { includeHiddenElements: true });
    screen.unmount();
    await renderApp(services, list);
    expect(await screen.findByText("Nothing matches")).toBeOnTheScreen();
    expect(screen.getByLabelText("Priority: P0")).toBeOnTheScreen();
  });

  it("stages an item through its accessibility action", async () => {
    const { services, list, readItem } = await createDeviceWithItem();
    await renderApp(services, list);
    fireEvent(
      await screen.findByText("Crash on launch"),
      "accessibilityAction",
      { nativeEvent: { actionName: "stage" } },
    );
    await screen.findByText("Staged for the next release");
    expect(await readItem()).toMatchObject({ staged: true });
  });

  it("changes the priority of the selected items, and Undo restores each one", async () => {
    const { services, database, projectId, list } =
      await createDeviceWithItem();
    await insertItem(database, projectId, { title: "Typo", priority: "p3" });
    await renderApp(services, list);
    fireEvent(await screen.findByText("Typo"), "longPress");
    await pressButton(/Crash on launch/);
    await userEvent.press(
      screen.getAllByRole("button", { name: "Priority" }).at(-1)!,
    );
    await pressByRole("radio", /^P0/);
    await waitFor(() => expect(screen.getAllByText("P0")).toHaveLength(2));
    await pressButton("Undo");
    expect(await screen.findByText("P3")).toBeOnTheScreen();
    expect(screen.getByText("P2")).toBeOnTheScreen();
  });

  it("renders only the row of the edited item again", async () => {
    const { services, database, projectId, itemId, list } =
      await createDeviceWithItem();
    await insertItem(database, projectId, { title: "Typo" });
    await renderApp(services, list);
    await screen.findByText("Typo");
    const getRowProps = () =>
      screen
        .UNSAFE_getAllByType(ItemRowContent)
        .find(row => row.props.item.title === "Typo")!.props;
    const propsBeforeEdit = getRowProps();
    await writeRemotely(writer =>
      writer.update("item", [itemId], { title: "Renamed" }),
    );
    await screen.findByText("Renamed");
    expect(getRowProps()).toBe(propsBeforeEdit);
  });

  it("says so when the project is deleted", async () => {
    const { services, projectId, list } = await createDeviceWithProject();
    await renderApp(services, list);
    await screen.findByText("No bugs yet");
    await writeRemotely(writer => writer.delete("project", [projectId]));
    expect(await screen.findByText("No longer here")).toBeOnTheScreen();
  });
});

describe("composer", () => {
  it("creates one record for a double tap on Save", async () => {
    const { services, database, composer } = await createDeviceWithProject();
    await renderApp(services, composer);
    await fillField("Title", "Crash on launch");
    const saveButton = screen.getByRole("button", { name: "Save" });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await screen.findByText("Bug added");
    expect(await database.reader.$count(items)).toBe(1);
  });

  it("keeps no draft when it closes without text", async () => {
    const { services, composer } = await createDeviceWithProject();
    await renderApp(services, composer);
    await pressByRole("tab", "Idea");
    await pressButton("Close");
    screen.unmount();
    await renderApp(services, composer);
    await screen.findByLabelText("Title");
    expect(screen.queryByText("Unsaved changes")).toBeNull();
  });

  it("refuses a blank title", async () => {
    const { services, composer } = await createDeviceWithProject();
    await renderApp(services, composer);
    await fillField("Title", "  ");
    await pressButton("Save");
    expect(await screen.findByText("Give it a title.")).toBeOnTheScreen();
  });

  it("keeps the text when saving fails", async () => {
    const { services, database, composer } = await createDeviceWithProject();
    await renderApp(services, composer);
    await fillField("Title", "Crash on launch");
    await failWrites(database);
    await pressButton("Save");
    expect(await screen.findByText("Couldn’t save")).toBeOnTheScreen();
    expect(screen.getByLabelText("Title")).toHaveDisplayValue(
      "Crash on launch",
    );
  });

  it("saves the chosen properties and attachments", async () => {
    const { services, database, projectId, composer } =
      await createDeviceWithProject();
    const releaseId = await insertRelease(database, projectId);
    services.pickers.pickFiles = async () => [
      await createPickedFile(services.files, "crash.log", new Uint8Array(9)),
    ];
    await renderApp(services, composer);
    await fillField("Title", "Crash on launch");
    await pressButton("Tags");
    await fillField("Find or add a tag", " start  up ");
    await pressButton("Done");
    await pressButton("Platforms");
    await pressByRole("checkbox", "Mac");
    await pressButton("Done");
    await pressButton("Effort");
    await pressByRole("radio", "5");
    await pressButton("Release");
    await pressByRole("radio", /^2\.4/);
    await pressButton("Add attachment");
    await pressButton("Choose files");
    await screen.findByText("crash.log");
    await pressButton("Save");
    await screen.findByText("Bug added");
    expect(await database.reader.select().from(items)).toMatchObject([
      { tags: ["start up"], platforms: ["mac"], effort: 5, releaseId },
    ]);
    expect(await database.reader.$count(attachments)).toBe(1);
  });

  it("keeps a stored draft when a prefilled item is saved", async () => {
    const { services, projectId, composer } = await createDeviceWithProject();
    await renderApp(services, composer);
    await fillField("Title", "Typed earlier");
    screen.unmount();
    await renderApp(services, {
      name: "ItemComposer",
      params: { projectId, title: "From a link" },
    });
    expect(await screen.findByLabelText("Title")).toHaveDisplayValue(
      "From a link",
    );
    await pressButton("Save");
    await screen.findByText("Bug added");
    screen.unmount();
    await renderApp(services, composer);
    expect(await screen.findByLabelText("Title")).toHaveDisplayValue(
      "Typed earlier",
    );
  });

  it("preselects the project that was last worked in", async () => {
    const { services, database, projectId } = await createDeviceWithProject();
    await insertProject(database, { name: "Chord Atlas" });
    services.clock.advance(1000);
    await insertItem(database, projectId);
    await renderApp(services, { name: "ItemComposer", params: {} });
    expect(await screen.findByLabelText("Project: Tide Log")).toBeOnTheScreen();
  });

  it("keeps the text when its project is deleted", async () => {
    const { services, database, projectId, composer } =
      await createDeviceWithProject();
    await insertProject(database, { name: "Chord Atlas" });
    await renderApp(services, composer);
    await fillField("Title", "Crash on launch");
    await writeRemotely(writer => writer.delete("project", [projectId]));
    await pressButton("Choose project");
    await pressByRole("radio", "Chord Atlas");
    await pressButton("Save");
    await screen.findByText("Bug added");
    expect(await database.reader.select().from(items)).toMatchObject([
      { title: "Crash on launch" },
    ]);
  });
});

describe("detail", () => {
  it("writes only the edited field", async () => {
    const { services, itemId, detail, readItem } = await createDeviceWithItem();
    await renderApp(services, detail);
    await pressButton(/^Edit title/);
    await fillField("Title", "Crash on restore");
    await writeRemotely(writer =>
      writer.update("item", [itemId], { title: "Remote", body: "Remote" }),
    );
    await pressButton("Save");
    await screen.findByText("Crash on restore");
    expect(await readItem()).toMatchObject({
      title: "Crash on restore",
      body: "Remote",
    });
  });

  it("reopens an unsaved description after a restart", async () => {
    const { services, detail } = await createDeviceWithItem();
    await renderApp(services, detail);
    await pressButton("Add a description");
    await fillField("Description", "Steps");
    screen.unmount();
    await renderApp(services, detail);
    expect(await screen.findByLabelText("Description")).toHaveDisplayValue(
      "Steps",
    );
  });

  it("offers the typed text as a new item when the item is deleted remotely", async () => {
    const { services, itemId, detail } = await createDeviceWithItem();
    await renderApp(services, detail);
    await fillField("Add a comment", "Only after a restore");
    await writeRemotely(writer => writer.delete("item", [itemId]));
    await pressButton("Save as new item");
    expect(await screen.findByLabelText("Description")).toHaveDisplayValue(
      "Only after a restore",
    );
  });

  it("saves an edit of a remotely deleted comment as a new comment", async () => {
    const { services, database, itemId, detail } = await createDeviceWithItem();
    const commentId = await insertComment(database, itemId);
    await renderApp(services, detail);
    await pressButton("Comment options");
    await pressButton("Edit");
    await fillField("Edit comment", "Edited");
    await writeRemotely(writer => writer.delete("comment", [commentId]));
    await screen.findByText(/This comment was deleted/);
    await pressButton("Save");
    await screen.findByLabelText("Comment options");
    expect(await database.reader.select().from(comments)).toMatchObject([
      { body: "Edited" },
    ]);
  });

  it("adds a comment and empties the box", async () => {
    const { services, detail } = await createDeviceWithItem();
    await renderApp(services, detail);
    await fillField("Add a comment", "Seen twice");
    await pressButton("Send comment");
    expect(await screen.findByText("Seen twice")).toBeOnTheScreen();
    expect(screen.getByLabelText("Add a comment")).toHaveDisplayValue("");
  });

  it("clears the release when the item moves to another project", async () => {
    const { services, database, detail, readItem } = await createDeviceWithItem(
      { releaseId: "release" },
    );
    const projectId = await insertProject(database, { name: "Chord Atlas" });
    await renderApp(services, detail);
    await pressButton("More");
    await pressButton("Move to project");
    await pressByRole("radio", "Chord Atlas");
    await screen.findByText("Moved to Chord Atlas");
    expect(await readItem()).toMatchObject({ projectId, releaseId: null });
  });

  it("offers no released version for an unresolved item", async () => {
    const { services, database, projectId, detail } =
      await createDeviceWithItem();
    await insertRelease(database, projectId, {
      version: "2.3",
      state: "released",
    });
    await insertRelease(database, projectId, { version: "2.4" });
    await renderApp(services, detail);
    await pressButton("Release");
    await screen.findByRole("radio", { name: /^2\.4/ });
    expect(screen.queryByRole("radio", { name: /^2\.3/ })).toBeNull();
  });

  it("converts the kind", async () => {
    const { services, detail } = await createDeviceWithItem();
    await renderApp(services, detail);
    await pressButton("More");
    await pressButton("Convert kind");
    await pressByRole("radio", "Idea");
    expect(
      await screen.findByRole("heading", { name: "Idea" }),
    ).toBeOnTheScreen();
  });

  it("deletes the item with its comments after a confirmation", async () => {
    const { services, database, itemId, detail } = await createDeviceWithItem();
    await insertComment(database, itemId);
    await renderApp(services, detail);
    await pressButton("More");
    await pressButton("Delete");
    await screen.findByText("Delete “Crash on launch”?");
    await pressButton("Delete");
    await screen.findByText("Bug deleted");
    expect(await database.reader.$count(comments)).toBe(0);
  });

  it("refuses a file over 25 MB with its size, and attaches the other one", async () => {
    const { services, detail } = await createDeviceWithItem();
    const createFile = (name: string) =>
      createPickedFile(services.files, name, new Uint8Array(9));
    services.pickers.pickFiles = async () => [
      { ...(await createFile("video.mov")), sizeBytes: 2 * MAX_ASSET_BYTES },
      await createFile("crash.log"),
    ];
    await renderApp(services, detail);
    await pressButton("Add attachment");
    await pressButton("Choose files");
    expect(await screen.findByText(/“video.mov” is 50 MB/)).toBeOnTheScreen();
    expect(await screen.findByText("crash.log")).toBeOnTheScreen();
  });

  it("explains denied access to photos", async () => {
    const { services, detail } = await createDeviceWithItem();
    services.pickers.pickPhotos = () =>
      Promise.reject(new PermissionDeniedError("photos"));
    await renderApp(services, detail);
    await pressButton("Add attachment");
    await pressButton("Choose photos");
    expect(await screen.findByText("Allow access to photos")).toBeOnTheScreen();
  });
});

describe("Markdown body", () => {
  async function renderBody(body: string) {
    const device = await createDeviceWithItem({ body });
    await renderApp(device.services, device.detail);
    return device;
  }

  it("saves a ticked task", async () => {
    const { readItem } = await renderBody("- [ ] First\n- [ ] Second");
    await pressByRole("checkbox", "Second");
    await screen.findByRole("checkbox", { checked: true });
    expect(await readItem()).toMatchObject({
      body: "- [ ] First\n- [x] Second",
    });
  });

  it("makes links only of http, https and mailto addresses", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    await renderBody(
      "[Call](tel:123) [App](fixfinch://new) [Docs](https://example.com)",
    );
    await userEvent.press(await screen.findByRole("link"));
    expect(openUrl.mock.calls).toEqual([["https://example.com"]]);
  });

  it("shows raw HTML as text", async () => {
    await renderBody("A <b>bold</b> claim");
    expect(await screen.findByText("A <b>bold</b> claim")).toBeOnTheScreen();
  });

  it("requests a remote image only after a tap", async () => {
    const getSize = jest.spyOn(Image, "getSize").mockImplementation(() => {});
    await renderBody("![Chart](https://example.com/chart.png)");
    await screen.findByText("Tap to load from example.com");
    expect(getSize).not.toHaveBeenCalled();
    await pressButton(/Chart/);
    expect(getSize).toHaveBeenCalledTimes(1);
  });

  it("shows a long body a page at a time", async () => {
    await renderBody(`${"- a\n".repeat(24_000)}\nLast line`);
    expect(await screen.findByText("Show more")).toBeOnTheScreen();
    expect(screen.queryByText("Last line")).toBeNull();
  });
});
