import { strFromU8, strToU8 } from "fflate";
import { v4 as createUuid, validate as isUuid } from "uuid";
import { CACHE_DIRECTORY, type FileSystem } from "../platform/files";

// The cache is in no backup, so a restored phone never edits under another
// phone's id. Losing the file costs only one more entry in `editTimes`.
const DEVICE_ID_PATH = `${CACHE_DIRECTORY}/device-id`;

export async function loadDeviceId(files: FileSystem): Promise<string> {
  if (await files.getSize(DEVICE_ID_PATH)) {
    const storedId = strFromU8(await files.readBytes(DEVICE_ID_PATH));
    if (isUuid(storedId)) {
      return storedId;
    }
  }
  return createDeviceId(files);
}

export async function createDeviceId(files: FileSystem): Promise<string> {
  const deviceId = createUuid();
  await files.writeBytes(DEVICE_ID_PATH, strToU8(deviceId));
  return deviceId;
}
