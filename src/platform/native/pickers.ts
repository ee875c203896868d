import { moveFile, stat } from "@dr.pogodin/react-native-fs";
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from "@react-native-documents/picker";
import mime from "mime/lite";
import { launchImageLibrary } from "react-native-image-picker";
import { v4 as createUuid } from "uuid";
import {
  PermissionDeniedError,
  TEMPORARY_DIRECTORY,
  type PickedFile,
  type Pickers,
} from "../files";
import { prepareDestination } from "./files";
import { fromFileUri } from "./resolvePath";

const UNKNOWN_MIME_TYPE = "application/octet-stream";

/** Moves a picker's copy to a generated path, because `fileName` is the user's text. */
async function moveToTemporaryDirectory(
  uri: string,
  fileName: string,
  mimeType: string,
): Promise<PickedFile> {
  const path = `${TEMPORARY_DIRECTORY}/${createUuid()}.bin`;
  const absolutePath = await prepareDestination(path);
  await moveFile(fromFileUri(uri), absolutePath);
  const { size } = await stat(absolutePath);
  return { path, fileName, mimeType, sizeBytes: size };
}

async function copyDocument(
  pickedDocument: DocumentPickerResponse,
): Promise<PickedFile> {
  const { uri, name, type } = pickedDocument;
  const copyName = createUuid();
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: copyName }],
    destination: "cachesDirectory",
  });
  if (copy.status === "error") {
    // The library reports a refused read only in the system's words.
    throw /permission|EACCES/i.test(copy.copyError)
      ? new PermissionDeniedError("files")
      : new Error(`Copying the picked file failed: ${copy.copyError}`);
  }
  return moveToTemporaryDirectory(
    copy.localUri,
    name ?? copyName,
    type ?? UNKNOWN_MIME_TYPE,
  );
}

export const pickers: Pickers = {
  async pickPhotos({ allowsMultiple, maxDimension }) {
    const response = await launchImageLibrary({
      mediaType: "photo",
      selectionLimit: allowsMultiple ? 0 : 1,
      // iOS converts HEIC to JPEG, which the user's other devices can show.
      assetRepresentationMode: "compatible",
      ...(maxDimension !== undefined && {
        maxWidth: maxDimension,
        maxHeight: maxDimension,
        restrictMimeTypes: ["image/jpeg", "image/png"],
      }),
    });
    if (response.errorCode === "permission") {
      throw new PermissionDeniedError("photos");
    }
    if (response.errorCode) {
      throw new Error(`The photo picker failed: ${response.errorMessage}`);
    }
    return Promise.all(
      (response.assets ?? []).map(({ uri, fileName }) => {
        if (!uri || !fileName) {
          throw new Error("The photo picker returned no file");
        }
        // The library's own `type` is the invalid "image/jpg" on iOS.
        return moveToTemporaryDirectory(
          uri,
          fileName,
          mime.getType(uri) ?? UNKNOWN_MIME_TYPE,
        );
      }),
    );
  },

  async pickFiles({ allowsMultiple }) {
    try {
      const documents = await pick({ allowMultiSelection: allowsMultiple });
      return await Promise.all(documents.map(copyDocument));
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return [];
      }
      throw error;
    }
  },
};
