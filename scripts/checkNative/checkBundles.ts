import { relative } from "node:path";
import {
  OUTPUT_DIRECTORY,
  REACT_NATIVE_CLI,
  readText,
  runCommand,
} from "./projectFiles";

const HERMES_HOST = process.platform === "darwin" ? "osx-bin" : "linux64-bin";
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_HOST}/hermesc`;

/** Bundles index.js, compiles it to bytecode, and reports any development code in it. */
export function checkReleaseBundle(platform: "ios" | "android"): string[] {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  runCommand(process.execPath, [
    REACT_NATIVE_CLI,
    "bundle",
    `--platform=${platform}`,
    "--dev=false",
    // As in the native builds, which leave minification to Hermes.
    "--minify=false",
    "--entry-file=index.js",
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  runCommand(HERMES_COMPILER, [
    "-emit-binary",
    "-O",
    "-w",
    "-out",
    `${bundlePath}.hbc`,
    bundlePath,
  ]);

  const sourceMap: { sources: string[] } = JSON.parse(
    readText(`${bundlePath}.map`),
  );
  return sourceMap.sources
    .map(source => relative(".", source))
    .filter(path => /^(dev|test|e2e|bench)\//.test(path))
    .map(path => `The bundle holds ${path}`);
}
