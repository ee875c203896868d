import { fromFileUri, resolvePath, toFileUri } from "./resolvePath";

const ROOTS = { documents: "/documents", caches: "/caches", shared: "/group" };

test.each([
  ["assets/a.bin", "/documents/assets/a.bin"],
  ["cache/temporary/a", "/caches/cache/temporary/a"],
  ["cached/a", "/documents/cached/a"],
  ["shared/queue/a.json", "/group/queue/a.json"],
])("resolves %s to %s", (path, expected) => {
  expect(resolvePath(ROOTS, path)).toBe(expected);
});

test("rejects a path that leaves the app's storage", () => {
  expect(() => resolvePath(ROOTS, "assets/../../secret")).toThrow(/inside/);
});

test("names the missing App Group when a shared path is used", () => {
  expect(() => resolvePath({ ...ROOTS, shared: null }, "shared/a")).toThrow(
    /App Group/,
  );
});

test("escapes URI syntax in a file name", () => {
  expect(toFileUri("/caches/50% #1?.zip")).toBe(
    "file:///caches/50%25%20%231%3F.zip",
  );
});

test("reads an escaped URI back into its path", () => {
  expect(fromFileUri("file:///caches/50%25%20a.zip")).toBe("/caches/50% a.zip");
});
