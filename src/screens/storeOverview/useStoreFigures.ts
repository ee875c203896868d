// `data` is undefined while loading, and null when the figure is unknown.
import type { UseQueryResult } from "@tanstack/react-query";
import type { SalesSeries } from "../../database/queries/sales";
import {
  readDownloadsSummary,
  readFirstDownloads,
  readRatingSummary,
  SUMMARY_DAY_COUNT,
  type DownloadsSummary,
  type RatingSummary,
} from "../../database/queries/storeSummary";
import type { Project } from "../../domain/records";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";

export function useRatingSummary({
  id,
}: Project): UseQueryResult<RatingSummary | null> {
  return useDatabaseQuery({
    key: ["ratingSummary", id],
    dependsOn: ["review"],
    read: handle => readRatingSummary(handle, id),
  });
}

export function useDownloadsSummary({
  sku,
}: Project): UseQueryResult<DownloadsSummary | null> {
  return useDatabaseQuery({
    key: ["downloadsSummary", sku],
    dependsOn: ["salesReport"],
    read: handle => readDownloadsSummary(handle, { sku }),
  });
}

export function useRecentDownloads({
  sku,
}: Project): UseQueryResult<SalesSeries | null> {
  return useDatabaseQuery({
    key: ["recentDownloads", sku],
    dependsOn: ["salesReport"],
    read: handle => readFirstDownloads(handle, { sku }, SUMMARY_DAY_COUNT),
  });
}
