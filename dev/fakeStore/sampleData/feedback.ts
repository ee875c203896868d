import type { FakeFeedback } from "../fakeData";
import type { AppProfile, SampleAppName } from "./appProfiles";
import {
  buildCrashLog,
  STATION_CACHE_CRASH,
  type CrashCause,
} from "./crashLogs";
import { pickEntry } from "./noise";
import { getTimeBefore } from "./sampleTime";

interface FeedbackSeed extends Pick<FakeFeedback, "comment" | "screenshots"> {
  hoursAgo: number;
  cause?: CrashCause;
}

const DEVICES = [
  { deviceModel: "iPhone15_4", osVersion: "26.2" },
  { deviceModel: "iPhone14_4", osVersion: "18.7" },
  { deviceModel: "iPhone17_1", osVersion: "26.2" },
  { deviceModel: "iPhone16_2", osVersion: "26.1" },
];

const STATION_CRASH_COMMENTS = [
  "Opened the app in airplane mode and it closed straight away.",
  undefined,
  "Crashed when I switched to a saved station.",
];

const WIDGET_CRASH: CrashCause = {
  exceptionType: "EXC_BAD_ACCESS (SIGSEGV)",
  symbols: [
    "TideTimeline.entries(after:) + 264 (TideTimeline.swift:41)",
    "TideWidgetProvider.getTimeline(in:completion:) + 120 (TideWidgetProvider.swift:28)",
  ],
};

const AUDIO_CRASH: CrashCause = {
  exceptionType: "EXC_CRASH (SIGABRT)",
  symbols: [
    "ChordPlayer.restartEngine() + 148 (ChordPlayer.swift:112)",
    "ChordPlayer.routeDidChange(_:) + 72 (ChordPlayer.swift:96)",
  ],
};

const BETAS: Record<
  SampleAppName,
  { appVersion: string; buildVersion: string; seeds: FeedbackSeed[] }
> = {
  tideLog: {
    appVersion: "2.4",
    buildVersion: "88",
    seeds: [
      ...Array.from({ length: 14 }, (_, index) => ({
        hoursAgo: 2 + index * 5,
        cause: STATION_CACHE_CRASH,
        comment: STATION_CRASH_COMMENTS[index],
      })),
      {
        hoursAgo: 31,
        cause: WIDGET_CRASH,
        comment: "The widget went blank just after midnight.",
      },
      { hoursAgo: 79, cause: WIDGET_CRASH },
      {
        hoursAgo: 9,
        comment:
          "The high tide labels overlap when two peaks are close together.",
        screenshots: ["tideChartScreenshot"],
      },
      {
        hoursAgo: 52,
        comment:
          "Could I reorder my saved stations? My home harbour ends up at the bottom.",
        screenshots: ["tideStationsScreenshot", "tideChartScreenshot"],
      },
    ],
  },
  loafTimer: {
    appVersion: "1.9",
    buildVersion: "41",
    seeds: [
      {
        hoursAgo: 27,
        comment: "The timer shows a negative time once the proof is over.",
        screenshots: ["loafTimerScreenshot"],
      },
    ],
  },
  chordAtlas: {
    appVersion: "2.9",
    buildVersion: "130",
    seeds: [
      {
        hoursAgo: 44,
        cause: AUDIO_CRASH,
        comment: "Unplugged my headphones while a chord was playing.",
      },
    ],
  },
};

export function createFeedback(
  profile: AppProfile,
  now: number,
): FakeFeedback[] {
  const { seeds, ...build } = BETAS[profile.key];
  return seeds.map(({ hoursAgo, cause, ...seed }, index) => {
    const id = `${profile.key}-feedback-${index + 1}`;
    const feedback: FakeFeedback = {
      ...seed,
      ...build,
      ...pickEntry(DEVICES, id),
      id,
      kind: cause ? "crash" : "screenshot",
      createdDate: getTimeBefore(now, 0, hoursAgo),
    };
    return {
      ...feedback,
      crashLog: cause && buildCrashLog(profile, feedback, cause),
    };
  });
}
