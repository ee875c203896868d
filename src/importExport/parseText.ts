import { strFromU8 } from "fflate";
import { ImportError } from "./importError";
import { MAX_NESTING_DEPTH } from "./limits";

/** Undefined for invalid UTF-8. Hermes has no `TextDecoder`, and fflate's substitute accepts any bytes. */
export function decodeUtf8(bytes: Uint8Array): string | undefined {
  try {
    return decodeURIComponent(escape(strFromU8(bytes, true)));
  } catch {
    return undefined;
  }
}

/** Decodes UTF-8 and gives every line a `\n` ending. Another encoding is refused, not guessed. */
export function decodeText(bytes: Uint8Array): string {
  const text = decodeUtf8(bytes);
  // UTF-16 of ASCII text is valid UTF-8, with NUL as every second character.
  if (text === undefined || text.slice(0, 2).includes("\0")) {
    throw new ImportError("notUtf8");
  }
  return text.replace(/^\ufeff/, "").replace(/\r\n?/g, "\n");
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
