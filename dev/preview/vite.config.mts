import { transformAsync } from "@babel/core";
import { resolve } from "node:path";
import { createLogger, defineConfig, type Logger, type Plugin } from "vite";

const PROJECT_DIRECTORY = resolve(import.meta.dirname, "../..");
const API_URL = process.env.API_URL ?? "http://127.0.0.1:8000";

// Libraries ship their browser code in `.web` files, and some ship JSX in `.js`.
const extensions = [
  ".web.tsx",
  ".web.ts",
  ".web.js",
  ".mjs",
  ".js",
  ".ts",
  ".tsx",
  ".json",
];
const moduleTypes = { ".js": "jsx" } as const;

const WORKLET_PATTERN =
  /['"]worklet['"]|useAnimated|useDerivedValue|use\w+Gesture/;

/** Reanimated needs its Babel plugin in a browser too. */
const workletsPlugin: Plugin = {
  name: "worklets",
  enforce: "pre",
  async transform(code, id) {
    if (
      !/\.[jt]sx?$/.test(id) ||
      id.includes("/.cache/") ||
      !WORKLET_PATTERN.test(code)
    ) {
      return null;
    }
    const result = await transformAsync(code, {
      filename: id,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      parserOpts: {
        plugins: id.endsWith(".ts") ? ["typescript"] : ["typescript", "jsx"],
      },
      plugins: [["react-native-worklets/plugin", { disableSourceMaps: true }]],
    });
    return { code: result!.code!, map: result!.map };
  },
};

/** A device that goes offline or closes resets its proxied socket, which is no failure. */
function createPreviewLogger(): Logger {
  const logger = createLogger("warn");
  const logError = logger.error;
  logger.error = (message, options) => {
    if (!/ws proxy.*ECONNRESET/s.test(message)) {
      logError(message, options);
    }
  };
  return logger;
}

export default defineConfig(({ mode }) => ({
  customLogger: createPreviewLogger(),
  root: import.meta.dirname,
  cacheDir: resolve(PROJECT_DIRECTORY, ".cache/vite"),
  plugins: [workletsPlugin],
  define: {
    global: "globalThis",
    __DEV__: JSON.stringify(mode !== "production"),
  },
  oxc: { jsx: { runtime: "automatic" } },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: "react-native-web" }],
    extensions,
  },
  optimizeDeps: {
    exclude: ["@sqlite.org/sqlite-wasm"],
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes,
      plugins: [workletsPlugin],
    },
  },
  build: {
    outDir: resolve(PROJECT_DIRECTORY, ".cache/preview"),
    emptyOutDir: true,
    minify: false,
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    rolldownOptions: {
      moduleTypes,
      checks: { bundlerTimings: false, moduleLevelDirective: false },
    },
  },
  preview: { host: "127.0.0.1", strictPort: true },
  server: {
    host: "127.0.0.1",
    port: 5173,
    strictPort: true,
    proxy: {
      "/api": {
        target: API_URL,
        ws: true,
        rewrite: path => path.replace(/^\/api/, ""),
      },
    },
  },
}));
