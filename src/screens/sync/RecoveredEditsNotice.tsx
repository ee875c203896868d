import type { ReactNode } from "react";

export function RecoveredEditsNotice(_props: { recordId: string }): ReactNode {
  return null;
}
