/** One line of at most `maxLength` characters, for a cell or a title of any size. */
export function shortenText(text: string, maxLength = 60): string {
  const characters = [...text.slice(0, 4 * maxLength).replace(/\s+/g, " ")];
  return characters.length > maxLength
    ? `${characters
        .slice(0, maxLength - 1)
        .join("")
        .trimEnd()}…`
    : characters.join("");
}
