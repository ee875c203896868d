import { getDeviceName, getSystemName } from "./deviceNames";

it.each([
  ["iPhone15_4", "iPhone 15"],
  ["iPad16,3", "iPad Pro 11″ (M4)"],
  ["iPhone99_1", "iPhone"],
  ["MacBookPro18,1", "Mac"],
  ["constructor", "constructor"],
])("names the model %s as %s", (deviceModel, expected) => {
  expect(getDeviceName(deviceModel)).toBe(expected);
});

it("names the operating system after the device's family", () => {
  expect(getSystemName("iPad16_3", "26.1")).toBe("iPadOS 26.1");
});
