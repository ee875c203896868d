import { parsePerformanceMetrics } from "./performance";

function buildBody(category: string, metric: string, points: unknown[]) {
  const filterCriteria = {
    device: "all_iphones",
    deviceMarketingName: "All iPhones",
    percentile: "percentile.fifty",
  };
  const metrics = [
    {
      identifier: metric,
      unit: { displayName: "ms" },
      datasets: [{ filterCriteria, points }],
    },
  ];
  return {
    productData: [{ metricCategories: [{ identifier: category, metrics }] }],
  };
}

test("makes one point for each version, and skips those without a value", () => {
  const body = buildBody("LAUNCH", "launchTime", [
    { version: "2.3", value: 512.5 },
    { version: "2.2" },
  ]);

  expect(parsePerformanceMetrics(body)).toEqual([
    {
      metric: "launch",
      version: "2.3",
      value: 512.5,
      unit: "ms",
      device: "all_iphones",
      deviceName: "All iPhones",
      percentile: "percentile.fifty",
    },
  ]);
});

test("does not mistake on-screen terminations for battery use", () => {
  expect(
    parsePerformanceMetrics(
      buildBody("TERMINATION", "onScreen", [{ version: "2.3", value: 1 }]),
    ),
  ).toEqual([]);
});
