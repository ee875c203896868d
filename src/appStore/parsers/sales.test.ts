import Big from "big.js";
import fc from "fast-check";
import type { FakeSalesRow } from "../../../dev/fakeStore/fakeData";
import { formatSalesReport } from "../../../dev/fakeStore/routes/salesRoutes";
import {
  createReportArbitrary,
  PROPERTY_OPTIONS,
  resolvesOrRejectsWithStoreError,
} from "../../../test/reportProperties";
import { parseSalesReport } from "./sales";

function parseRows(...rows: Partial<FakeSalesRow>[]) {
  const fullRows = rows.map(row => ({
    sku: "TIDELOG",
    productType: "1F",
    units: 1,
    ...row,
  }));
  return parseSalesReport(
    Buffer.from(formatSalesReport("2027-01-05", fullRows)),
  );
}

const rowsArbitrary = fc.array(
  fc.record({
    productType: fc.constantFrom("1F", "7F", "IAY"),
    countryCode: fc.constantFrom("US", "DE"),
    units: fc.integer({ min: -50, max: 5000 }),
    proceeds: fc.nat(99_999).map(cents => (cents / 100).toFixed(2)),
  }),
);

test("multiplies units by the proceeds per unit in exact decimals", async () => {
  expect(await parseRows({ units: 3, proceeds: "0.10" })).toMatchObject([
    { units: 3, proceeds: "0.3" },
  ]);
});

test("gives a refund negative units and proceeds", async () => {
  expect(await parseRows({ units: -2, proceeds: "2.10" })).toMatchObject([
    { units: -2, proceeds: "-4.2" },
  ]);
});

test("marks a partial refund as approximate", async () => {
  expect(await parseRows({ units: 0, proceeds: "5.98" })).toMatchObject([
    { proceeds: "0", isApproximate: true },
  ]);
});

test("files an in-app purchase under its app's SKU", async () => {
  expect(
    await parseRows({
      sku: "tidelog.pro",
      parentSku: "TIDELOG",
      productType: "IAY",
    }),
  ).toMatchObject([{ sku: "TIDELOG" }]);
});

test("never adds two currencies", async () => {
  expect(
    await parseRows(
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
])(
  "turns country code %s into territory %s",
  async (countryCode, territory) => {
    expect(await parseRows({ countryCode })).toMatchObject([{ territory }]);
  },
);

test("refuses an amount that is not a decimal number", async () => {
  await expect(parseRows({ proceeds: "1,99" })).rejects.toThrow('cell "1,99"');
});

test("preserves the total proceeds of any report", async () => {
  await fc.assert(
    fc.asyncProperty(rowsArbitrary, async rows => {
      const expectedCents = rows.reduce(
        (sum, row) => sum + row.units * Math.round(Number(row.proceeds) * 100),
        0,
      );
      const total = (await parseRows(...rows)).reduce(
        (sum, row) => sum.plus(row.proceeds),
        new Big(0),
      );
      expect(total.times(100).eq(expectedCents)).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});

test("gives the same rows in whatever order the report lists them", async () => {
  await fc.assert(
    fc.asyncProperty(rowsArbitrary, async rows => {
      expect(await parseRows(...[...rows].reverse())).toEqual(
        await parseRows(...rows),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test("parses any cells, or rejects with a StoreError", async () => {
  const columns = [
    "Units",
    "Developer Proceeds",
    "Country Code",
    "SKU",
    "Parent Identifier",
    "Product Type Identifier",
    "Currency of Proceeds",
  ];
  await fc.assert(
    fc.asyncProperty(createReportArbitrary(columns), text =>
      resolvesOrRejectsWithStoreError(parseSalesReport(Buffer.from(text))),
    ),
    PROPERTY_OPTIONS,
  );
});
