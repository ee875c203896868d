import type { PropsWithChildren, ReactNode } from "react";

export function SystemProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
