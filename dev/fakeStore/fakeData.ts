// What the fake store holds. Tests may change any of it. Times are ISO timestamps.
import type { ImageName } from "./images/imageBytes";

export interface FakeReview {
  id: string;
  rating: number;
  title: string;
  body: string;
  nickname: string;
  /** Alpha-3. */
  territory: string;
  createdDate: string;
  response?: {
    body: string;
    state: "PUBLISHED" | "PENDING_PUBLISH";
    date: string;
  };
}

export interface FakeFeedback {
  id: string;
  kind: "screenshot" | "crash";
  comment?: string;
  appVersion: string;
  buildVersion: string;
  deviceModel: string;
  osVersion: string;
  createdDate: string;
  screenshots?: ImageName[];
  crashLog?: string;
}

export interface FakeVersion {
  version: string;
  state: string;
  createdDate: string;
  submittedDate?: string;
  releasedDate?: string;
  /** By locale. */
  whatsNew: Record<string, string>;
}

export interface FakeAnalyticsInstance {
  accessType: string;
  reportName: string;
  processingDate: string;
  /** One TSV file each. */
  getSegments(): string[];
}

export interface FakeSalesRow {
  sku: string;
  /** The app's SKU, on an in-app purchase row. */
  parentSku?: string;
  productType: string;
  units: number;
  /** Per unit. */
  proceeds?: string;
  currency?: string;
  /** Alpha-2. */
  countryCode?: string;
}

export interface FakeApp {
  id: string;
  name: string;
  bundleId: string;
  sku: string;
  icon?: ImageName;
  reviews: FakeReview[];
  feedback: FakeFeedback[];
  versions: FakeVersion[];
  /** The `productData` of the performance response. */
  performance: object[];
  analyticsRequests: { accessType: string; isStopped?: boolean }[];
  analyticsInstances: FakeAnalyticsInstance[];
}

export interface FakeData {
  apps: FakeApp[];
  /** No rows means a day without sales; null, a report that is not published. */
  getSalesRows(date: string): FakeSalesRow[] | null;
}
