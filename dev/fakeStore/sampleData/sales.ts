import type { FakeSalesRow } from "../fakeData";
import {
  APP_PROFILES,
  getMeanDownloads,
  getReleaseBoost,
  type AppProfile,
} from "./appProfiles";
import { varyCount } from "./noise";

/** `rate` converts US dollars to the market's currency. */
const MARKETS = [
  { countryCode: "US", currency: "USD", share: 0.41, rate: 1 },
  { countryCode: "DE", currency: "EUR", share: 0.18, rate: 0.93 },
  { countryCode: "JP", currency: "JPY", share: 0.13, rate: 150 },
  { countryCode: "GB", currency: "GBP", share: 0.09, rate: 0.8 },
  { countryCode: "CA", currency: "CAD", share: 0.06, rate: 1.35 },
  { countryCode: "FR", currency: "EUR", share: 0.05, rate: 0.93 },
  { countryCode: "AU", currency: "AUD", share: 0.05, rate: 1.5 },
  { countryCode: "BR", currency: "BRL", share: 0.03, rate: 5.4 },
];

const REFUND_RATE = 0.03;

function createAppRows(
  profile: AppProfile,
  now: number,
  date: string,
): FakeSalesRow[] {
  const { sku, purchase } = profile;
  const downloads = getMeanDownloads(profile, now, date);
  const updates =
    profile.dailyDownloads *
    (0.3 + 22 * getReleaseBoost(profile, now, date, 2.5));
  const purchaseLine = { ...purchase, parentSku: sku };
  const lines = [
    {
      sku,
      productType: "1F",
      proceeds: profile.appProceeds,
      mean: downloads,
      sign: 1,
    },
    { sku, productType: "7F", proceeds: 0, mean: updates, sign: 1 },
    { sku, productType: "3F", proceeds: 0, mean: downloads * 0.16, sign: 1 },
    { ...purchaseLine, mean: downloads * purchase.rate, sign: 1 },
    {
      ...purchaseLine,
      mean: downloads * purchase.rate * REFUND_RATE,
      sign: -1,
    },
  ];
  return MARKETS.flatMap(({ countryCode, currency, share, rate }) =>
    lines.map(({ mean, sign, proceeds, ...line }, lineIndex) => ({
      ...line,
      countryCode,
      currency,
      units: sign * varyCount(mean * share, sku, date, countryCode, lineIndex),
      proceeds: (proceeds * rate).toFixed(currency === "JPY" ? 0 : 2),
    })),
  );
}

export function createSalesRows(now: number, date: string): FakeSalesRow[] {
  const bundleRow = {
    sku: "EVERYDAYBUNDLE",
    productType: "1-B",
    units: varyCount(0.2, "bundle", date),
    proceeds: "5.94",
  };
  return [
    ...APP_PROFILES.flatMap(profile => createAppRows(profile, now, date)),
    bundleRow,
  ].filter(row => row.units !== 0);
}
