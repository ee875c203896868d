// Finds the stack of a crash in Apple's text crash report.

/** Bounds the work of the patterns below; the rest of a longer line is dropped. */
const MAX_LINE_LENGTH = 500;

/**
 * In order of preference. An uncaught exception aborts after its stack has
 * unwound, so the crashed thread then holds only the runtime and its handlers.
 */
const STACK_HEADER_PATTERNS = [
  /^Last Exception Backtrace:/,
  /^Thread \d+ Crashed:/,
];
const FRAME_PATTERN = /^\d+\s+(\S.*?)\s+0x[0-9a-f]+\s+(\S.*)$/i;
const UNSYMBOLICATED_PATTERN = /^0x[0-9a-f]+ \+ (\d+)/i;
const SOURCE_PATTERN = / \(([^()]*:\d+)\).*$/;
const EMBEDDED_IMAGE_PATTERN = /^0x[0-9a-f]+ -.*\.app\/(?:.*\/)?([^/]+)$/i;

export interface ReadableFrame {
  binary: string;
  /** The function without offset and line number; unsymbolicated, the load address and offset. */
  symbol: string;
  /** The offset in `binary` of an unsymbolicated frame, which is fixed for a build. */
  offset: string | undefined;
  /** The file and line, or else the binary. */
  location: string;
  /** `binary` is in the app's bundle: its main executable or a framework. */
  isAppExecutable: boolean;
}

function splitLines(log: string): string[] {
  return log.split("\n").map(line => line.trim().slice(0, MAX_LINE_LENGTH));
}

/** The value of the line `name: value`, or an empty string. */
export function findHeader(log: string, name: string): string {
  const line = splitLines(log).find(other => other.startsWith(`${name}:`));
  return line?.slice(name.length + 1).trim() ?? "";
}

/** Top frame first; empty when `log` has no readable stack. */
export function extractReadableFrames(log: string): ReadableFrame[] {
  const lines = splitLines(log);
  const headerIndex = STACK_HEADER_PATTERNS.map(pattern =>
    lines.findIndex(line => pattern.test(line)),
  ).find(index => index >= 0);
  if (headerIndex === undefined) {
    return [];
  }
  const appBinaries = new Set([
    findHeader(log, "Process").replace(/ \[\d+\]$/, ""),
    ...lines.map(line => EMBEDDED_IMAGE_PATTERN.exec(line)?.[1]),
  ]);

  const frames: ReadableFrame[] = [];
  for (const line of lines.slice(headerIndex + 1)) {
    const [, binary, text] = FRAME_PATTERN.exec(line) ?? [];
    if (!binary || !text) {
      break;
    }
    const offset = UNSYMBOLICATED_PATTERN.exec(text)?.[1];
    const description = text.replace(SOURCE_PATTERN, "");
    frames.push({
      binary,
      symbol: offset ? description : description.replace(/ \+ \d+.*$/, ""),
      offset,
      location: SOURCE_PATTERN.exec(text)?.[1] ?? binary,
      isAppExecutable: appBinaries.has(binary),
    });
  }
  return frames;
}
