import { MESSAGE_LOADERS } from "./createI18n";
import { LANGUAGES } from "./languages";

const PLURAL_SUFFIX_PATTERN = /_(one|many|other)$/;

function flattenMessages(messages, prefix = "") {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function loadMessages(language) {
  return new Map(flattenMessages(MESSAGE_LOADERS[language]()));
}

function listPlaceholders(message) {
  return [...new Set(message.match(/{{.*?}}/g))].sort();
}

const englishMessages = loadMessages("en");

describe.each(LANGUAGES)("the %s messages", language => {
  const messages = loadMessages(language);

  it("have English's keys, in each of the language's plural forms", () => {
    const { pluralCategories } = new Intl.PluralRules(
      language,
    ).resolvedOptions();
    const expectedKeys = [...englishMessages.keys()].flatMap(key =>
      PLURAL_SUFFIX_PATTERN.test(key)
        ? pluralCategories.map(category =>
            key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`),
          )
        : [key],
    );
    expect([...messages.keys()].sort()).toEqual(
      [...new Set(expectedKeys)].sort(),
    );
  });

  it("have English's placeholders", () => {
    const mismatchedKeys = [...messages].filter(([key, message]) => {
      const english =
        englishMessages.get(key) ??
        englishMessages.get(key.replace(PLURAL_SUFFIX_PATTERN, "_other")) ??
        "";
      return (
        listPlaceholders(message).join() !== listPlaceholders(english).join()
      );
    });
    expect(mismatchedKeys).toEqual([]);
  });
});
