import type { UseQueryResult } from "@tanstack/react-query";
import { readProjects } from "../../database/queries/projectSummaries";
import type { Project } from "../../domain/records";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";

export function useProjects(): UseQueryResult<Project[]> {
  return useDatabaseQuery({
    key: ["projects"],
    dependsOn: ["project"],
    read: readProjects,
  });
}
