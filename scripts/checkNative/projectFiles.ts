import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";

export const OUTPUT_DIRECTORY = ".cache/checkNative";
export const ANDROID_MAIN = "android/app/src/main";
export const XCODE_PROJECT = "ios/Fixfinch.xcodeproj/project.pbxproj";
export const REACT_NATIVE_CLI = "node_modules/react-native/cli.js";

/** Returns the standard output, and throws with the command's messages when it fails. */
export function runCommand(
  command: string,
  commandArguments: string[],
): string {
  return execFileSync(command, commandArguments, {
    encoding: "utf8",
    stdio: "pipe",
    maxBuffer: Infinity,
  });
}

/** The files of both native projects that Git does not ignore, which leaves out Pods and builds. */
export function listNativeFiles(pattern: RegExp): string[] {
  return runCommand("git", [
    "ls-files",
    "-co",
    "--exclude-standard",
    "android",
    "ios",
  ])
    .split("\n")
    .filter(path => pattern.test(path) && existsSync(path));
}

export function readText(path: string): string {
  return readFileSync(path, "utf8");
}

export function readNativeText(pattern: RegExp): string {
  return listNativeFiles(pattern).map(readText).join("\n");
}

/** The first group of each match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1] ?? "");
}

/** One problem for each distinct name of `expected` that `actual` lacks. */
export function reportMissing(
  location: string,
  expected: readonly string[],
  actual: readonly string[],
): string[] {
  return [...new Set(expected)]
    .filter(name => !actual.includes(name))
    .map(name => `${location} lacks ${name}`);
}

export function reportDifferences(
  location: string,
  expected: readonly string[],
  actual: readonly string[],
): string[] {
  const unexpectedNames = actual.filter(name => !expected.includes(name));
  return [
    ...reportMissing(location, expected, actual),
    ...unexpectedNames.map(name => `${location} has the unexpected ${name}`),
  ];
}
