import { generateChangelog } from "./changelog";
import {
  cleanWhatsNew,
  convertChangelogToWhatsNew,
  hasRefusedText,
} from "./whatsNewText";

function convertItems(...items: Parameters<typeof generateChangelog>[1]) {
  return convertChangelogToWhatsNew(
    generateChangelog("2.4", items, {
      date: "January 16, 2027",
      headings: { feature: "New", bug: "Fixed", idea: "Improved" },
    }),
  );
}

it("keeps the sections and drops the version heading", () => {
  expect(
    convertItems(
      { kind: "feature", title: "Tide alerts" },
      { kind: "bug", title: "Blank widget" },
      { kind: "bug", title: "Slow map" },
    ),
  ).toBe("New\n• Tide alerts\n\nFixed\n• Blank widget\n• Slow map");
});

it.each(["2 * 3 in a_b [x] & `y` #1", "1. See https://a.example/b_c", "a < b"])(
  "restores the title %s without Markdown escapes",
  title =>
    expect(convertItems({ kind: "bug", title })).toBe(`Fixed\n• ${title}`),
);

it("removes whole emoji sequences", () => {
  expect(cleanWhatsNew("🎉 Family 👨‍👩‍👧 and 👍🏽 in 🇩🇪 ❤️ step 1️⃣")).toBe(
    "Family and in step 1",
  );
});

it("keeps the name of an HTML tag", () => {
  expect(cleanWhatsNew("Fix <select> menus")).toBe("Fix select menus");
});

it("accepts trademarks, digits, bullets and CJK text", () => {
  expect(hasRefusedText("• Tide Log™ © 2027 #1 潮位グラフ")).toBe(false);
});
