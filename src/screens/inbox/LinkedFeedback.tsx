import type { ReactNode } from "react";

export function LinkedFeedback(_props: { itemId: string }): ReactNode {
  return null;
}
