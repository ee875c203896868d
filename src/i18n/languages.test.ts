import { resolveLocale } from "./languages";

it.each([
  ["de-CH", "de"],
  ["pt-PT", "pt-BR"],
  ["zh-CN", "zh-Hans"],
  ["zh-Hans-HK", "zh-Hans"],
  ["zh-TW", "zh-Hant"],
  ["zh-Hant-US", "zh-Hant"],
  ["fi-FI", "en"],
])("follows a device in %s with %s", (deviceTag, expectedLanguage) => {
  expect(resolveLocale("system", [deviceTag]).language).toBe(expectedLanguage);
});

it("takes the device's first language that the app has", () => {
  expect(resolveLocale("system", ["fi-FI", "fr-CA", "en-US"])).toEqual({
    language: "fr",
    localeTag: "fr-CA",
  });
});

it("prefers the chosen language to the device's", () => {
  expect(resolveLocale("ja", ["en-US"])).toEqual({
    language: "ja",
    localeTag: "ja",
  });
});
