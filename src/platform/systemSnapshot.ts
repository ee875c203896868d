// All that widgets, voice commands and the iOS share extension know of the
// user's data. Every text is ready to show, so native code formats nothing.
// ios/Shared/SystemSnapshot.swift mirrors these types.

/** Raise it, here and in the native readers, when a field is renamed or removed. */
export const SNAPSHOT_VERSION = 1;

export interface SystemSnapshot {
  version: number;
  /** The last used project comes first: it is the default wherever none is chosen. */
  projects: SnapshotProject[];
}

export interface SnapshotProject {
  id: string;
  name: string;
  /** What the share extension can attach images to. */
  items: SnapshotItem[];
  answers: SnapshotAnswers;
  widgets: SnapshotWidgets;
}

export interface SnapshotItem {
  id: string;
  title: string;
}

/** Sentences for a voice assistant. */
export interface SnapshotAnswers {
  downloads: string;
  rating: string;
  crashRate: string;
}

export interface SnapshotWidgets {
  status: WidgetContent;
  countdown: WidgetContent;
  staged: WidgetContent;
  rating: WidgetContent;
  reviews: WidgetContent;
  downloads: WidgetContent;
}

export type WidgetKind = keyof SnapshotWidgets;

/** Theme colours. Each has a colour set of the same name in ios/Shared/Colors.xcassets. */
export const WIDGET_TINTS = [
  "accent",
  "accentSecondary",
  "danger",
  "info",
  "warningIcon",
] as const;

export interface WidgetContent {
  title: string;
  tint: (typeof WIDGET_TINTS)[number];
  url: string;
  /** From 0 to 1. A widget has either this or `bars`. */
  progress: number | null;
  /** Heights from 0 to 1, and null for a day without a report. */
  bars: (number | null)[];
  /** Each size shows as many as fit. */
  rows: WidgetRow[];
  /** In date order, and never empty. A widget shows the last one that has started. */
  headlines: WidgetHeadline[];
}

export interface WidgetRow {
  title: string;
  detail: string;
  url: string;
}

export interface WidgetHeadline {
  /** A calendar date in the device's time zone. */
  startDate: string;
  value: string;
  caption: string;
  footnote: string;
}
