export type ProductClass =
  | "firstDownload"
  | "update"
  | "redownload"
  | "inAppPurchase"
  | "restoredPurchase"
  | "bundle"
  | "unknown";

/** The values of a sales report's Product Type Identifier column, Mac included. */
export const PRODUCT_TYPES: Record<
  Exclude<ProductClass, "unknown">,
  string[]
> = {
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

const CLASS_BY_PRODUCT_TYPE = new Map(
  Object.entries(PRODUCT_TYPES).flatMap(([productClass, productTypes]) =>
    productTypes.map(type => [type, productClass as ProductClass] as const),
  ),
);

/** An `unknown` type counts towards proceeds, but never as a download. */
export function getProductClass(productType: string): ProductClass {
  return CLASS_BY_PRODUCT_TYPE.get(productType) ?? "unknown";
}
