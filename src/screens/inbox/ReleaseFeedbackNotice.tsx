import type { ReactNode } from "react";
import type { Release } from "../../domain/records";

export function ReleaseFeedbackNotice(_props: { release: Release }): ReactNode {
  return null;
}
