import { isNotNull } from "drizzle-orm";
import type { SqlHandle } from "../database/database";
import { projects } from "../database/schema/tracker";
import { importAnalytics } from "./importers/importAnalytics";
import { importBetaFeedback } from "./importers/importBetaFeedback";
import type {
  ImportContext,
  ImportOutcome,
  ProjectLink,
} from "./importers/importContext";
import { importPerformance } from "./importers/importPerformance";
import { importReviews } from "./importers/importReviews";
import { importSales } from "./importers/importSales";
import { importVersions } from "./importers/importVersions";
import {
  toStoreFailure,
  type StoreErrorKind,
  type StoreFailure,
} from "./storeError";

export const STORE_CATEGORIES = [
  "reviews",
  "sales",
  "analytics",
  "beta",
  "performance",
  "versions",
] as const;

export type StoreCategory = (typeof STORE_CATEGORIES)[number];

type ProjectCategory = Exclude<StoreCategory, "sales">;

/** One import. A sales report covers all apps, so sales have no project. */
export type RefreshTarget =
  | { category: "sales"; link?: undefined }
  | { category: ProjectCategory; link: ProjectLink };

/** Leaving out a property selects all categories or all projects. */
export interface RefreshScope {
  category?: StoreCategory | StoreCategory[];
  projectId?: string;
}

export type RefreshResult =
  | { kind: "updated"; count: number }
  | { kind: "unchanged" | "notPublished" }
  | { kind: "notPermitted" | "failed"; failure: StoreFailure };

const PROJECT_IMPORTERS: Record<
  ProjectCategory,
  (context: ImportContext, link: ProjectLink) => Promise<ImportOutcome>
> = {
  reviews: importReviews,
  analytics: importAnalytics,
  beta: importBetaFeedback,
  performance: importPerformance,
  versions: importVersions,
};

const PERMISSION_ERRORS: StoreErrorKind[] = ["roleRequired", "adminRequired"];

export function getTargetKey({ category, link }: RefreshTarget): string {
  return link ? `${category}:${link.projectId}:${link.appId}` : category;
}

export function isInScope(
  target: RefreshTarget,
  { category, projectId }: RefreshScope,
): boolean {
  return (
    (!category || [category].flat().includes(target.category)) &&
    (!projectId || !target.link || target.link.projectId === projectId)
  );
}

export async function listRefreshTargets(
  handle: SqlHandle,
): Promise<RefreshTarget[]> {
  const links = (await handle
    .select({ projectId: projects.id, appId: projects.storeAppId })
    .from(projects)
    .where(isNotNull(projects.storeAppId))) as ProjectLink[];
  return STORE_CATEGORIES.flatMap((category): RefreshTarget[] =>
    category === "sales"
      ? [{ category }]
      : links.map(link => ({ category, link })),
  );
}

/** Never rejects: a failure is this target's result, and stops no other. */
export async function refreshTarget(
  context: ImportContext,
  target: RefreshTarget,
  vendorNumber: string,
): Promise<RefreshResult> {
  try {
    const { changeCount, isAwaitingStore } = target.link
      ? await PROJECT_IMPORTERS[target.category](context, target.link)
      : await importSales(context, vendorNumber);
    if (changeCount > 0) {
      return { kind: "updated", count: changeCount };
    }
    return { kind: isAwaitingStore ? "notPublished" : "unchanged" };
  } catch (error) {
    const failure = toStoreFailure(error);
    return {
      kind: PERMISSION_ERRORS.includes(failure.kind)
        ? "notPermitted"
        : "failed",
      failure,
    };
  }
}
