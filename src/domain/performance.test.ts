import {
  listDeviceMeasurements,
  listDevices,
  listVersionMeasurements,
  type PerformancePoint,
} from "./performance";

const SELECTION = {
  metric: "launch",
  percentile: "median",
  device: "all_iphones",
} as const;
const IPHONE_15 = { device: "iPhone15,4", deviceName: "iPhone 15" };

function buildPoints(...points: Partial<PerformancePoint>[]) {
  return points.map(
    (fields): PerformancePoint => ({
      metric: "launch",
      version: "2.10",
      device: "all_iphones",
      deviceName: "All iPhones",
      percentile: "percentile.fifty",
      value: 400,
      unit: "ms",
      ...fields,
    }),
  );
}

test("compares each version with the next lower one", () => {
  const points = buildPoints({ version: "2.9", value: 500 }, {});

  expect(listVersionMeasurements(points, SELECTION)).toMatchObject([
    { version: "2.10", change: -0.2 },
    { version: "2.9", change: null },
  ]);
});

test("keeps percentiles and metrics apart", () => {
  const points = buildPoints(
    { percentile: "percentile.ninety", value: 900 },
    { metric: "memory", value: 90 },
    {},
  );

  expect(listVersionMeasurements(points, SELECTION)).toMatchObject([
    { value: 400 },
  ]);
});

test("compares a device only with itself", () => {
  const points = buildPoints(
    { version: "2.9", value: 800 },
    {},
    { ...IPHONE_15, value: 300 },
  );

  expect(listDeviceMeasurements(points, SELECTION, "2.10")).toMatchObject([
    { device: "all_iphones", change: -0.5 },
    { device: "iPhone15,4", change: null },
  ]);
});

test("lists device families before models", () => {
  const points = buildPoints(IPHONE_15, { device: "all_ipads" }, {});

  expect(listDevices(points).map(({ device }) => device)).toEqual([
    "all_iphones",
    "all_ipads",
    "iPhone15,4",
  ]);
});
