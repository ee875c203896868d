import type { ReactNode } from "react";
import type { Release } from "../../domain/records";

export function WhatsNewButton(_props: {
  release: Release;
  changelog: string;
}): ReactNode {
  return null;
}
