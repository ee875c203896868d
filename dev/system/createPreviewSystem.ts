import type { FileSystem } from "../../src/platform/files";
import { addQueueEntry } from "./addQueueEntry";
import { createFakeSystem, type FakeSystem } from "./createFakeSystem";

declare global {
  /** The system's side of the preview, for the browser's console and for tests. */
  var fakeSystem: FakeSystem & {
    shareImages(imageCount: number): Promise<void>;
  };
}

async function drawScreenshot(index: number): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(390, 844);
  const context = canvas.getContext("2d")!;
  context.fillStyle = `hsl(${210 + 50 * index} 70% 45%)`;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = "#FFFFFF55";
  context.roundRect(24, 72, 200, 36, 18);
  for (const top of [140, 360, 580]) {
    context.roundRect(24, top, 342, 196, 24);
  }
  context.fill();
  const png = await canvas.convertToBlob();
  return new Uint8Array(await png.arrayBuffer());
}

/** `?share=2` launches the app with two shared screenshots, and `?link=fixfinch://…` on a deep link. */
export async function createPreviewSystem(
  files: FileSystem,
  parameters: URLSearchParams,
): Promise<FakeSystem> {
  const system = createFakeSystem();
  async function shareImages(imageCount: number): Promise<void> {
    const images = Array.from({ length: imageCount }, (_value, index) =>
      drawScreenshot(index),
    );
    await addQueueEntry(files, {}, await Promise.all(images));
    system.notifyQueueListeners();
  }
  globalThis.fakeSystem = Object.assign(system, { shareImages });

  if (parameters.has("share")) {
    await shareImages(Number(parameters.get("share")) || 1);
  }
  const launchUrl = parameters.get("link");
  if (launchUrl) {
    system.openLink(launchUrl);
  }
  return system;
}
