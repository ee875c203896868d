import { decode } from "html-entities";
import { marked } from "marked";
import { FIELD_LIMITS } from "../api/generated/fieldLimits";
import { buildReviewItem, extractTitle } from "./feedbackItem";
import type { Review } from "./records";

function buildBody(body: string) {
  const review = { projectId: "p", reviewId: "r", body } as Review;
  return buildReviewItem(review, "bug", { title: "Title", attribution: "" })
    .data.body;
}

it.each([
  "# Terrible\n===",
  "**1** star ![x](y) <img src=x>",
  "- one\n---\n1. two",
  "a | b\n:-- | --:\n```",
])("keeps the review text %j literal in Markdown", text => {
  const html = marked.parse(buildBody(text), { async: false });
  const paragraphs = text.split("\n").map(line => `<p>${line}</p>\n`);
  expect(html).not.toContain("<img");
  expect(decode(html)).toBe(
    `<blockquote>\n${paragraphs.join("")}</blockquote>\n`,
  );
});

it("keeps the body of the longest review within the item's limit", () => {
  const body = buildBody("*\n".repeat(FIELD_LIMITS.ReviewData.body / 2));
  expect(body.length).toBeLessThanOrEqual(FIELD_LIMITS.ItemData.body);
});

it("takes a title from the first line", () => {
  expect(extractTitle("\n Labels overlap \r\nOn the chart")).toBe(
    "Labels overlap",
  );
});

it("cuts a long title between characters", () => {
  expect(extractTitle("🌊".repeat(200))).toBe(`${"🌊".repeat(119)}…`);
});
