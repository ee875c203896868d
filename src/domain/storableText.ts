// With the `u` flag a surrogate pair is one code point, so the range matches only lone halves.
// eslint-disable-next-line no-control-regex
const UNSTORABLE_CHARACTERS = /[\u0000\ud800-\udfff]/gu;

/** Removes what PostgreSQL cannot store from every string in a JSON value. */
export function removeUnstorableText<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value), (_key, entry) =>
    typeof entry === "string"
      ? entry.replace(UNSTORABLE_CHARACTERS, "")
      : entry,
  );
}
