import type { ReactNode } from "react";

export function StoreSettingsSection(): ReactNode {
  return null;
}
