import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import {
  findHeader,
  extractReadableFrames,
  type ReadableFrame,
} from "./crashFrames";

const SIGNATURE_FRAME_COUNT = 3;
const SIGNATURE_LENGTH = 32;
/** Covers the namespace and the code; the words after them differ between crashes. */
const TERMINATION_REASON_WORD_COUNT = 4;

const ENTRY_POINT_PATTERN = /(^|[.$])main(\(\))?$/;
const LOADER_BINARIES = ["dyld", "libdyld.dylib"];
/** Aborts the process for every uncaught exception, with the same frames. */
const EXCEPTION_RUNTIME_BINARY = "libc++abi.dylib";
/** The compiler's frame for a failed Swift check; the frame below it is the source location. */
const SWIFT_TRAP_PREFIX = "Swift runtime failure";

export interface CrashSummary {
  exceptionType: string | null;
  /** Equal for crashes with one cause. Null when the log does not identify it. */
  crashSignature: string | null;
  /** The top function of the app's code, such as `StationCache.load`. */
  crashLocation: string | null;
}

/**
 * The entry point is on every stack of the main thread, so it tells no two
 * crashes apart. Unsymbolicated, it is the app's frames just above the loader.
 */
function isEntryPoint(frames: ReadableFrame[], index: number): boolean {
  const { symbol, offset } = frames[index]!;
  if (!offset) {
    return ENTRY_POINT_PATTERN.test(symbol);
  }
  const caller = frames.slice(index).find(frame => !frame.isAppExecutable);
  return LOADER_BINARIES.includes(caller?.binary ?? "");
}

function getFrameKey({ binary, symbol, offset }: ReadableFrame): string {
  return `${binary} ${offset ?? symbol}`;
}

/** System frames are alike in many crashes, so the whole stack and the termination reason must match. */
function listSystemKeys(log: string, frames: ReadableFrame[]): string[] {
  if (
    frames.length === 0 ||
    frames.some(frame => frame.binary === EXCEPTION_RUNTIME_BINARY)
  ) {
    return [];
  }
  const terminationReason = findHeader(log, "Termination Reason")
    .split(/\s+/, TERMINATION_REASON_WORD_COUNT)
    .join(" ");
  return [terminationReason, ...frames.map(getFrameKey)];
}

function computeSignature(keys: string[]): string {
  const digest = sha256(utf8ToBytes(keys.join("\n")));
  return bytesToHex(digest).slice(0, SIGNATURE_LENGTH);
}

/** The signature covers the exception type and the top frames of the app's code, or else the system's frames. */
export function summarizeCrashLog(log: string): CrashSummary {
  const exceptionType = findHeader(log, "Exception Type") || null;
  const frames = extractReadableFrames(log);
  const appFrames = frames.filter(
    ({ isAppExecutable, symbol }, index) =>
      isAppExecutable &&
      !isEntryPoint(frames, index) &&
      !symbol.startsWith(SWIFT_TRAP_PREFIX),
  );
  const [topFrame] = appFrames;
  const keys = topFrame
    ? appFrames.slice(0, SIGNATURE_FRAME_COUNT).map(getFrameKey)
    : listSystemKeys(log, frames);
  return {
    exceptionType,
    crashSignature:
      exceptionType && keys.length > 0
        ? computeSignature([exceptionType, ...keys])
        : null,
    crashLocation:
      topFrame && !topFrame.offset
        ? topFrame.symbol.replace(/\([^()]*\)$/, "")
        : null,
  };
}
