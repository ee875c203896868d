import { gzipSync, strToU8 } from "fflate";
import type { FakeSalesRow } from "../fakeData";
import { TEST_CREDENTIALS } from "../testKey";
import { createBytesResponse, formatTsv, HttpError, type Route } from "./http";

const HOUR_MS = 3_600_000;
/** From midnight UTC of a report's date until 08:00 Pacific on the next day. */
const PUBLICATION_DELAY_MS = 40 * HOUR_MS;
const RETENTION_MS = 366 * 24 * HOUR_MS;

const COLUMNS =
  "Provider,Provider Country,SKU,Developer,Title,Version,Product Type Identifier,Units,Developer Proceeds,Begin Date,End Date,Customer Currency,Country Code,Currency of Proceeds,Apple Identifier,Customer Price,Promo Code,Parent Identifier,Subscription,Period,Category,CMB,Device,Supported Platforms,Proceeds Reason,Preserved Pricing,Client,Order Type".split(
    ",",
  );

export function formatSalesReport(date: string, rows: FakeSalesRow[]): string {
  const reportDate = date.replace(/(\d+)-(\d+)-(\d+)/, "$2/$3/$1");
  const cellRows = rows.map(
    ({ currency = "USD", countryCode = "US", proceeds = "0.00", ...row }) => {
      const cells: Record<string, string | number | undefined> = {
        "Provider": "APPLE",
        "Provider Country": "US",
        "SKU": row.sku,
        "Title": row.sku,
        "Product Type Identifier": row.productType,
        "Units": row.units,
        "Developer Proceeds": proceeds,
        "Begin Date": reportDate,
        "End Date": reportDate,
        "Customer Currency": currency,
        "Country Code": countryCode,
        "Currency of Proceeds": currency,
        "Parent Identifier": row.parentSku,
        "Device": "iPhone",
      };
      return COLUMNS.map(column => cells[column] ?? " ");
    },
  );
  return formatTsv([COLUMNS, ...cellRows]);
}

export const SALES_ROUTES: Route[] = [
  {
    method: "GET",
    pattern: /^\/v1\/salesReports$/,
    category: "sales",
    handle({ data, query, accept, now }) {
      const date = query["filter[reportDate]"] ?? "";
      const ageMs = now - Date.parse(date);
      if (accept !== "application/a-gzip") {
        throw new HttpError(
          406,
          "NOT_ACCEPTABLE",
          "The provided Accept header is not supported.",
        );
      }
      if (query["filter[vendorNumber]"] !== TEST_CREDENTIALS.vendorNumber) {
        throw new HttpError(
          500,
          "UNEXPECTED_ERROR",
          "An unexpected error occurred on the server side.",
        );
      }
      if (ageMs > RETENTION_MS) {
        throw new HttpError(410, "GONE", "Report is no longer available.");
      }
      const rows =
        ageMs < PUBLICATION_DELAY_MS ? null : data.getSalesRows(date);
      if (!rows) {
        throw new HttpError(404, "NOT_FOUND", "Report is not available yet.");
      }
      if (rows.length === 0) {
        throw new HttpError(
          404,
          "NOT_FOUND",
          "There were no sales for the date specified.",
        );
      }
      return createBytesResponse(
        gzipSync(strToU8(formatSalesReport(date, rows))),
      );
    },
  },
];
