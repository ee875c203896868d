import type { ReactNode } from "react";
import type { Project } from "../../domain/records";

export function RatingTile(_props: { project: Project }): ReactNode {
  return null;
}
