// A layer may import only from the layers after it. Directories in one layer may import each other.
const LAYERS = [
  ["navigation"],
  ["screens"],
  ["components", "hooks"],
  ["state"],
  ["sync", "appStore", "importExport", "system"],
  ["database"],
  ["domain"],
  ["api"],
  ["theme", "i18n", "platform"],
];

const toPaths = directories => directories.map(name => `./src/${name}`);

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: toPaths(directories),
  from: toPaths(LAYERS.slice(0, index + 1).flat()),
}));

const outerZones = [
  { target: "./src", from: ["./dev", "./test"] },
  {
    target: toPaths(LAYERS.flat().filter(name => name !== "platform")),
    from: "./src/platform/native",
  },
];

const MISSING_IN_HERMES = "Hermes does not have it.";

module.exports = {
  root: true,
  extends: "@react-native",
  plugins: ["i18next", "import"],
  ignorePatterns: [".cache", "generated", "/server", "test-results", "vendor"],
  settings: {
    "import/resolver": { node: { extensions: [".js", ".ts", ".tsx"] } },
  },
  overrides: [
    {
      files: ["*.ts", "*.tsx", "*.mts"],
      parser: "@typescript-eslint/parser",
      rules: {
        "@typescript-eslint/explicit-function-return-type": [
          "error",
          { allowExpressions: true },
        ],
        "@typescript-eslint/no-explicit-any": "error",
        "@typescript-eslint/no-unused-vars": [
          "error",
          { argsIgnorePattern: "^_", ignoreRestSiblings: true },
        ],
      },
    },
    {
      files: ["*.test.ts", "*.test.tsx", "test/**", "e2e/**"],
      env: { jest: true, node: true },
      rules: { "@typescript-eslint/explicit-function-return-type": "off" },
    },
    {
      files: ["src/**/*.{ts,tsx}"],
      excludedFiles: ["*.test.ts", "*.test.tsx"],
      rules: {
        "i18next/no-literal-string": [
          "error",
          {
            "mode": "jsx-only",
            // Identifiers such as colour and icon names, and text without letters.
            "words": { exclude: [/^[a-z][\w.-]*$/, /^\P{L}*$/u] },
            "jsx-attributes": {
              include: [
                "accessibilityLabel",
                "accessibilityHint",
                "label",
                "message",
                "placeholder",
                "subtitle",
                "title",
              ],
            },
          },
        ],
        "import/no-restricted-paths": [
          "error",
          { zones: [...layerZones, ...outerZones] },
        ],
        "no-console": "error",
        "no-restricted-globals": [
          "error",
          ...[
            "Buffer",
            "TextDecoder",
            "crypto",
            "structuredClone",
            "document",
            "window",
          ].map(name => ({ name, message: MISSING_IN_HERMES })),
          { name: "URL", message: "React Native's URL is non-standard." },
        ],
        "no-restricted-properties": [
          "error",
          ...[
            { property: "toSorted" },
            { object: "Object", property: "groupBy" },
            { object: "Map", property: "groupBy" },
            { object: "AbortSignal", property: "timeout" },
            { object: "AbortSignal", property: "any" },
            { object: "Intl", property: "DisplayNames" },
            { object: "Intl", property: "ListFormat" },
            { object: "Intl", property: "RelativeTimeFormat" },
          ].map(restriction => ({
            ...restriction,
            message: MISSING_IN_HERMES,
          })),
        ],
      },
    },
  ],
};
