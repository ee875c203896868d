import { computeAxis } from "./axis";

test("ends on a round tick above the highest value", () => {
  expect(computeAxis([26, 72], 1).ticks).toEqual([80, 60, 40, 20, 0]);
});

test("extends below zero for a day of refunds", () => {
  expect(computeAxis([-3, 14], 1).ticks).toEqual([15, 10, 5, 0, -5]);
});

test("has no fractional tick for small counts", () => {
  expect(computeAxis([0, 2], 1).ticks).toEqual([2, 1, 0]);
});

test("has a range when every value is zero", () => {
  expect(computeAxis([0, 0], 1).ticks).toEqual([1, 0]);
});
