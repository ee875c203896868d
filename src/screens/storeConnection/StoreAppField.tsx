import type { ReactNode } from "react";
import type { Project } from "../../domain/records";

export function StoreAppField(_props: {
  storeAppId: string | null;
  onChange(
    app: Pick<Project, "name" | "bundleId" | "storeAppId" | "sku"> | null,
  ): void;
}): ReactNode {
  return null;
}
