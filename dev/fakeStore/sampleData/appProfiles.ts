import type { ImageName } from "../images/imageBytes";
import { computeNoise } from "./noise";
import { DAY_MS } from "./sampleTime";

export const SAMPLE_APP_IDS = {
  tideLog: "6450000001",
  loafTimer: "6450000002",
  chordAtlas: "6450000003",
};

export type SampleAppName = keyof typeof SAMPLE_APP_IDS;

export interface AppProfile {
  key: SampleAppName;
  name: string;
  bundleId: string;
  sku: string;
  icon: ImageName;
  dailyDownloads: number;
  /** Proceeds per unit, in US dollars. */
  appProceeds: number;
  purchase: {
    sku: string;
    productType: string;
    proceeds: number;
    rate: number;
  };
  /** Oldest first; the last one is live. */
  releases: { version: string; daysAgo: number }[];
  nextVersion?: { version: string; state: string };
  olderReviewCount: number;
}

export const APP_PROFILES: AppProfile[] = [
  {
    key: "tideLog",
    name: "Tide Log",
    bundleId: "app.example.tidelog",
    sku: "TIDELOG",
    icon: "tideLogIcon",
    dailyDownloads: 32,
    appProceeds: 0,
    purchase: {
      sku: "tidelog.pro.yearly",
      productType: "IAY",
      proceeds: 8.49,
      rate: 0.16,
    },
    releases: [
      { version: "2.0", daysAgo: 210 },
      { version: "2.1", daysAgo: 124 },
      { version: "2.2", daysAgo: 58 },
      { version: "2.3", daysAgo: 12 },
    ],
    nextVersion: { version: "2.4", state: "PREPARE_FOR_SUBMISSION" },
    olderReviewCount: 64,
  },
  {
    key: "loafTimer",
    name: "Loaf Timer",
    bundleId: "app.example.loaftimer",
    sku: "LOAFTIMER",
    icon: "loafTimerIcon",
    dailyDownloads: 12,
    appProceeds: 2.54,
    purchase: {
      sku: "loaftimer.tip",
      productType: "IA1",
      proceeds: 1.69,
      rate: 0.06,
    },
    releases: [
      { version: "1.6", daysAgo: 190 },
      { version: "1.7", daysAgo: 96 },
      { version: "1.8", daysAgo: 30 },
    ],
    olderReviewCount: 30,
  },
  {
    key: "chordAtlas",
    name: "Chord Atlas",
    bundleId: "app.example.chordatlas",
    sku: "CHORDATLAS",
    icon: "chordAtlasIcon",
    dailyDownloads: 21,
    appProceeds: 0,
    purchase: {
      sku: "chordatlas.jazzpack",
      productType: "IA1",
      proceeds: 4.24,
      rate: 0.12,
    },
    releases: [
      { version: "2.5", daysAgo: 170 },
      { version: "2.6", daysAgo: 101 },
      { version: "2.7", daysAgo: 47 },
      { version: "2.8", daysAgo: 2 },
    ],
    olderReviewCount: 42,
  },
];

function countDaysAgo(now: number, date: string): number {
  return Math.floor((now - Date.parse(date)) / DAY_MS);
}

/** 1 on the day of a release, fading over `fadeDayCount` days. */
export function getReleaseBoost(
  profile: AppProfile,
  now: number,
  date: string,
  fadeDayCount: number,
): number {
  const daysAgo = countDaysAgo(now, date);
  return profile.releases
    .filter(release => release.daysAgo >= daysAgo)
    .reduce(
      (sum, release) =>
        sum + Math.exp((daysAgo - release.daysAgo) / fadeDayCount),
      0,
    );
}

/** First downloads on `date`: slow growth, better weekends, and a peak after each release. */
export function getMeanDownloads(
  profile: AppProfile,
  now: number,
  date: string,
): number {
  const growth = 1 - countDaysAgo(now, date) / 900;
  const isWeekend = [0, 6].includes(new Date(date).getUTCDay());
  return (
    profile.dailyDownloads *
    growth *
    (isWeekend ? 1.3 : 0.95) *
    (1 + getReleaseBoost(profile, now, date, 6)) *
    (0.88 + computeNoise(profile.sku, date) / 4)
  );
}
