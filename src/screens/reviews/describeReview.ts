import type { TFunction } from "i18next";
import type { ReviewEntry } from "../../domain/feedbackEntry";
import { extractTitle } from "../../domain/feedbackItem";
import type { Review } from "../../domain/records";

export function getReviewTitle(t: TFunction, review: Review): string {
  return (
    extractTitle(review.title) ||
    extractTitle(review.body) ||
    t("reviews.untitled")
  );
}

/** The words for a linked item that shipped: a bug was fixed, anything else has arrived. */
export function describeFix(
  t: TFunction,
  { item, fix }: ReviewEntry,
): { badge: string; prompt: string; action: string; reply: string } | null {
  if (!item || !fix) {
    return null;
  }
  const { version } = fix;
  const isBug = item.kind === "bug";
  return {
    badge: t(isBug ? "inbox.fix.fixedIn" : "inbox.fix.shippedIn", { version }),
    prompt: t(isBug ? "inbox.fix.fixedPrompt" : "inbox.fix.shippedPrompt"),
    action: t(isBug ? "inbox.action.tellFixed" : "inbox.action.tellShipped"),
    reply: t(isBug ? "reviews.reply.fixedText" : "reviews.reply.shippedText", {
      version,
    }),
  };
}
