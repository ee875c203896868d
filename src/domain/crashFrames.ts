// Lays out a crashed thread for reading. Unlike a signature, it keeps files and line numbers.

const CRASHED_THREAD_PATTERN = /^Thread \d+ Crashed:.*\n((?:\d.*\n?)+)/m;
const PROCESS_PATTERN = /^Process: +(.*) \[/m;
const ADDRESS_PATTERN = /\s0x[0-9a-f]+\s/i;
const SOURCE_PATTERN = / \(([^()]*:\d+)\)$/;

export interface ReadableFrame {
  symbol: string;
  /** The file and line, or else the binary. */
  location: string;
  isAppExecutable: boolean;
}

/** Top frame first; empty when `log` names no crashed thread. */
export function extractReadableFrames(log: string): ReadableFrame[] {
  const text = log.replaceAll("\r", "");
  const processName = PROCESS_PATTERN.exec(text)?.[1];
  const lines = CRASHED_THREAD_PATTERN.exec(text)?.[1]?.trim().split("\n");
  return (lines ?? []).map(line => {
    const [start = "", ...rest] = line.split(ADDRESS_PATTERN);
    const binary = start.replace(/^\d+/, "").trim();
    const description = rest.join(" ").trim();
    const symbol = description.replace(SOURCE_PATTERN, "");
    return {
      // Without symbols, the offset is all that identifies a frame.
      symbol: symbol.startsWith("0x") ? symbol : symbol.replace(/ \+ \d+$/, ""),
      location: SOURCE_PATTERN.exec(description)?.[1] ?? binary,
      isAppExecutable: binary === processName,
    };
  });
}
