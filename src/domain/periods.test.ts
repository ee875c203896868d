import {
  computeChange,
  createPeriod,
  getPreviousPeriod,
  listDates,
} from "./periods";

test("lists each date once across a daylight-saving change", () => {
  expect(listDates(createPeriod("2027-03-15", 3))).toEqual([
    "2027-03-13",
    "2027-03-14",
    "2027-03-15",
  ]);
});

test("ends the previous period on the day before the current one starts", () => {
  expect(getPreviousPeriod(createPeriod("2027-01-09", 7))).toEqual({
    startDate: "2026-12-27",
    endDate: "2027-01-02",
    dayCount: 7,
  });
});

test.each([0, -4, null])(
  "has no change from a previous value of %s",
  previous => {
    expect(computeChange(10, previous)).toBeNull();
  },
);
