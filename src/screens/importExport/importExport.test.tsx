import { screen, userEvent } from "@testing-library/react-native";
import { strToU8 } from "fflate";
import { createPickedFile } from "../../../dev/standIns/pickedFile";
import {
  createImportExportDevice,
  unzipTexts,
  type ImportExportDevice,
} from "../../../test/importExportDevice";
import { insertItem, insertProject } from "../../../test/insertRecords";
import { pressButton, renderApp } from "../../../test/renderApp";
import { createSyncedPair } from "../../../test/sync/createSyncedPair";
import { renderDevice } from "../../../test/sync/renderDevice";
import { getAssetPath } from "../../database/assetFiles";
import { writeRecords } from "../../database/writeRecords";
import { PermissionDeniedError } from "../../platform/files";

async function createDeviceWithItem() {
  const device = await createImportExportDevice();
  const projectId = await insertProject(device.database);
  const itemId = await insertItem(device.database, projectId);
  const shareFile = jest.spyOn(device.services.shareSheet, "shareFile");
  return { ...device, projectId, itemId, shareFile };
}

async function chooseFile(
  { services }: ImportExportDevice,
  fileName: string,
  content: string | Uint8Array,
) {
  const bytes = typeof content === "string" ? strToU8(content) : content;
  services.pickers.pickFiles = async () => [
    await createPickedFile(services.files, fileName, bytes),
  ];
  await renderApp(services, { name: "Import" });
  await pressButton("Choose file");
}

async function chooseOption(rowName: RegExp, optionName: string) {
  await pressButton(rowName);
  await userEvent.press(await screen.findByRole("radio", { name: optionName }));
}

async function confirmImport(buttonName = "Import") {
  await pressButton(buttonName);
  await screen.findByText("Import complete");
}

describe("export", () => {
  it("opens the share sheet with the archive", async () => {
    const { services, files, shareFile } = await createDeviceWithItem();
    await renderApp(services, { name: "Export", params: {} });

    await pressButton("Export");
    await screen.findByText("Your export is ready");

    const archive = await files.readBytes(shareFile.mock.calls[0]![0].path);
    expect(Object.keys(unzipTexts(archive))).toContain(
      "tide-log/items/crash-on-launch.md",
    );
  });

  it("names a missing attachment before anything is shared", async () => {
    const device = await createDeviceWithItem();
    const assetId = await device.insertAttachment(
      device.itemId,
      "log.txt",
      strToU8("trace"),
    );
    await device.files.remove(getAssetPath(assetId));
    await renderApp(device.services, { name: "Export", params: {} });

    await pressButton("Export");

    expect(await screen.findByText("log.txt")).toBeVisible();
    expect(device.shareFile).not.toHaveBeenCalled();
  });

  it("says when the device is full", async () => {
    const { services, files } = await createDeviceWithItem();
    files.appendBytes = () => Promise.reject(new Error("ENOSPC"));
    await renderApp(services, { name: "Export", params: {} });

    await pressButton("Export");

    expect(await screen.findByRole("alert")).toHaveTextContent(/out of space/);
  });
});

describe("import", () => {
  it("warns when the sync before a restore fails", async () => {
    const { server, deviceA } = await createSyncedPair();
    const { services } = deviceA;
    const archive = await (await createDeviceWithItem()).exportArchive();
    services.pickers.pickFiles = async () => [
      await createPickedFile(services.files, "backup.zip", archive),
    ];
    await renderDevice(deviceA, { name: "Import" });
    server.isOffline = true;

    await pressButton("Choose file");

    expect(await screen.findByText("This device isn’t in sync")).toBeVisible();
  });

  it("writes nothing before the preview is confirmed", async () => {
    const device = await createImportExportDevice();

    await chooseFile(device, "Bugs.csv", "Title\nCrash\nHang\n");

    expect(await screen.findByLabelText("New: 3")).toBeVisible();
    expect(await device.readAll("item")).toEqual([]);
  });

  it("puts the issues into the chosen project", async () => {
    const device = await createDeviceWithItem();
    await chooseFile(device, "Bugs.csv", "Title\nHang\n");

    await chooseOption(/^Import into/, "Tide Log");
    await screen.findByLabelText("New: 1");
    await confirmImport();

    expect(await device.readAll("item")).toContainEqual(
      expect.objectContaining({ title: "Hang", projectId: device.projectId }),
    );
  });

  it("imports with the user's columns, statuses and date order", async () => {
    const device = await createImportExportDevice();
    await chooseFile(
      device,
      "a.csv",
      "Was;Status;Created\nAlt;Done\nAbsturz;Fertig;03/04/2026 12:00Z\n",
    );

    await chooseOption(/^Was/, "Title");
    await chooseOption(/^Fertig/, "Resolved");
    await chooseOption(/^Which day/, "April 3, 2026");
    await pressButton("Preview");
    await confirmImport();

    expect(await device.readAll("item")).toContainEqual(
      expect.objectContaining({
        title: "Absturz",
        status: "resolved",
        createdAt: "2026-04-03T12:00:00.000Z",
      }),
    );
  });

  it("offers no preview while a date's order is unanswered", async () => {
    const device = await createImportExportDevice();

    await chooseFile(device, "a.csv", "Title,Created\nCrash,03/04/2026\n");

    expect(
      await screen.findByRole("button", { name: "Preview" }),
    ).toBeDisabled();
  });

  it("gives the reason for a skipped row", async () => {
    const device = await createImportExportDevice();

    await chooseFile(device, "a.csv", "Title,Status\nCrash,Open\n,Done\n");

    expect(await screen.findByText("“Title” is empty.")).toBeVisible();
  });

  it("replaces a newer record only when the user chooses the file's", async () => {
    const device = await createDeviceWithItem();
    const archive = await device.exportArchive();
    await writeRecords(device.database, writer =>
      writer.update("item", [device.itemId], { title: "Newer" }),
    );
    await chooseFile(device, "backup.zip", archive);
    await screen.findByRole("button", { name: "Nothing to import" });

    await userEvent.press(screen.getByRole("tab", { name: "Use the file’s" }));
    await confirmImport("Restore");

    expect(await device.readAll("item")).toMatchObject([
      { title: "Crash on launch" },
    ]);
  });

  it("says why a file is refused", async () => {
    const device = await createImportExportDevice();

    await chooseFile(device, "issues.json", '[{"title": "Cra');

    expect(await screen.findByRole("alert")).toHaveTextContent(
      /JSON is incomplete/,
    );
  });

  it("links to the system's settings when file access is denied", async () => {
    const { services } = await createImportExportDevice();
    services.pickers.pickFiles = () =>
      Promise.reject(new PermissionDeniedError("files"));
    await renderApp(services, { name: "Import" });

    await pressButton("Choose file");

    expect(
      await screen.findByRole("button", { name: "Open Settings" }),
    ).toBeVisible();
  });
});
