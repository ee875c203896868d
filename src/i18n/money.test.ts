import { formatMoney } from "./money";

test.each([
  [1234.5, "USD", "en-US", "$1,234.50"],
  [1234.5, "CAD", "en-US", "CA$1,234.50"],
  [765, "JPY", "en-US", "¥765"],
  [-4.2, "EUR", "de-DE", "-4,20\u00a0€"],
])("formats %d %s in %s as %s", (amount, currency, locale, expected) => {
  expect(formatMoney(amount, currency, locale)).toBe(expected);
});

test("shows a malformed currency code beside the amount", () => {
  expect(formatMoney(2.5, "US$", "en-US")).toBe("2.5 US$");
});
