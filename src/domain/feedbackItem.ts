// Builds the item that a review or a beta report becomes.
import { escapeMarkdownLine } from "./changelog";
import { getDevicePlatforms } from "./deviceNames";
import { getBetaKey, getReviewKey } from "./feedback";
import { buildItemData, type ItemKind } from "./items";
import type { AssetFile, BetaFeedback, RecordData, Review } from "./records";

const MAX_TITLE_LENGTH = 120;
/** Quoting grows text at most fourfold, which keeps the body within its limit. */
const MAX_QUOTED_LENGTH = 20_000;

export interface FeedbackItem {
  data: RecordData<"item"> & { source: "review" | "beta"; sourceRef: string };
  files: AssetFile[];
}

/** The item's words, in the user's language. */
export interface FeedbackItemText {
  title: string;
  /** One line that says where the feedback came from. */
  attribution: string;
}

/** The first line of `text`, cut to a title's length; empty for blank text. */
export function extractTitle(text: string): string {
  const [firstLine = ""] = text.trim().split("\n");
  const characters = [...firstLine.trim()];
  return characters.length > MAX_TITLE_LENGTH
    ? `${characters
        .slice(0, MAX_TITLE_LENGTH - 1)
        .join("")
        .trimEnd()}…`
    : characters.join("");
}

/** Each line becomes a paragraph, so that none can turn the previous one into a heading or a table. */
function buildBody(quotedText: string, attribution: string): string {
  const quote = quotedText
    .slice(0, MAX_QUOTED_LENGTH)
    .split("\n")
    .map(escapeMarkdownLine)
    .filter(Boolean)
    .map(line => `> ${line}`)
    .join("\n>\n");
  return [quote, escapeMarkdownLine(attribution)].filter(Boolean).join("\n\n");
}

// `createdAt` is the feedback's date, so that two devices build equal data and sync finds no conflict.

export function buildReviewItem(
  review: Review,
  kind: ItemKind,
  { title, attribution }: FeedbackItemText,
): FeedbackItem {
  const key = getReviewKey(review);
  const data = buildItemData({
    projectId: key.projectId,
    kind,
    title,
    body: buildBody(review.body, attribution),
    createdAt: review.createdDate,
  });
  return { data: { ...data, ...key }, files: [] };
}

export function buildBetaItem(
  report: BetaFeedback,
  kind: ItemKind,
  { title, attribution }: FeedbackItemText,
): FeedbackItem {
  const key = getBetaKey(report);
  const data = buildItemData({
    projectId: key.projectId,
    kind,
    title,
    body: buildBody(report.comment, attribution),
    severity: kind === "bug" && report.kind === "crash" ? "critical" : null,
    platforms: getDevicePlatforms(report.deviceModel),
    createdAt: report.createdDate,
  });
  return {
    data: { ...data, ...key },
    files: report.screenshots.concat(report.crashLog ?? []),
  };
}
