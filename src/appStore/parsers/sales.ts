import Big from "big.js";
import { alpha2ToAlpha3 } from "i18n-iso-countries";
import type { SalesRow } from "../../domain/records";
import { truncateShortText } from "./fields";
import { forEachReportRow, parseCount, validateCell } from "./reportFile";

const COLUMNS = [
  "SKU",
  "Parent Identifier",
  "Product Type Identifier",
  "Units",
  "Developer Proceeds",
  "Currency of Proceeds",
  "Country Code",
] as const;

const AMOUNT_PATTERN = /^-?(\d{1,9}(\.\d{1,6})?|\.\d{1,6})$/;

/** Reviews use alpha-3 codes, with `XKS` for Kosovo. An unknown code stays as it is. */
function toTerritory(countryCode: string): string {
  if (countryCode === "XK") {
    return "XKS";
  }
  return (
    (/^[A-Z]{2}$/.test(countryCode) && alpha2ToAlpha3(countryCode)) ||
    countryCode
  );
}

function toSalesRow(cells: Record<(typeof COLUMNS)[number], string>): SalesRow {
  const units = parseCount(cells.Units);
  const unitProceeds = new Big(
    validateCell(cells["Developer Proceeds"] || "0", AMOUNT_PATTERN),
  );
  return {
    sku: truncateShortText(cells["Parent Identifier"] || cells.SKU),
    territory: truncateShortText(toTerritory(cells["Country Code"])),
    productType: truncateShortText(cells["Product Type Identifier"]),
    units,
    proceeds: unitProceeds.times(units).toFixed(),
    currency: truncateShortText(cells["Currency of Proceeds"]),
    // A partial refund has an amount but no units, so the product misses it.
    isApproximate: units === 0 && !unitProceeds.eq(0),
  };
}

/**
 * Sums a daily report over the columns that the app does not show (device,
 * version, price), keeping refunds in rows of their own. The order is fixed,
 * so that every device makes the same record from a report.
 */
export async function parseSalesReport(file: Uint8Array): Promise<SalesRow[]> {
  const rowsByKey = new Map<string, SalesRow>();
  await forEachReportRow(file, COLUMNS, cells => {
    const row = toSalesRow(cells);
    const { sku, territory, productType, currency, isApproximate } = row;
    const key = [
      sku,
      territory,
      productType,
      currency,
      isApproximate,
      row.units < 0,
    ].join("\t");
    const sum = rowsByKey.get(key);
    if (sum) {
      sum.units += row.units;
      sum.proceeds = new Big(sum.proceeds).plus(row.proceeds).toFixed();
    } else {
      rowsByKey.set(key, row);
    }
  });
  return [...rowsByKey]
    .sort(([leftKey], [rightKey]) => (leftKey < rightKey ? -1 : 1))
    .map(([, row]) => row);
}
