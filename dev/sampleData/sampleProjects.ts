import type { ItemKind } from "../../src/domain/items";
import type { RecordData } from "../../src/domain/records";

export interface SampleItem extends Partial<RecordData<"item">> {
  kind: ItemKind;
  title: string;
  ageHours: number;
  /** The version of the release that the item belongs to. */
  version?: string;
  comments?: string[];
}

export interface SampleProject
  extends Pick<RecordData<"project">, "name" | "platforms"> {
  /** `dayOffset` counts from today; a release in the past is released. */
  releases: { version: string; dayOffset?: number; notes?: string }[];
  items: SampleItem[];
}

const WIDGET_BUG_BODY = `The timeline is not reloaded after midnight.

1. Add the medium widget
2. Leave the phone locked overnight
3. \`nextHighTide\` is in the past

- [x] Reproduce on a device
- [ ] Schedule an entry for midnight`;

export const SAMPLE_PROJECTS: SampleProject[] = [
  {
    name: "Tide Log",
    platforms: ["iphone", "ipad"],
    releases: [
      { version: "2.2", dayOffset: -58 },
      { version: "2.3", dayOffset: -12 },
      {
        version: "2.4",
        dayOffset: 6,
        notes:
          "Alerts are the headline. Take **new screenshots** for the 13-inch iPad.",
      },
      { version: "3.0" },
    ],
    items: [
      {
        kind: "bug",
        title: "Crash on launch after restoring",
        ageHours: 2,
        status: "inProgress",
        priority: "p0",
        severity: "critical",
        platforms: ["iphone"],
      },
      {
        kind: "bug",
        title: "Widget shows yesterday’s tide",
        ageHours: 5,
        status: "inProgress",
        priority: "p1",
        severity: "major",
        staged: true,
        tags: ["widget"],
        platforms: ["iphone"],
        effort: 3,
        body: WIDGET_BUG_BODY,
        comments: ["Only when Low Power Mode is on."],
      },
      {
        kind: "bug",
        title: "Chart clips at large text sizes",
        ageHours: 26,
        priority: "p1",
        severity: "major",
        tags: ["accessibility"],
      },
      {
        kind: "bug",
        title: "Wrong station after travelling",
        ageHours: 31,
        severity: "minor",
        tags: ["location"],
        version: "2.4",
      },
      {
        kind: "bug",
        title: "Feet and metres swapped in export",
        ageHours: 75,
        severity: "minor",
      },
      {
        kind: "bug",
        title: "Moon phase icon is mirrored",
        ageHours: 150,
        priority: "p3",
        severity: "trivial",
        tags: ["ui"],
      },
      {
        kind: "bug",
        title: "Typo in the German onboarding",
        ageHours: 310,
        priority: "p3",
        severity: "trivial",
      },
      {
        kind: "bug",
        title: "Map pins overlap on iPad",
        ageHours: 48,
        status: "resolved",
        severity: "minor",
        staged: true,
        platforms: ["ipad"],
        tags: ["ui"],
      },
      {
        kind: "bug",
        title: "Sunrise is an hour off after the clocks change",
        ageHours: 300,
        status: "resolved",
        priority: "p1",
        severity: "major",
        version: "2.3",
      },
      {
        kind: "bug",
        title: "Search ignores accents",
        ageHours: 1400,
        status: "closed",
        severity: "minor",
        version: "2.2",
      },
      {
        kind: "bug",
        title: "Slow on iOS 15",
        ageHours: 900,
        status: "wontFix",
        priority: "p3",
        severity: "minor",
      },
      {
        kind: "feature",
        title: "Tide alerts for saved beaches",
        ageHours: 20,
        status: "resolved",
        priority: "p1",
        staged: true,
        effort: 8,
        tags: ["notifications"],
      },
      {
        kind: "feature",
        title: "Lock screen widget",
        ageHours: 96,
        tags: ["widget"],
        effort: 5,
        version: "3.0",
      },
      {
        kind: "feature",
        title: "Swell and wind forecast",
        ageHours: 200,
        priority: "p1",
        effort: 13,
        version: "3.0",
      },
      {
        kind: "feature",
        title: "Share a day as an image",
        ageHours: 420,
        priority: "p3",
      },
      {
        kind: "feature",
        title: "Offline tide tables",
        ageHours: 310,
        status: "resolved",
        version: "2.3",
      },
      {
        kind: "idea",
        title: "Faster station search",
        ageHours: 70,
        status: "resolved",
        staged: true,
      },
      {
        kind: "idea",
        title: "Catch log for anglers",
        ageHours: 500,
        priority: "p3",
      },
      {
        kind: "idea",
        title: "Live Activity for the next high tide",
        ageHours: 130,
        tags: ["widget"],
      },
    ],
  },
  {
    name: "Loaf Timer",
    platforms: ["iphone", "watch"],
    releases: [
      { version: "1.8", dayOffset: -30 },
      { version: "1.9", dayOffset: 23 },
    ],
    items: [
      {
        kind: "bug",
        title: "Timer resets when the watch sleeps",
        ageHours: 9,
        priority: "p1",
        severity: "major",
        platforms: ["watch"],
        version: "1.9",
      },
      {
        kind: "bug",
        title: "Hydration rounds down",
        ageHours: 120,
        severity: "minor",
        version: "1.9",
      },
      {
        kind: "feature",
        title: "Starter feeding reminders",
        ageHours: 40,
        status: "resolved",
        staged: true,
      },
      {
        kind: "idea",
        title: "Crumb photo journal",
        ageHours: 600,
        priority: "p3",
      },
    ],
  },
  {
    name: "Chord Atlas",
    platforms: ["ipad", "mac"],
    releases: [{ version: "2.8", dayOffset: -2 }, { version: "3.0" }],
    items: [
      {
        kind: "bug",
        title: "No sound with headphones",
        ageHours: 60,
        status: "resolved",
        priority: "p0",
        severity: "critical",
        version: "2.8",
      },
      {
        kind: "bug",
        title: "Left-handed diagrams flip the barre",
        ageHours: 14,
        priority: "p1",
        severity: "major",
        version: "3.0",
      },
      {
        kind: "bug",
        title: "Sidebar forgets its width",
        ageHours: 90,
        severity: "minor",
        platforms: ["mac"],
      },
      {
        kind: "bug",
        title: "Capo is ignored when printing",
        ageHours: 250,
        severity: "minor",
      },
      {
        kind: "feature",
        title: "Ukulele tunings",
        ageHours: 170,
        status: "inProgress",
        effort: 5,
        version: "3.0",
      },
    ],
  },
];
