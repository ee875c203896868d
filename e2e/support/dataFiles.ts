import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { pressButton } from "./test";

/** Answers the import screen's file picker. */
export async function chooseImportFile(
  page: Page,
  name: string,
  content: string | Uint8Array,
) {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Choose file");
  await (
    await fileChooser
  ).setFiles({
    name,
    mimeType: "application/octet-stream",
    buffer: Buffer.from(content),
  });
}

/** Presses Export, and returns the archive that the share sheet's stand-in downloads. */
export async function downloadExport(page: Page) {
  const download = page.waitForEvent("download");
  await pressButton(page, "Export");
  return new Uint8Array(await readFile(await (await download).path()));
}
