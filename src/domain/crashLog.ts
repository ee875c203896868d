// Reads Apple's text crash report.
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

const SIGNATURE_FRAME_COUNT = 3;
const SIGNATURE_LENGTH = 32;
/** Bounds the work of the patterns below; the rest of a longer line is dropped. */
const MAX_LINE_LENGTH = 500;

const FRAME_PATTERN = /^\d+\s+(\S.*?)\s+0x[0-9a-f]+\s+(\S.*)$/i;
const EMBEDDED_IMAGE_PATTERN = /^0x[0-9a-f]+ -.*\.app\/(?:.*\/)?([^/]+)$/i;
/** On every stack of the main thread, so they tell no two crashes apart. */
const ENTRY_POINT_PATTERN = /(^|[.$])main(\(\))?$/;
/** The compiler's frame for a failed Swift check; the frame below it is the place in the source. */
const SWIFT_TRAP_PREFIX = "Swift runtime failure";

interface CrashFrame {
  binary: string;
  /** Without addresses, offsets and line numbers. Unsymbolicated, it is the offset in `binary`. */
  symbol: string;
  isSymbolicated: boolean;
  /** From the app's executable or a framework in its bundle. */
  isAppCode: boolean;
}

export interface CrashSummary {
  exceptionType: string | null;
  /** Equal for crashes with one exception type and the same top frames of the app's code. */
  crashSignature: string | null;
  /** The top function of the app's code, such as `StationCache.load`. */
  crashLocation: string | null;
}

function splitLines(log: string): string[] {
  return log.split("\n").map(line => line.trim().slice(0, MAX_LINE_LENGTH));
}

function findHeader(lines: string[], name: string): string {
  const line = lines.find(candidate => candidate.startsWith(`${name}:`));
  return line?.slice(name.length + 1).trim() ?? "";
}

function findAppBinaries(lines: string[]): Set<string | undefined> {
  const processName = findHeader(lines, "Process").replace(/ \[\d+\]$/, "");
  const embeddedNames = lines.map(
    line => EMBEDDED_IMAGE_PATTERN.exec(line)?.[1],
  );
  return new Set([processName, ...embeddedNames]);
}

function parseSymbol(
  text: string,
): Pick<CrashFrame, "symbol" | "isSymbolicated"> {
  // The load address differs on every launch; the offset is fixed for a build.
  const offset = /^0x[0-9a-f]+ \+ (\d+)/i.exec(text)?.[1];
  if (offset) {
    return { symbol: offset, isSymbolicated: false };
  }
  const symbol = text
    .replace(/ \+ \d+.*$/, "")
    .replace(/ \([^()]*:\d+\).*$/, "");
  return { symbol, isSymbolicated: true };
}

function parseCrashedThread(lines: string[]): CrashFrame[] {
  const headerIndex = lines.findIndex(line =>
    /^Thread \d+ Crashed:/.test(line),
  );
  if (headerIndex < 0) {
    return [];
  }
  const appBinaries = findAppBinaries(lines);
  const frames: CrashFrame[] = [];
  for (const line of lines.slice(headerIndex + 1)) {
    const [, binary, text] = FRAME_PATTERN.exec(line) ?? [];
    if (!binary || !text) {
      break;
    }
    frames.push({
      binary,
      isAppCode: appBinaries.has(binary),
      ...parseSymbol(text),
    });
  }
  return frames;
}

function computeSignature(exceptionType: string, frames: CrashFrame[]): string {
  const topFrames = frames
    .slice(0, SIGNATURE_FRAME_COUNT)
    .map(({ binary, symbol }) => `${binary} ${symbol}`);
  const digest = sha256(utf8ToBytes([exceptionType, ...topFrames].join("\n")));
  return bytesToHex(digest).slice(0, SIGNATURE_LENGTH);
}

/** A log without an exception type or a frame of the app's code has no signature, and joins no group. */
export function summarizeCrashLog(log: string): CrashSummary {
  const lines = splitLines(log);
  const exceptionType = findHeader(lines, "Exception Type") || null;
  const appFrames = parseCrashedThread(lines).filter(
    ({ isAppCode, symbol }) =>
      isAppCode &&
      !ENTRY_POINT_PATTERN.test(symbol) &&
      !symbol.startsWith(SWIFT_TRAP_PREFIX),
  );
  const [topFrame] = appFrames;
  return {
    exceptionType,
    crashSignature:
      exceptionType && topFrame
        ? computeSignature(exceptionType, appFrames)
        : null,
    crashLocation: topFrame?.isSymbolicated
      ? topFrame.symbol.replace(/\([^()]*\)$/, "")
      : null,
  };
}
