import { parseServerUrl } from "./serverUrl";

it.each([
  ["sync.example.com", "https://sync.example.com"],
  ["  HTTPS://Sync.Example.com/ ", "https://sync.example.com"],
  ["example.com:8443/Fixfinch/", "https://example.com:8443/Fixfinch"],
  ["https://[2001:db8::1]:8443", "https://[2001:db8::1]:8443"],
])("normalizes %j", (input, url) => {
  expect(parseServerUrl(input, false)).toEqual({ url });
});

it.each([
  "",
  "two words",
  "ftp://example.com",
  "https://kim@example.com",
  "example.com?x=1",
])("rejects %j", input => {
  expect(parseServerUrl(input, true)).toEqual({ error: "invalid" });
});

it("rejects HTTP in a release build", () => {
  expect(parseServerUrl("http://example.com", false)).toEqual({
    error: "insecure",
  });
});

it("accepts HTTP in a development build", () => {
  expect(parseServerUrl("http://localhost:8000", true)).toEqual({
    url: "http://localhost:8000",
  });
});
