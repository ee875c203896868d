import type { ReactNode } from "react";
import type { Project } from "../../domain/records";

export function RatingStatCard(_props: { project: Project }): ReactNode {
  return null;
}
