import type { UseQueryResult } from "@tanstack/react-query";
import { readProjects } from "../database/queries/projectSummaries";
import { readProjectsByLastUse } from "../database/queries/recentRecords";
import type { Project } from "../domain/records";
import { useDatabaseQuery } from "./useDatabaseQuery";

/** Every project, by name. */
export function useProjects(): UseQueryResult<Project[]> {
  return useDatabaseQuery({
    key: ["projects"],
    dependsOn: ["project"],
    read: readProjects,
  });
}

/** The first is the default for a new item. Item edits do not reorder the list while it is on screen. */
export function useProjectsByLastUse(): UseQueryResult<Project[]> {
  return useDatabaseQuery({
    key: ["projectsByLastUse"],
    dependsOn: ["project"],
    read: readProjectsByLastUse,
  });
}
