export const CODE_LENGTH = 6;

/** The code in a pasted text, such as a whole mail or "123 456". */
export function findCode(text: string): string | undefined {
  return text
    .match(/(?:^|\D)(\d{3})[ -]?(\d{3})(?!\d)/)
    ?.slice(1)
    .join("");
}

/** What the code field keeps of typed or pasted text. */
export function normalizeCodeInput(text: string): string {
  return findCode(text) ?? text.replace(/\D/g, "").slice(0, CODE_LENGTH);
}
