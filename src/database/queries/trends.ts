import { createPeriod } from "../../domain/periods";
import type { Project } from "../../domain/records";
import type { SqlHandle } from "../database";
import { readProjects } from "./projectSummaries";
import {
  FIRST_DOWNLOADS,
  readLastReportDate,
  readProceedsByCurrency,
  readSalesGroups,
  readSalesSeries,
  readSalesTotal,
  sumAmounts,
  type SalesAmount,
  type SalesGroup,
  type SalesMeasure,
  type SalesScope,
  type SalesSeries,
} from "./sales";

/** The units that are counted apart from first downloads. */
const OTHER_UNIT_CLASSES = ["update", "redownload", "inAppPurchase"] as const;

export type OtherUnits = Record<(typeof OTHER_UNIT_CLASSES)[number], number>;

export interface TrendsRequest {
  /** Undefined for all apps. */
  sku: string | undefined;
  dayCount: number;
  measure: "units" | "proceeds";
  /** Ignored when the period has no proceeds in it. */
  preferredCurrency: string | null;
}

export interface AppSales extends SalesAmount {
  /** Null for the sum of the bundles and of the apps without a project. */
  project: Project | null;
}

export type TrendsDetails =
  | { measure: "units"; currency?: undefined; otherUnits: OtherUnits }
  | { measure: "proceeds"; currency: string; currencies: SalesGroup[] };

export interface Trends {
  details: TrendsDetails;
  series: SalesSeries;
  territories: SalesGroup[];
  /** Null for one app. */
  apps: AppSales[] | null;
}

/** Names the zero of a period without proceeds. */
const DEFAULT_CURRENCY = "USD";

export function selectCurrency(
  currencies: SalesGroup[],
  preferredCurrency: string | null,
): SalesGroup | undefined {
  return (
    currencies.find(({ key }) => key === preferredCurrency) ?? currencies[0]
  );
}

async function readDetails(
  handle: SqlHandle,
  scope: SalesScope,
  { measure, preferredCurrency }: TrendsRequest,
): Promise<TrendsDetails> {
  if (measure === "proceeds") {
    const currencies = await readProceedsByCurrency(handle, scope);
    const selected = selectCurrency(currencies, preferredCurrency);
    const currency = selected?.key ?? preferredCurrency ?? DEFAULT_CURRENCY;
    return { measure, currency, currencies };
  }
  const otherUnits = { update: 0, redownload: 0, inAppPurchase: 0 };
  for (const productClass of OTHER_UNIT_CLASSES) {
    const total = await readSalesTotal(handle, scope, { productClass });
    otherUnits[productClass] = Number(total.amount);
  }
  return { measure, otherUnits };
}

async function readAppSales(
  handle: SqlHandle,
  scope: SalesScope,
  measure: SalesMeasure,
): Promise<AppSales[]> {
  const projects = await readProjects(handle);
  const groups = await readSalesGroups(handle, scope, measure, "sku");
  const apps = groups.map(({ key, ...total }) => ({
    ...total,
    project: projects.find(({ sku }) => sku === key) ?? null,
  }));
  const otherApps = apps.filter(app => !app.project);
  return [
    ...apps.filter(app => app.project),
    ...(otherApps.length > 0
      ? [{ ...sumAmounts(otherApps), project: null }]
      : []),
  ];
}

/** Null before the first report. */
export async function readTrends(
  handle: SqlHandle,
  request: TrendsRequest,
): Promise<Trends | null> {
  const lastReportDate = await readLastReportDate(handle);
  if (!lastReportDate) {
    return null;
  }
  const { sku, dayCount } = request;
  const scope = { sku, period: createPeriod(lastReportDate, dayCount) };
  const details = await readDetails(handle, scope, request);
  const measure =
    details.measure === "units"
      ? FIRST_DOWNLOADS
      : { currency: details.currency };
  return {
    details,
    series: await readSalesSeries(handle, scope, measure),
    territories: await readSalesGroups(handle, scope, measure, "territory"),
    apps: sku === undefined ? await readAppSales(handle, scope, measure) : null,
  };
}
