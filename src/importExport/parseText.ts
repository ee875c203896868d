import { strFromU8, strToU8 } from "fflate";
import { ImportError } from "./importError";
import { MAX_NESTING_DEPTH } from "./limits";

/** Decodes UTF-8 and gives every line a `\n` ending. Another encoding is refused, not guessed. */
export function decodeText(bytes: Uint8Array): string {
  try {
    const text = strFromU8(bytes);
    // The decoder substitutes for invalid bytes, and may drop a byte order mark.
    const encoded = strToU8(text);
    const offset = bytes.length - encoded.length;
    const isLossless = encoded.every(
      (byte, index) => byte === bytes[offset + index],
    );
    // UTF-16 of ASCII text is valid UTF-8, with NUL as every second character.
    if (isLossless && !text.slice(0, 2).includes("\0")) {
      return text.replace(/^\ufeff/, "").replace(/\r\n?/g, "\n");
    }
  } catch {
    // On Hermes the decoder throws when the last sequence is incomplete.
  }
  throw new ImportError("notUtf8");
}

function checkJsonDepth(text: string): void {
  let depth = 0;
  let isInString = false;
  for (const [token] of text.matchAll(/\\.|["[\]{}]/g)) {
    if (token === '"') {
      isInString = !isInString;
    } else if (!isInString) {
      depth += token === "[" || token === "{" ? 1 : -1;
    }
    if (depth > MAX_NESTING_DEPTH) {
      throw new ImportError("nestedTooDeeply");
    }
  }
}

export function parseJson(text: string): unknown {
  checkJsonDepth(text);
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportError("invalidJson");
  }
}
