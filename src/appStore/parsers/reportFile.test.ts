import fc from "fast-check";
import { gzipSync } from "node:zlib";
import {
  PROPERTY_OPTIONS,
  returnsOrThrowsStoreError,
} from "../../../test/reportProperties";
import { decodeReport, MAX_REPORT_BYTES, parseReportRows } from "./reportFile";

const TEXT = Array.from(
  { length: 20_000 },
  (_, index) => `メモ\t${index * index}`,
).join("\n");

test("decompresses a gzip file of many chunks", () => {
  expect(decodeReport(gzipSync(TEXT))).toBe(TEXT);
});

test("reads a report that is already decompressed", () => {
  expect(decodeReport(Buffer.from("Units\n3"))).toBe("Units\n3");
});

test("refuses a gzip file that expands past the limit", () => {
  const gzipBytes = gzipSync(Buffer.alloc(4 * MAX_REPORT_BYTES));

  expect(() => decodeReport(gzipBytes)).toThrow(
    `expands past ${MAX_REPORT_BYTES} bytes`,
  );
});

test("refuses a truncated gzip file", () => {
  expect(() => decodeReport(gzipSync(TEXT).subarray(0, 20_000))).toThrow(
    "cannot be decompressed",
  );
});

test("decodes any bytes after a gzip header, or throws a StoreError", () => {
  const header = gzipSync("").subarray(0, 10);
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 200 }), bytes =>
      returnsOrThrowsStoreError(() =>
        decodeReport(Buffer.concat([header, bytes])),
      ),
    ),
    PROPERTY_OPTIONS,
  );
});

test("keeps the rows after a title that starts with a quote", () => {
  expect(
    parseReportRows('Title\tUnits\n"Pro\t1\nLite\t2\n', ["Units"]),
  ).toEqual([{ Units: "1" }, { Units: "2" }]);
});

test("finds columns by name, with a BOM and CRLF", () => {
  expect(parseReportRows("\ufeffB\tA\r\n 2\t1\r\n", ["A", "B"])).toEqual([
    { A: "1", B: "2" },
  ]);
});

test("refuses a report that lacks a column", () => {
  expect(() => parseReportRows("Title\nLite", ["Units"])).toThrow(
    "no Units column",
  );
});
