import type { ReactNode } from "react";

export function SimilarItems(_props: {
  projectId: string;
  title: string;
}): ReactNode {
  return null;
}
