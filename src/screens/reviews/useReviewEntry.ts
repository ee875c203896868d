import type { UseQueryResult } from "@tanstack/react-query";
import { readReviewEntry } from "../../database/queries/feedbackDetails";
import { TRIAGE_RECORD_TYPES } from "../../database/queries/feedbackSql";
import type { ReviewEntry } from "../../domain/feedbackEntry";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";

/** `id` is the review record's. */
export function useReviewEntry(id: string): UseQueryResult<ReviewEntry | null> {
  return useDatabaseQuery({
    key: ["reviewEntry", id],
    dependsOn: [{ type: "review", id }, ...TRIAGE_RECORD_TYPES],
    read: handle => readReviewEntry(handle, id),
  });
}
