const { mergeConfig } = require("@react-native/metro-config");
const appConfig = require("../../metro.config");

// A debug build always asks for /index.bundle. This server answers with the development entry.
module.exports = mergeConfig(appConfig, {
  server: {
    rewriteRequestUrl: url =>
      url.replace(
        /(?<!\/dev\/phone)\/index\.(bundle|map)\b/,
        "/dev/phone/index.$1",
      ),
  },
});
