import { findTextDifference } from "./textDifference";

it("isolates the words that differ", () => {
  expect(
    findTextDifference("Crash on cold launch", "Crash on warm launch"),
  ).toEqual({
    before: "Crash on ",
    changed: "cold",
    after: " launch",
  });
});

it("finds nothing changed in a text that the other only extends", () => {
  expect(findTextDifference("Crash", "Crash on launch")).toEqual({
    before: "Crash",
    changed: "",
    after: "",
  });
});

it("shortens long shared text on both sides", () => {
  const shared = "word ".repeat(100);

  const { before, after } = findTextDifference(
    `${shared}A ${shared}`,
    `${shared}B ${shared}`,
  );

  expect([before, after]).toEqual([
    `…${"word ".repeat(12)}`,
    `${" word".repeat(12)}…`,
  ]);
});
