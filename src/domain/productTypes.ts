/**
 * The values of a sales report's Product Type Identifier column, Mac included.
 * Any other value counts towards proceeds, but never as a download.
 */
export const PRODUCT_TYPES = {
  firstDownload: ["1", "1F", "1T", "1E", "1EP", "1EU", "F1"],
  update: ["7", "7F", "7T", "F7"],
  redownload: ["3", "3F", "3T", "F3"],
  inAppPurchase: [
    "IA1",
    "IA1-M",
    "FI1",
    "IA9",
    "IA9-M",
    "IAY",
    "IAY-M",
    "IAC",
    "IAC-M",
  ],
  restoredPurchase: ["IA3"],
  bundle: ["1-B", "F1-B"],
};
