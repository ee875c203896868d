import type { FakeData, FakeVersion } from "../fakeData";
import { createAnalyticsInstances } from "./analytics";
import { APP_PROFILES, SAMPLE_APP_IDS, type AppProfile } from "./appProfiles";
import { createFeedback } from "./feedback";
import { createPerformanceData } from "./performance";
import { createReviews } from "./reviews";
import { createSalesRows } from "./sales";
import { getTimeBefore, HOUR_MS } from "./sampleTime";

const WHATS_NEW = {
  "en-US": "Bug fixes and performance improvements.",
  "de-DE": "Fehlerbehebungen und Verbesserungen.",
  "ja": "不具合の修正とパフォーマンスの改善。",
};

function createVersions(
  { releases, nextVersion }: AppProfile,
  now: number,
): FakeVersion[] {
  const versions: FakeVersion[] = releases.map(
    ({ version, daysAgo }, index) => ({
      version,
      state:
        index === releases.length - 1
          ? "READY_FOR_DISTRIBUTION"
          : "REPLACED_WITH_NEW_VERSION",
      createdDate: getTimeBefore(now, daysAgo + 9, 3),
      submittedDate: getTimeBefore(now, daysAgo + 2, 5),
      releasedDate: getTimeBefore(now, daysAgo),
      whatsNew: { ...WHATS_NEW },
    }),
  );
  if (nextVersion) {
    versions.push({
      ...nextVersion,
      createdDate: getTimeBefore(now, 5),
      whatsNew: { ...WHATS_NEW },
    });
  }
  return versions;
}

/** The same data throughout an hour, so that reloading the preview changes no record. */
export function createSampleData(currentTime: number): FakeData {
  const now = currentTime - (currentTime % HOUR_MS);
  return {
    apps: APP_PROFILES.map(profile => ({
      id: SAMPLE_APP_IDS[profile.key],
      name: profile.name,
      bundleId: profile.bundleId,
      sku: profile.sku,
      icon: profile.icon,
      reviews: createReviews(profile, now),
      feedback: createFeedback(profile, now),
      versions: createVersions(profile, now),
      performance: createPerformanceData(profile),
      analyticsRequests: [{ accessType: "ONGOING" }],
      analyticsInstances: createAnalyticsInstances(profile, now),
    })),
    getSalesRows: date => createSalesRows(now, date),
  };
}
