import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { and, eq, lte, ne, or, sql } from "drizzle-orm";
import isEqual from "fast-deep-equal";
import { salesReports } from "../../database/schema/store";
import { writeRecords, type RecordWriter } from "../../database/writeRecords";
import { addDays } from "../../domain/calendarDates";
import type { RecordData, SalesRow } from "../../domain/records";
import { runConcurrently } from "../runConcurrently";
import { StoreError } from "../storeError";
import type { ImportContext, ImportOutcome } from "./importContext";

const FIRST_IMPORT_DAY_COUNT = 90;
/** The store keeps daily reports for a year. */
const RETENTION_DAY_COUNT = 360;
/** The store can say "no sales" for a day whose report is late, so a recent zero is checked again. */
const ZERO_RECHECK_DAY_COUNT = 7;

// Report days are Pacific Time. Counted from midnight UTC of a date, and by
// winter time, which is the later one, the day ends after 32 hours and its
// report is due after 40.
const DAY_END_HOURS = 32;
const REPORT_DUE_HOURS = 40;

function getUtcDate(now: number, hoursAgo: number): string {
  return new Date(now - hoursAgo * 3_600_000).toISOString().slice(0, 10);
}

/** The vendor number itself stays on the device. */
function hashVendorNumber(vendorNumber: string): string {
  return bytesToHex(sha256(utf8ToBytes(vendorNumber))).slice(0, 16);
}

/** Newest first: the last 90 days, and any gap since the earliest stored report. */
function listMissingDates(storedDates: string[], now: number): string[] {
  const lastDueDate = getUtcDate(now, REPORT_DUE_HOURS);
  const [startDate = lastDueDate] = [
    ...storedDates,
    addDays(lastDueDate, 1 - FIRST_IMPORT_DAY_COUNT),
  ].sort();
  const lastFinishedDate = getUtcDate(now, DAY_END_HOURS);
  const knownDates = new Set(storedDates);
  return Array.from({ length: RETENTION_DAY_COUNT }, (_, index) =>
    addDays(lastFinishedDate, -index),
  ).filter(date => date >= startDate && !knownDates.has(date));
}

/**
 * Reports of all vendor numbers add up, so that a transferred app keeps its history.
 * An app whose rows another vendor's report of the day already holds is left out.
 */
async function putReport(
  writer: RecordWriter,
  { vendorHash, date, rows }: RecordData<"salesReport">,
): Promise<number> {
  const otherReports = await writer.handle
    .select({ rows: salesReports.rows })
    .from(salesReports)
    .where(
      and(eq(salesReports.date, date), ne(salesReports.vendorHash, vendorHash)),
    );
  const selectAppRows = (reportRows: SalesRow[], sku: string): SalesRow[] =>
    reportRows.filter(row => row.sku === sku);
  const repeatedSkus = [...new Set(rows.map(row => row.sku))].filter(sku =>
    otherReports.some(other =>
      isEqual(selectAppRows(other.rows, sku), selectAppRows(rows, sku)),
    ),
  );
  const newRows = rows.filter(row => !repeatedSkus.includes(row.sku));
  return writer.put("salesReport", [
    { id: `${vendorHash}:${date}`, data: { vendorHash, date, rows: newRows } },
  ]);
}

/** Each day commits on its own, so an interrupted import resumes with the days that it lacks. */
export async function importSales(
  { api, database, onProgress }: ImportContext,
  vendorNumber: string,
): Promise<ImportOutcome> {
  if (!vendorNumber) {
    throw new StoreError("vendorNumberRequired", "vendorNumber is empty");
  }
  const vendorHash = hashVendorNumber(vendorNumber);
  const now = database.clock.now();
  const lastDueDate = getUtcDate(now, REPORT_DUE_HOURS);
  const finalReports = await database.reader
    .select({ date: salesReports.date })
    .from(salesReports)
    .where(
      and(
        eq(salesReports.vendorHash, vendorHash),
        or(
          sql`${salesReports.rows} <> '[]'`,
          lte(salesReports.date, addDays(lastDueDate, -ZERO_RECHECK_DAY_COUNT)),
        ),
      ),
    );

  let changeCount = 0;
  let isAwaitingStore = false;
  async function importDay(date: string): Promise<void> {
    const report = await api.getSalesReport(vendorNumber, date);
    // Before a report is due, the store can say "no sales" for a day that had some.
    const isZero = report.status === "noSales" && date <= lastDueDate;
    if (report.status !== "published" && !isZero) {
      isAwaitingStore ||= report.status !== "expired";
      return;
    }
    const rows = report.status === "published" ? report.rows : [];
    const writtenCount = await writeRecords(database, writer =>
      putReport(writer, { vendorHash, date, rows }),
    );
    changeCount += writtenCount;
  }

  const finalDates = finalReports.map(report => report.date);
  await runConcurrently(
    listMissingDates(finalDates, now),
    importDay,
    onProgress,
  );
  return { changeCount, isAwaitingStore };
}
