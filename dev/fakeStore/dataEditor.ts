import type { Clock } from "../../src/platform/services";
import type {
  FakeApp,
  FakeData,
  FakeFeedback,
  FakeReview,
  FakeSalesRow,
} from "./fakeData";
import { findApp } from "./routes/http";
import { buildCrashLog, STATION_CACHE_CRASH } from "./sampleData/crashLogs";

/** Changes what the store holds; the app sees a change at its next refresh. */
export interface DataEditor {
  getApp(appId: string): FakeApp;
  /** Keeps the apps, without their reviews, feedback, versions, metrics, analytics and sales. */
  clearData(): void;
  addReview(appId: string, fields?: Partial<FakeReview>): FakeReview;
  /** By default a crash in `StationCache.load`, in 2.4 (88), at addresses of its own. */
  addCrash(appId: string, fields?: Partial<FakeFeedback>): FakeFeedback;
  addScreenshotFeedback(
    appId: string,
    fields?: Partial<FakeFeedback>,
  ): FakeFeedback;
  /** `null` withholds the report. The app fetches a day only once, so call it before that refresh. */
  setSalesRows(date: string, rows: FakeSalesRow[] | null): void;
  /** Adds the version if the app does not have it. */
  setVersionState(appId: string, version: string, state: string): void;
}

export function createDataEditor(data: FakeData, clock: Clock): DataEditor {
  let addedCount = 0;
  const getNow = (): string => new Date(clock.now()).toISOString();

  function addFeedback(
    appId: string,
    fields: Partial<FakeFeedback> & Pick<FakeFeedback, "kind">,
  ): FakeFeedback {
    const feedback = {
      id: `added-feedback-${++addedCount}`,
      appVersion: "2.4",
      buildVersion: "88",
      deviceModel: "iPhone15_4",
      osVersion: "26.2",
      createdDate: getNow(),
      ...fields,
    };
    findApp(data, appId).feedback.push(feedback);
    return feedback;
  }

  return {
    getApp: appId => findApp(data, appId),

    clearData() {
      data.getSalesRows = () => [];
      for (const app of data.apps) {
        Object.assign(app, {
          reviews: [],
          feedback: [],
          versions: [],
          performance: [],
          analyticsInstances: [],
        });
      }
    },

    addReview(appId, fields) {
      const review = {
        id: `added-review-${++addedCount}`,
        rating: 2,
        title: "Crashes when I add a station",
        body: "The app closes as soon as I tap a station on the map.",
        nickname: "harbour_walker",
        territory: "USA",
        createdDate: getNow(),
        ...fields,
      };
      findApp(data, appId).reviews.push(review);
      return review;
    },

    addCrash(appId, fields) {
      const crash = addFeedback(appId, { kind: "crash", ...fields });
      if (!fields || !("crashLog" in fields)) {
        crash.crashLog = buildCrashLog(
          findApp(data, appId),
          crash,
          STATION_CACHE_CRASH,
        );
      }
      return crash;
    },

    addScreenshotFeedback: (appId, fields) =>
      addFeedback(appId, {
        kind: "screenshot",
        comment: "The labels overlap on the chart.",
        screenshots: ["tideChartScreenshot"],
        ...fields,
      }),

    setSalesRows(date, rows) {
      const { getSalesRows } = data;
      data.getSalesRows = requestedDate =>
        requestedDate === date ? rows : getSalesRows(requestedDate);
    },

    setVersionState(appId, version, state) {
      const { versions } = findApp(data, appId);
      const existing = versions.find(other => other.version === version);
      if (existing) {
        existing.state = state;
      } else {
        versions.push({
          version,
          state,
          createdDate: getNow(),
          whatsNew: { "en-US": "" },
        });
      }
    },
  };
}
