import type { FakeApp, FakeFeedback } from "../fakeData";
import { computeNoise } from "./noise";

export interface CrashCause {
  exceptionType: string;
  /** The app's frames on the crashed thread, top first. */
  symbols: string[];
}

export const STATION_CACHE_CRASH: CrashCause = {
  exceptionType: "EXC_BREAKPOINT (SIGTRAP)",
  symbols: [
    "StationCache.load(stationID:) + 412 (StationCache.swift:87)",
    "TideViewModel.refresh() + 196 (TideViewModel.swift:54)",
    "closure #1 in TideView.body.getter + 88 (TideView.swift:31)",
  ],
};

const SYSTEM_FRAMES = [
  ["SwiftUI", "ViewGraph.updateOutputs(at:) + 684"],
  ["UIKitCore", "_UIUpdateSequenceRun + 84"],
  ["CoreFoundation", "__CFRunLoopRun + 788"],
  ["GraphicsServices", "GSEventRunModal + 164"],
  ["UIKitCore", "UIApplicationMain + 340"],
];

/** The addresses depend on the feedback's id, as real ones differ on every launch. */
export function buildCrashLog(
  app: Pick<FakeApp, "name" | "bundleId">,
  feedback: FakeFeedback,
  cause: CrashCause,
): string {
  const binary = app.name.replaceAll(" ", "");
  const loadAddress =
    0x100000000 + Math.floor(computeNoise(feedback.id) * 0x4000) * 0x4000;
  const formatAddress = (offset: number): string =>
    `0x${(loadAddress + offset).toString(16).padStart(16, "0")}`;
  const formatFrames = (frames: string[][]): string[] =>
    frames.map(
      ([image = "", symbol], index) =>
        `${String(index).padEnd(4)}${image.padEnd(30)}\t${formatAddress(
          0x5a3c * (index + 3),
        )} ${symbol}`,
    );
  const path = `/private/var/containers/Bundle/Application/${binary}.app/${binary}`;

  return [
    `Hardware Model:      ${feedback.deviceModel.replace("_", ",")}`,
    `Process:             ${binary} [${
      400 + Math.floor(computeNoise(feedback.id, "pid") * 9000)
    }]`,
    `Path:                ${path}`,
    `Identifier:          ${app.bundleId}`,
    `Version:             ${feedback.appVersion} (${feedback.buildVersion})`,
    "Beta:                YES",
    "Code Type:           ARM-64 (Native)",
    "",
    `Date/Time:           ${feedback.createdDate
      .replace("T", " ")
      .replace("Z", " +0000")}`,
    `OS Version:          iPhone OS ${feedback.osVersion}`,
    "",
    `Exception Type:  ${cause.exceptionType}`,
    `Exception Codes: 0x0000000000000001, ${formatAddress(0x10eb4)}`,
    "Triggered by Thread:  0",
    "",
    "Thread 0 Crashed:",
    ...formatFrames([
      ...cause.symbols.map(symbol => [binary, symbol]),
      ...SYSTEM_FRAMES,
      [binary, "main + 64 (App.swift:12)"],
      ["dyld", "start + 2724"],
    ]),
    "",
    "Thread 1:",
    ...formatFrames([["libsystem_pthread.dylib", "start_wqthread + 0"]]),
    "",
    "Binary Images:",
    `${formatAddress(0)} - ${formatAddress(0x2fffff)} ${binary} arm64 ${path}`,
    "",
  ].join("\n");
}
