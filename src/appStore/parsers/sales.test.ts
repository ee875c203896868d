import Big from "big.js";
import fc from "fast-check";
import type { FakeSalesRow } from "../../../dev/fakeStore/fakeData";
import { formatSalesReport } from "../../../dev/fakeStore/routes/salesRoutes";
import {
  createReportArbitrary,
  PROPERTY_OPTIONS,
  returnsOrThrowsStoreError,
} from "../../../test/reportProperties";
import { parseSalesReport } from "./sales";

function parseRows(...rows: Partial<FakeSalesRow>[]) {
  const fullRows = rows.map(row => ({
    sku: "TIDELOG",
    productType: "1F",
    units: 1,
    ...row,
  }));
  return parseSalesReport(formatSalesReport("2027-01-05", fullRows));
}

const rowsArbitrary = fc.array(
  fc.record({
    productType: fc.constantFrom("1F", "7F", "IAY"),
    countryCode: fc.constantFrom("US", "DE"),
    units: fc.integer({ min: -50, max: 5000 }),
    proceeds: fc.nat(99_999).map(cents => (cents / 100).toFixed(2)),
  }),
);

test("multiplies units by the proceeds per unit in exact decimals", () => {
  expect(parseRows({ units: 3, proceeds: "0.10" })).toMatchObject([
    { units: 3, proceeds: "0.3" },
  ]);
});

test("gives a refund negative units and proceeds", () => {
  expect(parseRows({ units: -2, proceeds: "2.10" })).toMatchObject([
    { units: -2, proceeds: "-4.2" },
  ]);
});

test("marks a partial refund as approximate", () => {
  expect(parseRows({ units: 0, proceeds: "5.98" })).toMatchObject([
    { proceeds: "0", isApproximate: true },
  ]);
});

test("files an in-app purchase under its app's SKU", () => {
  expect(
    parseRows({ sku: "tidelog.pro", parentSku: "TIDELOG", productType: "IAY" }),
  ).toMatchObject([{ sku: "TIDELOG" }]);
});

test("never adds two currencies", () => {
  expect(
    parseRows(
      { currency: "EUR", proceeds: "1" },
      { currency: "USD", proceeds: "2" },
    ),
  ).toMatchObject([
    { currency: "EUR", proceeds: "1" },
    { currency: "USD", proceeds: "2" },
  ]);
});

test.each([
  ["DE", "DEU"],
  ["NA", "NAM"],
  ["XK", "XKS"],
  ["ZZ", "ZZ"],
])("turns country code %s into territory %s", (countryCode, territory) => {
  expect(parseRows({ countryCode })).toMatchObject([{ territory }]);
});

test("refuses an amount that is not a decimal number", () => {
  expect(() => parseRows({ proceeds: "1,99" })).toThrow('Cell "1,99"');
});

test("preserves the total proceeds of any report", () => {
  fc.assert(
    fc.property(rowsArbitrary, rows => {
      const expectedCents = rows.reduce(
        (sum, row) => sum + row.units * Math.round(Number(row.proceeds) * 100),
        0,
      );
      const total = parseRows(...rows).reduce(
        (sum, row) => sum.plus(row.proceeds),
        new Big(0),
      );
      expect(total.times(100).eq(expectedCents)).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});

test("gives the same rows in whatever order the report lists them", () => {
  fc.assert(
    fc.property(rowsArbitrary, rows => {
      expect(parseRows(...[...rows].reverse())).toEqual(parseRows(...rows));
    }),
    PROPERTY_OPTIONS,
  );
});

test("parses any cells, or throws a StoreError", () => {
  const columns = [
    "Units",
    "Developer Proceeds",
    "Country Code",
    "SKU",
    "Parent Identifier",
    "Product Type Identifier",
    "Currency of Proceeds",
  ];
  fc.assert(
    fc.property(createReportArbitrary(columns), text =>
      returnsOrThrowsStoreError(() => parseSalesReport(text)),
    ),
    PROPERTY_OPTIONS,
  );
});
