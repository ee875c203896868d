// Hermes has no Intl.Locale, so this is CLDR's week data. Other regions start on Monday.
const REGIONS_BY_FIRST_WEEKDAY: [weekday: number, regions: string][] = [
  [
    0,
    "AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW",
  ],
  [5, "MV"],
  [6, "AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY"],
];

const MONDAY = 1;

/** As `Date.getDay` counts: 0 is Sunday. */
export function getFirstWeekday(languageTag: string): number {
  const region = languageTag.split("-").find(part => /^[A-Z]{2}$/.test(part));
  const [weekday = MONDAY] =
    REGIONS_BY_FIRST_WEEKDAY.find(
      ([, regions]) => region !== undefined && regions.includes(region),
    ) ?? [];
  return weekday;
}
