import {
  ANDROID_MAIN,
  findCaptures,
  listNativeFiles,
  readNativeText,
  readText,
  reportDifferences,
  reportMissing,
  XCODE_PROJECT,
} from "./projectFiles";

interface StringCatalog {
  strings: Record<string, { localizations: Record<string, unknown> }>;
}

/** The calls whose first string literal SwiftUI or App Intents looks up in the catalog. */
const LOCALIZED_LITERAL =
  /(?:(?:Text|Button|Picker|TextField|description)\(|(?:localized|name|shortTitle|[dD]ialog|Parameter\(title): |LocalizedStringResource = )"([^"]+)"/g;

function readCatalog(path: string): StringCatalog["strings"] {
  return (JSON.parse(readText(path)) as StringCatalog).strings;
}

function checkIosTexts(languages: string[]): string[] {
  const [knownRegions = ""] = findCaptures(
    readText(XCODE_PROJECT),
    /knownRegions = \(([^)]*)/g,
  );
  const usedKeys = findCaptures(readNativeText(/\.swift$/), LOCALIZED_LITERAL)
    .map(text => text.replace(/\\\([^)]*\)/g, "%@"))
    .filter(key => key !== "%@");
  return [
    ...reportMissing(
      "knownRegions",
      languages,
      findCaptures(knownRegions, /([\w-]+)/g),
    ),
    ...reportMissing(
      "Localizable.xcstrings",
      usedKeys,
      Object.keys(readCatalog("ios/Shared/Localizable.xcstrings")),
    ),
    ...listNativeFiles(/\.xcstrings$/).flatMap(path =>
      Object.entries(readCatalog(path)).flatMap(([key, { localizations }]) =>
        reportDifferences(
          `${path}, "${key}",`,
          languages,
          Object.keys(localizations),
        ),
      ),
    ),
  ];
}

function getAndroidStringsPath(language: string): string {
  const qualifier = language
    .replace(/-([A-Z]{2})$/, "-r$1")
    .replace(/^(\w+)-(\w{4})$/, "b+$1+$2");
  const directory = language === "en" ? "values" : `values-${qualifier}`;
  return `${ANDROID_MAIN}/res/${directory}/strings.xml`;
}

function readAndroidStringNames(language: string): string[] {
  return findCaptures(
    readText(getAndroidStringsPath(language)),
    /<string name="(\w+)">/g,
  );
}

/** Both projects declare the same languages, and have every text in each. */
export function checkLocalizations(): string[] {
  const languages = findCaptures(
    readText(`${ANDROID_MAIN}/res/xml/locales_config.xml`),
    /<locale android:name="(.+)"/g,
  );
  return [
    ...checkIosTexts(languages),
    ...languages.flatMap(language =>
      reportDifferences(
        getAndroidStringsPath(language),
        readAndroidStringNames("en"),
        readAndroidStringNames(language),
      ),
    ),
  ];
}
