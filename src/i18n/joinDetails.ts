/** "Tide Log · Canada", without the parts that are missing. */
export function joinDetails(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}
