import { computeAnalyticsSeries, type DailyCounts } from "./analytics";

function buildDays(...days: Partial<DailyCounts>[]): DailyCounts[] {
  return days.map((counts, index) => ({
    date: `2027-01-0${index + 1}`,
    impressions: null,
    uniqueImpressions: null,
    pageViews: null,
    downloads: null,
    sessions: null,
    crashes: null,
    ...counts,
  }));
}

test("computes a period's rate from summed counts, not from daily rates", () => {
  const days = buildDays(
    { downloads: 5, uniqueImpressions: 10 },
    { downloads: 5, uniqueImpressions: 990 },
  );

  expect(computeAnalyticsSeries(days, "conversionRate", 2)?.value).toBe(0.01);
});

test("leaves the sessions of a day without a crash report out of the crash rate", () => {
  const days = buildDays({ sessions: 900 }, { sessions: 100, crashes: 2 });

  expect(computeAnalyticsSeries(days, "crashRate", 2)).toMatchObject({
    value: 0.02,
    days: [{ value: null }, { value: 0.02 }],
  });
});

test("ends the period on the metric's own latest day", () => {
  const days = buildDays({ pageViews: 7 }, { sessions: 100 });

  expect(computeAnalyticsSeries(days, "pageViews", 1)?.days).toEqual([
    { date: "2027-01-01", value: 7 },
  ]);
});

test("has no rate without a denominator", () => {
  const days = buildDays({ crashes: 3, sessions: 0 });

  expect(computeAnalyticsSeries(days, "crashRate", 7)).toBeNull();
});

test("compares with a complete previous period", () => {
  const days = buildDays({ impressions: 100 }, { impressions: 80 });

  expect(computeAnalyticsSeries(days, "impressions", 1)?.change).toBe(-0.2);
});

test("has no change when the previous period lacks a day", () => {
  const days = buildDays(...Array(3).fill({ impressions: 100 }));

  expect(computeAnalyticsSeries(days, "impressions", 2)?.change).toBeNull();
});
