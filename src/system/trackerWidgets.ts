import type { ProjectSummary } from "../database/queries/projectSummaries";
import type { RecentItem } from "../database/queries/recentRecords";
import { addDays, countDaysBetween } from "../domain/calendarDates";
import { joinDetails } from "../i18n/joinDetails";
import type {
  WidgetContent,
  WidgetHeadline,
  WidgetRow,
} from "../platform/systemSnapshot";
import { buildRecordUrl, buildSectionUrl } from "./links";
import { NO_VALUE, type TextContext } from "./widgetText";

/** If the app stays closed for longer than this, a countdown shows the target date instead. */
const MAX_COUNTDOWN_DAY_COUNT = 90;

function buildItemRows({ t }: TextContext, items: RecentItem[]): WidgetRow[] {
  return items.map(item => ({
    title: item.title,
    detail: joinDetails(
      t(`common.kind.${item.kind}`),
      t(`common.priority.${item.priority}`),
      t(`common.status.${item.status}`),
    ),
    url: buildRecordUrl("item", item.id),
  }));
}

function getReleaseUrl({ project, nextRelease }: ProjectSummary): string {
  return nextRelease
    ? buildRecordUrl("release", nextRelease.id)
    : buildSectionUrl(project.id, "releases");
}

export function buildStatusWidget(
  context: TextContext,
  summary: ProjectSummary,
  urgentBugs: RecentItem[],
): WidgetContent {
  const { t, formatters, today } = context;
  const bugCount = summary.unresolvedCounts.bug;
  return {
    title: t("system.widgets.status.title"),
    tint: "danger",
    url: buildRecordUrl("project", summary.project.id),
    progress: null,
    bars: [],
    rows: buildItemRows(context, urgentBugs),
    headlines: [
      {
        startDate: today,
        value: formatters.formatNumber(bugCount),
        caption: t("system.widgets.status.open", { count: bugCount }),
        footnote: t("system.widgets.status.footnote", {
          critical: formatters.formatNumber(summary.criticalBugCount),
          staged: formatters.formatNumber(summary.stagedCount),
        }),
      },
    ],
  };
}

type CountdownText = Omit<WidgetHeadline, "footnote">;

function buildCountdownTexts(
  { t, formatters, today }: TextContext,
  targetDate: string,
): CountdownText[] {
  const formattedTarget = formatters.formatDate(targetDate);
  const daysLeft = countDaysBetween(today, targetDate);
  const texts: CountdownText[] = [];
  for (
    let offset = 0;
    offset < Math.min(daysLeft, MAX_COUNTDOWN_DAY_COUNT);
    offset++
  ) {
    texts.push({
      startDate: addDays(today, offset),
      value: formatters.formatNumber(daysLeft - offset),
      caption: t("system.widgets.countdown.daysLeft", {
        count: daysLeft - offset,
      }),
    });
  }
  if (daysLeft > MAX_COUNTDOWN_DAY_COUNT) {
    texts.push({
      startDate: addDays(today, MAX_COUNTDOWN_DAY_COUNT),
      value: formattedTarget,
      caption: t("system.widgets.countdown.targetDate"),
    });
  }
  return [
    ...texts,
    {
      startDate: targetDate,
      value: t("system.widgets.countdown.today"),
      caption: formattedTarget,
    },
    {
      startDate: addDays(targetDate, 1),
      value: formattedTarget,
      caption: t("system.widgets.countdown.overdue"),
    },
  ];
}

export function buildCountdownWidget(
  context: TextContext,
  summary: ProjectSummary,
  releaseItems: RecentItem[],
): WidgetContent {
  const { t, formatters, today } = context;
  const release = summary.nextRelease;
  const caption = t(
    release
      ? "system.widgets.countdown.noDate"
      : "system.widgets.countdown.none",
  );
  const texts = release?.targetDate
    ? buildCountdownTexts(context, release.targetDate)
    : [{ startDate: today, value: NO_VALUE, caption }];
  const footnote = release?.itemCount
    ? t("system.widgets.countdown.footnote", {
        resolved: formatters.formatNumber(release.resolvedCount),
        total: formatters.formatNumber(release.itemCount),
      })
    : "";
  return {
    title: release
      ? t("system.widgets.countdown.titleWithVersion", {
          version: release.version,
        })
      : t("system.widgets.countdown.title"),
    tint: "accentSecondary",
    url: getReleaseUrl(summary),
    progress: release?.itemCount
      ? release.resolvedCount / release.itemCount
      : null,
    bars: [],
    rows: buildItemRows(context, releaseItems),
    headlines: texts.map(text => ({ ...text, footnote })),
  };
}

export function buildStagedWidget(
  context: TextContext,
  summary: ProjectSummary,
  stagedItems: RecentItem[],
): WidgetContent {
  const { t, formatters, today } = context;
  const { stagedCount, nextRelease } = summary;
  return {
    title: t("system.widgets.staged.title"),
    tint: "accent",
    url: getReleaseUrl(summary),
    progress: null,
    bars: [],
    rows: buildItemRows(context, stagedItems),
    headlines: [
      {
        startDate: today,
        value: formatters.formatNumber(stagedCount),
        caption: t("system.widgets.staged.items", { count: stagedCount }),
        footnote: nextRelease
          ? t("system.widgets.staged.footnote", {
              version: nextRelease.version,
            })
          : "",
      },
    ],
  };
}
