// Feedback is what the user triages: a review, a beta report, or all crashes with one signature.
import { v5 as deriveUuid } from "uuid";
import type { BetaFeedback, Item, Review, TriageEntry } from "./records";
import { compareVersions } from "./releases";

/** Changing it would give feedback that is already filed a second item. */
const ITEM_ID_NAMESPACE = "5b0d6c0e-7f43-4c8b-9a51-2f6e3d1c8a74";

/** Starts the `sourceRef` of a crash group, where a single report has its `feedbackId`. */
export const CRASH_GROUP_PREFIX = "crash:";

export type FeedbackKey = Pick<
  TriageEntry,
  "projectId" | "source" | "sourceRef"
>;

/** One beta report, or all crashes with one signature. */
export interface BetaGroup {
  /** The latest report. */
  report: BetaFeedback;
  reportCount: number;
  deviceModels: string[];
}

export type LinkedItem = Pick<Item, "id" | "kind" | "title" | "status">;

/** The released release in which a linked item shipped. */
export interface Fix {
  version: string;
  releasedAt: string;
}

export function getReviewKey(
  review: Pick<Review, "projectId" | "reviewId">,
): FeedbackKey {
  const { projectId, reviewId } = review;
  return { projectId, source: "review", sourceRef: reviewId };
}

export function getBetaKey(
  report: Pick<BetaFeedback, "projectId" | "feedbackId" | "crashSignature">,
): FeedbackKey {
  const { projectId, feedbackId, crashSignature } = report;
  const sourceRef = crashSignature
    ? CRASH_GROUP_PREFIX + crashSignature
    : feedbackId;
  return { projectId, source: "beta", sourceRef };
}

export function getTriageEntryId(key: FeedbackKey): string {
  return `${key.projectId}:${key.source}:${key.sourceRef}`;
}

/** Equal on every device, so that filing the same feedback offline on two makes one item. */
export function deriveItemId(key: FeedbackKey): string {
  return deriveUuid(getTriageEntryId(key), ITEM_ID_NAMESPACE);
}

export function deriveAttachmentId(itemId: string, fileName: string): string {
  return deriveUuid(fileName, itemId);
}

/**
 * The date matters because the beta builds of a version carry its number
 * before they carry the fix. A crash of an unknown version is no regression.
 */
export function isRegression(
  crash: Pick<BetaFeedback, "appVersion" | "createdDate">,
  fix: Fix,
): boolean {
  return (
    crash.appVersion !== null &&
    crash.createdDate > fix.releasedAt &&
    compareVersions(crash.appVersion, fix.version) >= 0
  );
}
