import { parseDate } from "./parseDate";

const LOCAL_TIME = new Date(2025, 8, 5, 13, 24).toISOString();

it.each([
  ["2025-09-05T13:24:00Z", "2025-09-05T13:24:00.000Z"],
  ["2025-09-05 13:24:00.5+02:00", "2025-09-05T11:24:00.500Z"],
  ["Fri Sep 05 2025 13:24:00 GMT-0700 (PDT)", "2025-09-05T20:24:00.000Z"],
  ["05/Sep/25 1:24 PM", LOCAL_TIME],
  ["September 5th, 2025 at 1:24 pm", LOCAL_TIME],
  ["5.9.2025 13:24", LOCAL_TIME],
  ["45905.558333", LOCAL_TIME],
  ["2025/09/05", new Date(2025, 8, 5, 12).toISOString()],
])("reads %s", (text, timestamp) => {
  expect(parseDate(text, "dayFirst")?.timestamp).toBe(timestamp);
});

it("follows the given order", () => {
  expect(parseDate("01/02/2024", "monthFirst")?.calendarDate).toBe(
    "2024-01-02",
  );
});

it.each(["31/02/2024", "2024-01-01 25:61", "yesterday", "1.2.3", ""])(
  "rejects %j",
  text => {
    expect(parseDate(text, "dayFirst")).toBeUndefined();
  },
);
