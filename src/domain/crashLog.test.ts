import fc from "fast-check";
import { PROPERTY_OPTIONS } from "../../test/reportProperties";
import { summarizeCrashLog } from "./crashLog";

const LOAD_FRAME =
  "Tide Log \t0x0000000102a4c1f0 StationCache.load(id:) + 412 (StationCache.swift:87)";
const SYSTEM_FRAME =
  "libswiftCore.dylib \t0x000000019a2b3c4d _assertionFailure + 264";
const MAIN_FRAME = "Tide Log \t0x0000000102a40010 main + 64 (App.swift:12)";

function buildLog(
  frames: string[],
  exceptionType = "EXC_BREAKPOINT (SIGTRAP)",
) {
  return [
    "Process:             Tide Log [812]",
    `Exception Type:  ${exceptionType}`,
    "",
    "Thread 0:",
    "0   Tide Log \t0x0000000102a41000 Poller.wait() + 8",
    "",
    "Thread 3 Crashed:",
    ...frames.map((frame, index) => `${index}   ${frame}`),
    "",
    "Binary Images:",
    "0x103000000 - 0x1030fffff TideKit arm64 <1f> /var/Tide Log.app/Frameworks/TideKit.framework/TideKit",
    "0x19a200000 - 0x19a2fffff libswiftCore.dylib arm64e <2e> /usr/lib/swift/libswiftCore.dylib",
  ].join("\r\n");
}

function getSignature(frames: string[], exceptionType?: string) {
  return summarizeCrashLog(buildLog(frames, exceptionType)).crashSignature;
}

test("names the exception and the top function of the app's code on the crashed thread", () => {
  expect(summarizeCrashLog(buildLog([SYSTEM_FRAME, LOAD_FRAME]))).toEqual({
    exceptionType: "EXC_BREAKPOINT (SIGTRAP)",
    crashLocation: "StationCache.load",
    crashSignature: expect.stringMatching(/^[0-9a-f]{32}$/),
  });
});

test("counts a framework in the app's bundle as the app's code", () => {
  const log = buildLog([
    "TideKit \t0x0000000103000100 Harmonics.sum() + 4",
    LOAD_FRAME,
  ]);

  expect(summarizeCrashLog(log).crashLocation).toBe("Harmonics.sum");
});

test("looks past the compiler's frame for a Swift trap", () => {
  const trapFrame =
    "Tide Log \t0x0000000102a4c1f0 Swift runtime failure: Index out of range + 0 (<compiler-generated>:0)";

  expect(
    summarizeCrashLog(buildLog([trapFrame, LOAD_FRAME])).crashLocation,
  ).toBe("StationCache.load");
});

test("ignores system frames in the signature", () => {
  expect(getSignature([SYSTEM_FRAME, LOAD_FRAME])).toBe(
    getSignature([LOAD_FRAME]),
  );
});

test("tells exception types apart", () => {
  expect(getSignature([LOAD_FRAME], "EXC_BAD_ACCESS")).not.toBe(
    getSignature([LOAD_FRAME]),
  );
});

test("tells functions apart", () => {
  expect(getSignature([LOAD_FRAME.replace("load", "save")])).not.toBe(
    getSignature([LOAD_FRAME]),
  );
});

test("identifies an unsymbolicated frame by its offset in the binary", () => {
  const signature = getSignature([
    "Tide Log \t0x102a4c1f0 0x102a40000 + 49648",
  ]);

  expect(getSignature(["Tide Log \t0x104f0c1f0 0x104f00000 + 49648"])).toBe(
    signature,
  );
  expect(getSignature(["Tide Log \t0x102a40010 0x102a40000 + 16"])).not.toBe(
    signature,
  );
});

describe.each([
  ["symbolicated", [MAIN_FRAME]],
  [
    "unsymbolicated",
    [
      "Tide Log \t0x102a40020 0x102a40000 + 32",
      "Tide Log \t0x102a40010 0x102a40000 + 16",
      "dyld \t0x1b0000010 start + 2724",
    ],
  ],
])("with only the %s entry point of the app's code", (_name, entryFrames) => {
  const signature = getSignature([SYSTEM_FRAME, ...entryFrames]);

  test("groups crashes with the same system frames", () => {
    const relocatedFrame = SYSTEM_FRAME.replace("19a2b", "18f00");

    expect(signature).not.toBeNull();
    expect(getSignature([relocatedFrame, ...entryFrames])).toBe(signature);
  });

  test("tells other system frames apart", () => {
    expect(
      getSignature(["UIKitCore \t0x18a000010 layout + 4", ...entryFrames]),
    ).not.toBe(signature);
  });
});

test("tells apart the reasons for which the system ended an idle app", () => {
  const [watchdogSignature, fileLockSignature] = [
    "FRONTBOARD 2343432205",
    "RUNNINGBOARD 0xdead10cc",
  ].map(
    reason =>
      summarizeCrashLog(
        `Termination Reason: ${reason}\n${buildLog([SYSTEM_FRAME])}`,
      ).crashSignature,
  );

  expect(watchdogSignature).not.toBe(fileLockSignature);
});

describe("an uncaught exception", () => {
  const ABORT_FRAME = "libc++abi.dylib \t0x1f0000010 std::terminate() + 56";
  const HANDLER_FRAME = "Tide Log \t0x102a40090 TerminateHandler() + 16";

  function summarizeException(backtraceLine: string) {
    return summarizeCrashLog(
      `Last Exception Backtrace:\n${backtraceLine}\n\n${buildLog([
        HANDLER_FRAME,
        ABORT_FRAME,
      ])}`,
    );
  }

  test("is located where it was thrown, not in the app's handler", () => {
    expect(summarizeException(`0  ${LOAD_FRAME}`).crashLocation).toBe(
      "StationCache.load",
    );
  });

  test("has no signature when its backtrace has only addresses", () => {
    expect(
      summarizeException("(0x18a1f2d8c 0x102a4c1f0)").crashSignature,
    ).toBeNull();
  });

  test("has no signature when only the runtime's abort is known", () => {
    expect(getSignature([ABORT_FRAME, MAIN_FRAME])).toBeNull();
  });
});

test("ignores addresses, offsets and line numbers", () => {
  fc.assert(
    fc.property(fc.nat(), fc.nat(), fc.nat(), (address, offset, line) => {
      const frame = `Tide Log \t0x${address.toString(
        16,
      )} StationCache.load(id:) + ${offset} (StationCache.swift:${line})`;
      expect(getSignature([frame])).toBe(getSignature([LOAD_FRAME]));
    }),
    PROPERTY_OPTIONS,
  );
});

test("has no signature for text that is not a crash log", () => {
  fc.assert(
    fc.property(
      fc.string({ unit: "binary" }),
      text => summarizeCrashLog(text).crashSignature === null,
    ),
    PROPERTY_OPTIONS,
  );
});

test("summarizes a damaged log within the record's limits", () => {
  const log = buildLog([SYSTEM_FRAME, LOAD_FRAME, MAIN_FRAME]);
  const insertion = fc.string({ unit: "binary" }).map(text => text.repeat(100));
  fc.assert(
    fc.property(fc.nat(log.length), insertion, (index, text) => {
      const summary = summarizeCrashLog(
        log.slice(0, index) + text + log.slice(index),
      );
      return Object.values(summary).every(
        value => value === null || value.length <= 500,
      );
    }),
    PROPERTY_OPTIONS,
  );
});
