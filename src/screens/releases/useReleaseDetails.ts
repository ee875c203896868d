import type { UseQueryResult } from "@tanstack/react-query";
import {
  readReleaseDetails,
  type ReleaseDetails,
} from "../../database/queries/releases";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";

export function useReleaseDetails(
  releaseId: string,
): UseQueryResult<ReleaseDetails | null> {
  return useDatabaseQuery({
    key: ["releaseDetails", releaseId],
    dependsOn: ["release", "item"],
    read: handle => readReleaseDetails(handle, releaseId),
  });
}
