// The figure that each App Store row of the overview shows. An unknown figure is null.
import { eq } from "drizzle-orm";
import { computeAnalyticsSeries } from "../../domain/analytics";
import {
  listDevices,
  listVersionMeasurements,
  type Measurement,
} from "../../domain/performance";
import { createPeriod } from "../../domain/periods";
import type { Project, RecordType } from "../../domain/records";
import type { VersionTimeline } from "../../domain/versions";
import type { SqlHandle } from "../database";
import { betaFeedback } from "../schema/store";
import { readAnalyticsDays } from "./analytics";
import { TRIAGE_RECORD_TYPES } from "./feedbackSql";
import { countBetaEntries } from "./inbox";
import { readPerformancePoints } from "./performance";
import {
  readLastReportDate,
  readProceedsByCurrency,
  type SalesGroup,
} from "./sales";
import { SUMMARY_DAY_COUNT } from "./storeSummary";
import { readVersionTimelines } from "./versions";

export async function readRecentProceeds(
  handle: SqlHandle,
  { sku }: Project,
): Promise<SalesGroup[] | null> {
  const lastReportDate = await readLastReportDate(handle);
  if (!sku || !lastReportDate) {
    return null;
  }
  const period = createPeriod(lastReportDate, SUMMARY_DAY_COUNT);
  return readProceedsByCurrency(handle, { sku, period });
}

export interface StoreHighlights {
  conversionRate: number | null;
  betaReportCount: number;
  /** The project's beta entries in the Inbox. */
  newBetaCount: number;
  launchTime: Measurement | null;
  /** The version that the store is working on, or else the live one. */
  currentVersion: VersionTimeline | null;
}

export const HIGHLIGHT_RECORD_TYPES: RecordType[] = [
  "analyticsDay",
  "betaFeedback",
  "perfMetric",
  "versionState",
  ...TRIAGE_RECORD_TYPES,
];

async function readLaunchTime(
  handle: SqlHandle,
  projectId: string,
): Promise<Measurement | null> {
  const points = await readPerformancePoints(handle, projectId);
  const [preferred] = listDevices(points);
  const measurements =
    preferred &&
    listVersionMeasurements(points, {
      metric: "launch",
      percentile: "median",
      device: preferred.device,
    });
  return measurements?.[0] ?? null;
}

export async function readStoreHighlights(
  handle: SqlHandle,
  projectId: string,
): Promise<StoreHighlights> {
  const conversion = computeAnalyticsSeries(
    await readAnalyticsDays(handle, projectId),
    "conversionRate",
    SUMMARY_DAY_COUNT,
  );
  const timelines = await readVersionTimelines(handle, projectId);
  return {
    conversionRate: conversion?.value ?? null,
    betaReportCount: await handle.$count(
      betaFeedback,
      eq(betaFeedback.projectId, projectId),
    ),
    newBetaCount: await countBetaEntries(handle, projectId),
    launchTime: await readLaunchTime(handle, projectId),
    currentVersion:
      timelines.find(({ stage }) => stage !== "preparing") ??
      timelines[0] ??
      null,
  };
}
