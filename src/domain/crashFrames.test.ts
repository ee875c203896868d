import { extractReadableFrames } from "./crashFrames";

const LOG = [
  "Process:   Tide Log [412]",
  "",
  "Thread 0:",
  "0   dyld   0x0001 start + 4",
  "",
  "Thread 3 Crashed:",
  "0   Tide Log  \t0x0002 Cache.load(id:) + 412 (Cache.swift:87)",
  "1   UIKitCore \t0x0003 0x1000 + 84",
  "",
  "Binary Images:",
].join("\r\n");

it("lists the crashed thread's frames with their source lines", () => {
  expect(extractReadableFrames(LOG)).toMatchObject([
    {
      symbol: "Cache.load(id:)",
      location: "Cache.swift:87",
      isAppExecutable: true,
    },
    { symbol: "0x1000 + 84", location: "UIKitCore", isAppExecutable: false },
  ]);
});

it("finds no frames in a log of another format", () => {
  expect(extractReadableFrames('{"bug_type":"309"}')).toEqual([]);
});
