import { and, count, desc, eq, sql, type SQL } from "drizzle-orm";
import type { BetaEntry, FeedbackCursor } from "../../domain/feedbackEntry";
import type { BetaFeedback } from "../../domain/records";
import type { PageRequest, SqlHandle } from "../database";
import { betaFeedback } from "../schema/store";
import { items } from "../schema/tracker";
import { triageEntries } from "../schema/triage";
import {
  BETA_REPORT_JSON,
  BETA_SOURCE_REF,
  followsCursor,
  LINKED_ITEM_COLUMNS,
  ON_BETA_TRIAGE,
  ON_LINKED_ITEM,
} from "./feedbackSql";

export type BetaKind = BetaFeedback["kind"];

/** Beside `max()`, SQLite takes a group's other columns from the row that has the maximum. */
const LATEST_DATE = sql<string>`max(${betaFeedback.createdDate})`;

const DEVICE_MODELS =
  sql`json_group_array(distinct ${betaFeedback.deviceModel}) filter (where ${betaFeedback.deviceModel} is not null)`.mapWith(
    (json: string): string[] => JSON.parse(json),
  );

/**
 * Groups the reports that pass `where`, and keeps the groups whose latest report
 * passes `having`. Both conditions can name the triage entry and the linked item.
 */
export async function readBetaGroups(
  handle: SqlHandle,
  { where, having }: { where?: SQL; having?: SQL },
  page?: PageRequest<FeedbackCursor>,
): Promise<BetaEntry[]> {
  const query = handle
    .select({
      date: LATEST_DATE,
      report: BETA_REPORT_JSON,
      reportCount: count(),
      deviceModels: DEVICE_MODELS,
      item: LINKED_ITEM_COLUMNS,
    })
    .from(betaFeedback)
    .leftJoin(triageEntries, ON_BETA_TRIAGE)
    .leftJoin(items, ON_LINKED_ITEM)
    .where(where)
    .groupBy(betaFeedback.projectId, BETA_SOURCE_REF)
    .having(
      and(having, followsCursor(LATEST_DATE, betaFeedback.id, page?.after)),
    )
    .orderBy(desc(LATEST_DATE), desc(betaFeedback.id));
  const rows = await (page ? query.limit(page.limit) : query);
  return rows.map(({ date, item, ...group }) => ({
    date,
    id: group.report.id,
    group,
    item,
    fix: null,
  }));
}

export function readBetaPage(
  handle: SqlHandle,
  projectId: string,
  kind: BetaKind | undefined,
  page: PageRequest<FeedbackCursor>,
): Promise<BetaEntry[]> {
  const where = and(
    eq(betaFeedback.projectId, projectId),
    kind && eq(betaFeedback.kind, kind),
  );
  return readBetaGroups(handle, { where }, page);
}

/** Counts reports, not groups. */
export async function countBetaReports(
  handle: SqlHandle,
  projectId: string,
): Promise<Record<BetaKind, number>> {
  const countKind = (kind: BetaKind): Promise<number> =>
    handle.$count(
      betaFeedback,
      and(eq(betaFeedback.projectId, projectId), eq(betaFeedback.kind, kind)),
    );
  return {
    crash: await countKind("crash"),
    screenshot: await countKind("screenshot"),
  };
}

export function isInGroupOf(report: BetaFeedback): SQL | undefined {
  return report.crashSignature
    ? and(
        eq(betaFeedback.projectId, report.projectId),
        eq(betaFeedback.crashSignature, report.crashSignature),
      )
    : eq(betaFeedback.id, report.id);
}

/** The newest reports in the group of `report`. */
export function readGroupReports(
  handle: SqlHandle,
  report: BetaFeedback,
  limit: number,
): Promise<BetaFeedback[]> {
  return handle
    .select()
    .from(betaFeedback)
    .where(isInGroupOf(report))
    .orderBy(desc(betaFeedback.createdDate), desc(betaFeedback.id))
    .limit(limit);
}
