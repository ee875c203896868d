import { findCode, normalizeCodeInput } from "./signInCode";

it.each([
  "048213",
  " 048 213\n",
  "Valid for 10 minutes: 048213. Sent 2027-01-10",
])("finds the code in %j", text => {
  expect(findCode(text)).toBe("048213");
});

it("takes no part of a longer number for a code", () => {
  expect(findCode("Order 123456789")).toBeUndefined();
});

it("keeps only the digits of a partly typed code", () => {
  expect(normalizeCodeInput("04a8")).toBe("048");
});
