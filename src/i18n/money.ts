// Creating an Intl formatter is slow on Hermes, and table rows call `formatMoney`.
const formatsByKey = new Map<string, Intl.NumberFormat>();

/** For display only: sums are exact decimals, and a double holds their first 15 digits. */
export function formatMoney(
  amount: number,
  currency: string,
  locale: string,
): string {
  // Intl throws on anything but three letters, and a report is outside input.
  if (!/^[A-Z]{3}$/.test(currency)) {
    return `${amount.toLocaleString(locale)} ${currency}`;
  }
  const key = `${locale} ${currency}`;
  const format =
    formatsByKey.get(key) ??
    new Intl.NumberFormat(locale, { style: "currency", currency });
  formatsByKey.set(key, format);
  return format.format(amount);
}
