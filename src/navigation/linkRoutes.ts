import type { SqlHandle } from "../database/database";
import { readRecord } from "../database/readRecords";
import type { RouteName, Routes } from "../screens/routes";
import type { Link, ProjectSection } from "../system/links";

export type LinkRoute = {
  [Name in RouteName]: { name: Name; params: Routes[Name] };
}[RouteName];

const SECTION_SCREENS = {
  releases: "ReleaseList",
  reviews: "ReviewList",
  trends: "ProjectTrends",
} as const satisfies Record<ProjectSection, RouteName>;

function buildOverviewRoute(projectId: string): LinkRoute {
  return { name: "ProjectOverview", params: { projectId } };
}

/**
 * The screens to stack on the tabs, so that Back leads to the record's project.
 * A missing record gets its own screen alone, which says that it is gone.
 */
export async function readLinkRoutes(
  handle: SqlHandle,
  link: Extract<Link, { id: string }>,
): Promise<LinkRoute[]> {
  const { id } = link;
  // The record's screen repeats a failed read, and shows the error with a retry.
  const type = link.target === "projectSection" ? "project" : link.target;
  const record = await readRecord(handle, type, id).catch(() => null);
  const parents =
    record && "projectId" in record
      ? [buildOverviewRoute(record.projectId)]
      : [];

  switch (link.target) {
    case "project":
      return [buildOverviewRoute(id)];
    case "projectSection":
      return record
        ? [
            buildOverviewRoute(id),
            { name: SECTION_SCREENS[link.section], params: { projectId: id } },
          ]
        : [buildOverviewRoute(id)];
    case "item":
      return [...parents, { name: "ItemDetail", params: { itemId: id } }];
    case "release":
      return [...parents, { name: "ReleaseDetail", params: { releaseId: id } }];
    case "review":
      return [...parents, { name: "ReviewDetail", params: { reviewId: id } }];
  }
}
