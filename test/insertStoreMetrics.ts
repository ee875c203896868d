// Each function writes store records with default fields, as an import would.
import type { Database } from "../src/database/database";
import { writeRecords } from "../src/database/writeRecords";
import type { RecordData, SalesRow } from "../src/domain/records";

export const TEST_SKU = "TIDELOG";

export function buildSalesRow(fields: Partial<SalesRow> = {}): SalesRow {
  return {
    sku: TEST_SKU,
    territory: "USA",
    productType: "1F",
    units: 1,
    proceeds: "0",
    currency: "USD",
    isApproximate: false,
    ...fields,
  };
}

/** Writes the same rows for each date. */
export function insertSalesReports(
  database: Database,
  dates: string[],
  rows: Partial<SalesRow>[],
) {
  return writeRecords(database, writer =>
    writer.put(
      "salesReport",
      dates.map(date => ({
        id: `vendor:${date}`,
        data: { vendorHash: "vendor", date, rows: rows.map(buildSalesRow) },
      })),
    ),
  );
}

export function insertAnalyticsDays(
  database: Database,
  projectId: string,
  dates: string[],
  counts: Partial<RecordData<"analyticsDay">>,
) {
  return writeRecords(database, writer =>
    writer.put(
      "analyticsDay",
      dates.map(date => ({
        id: `${projectId}:${date}`,
        data: {
          projectId,
          date,
          impressions: null,
          uniqueImpressions: null,
          pageViews: null,
          downloads: null,
          sessions: null,
          crashes: null,
          processingDates: {},
          ...counts,
        },
      })),
    ),
  );
}

export function insertVersionState(
  database: Database,
  projectId: string,
  fields: Partial<RecordData<"versionState">> = {},
) {
  return writeRecords(database, writer =>
    writer.create("versionState", {
      projectId,
      platform: "IOS",
      version: "2.4",
      state: "READY_FOR_DISTRIBUTION",
      changedAt: writer.now,
      isObserved: true,
      ...fields,
    }),
  );
}

export function insertPerfMetric(
  database: Database,
  projectId: string,
  fields: Partial<RecordData<"perfMetric">> = {},
) {
  return writeRecords(database, writer =>
    writer.create("perfMetric", {
      projectId,
      metric: "launch",
      version: "2.4",
      device: "all_iphones",
      deviceName: "All iPhones",
      percentile: "percentile.fifty",
      value: 400,
      unit: "ms",
      ...fields,
    }),
  );
}
