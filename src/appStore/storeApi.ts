import type { RecordData, SalesRow } from "../domain/records";
import type { AnalyticsCounts, AnalyticsReportKind } from "./parsers/analytics";

export interface StoreApp {
  /** The numeric Apple ID. */
  id: string;
  name: string;
  bundleId: string | null;
  sku: string | null;
}

export type StoreReview = Omit<RecordData<"review">, "projectId">;

export type ReviewResponse = Pick<
  StoreReview,
  "responseId" | "responseBody" | "responseState" | "responseDate"
>;

export const NO_RESPONSE: ReviewResponse = {
  responseId: null,
  responseBody: null,
  responseState: "none",
  responseDate: null,
};

export interface ReviewPage {
  reviews: StoreReview[];
  /** Includes reviews that lack a rating or a date, which are unusable but not deleted. */
  listedIds: string[];
}

export type SalesReportResponse =
  | { status: "published"; rows: SalesRow[] }
  | { status: "noSales" | "notPublished" | "expired" };

export type AnalyticsAccessType = "ONGOING" | "ONE_TIME_SNAPSHOT";

export interface AnalyticsRequest {
  id: string;
  accessType: string;
  isStopped: boolean;
}

/** One daily delivery of a report. It restates the days before its `processingDate`. */
export interface AnalyticsInstance {
  id: string;
  kind: AnalyticsReportKind;
  processingDate: string;
}

export interface BetaSubmission
  extends Pick<
    RecordData<"betaFeedback">,
    | "feedbackId"
    | "kind"
    | "comment"
    | "buildVersion"
    | "deviceModel"
    | "osVersion"
    | "createdDate"
  > {
  buildId: string | null;
  /** Pre-signed, and valid for a short time only. */
  screenshotUrls: string[];
}

export type StorePerfPoint = Omit<RecordData<"perfMetric">, "projectId">;

export interface StoreVersion {
  id: string;
  platform: string;
  version: string;
  /** An `appVersionState` value. */
  state: string;
  createdDate: string | null;
  phasedReleaseDate: string | null;
}

export interface VersionSubmission {
  id: string;
  versionId: string;
  submittedDate: string;
}

export interface VersionLocalization {
  id: string;
  locale: string;
  whatsNew: string;
}

/** What the app needs from App Store Connect. Every method rejects with a `StoreError`. */
export interface StoreApi {
  listApps(): Promise<StoreApp[]>;
  /** A PNG, or null for an app without a build. */
  getAppIcon(appId: string): Promise<Uint8Array | null>;

  /** Newest first. Resolves after the last page. */
  listReviews(
    appId: string,
    onPage: (page: ReviewPage) => Promise<void>,
  ): Promise<void>;
  /** Replaces an earlier reply. */
  sendReply(reviewId: string, body: string): Promise<ReviewResponse>;
  deleteReply(responseId: string): Promise<void>;

  getSalesReport(
    vendorNumber: string,
    date: string,
  ): Promise<SalesReportResponse>;

  listAnalyticsRequests(appId: string): Promise<AnalyticsRequest[]>;
  createAnalyticsRequest(
    appId: string,
    accessType: AnalyticsAccessType,
  ): Promise<void>;
  listAnalyticsInstances(requestId: string): Promise<AnalyticsInstance[]>;
  /** The instance's counts by date. */
  getAnalyticsCounts(
    instance: AnalyticsInstance,
  ): Promise<Map<string, AnalyticsCounts>>;

  listBetaSubmissions(appId: string): Promise<BetaSubmission[]>;
  /** The marketing version of a build, such as 2.4. */
  getBuildAppVersion(buildId: string): Promise<string | null>;
  getCrashLog(feedbackId: string): Promise<string | null>;
  getScreenshot(url: string): Promise<Uint8Array | null>;

  getPerformanceMetrics(appId: string): Promise<StorePerfPoint[]>;

  listVersions(appId: string): Promise<StoreVersion[]>;
  listVersionSubmissions(appId: string): Promise<VersionSubmission[]>;
  listLocalizations(versionId: string): Promise<VersionLocalization[]>;
  updateWhatsNew(localizationId: string, whatsNew: string): Promise<void>;
}
