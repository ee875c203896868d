import fc from "fast-check";
import { StoreError } from "../src/appStore/storeError";

export const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 300 };

/** A report with the right header and rows of plausible or arbitrary cells. */
export function createReportArbitrary(columns: string[]) {
  const cell = fc.oneof(
    { weight: 6, arbitrary: fc.integer({ min: -99, max: 99 }).map(String) },
    fc.constantFrom(
      "",
      " ",
      "2027-01-05",
      "1e9",
      '"',
      "US",
      "__proto__",
      "Impression",
    ),
    fc.string({ unit: "binary" }),
  );
  return fc
    .array(fc.array(cell, { maxLength: columns.length + 1, size: "max" }), {
      maxLength: 3,
    })
    .map(rows => [columns, ...rows].map(cells => cells.join("\t")).join("\n"));
}

export function resolvesOrRejectsWithStoreError(
  parsing: Promise<unknown>,
): Promise<boolean> {
  return parsing.then(
    () => true,
    error => error instanceof StoreError,
  );
}
