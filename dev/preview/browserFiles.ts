import {
  PermissionDeniedError,
  type FileSystem,
  type PickedFile,
  type Pickers,
} from "../../src/platform/files";
import type { ShareSheet } from "../../src/platform/services";
import { createMemoryFiles, type FileChunks } from "../standIns/memoryFiles";
import { createPickedFile } from "../standIns/pickedFile";

export function createBrowserFiles(contents: FileChunks): FileSystem {
  const objectUrls = new Map<string, string>();
  return {
    ...createMemoryFiles(contents),
    getUri(path) {
      const chunks = contents.get(path);
      if (chunks && !objectUrls.has(path)) {
        objectUrls.set(
          path,
          URL.createObjectURL(new Blob(chunks as BlobPart[])),
        );
      }
      return objectUrls.get(path) ?? "";
    },
  };
}

function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement("input"), {
      type: "file",
      accept,
      multiple,
    });
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}

async function scaleImage(file: File, maxDimension: number): Promise<File> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, maxDimension / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext("2d")!.drawImage(image, 0, 0, canvas.width, canvas.height);
  return new File([await canvas.convertToBlob()], "photo.png");
}

export function createBrowserPickers(
  files: FileSystem,
  isAccessDenied: boolean,
): Pickers {
  async function storeFile(file: File): Promise<PickedFile> {
    return createPickedFile(
      files,
      file.name,
      new Uint8Array(await file.arrayBuffer()),
    );
  }

  return {
    async pickPhotos({ allowsMultiple, maxDimension }) {
      if (isAccessDenied) {
        throw new PermissionDeniedError("photos");
      }
      const photos = await chooseFiles("image/*", allowsMultiple);
      return Promise.all(
        photos.map(async photo =>
          storeFile(
            maxDimension ? await scaleImage(photo, maxDimension) : photo,
          ),
        ),
      );
    },
    async pickFiles({ allowsMultiple }) {
      if (isAccessDenied) {
        throw new PermissionDeniedError("files");
      }
      return Promise.all(
        (await chooseFiles("", allowsMultiple)).map(storeFile),
      );
    },
  };
}

function downloadBlob(fileName: string, blob: Blob): boolean {
  Object.assign(document.createElement("a"), {
    href: URL.createObjectURL(blob),
    download: fileName,
  }).click();
  return true;
}

/** Downloads what a phone would share. */
export function createBrowserShareSheet(files: FileSystem): ShareSheet {
  return {
    shareText: async text => downloadBlob("shared.txt", new Blob([text])),
    shareFile: async ({ path, mimeType }) =>
      downloadBlob(
        path.split("/").at(-1)!,
        new Blob([(await files.readBytes(path)) as BlobPart], {
          type: mimeType,
        }),
      ),
  };
}
