import {
  summarizeStatuses,
  type RefreshStatus,
} from "../appStore/refreshStatus";
import type { SqlHandle } from "../database/database";
import {
  readProjectSummary,
  SUMMARY_RECORD_TYPES,
  type ProjectSummary,
} from "../database/queries/projectSummaries";
import {
  readProjectsByLastUse,
  readRecentItems,
  readUrgentBugs,
} from "../database/queries/recentRecords";
import {
  readRemainingItems,
  readStagedItems,
} from "../database/queries/releases";
import {
  readStoreSummary,
  STORE_SUMMARY_RECORD_TYPES,
} from "../database/queries/storeSummary";
import type { RecordType } from "../domain/records";
import {
  SNAPSHOT_VERSION,
  type SnapshotProject,
  type SystemSnapshot,
} from "../platform/systemSnapshot";
import {
  buildDownloadsWidget,
  buildRatingWidget,
  buildReviewsWidget,
  type StoreFigures,
} from "./storeWidgets";
import {
  buildCountdownWidget,
  buildStagedWidget,
  buildStatusWidget,
} from "./trackerWidgets";
import { buildVoiceAnswers } from "./voiceAnswers";
import { WIDGET_ROW_COUNT, type TextContext } from "./widgetText";

const SHARE_ITEM_COUNT = 100;

/** The record types that the snapshot is read from. An attachment can change the last used project. */
export const SNAPSHOT_RECORD_TYPES: RecordType[] = [
  ...SUMMARY_RECORD_TYPES,
  ...STORE_SUMMARY_RECORD_TYPES,
  "attachment",
];

/** What the snapshot needs besides the database. */
export interface SnapshotContext extends TextContext {
  refreshStatuses: RefreshStatus[];
}

async function readSnapshotProject(
  handle: SqlHandle,
  context: SnapshotContext,
  summary: ProjectSummary,
): Promise<SnapshotProject> {
  const { project, nextRelease } = summary;
  const recentItems = await readRecentItems(
    handle,
    project.id,
    SHARE_ITEM_COUNT,
  );
  const urgentBugs = await readUrgentBugs(handle, project.id, WIDGET_ROW_COUNT);
  const staged = await readStagedItems(handle, project.id, WIDGET_ROW_COUNT);
  const remainingItems = nextRelease
    ? await readRemainingItems(handle, nextRelease, WIDGET_ROW_COUNT)
    : [];
  const figures: StoreFigures = {
    ...(await readStoreSummary(handle, project)),
    projectId: project.id,
    reviewsRefreshedAt: summarizeStatuses(context.refreshStatuses, {
      category: "reviews",
      projectId: project.id,
    }).lastRefreshAt,
  };
  return {
    id: project.id,
    name: project.name,
    items: recentItems.map(({ id, title }) => ({ id, title })),
    answers: buildVoiceAnswers(context, project.name, figures),
    widgets: {
      status: buildStatusWidget(context, summary, urgentBugs),
      countdown: buildCountdownWidget(context, summary, remainingItems),
      staged: buildStagedWidget(context, summary, staged),
      rating: buildRatingWidget(context, figures),
      reviews: buildReviewsWidget(context, figures),
      downloads: buildDownloadsWidget(context, figures),
    },
  };
}

/** One query at a time, so that a screen's query never waits behind all of them. */
export async function readSnapshot(
  handle: SqlHandle,
  context: SnapshotContext,
): Promise<SystemSnapshot> {
  const projects: SnapshotProject[] = [];
  for (const { id } of await readProjectsByLastUse(handle)) {
    const summary = await readProjectSummary(handle, id);
    if (summary) {
      projects.push(await readSnapshotProject(handle, context, summary));
    }
  }
  return { version: SNAPSHOT_VERSION, projects };
}
