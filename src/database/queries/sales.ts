import Big from "big.js";
import { and, between, eq, inArray, max, sql, type SQL } from "drizzle-orm";
import {
  computeChange,
  countUnknownDays,
  getPreviousPeriod,
  listDates,
  type DayValue,
  type Period,
} from "../../domain/periods";
import { PRODUCT_TYPES } from "../../domain/productTypes";
import type { SqlHandle } from "../database";
import { salesTotals } from "../salesTotals";
import { salesReports } from "../schema/store";

/** Proceeds always name one currency, so no query can add two. */
export type SalesMeasure =
  | { productClass: keyof typeof PRODUCT_TYPES }
  | { currency: string };

export const FIRST_DOWNLOADS: SalesMeasure = { productClass: "firstDownload" };

export interface SalesScope {
  /** Undefined for all apps, bundles included. */
  sku: string | undefined;
  period: Period;
}

export interface SalesAmount {
  /** An exact decimal, net of refunds. */
  amount: string;
  /** A partial refund, whose amount the report omits, is not deducted. */
  isApproximate: boolean;
}

/** `key` is a date, a territory, a SKU or a currency. */
export type SalesGroup = SalesAmount & { key: string };

export interface SalesSeries extends SalesAmount {
  days: DayValue[];
  /** Null unless every day of this period and of the previous one is known. */
  change: number | null;
}

const SUMS = {
  whole: sql<number | null>`sum(${salesTotals.whole})`,
  millionths: sql<number | null>`sum(${salesTotals.millionths})`,
  isApproximate: max(salesTotals.isApproximate),
};

function toSalesAmount(sums: {
  whole: number | null;
  millionths: number | null;
  isApproximate: boolean | null;
}): SalesAmount {
  const whole = sums.whole ?? 0;
  return {
    // Units have no fraction, and hundreds of `Big` sums would cost milliseconds.
    amount: sums.millionths
      ? new Big(`${sums.millionths}e-6`).plus(whole).toFixed()
      : String(whole),
    isApproximate: sums.isApproximate ?? false,
  };
}

/** `totals` are all of one measure. */
export function sumAmounts(totals: SalesAmount[]): SalesAmount {
  return {
    amount: totals
      .reduce((sum, { amount }) => sum.plus(amount), new Big(0))
      .toFixed(),
    isApproximate: totals.some(total => total.isApproximate),
  };
}

function matchScope({ sku, period }: SalesScope): SQL | undefined {
  return and(
    between(salesTotals.date, period.startDate, period.endDate),
    sku === undefined ? undefined : eq(salesTotals.sku, sku),
  );
}

function matchTotals(
  scope: SalesScope,
  measure: SalesMeasure,
): SQL | undefined {
  const isProceeds = "currency" in measure;
  return and(
    eq(salesTotals.measure, isProceeds ? "proceeds" : "units"),
    inArray(
      salesTotals.code,
      isProceeds ? [measure.currency] : PRODUCT_TYPES[measure.productClass],
    ),
    matchScope(scope),
  );
}

/** The latest published day, on which every period ends. */
export async function readLastReportDate(
  handle: SqlHandle,
): Promise<string | null> {
  const [row] = await handle
    .select({ date: max(salesReports.date) })
    .from(salesReports);
  return row?.date ?? null;
}

async function readReportDates(
  handle: SqlHandle,
  { startDate, endDate }: Period,
): Promise<Set<string>> {
  const rows = await handle
    .select({ date: salesReports.date })
    .from(salesReports)
    .where(between(salesReports.date, startDate, endDate));
  return new Set(rows.map(row => row.date));
}

export async function readSalesTotal(
  handle: SqlHandle,
  scope: SalesScope,
  measure: SalesMeasure,
): Promise<SalesAmount> {
  const [sums] = await handle
    .select(SUMS)
    .from(salesTotals)
    .where(matchTotals(scope, measure));
  return toSalesAmount(sums!);
}

/** Largest first. */
export async function readSalesGroups(
  handle: SqlHandle,
  scope: SalesScope,
  measure: SalesMeasure,
  column: "date" | "territory" | "sku",
): Promise<SalesGroup[]> {
  const rows = await handle
    .select({ key: salesTotals[column], ...SUMS })
    .from(salesTotals)
    .where(matchTotals(scope, measure))
    .groupBy(salesTotals[column])
    .orderBy(
      sql`${SUMS.whole} + ${SUMS.millionths} / 1e6 desc`,
      salesTotals[column],
    );
  return rows.map(row => ({ key: row.key, ...toSalesAmount(row) }));
}

export async function readSalesSeries(
  handle: SqlHandle,
  scope: SalesScope,
  measure: SalesMeasure,
): Promise<SalesSeries> {
  const groups = await readSalesGroups(handle, scope, measure, "date");
  const amountsByDate = new Map(groups.map(group => [group.key, group.amount]));
  const reportDates = await readReportDates(handle, scope.period);
  const days = listDates(scope.period).map(date => ({
    date,
    value: reportDates.has(date) ? Number(amountsByDate.get(date) ?? 0) : null,
  }));
  const total = sumAmounts(groups);

  const period = getPreviousPeriod(scope.period);
  const isComparable =
    countUnknownDays(days) === 0 &&
    (await readReportDates(handle, period)).size === period.dayCount;
  const previous = isComparable
    ? await readSalesTotal(handle, { ...scope, period }, measure)
    : null;
  return {
    ...total,
    days,
    change:
      previous && computeChange(Number(total.amount), Number(previous.amount)),
  };
}

/** Amounts in two currencies do not compare, so the one with the most units sold comes first. */
export async function readProceedsByCurrency(
  handle: SqlHandle,
  scope: SalesScope,
): Promise<SalesGroup[]> {
  const rows = await handle
    .select({ key: salesTotals.code, ...SUMS })
    .from(salesTotals)
    .where(and(eq(salesTotals.measure, "proceeds"), matchScope(scope)))
    .groupBy(salesTotals.code)
    .orderBy(sql`sum(${salesTotals.unitCount}) desc`, salesTotals.code);
  return rows.map(row => ({ key: row.key, ...toSalesAmount(row) }));
}
