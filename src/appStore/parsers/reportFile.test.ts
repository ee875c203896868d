import fc from "fast-check";
import { gzipSync } from "node:zlib";
import {
  PROPERTY_OPTIONS,
  resolvesOrRejectsWithStoreError,
} from "../../../test/reportProperties";
import { forEachReportRow, MAX_LINE_LENGTH } from "./reportFile";

const ROWS = Array.from({ length: 20_000 }, (_, index) => ({
  Title: `メモ ${index * index}`,
}));
const LARGE_FILE = gzipSync(
  ["Title", ...ROWS.map(row => row.Title)].join("\n"),
);

async function readRows(file: Uint8Array | string, columns = ["Title"]) {
  const rows: object[] = [];
  await forEachReportRow(Buffer.from(file), columns, row => rows.push(row));
  return rows;
}

test("reads a gzip file of many chunks", async () => {
  expect(await readRows(LARGE_FILE)).toEqual(ROWS);
});

test("lets other work run while it reads a large file", async () => {
  const onTimeout = jest.fn();
  setTimeout(onTimeout, 0);

  await readRows(LARGE_FILE);

  expect(onTimeout).toHaveBeenCalled();
});

test("refuses a file without line breaks", async () => {
  await expect(
    readRows(gzipSync(Buffer.alloc(4 * MAX_LINE_LENGTH))),
  ).rejects.toThrow(`a line exceeds ${MAX_LINE_LENGTH} characters`);
});

test.each([
  ["a truncated gzip file", LARGE_FILE.subarray(0, 20_000)],
  ["an empty file", ""],
  ["a report that lacks a column", "Units\n3"],
])("refuses %s", async (_description, file) => {
  await expect(readRows(file)).rejects.toMatchObject({
    kind: "invalidResponse",
  });
});

test("reads any bytes after a gzip header, or rejects with a StoreError", async () => {
  const header = gzipSync("").subarray(0, 10);
  await fc.assert(
    fc.asyncProperty(fc.uint8Array({ maxLength: 200 }), bytes =>
      resolvesOrRejectsWithStoreError(readRows(Buffer.concat([header, bytes]))),
    ),
    PROPERTY_OPTIONS,
  );
});

test("keeps the rows after a title that starts with a quote", async () => {
  expect(await readRows('Title\tUnits\n"Pro\t1\nLite\t2\n', ["Units"])).toEqual(
    [{ Units: "1" }, { Units: "2" }],
  );
});

test("finds columns by name, with a BOM and CRLF", async () => {
  expect(await readRows("\ufeffB\tA\r\n 2\t1\r\n", ["A", "B"])).toEqual([
    { A: "1", B: "2" },
  ]);
});
