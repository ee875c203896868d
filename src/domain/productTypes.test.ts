import { getProductClass } from "./productTypes";

test.each([
  ["1F", "firstDownload"],
  ["F1", "firstDownload"],
  ["F7", "update"],
  ["F3", "redownload"],
  ["IAY-M", "inAppPurchase"],
  ["IA3", "restoredPurchase"],
  ["1-B", "bundle"],
  ["1FX", "unknown"],
])("classifies product type %s as %s", (productType, expectedClass) => {
  expect(getProductClass(productType)).toBe(expectedClass);
});
