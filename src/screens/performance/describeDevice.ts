import type { TFunction } from "i18next";
import { getDeviceName } from "../../domain/deviceNames";
import { DEVICE_GROUPS, type Device } from "../../domain/performance";

/** The importer repeats the hardware identifier as `deviceName` when the store gives no name. */
export function describeDevice(
  t: TFunction,
  { device, deviceName }: Device,
): string {
  const group = DEVICE_GROUPS.find(candidate => candidate === device);
  if (group) {
    return t(`metrics.performance.deviceGroup.${group}`);
  }
  const name = deviceName === device ? getDeviceName(device) : deviceName;
  return name === device ? t("metrics.performance.otherDevice") : name;
}
