// Packages that ship untranspiled source or only ES modules.
const TRANSPILED_PACKAGES = [
  "(jest-)?react-native[^/]*",
  "@react-native[^/]*",
  "@react-navigation",
  "@noble",
  "@formatjs",
  "@shopify/flash-list",
  "github-slugger",
  "marked",
  "mime",
  "p-limit",
  "react-error-boundary",
  "uuid",
  "yaml",
  "yocto-queue",
];

module.exports = {
  preset: "@react-native/jest-preset",
  resolver: "react-native-reanimated/jest/resolver",
  roots: ["src", "dev", "test", "scripts"],
  setupFiles: ["react-native-gesture-handler/jestSetup", "./test/setup.js"],
  setupFilesAfterEnv: ["./test/setupAfterEnvironment.js"],
  testTimeout: 60_000,
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSPILED_PACKAGES.join("|")})/)`,
  ],
};
