import { parseSalesReport } from "../parsers/sales";
import type { SalesReportResponse, StoreApi } from "../storeApi";
import { isStoreError, StoreError } from "../storeError";
import { buildUrl } from "./jsonApi";
import type { Transport } from "./transport";

/** The store reports these three outcomes as errors, told apart only by status and wording. */
function toMissingReport({ status, detail }: StoreError): SalesReportResponse {
  if (status === 410) {
    return { status: "expired" };
  }
  return {
    status: detail?.startsWith("There were no sales")
      ? "noSales"
      : "notPublished",
  };
}

export function createSalesEndpoints(
  transport: Transport,
): Pick<StoreApi, "getSalesReport"> {
  return {
    async getSalesReport(vendorNumber, date) {
      const url = buildUrl("salesReports", {
        "filter[vendorNumber]": vendorNumber,
        "filter[reportType]": "SALES",
        "filter[reportSubType]": "SUMMARY",
        "filter[frequency]": "DAILY",
        "filter[reportDate]": date,
      });
      try {
        const bytes = await transport.requestBytes(url, {
          accept: "application/a-gzip",
        });
        return {
          status: "published",
          rows: await parseSalesReport(bytes),
        };
      } catch (error) {
        if (isStoreError(error, "notFound")) {
          return toMissingReport(error);
        }
        if (error instanceof StoreError && error.status === 500) {
          throw new StoreError(
            "vendorNumberRejected",
            "Status 500 usually means a wrong vendorNumber",
          );
        }
        throw error;
      }
    },
  };
}
