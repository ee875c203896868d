import type { PropsWithChildren, ReactNode } from "react";

export function StoreProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
