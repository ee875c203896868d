/** An average star rating, always with one decimal: "4.0". */
export function formatRating(rating: number, locale: string): string {
  return rating.toLocaleString(locale, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
}
