// The store reports hardware identifiers. The table is ours because the npm lists end in 2022.
import MODEL_NAMES from "./deviceNames.json";
import type { Item } from "./records";

interface DeviceFamily {
  pattern: RegExp;
  name: string;
  platform: Item["platforms"][number];
}

const DEVICE_FAMILIES: DeviceFamily[] = [
  { pattern: /^iPhone/, name: "iPhone", platform: "iphone" },
  { pattern: /^iPad/, name: "iPad", platform: "ipad" },
  { pattern: /^i?Mac/, name: "Mac", platform: "mac" },
  { pattern: /^Watch/, name: "Apple Watch", platform: "watch" },
  { pattern: /^AppleTV/, name: "Apple TV", platform: "tv" },
  { pattern: /^RealityDevice/, name: "Apple Vision Pro", platform: "vision" },
];

const SYSTEM_NAMES: Record<DeviceFamily["platform"], string> = {
  iphone: "iOS",
  ipad: "iPadOS",
  mac: "macOS",
  watch: "watchOS",
  tv: "tvOS",
  vision: "visionOS",
};

const NAMES_BY_IDENTIFIER = new Map(Object.entries(MODEL_NAMES));

function findFamily(deviceModel: string | null): DeviceFamily | undefined {
  return DEVICE_FAMILIES.find(({ pattern }) => pattern.test(deviceModel ?? ""));
}

/** `deviceModel` is `iPhone15_4` or `iPhone15,4`. A model that the table lacks gets its family's name. */
export function getDeviceName(deviceModel: string): string {
  return (
    NAMES_BY_IDENTIFIER.get(deviceModel.replace("_", ",")) ??
    findFamily(deviceModel)?.name ??
    deviceModel
  );
}

export function getDevicePlatforms(
  deviceModel: string | null,
): Item["platforms"] {
  const family = findFamily(deviceModel);
  return family ? [family.platform] : [];
}

/** "iPadOS 26.1" */
export function getSystemName(
  deviceModel: string | null,
  osVersion: string,
): string {
  const family = findFamily(deviceModel);
  return family ? `${SYSTEM_NAMES[family.platform]} ${osVersion}` : osVersion;
}
