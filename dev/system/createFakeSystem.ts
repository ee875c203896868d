import type { SystemIntegration } from "../../src/platform/system";

export function createFakeSystem(): SystemIntegration {
  return { openAppSettings: async () => undefined };
}
