import { existsSync, readdirSync } from "node:fs";
import { dependencies } from "../../package.json";
import {
  findCaptures,
  OUTPUT_DIRECTORY,
  REACT_NATIVE_CLI,
  readNativeText,
  readText,
  reportMissing,
  runCommand,
} from "./projectFiles";

const CODEGEN_SCRIPT =
  "node_modules/react-native/scripts/generate-codegen-artifacts.js";

interface CliConfig {
  dependencies: Record<string, { platforms: Record<string, unknown> }>;
}

/** Every dependency with native code for a platform is linked on that platform. */
export function checkAutolinking(): string[] {
  const config: CliConfig = JSON.parse(
    runCommand(process.execPath, [REACT_NATIVE_CLI, "config"]),
  );
  return ["ios", "android"].flatMap(platform => {
    const nativePackages = Object.keys(dependencies).filter(
      name =>
        name !== "react-native" &&
        existsSync(`node_modules/${name}/${platform}`),
    );
    const linkedPackages = nativePackages.filter(
      name => config.dependencies[name]?.platforms[platform],
    );
    return reportMissing(
      `Autolinking for ${platform}`,
      nativePackages,
      linkedPackages,
    );
  });
}

function generateSpec(platform: string, fileName: string): string {
  const directory = `${OUTPUT_DIRECTORY}/codegen-${platform}`;
  runCommand(process.execPath, [
    CODEGEN_SCRIPT,
    "-p",
    ".",
    "-t",
    platform,
    "-o",
    directory,
  ]);
  const specPath = readdirSync(directory, {
    recursive: true,
    encoding: "utf8",
  }).find(path => path.endsWith(`/${fileName}`));
  if (!specPath) {
    throw new Error(`Codegen for ${platform} wrote no ${fileName}`);
  }
  return readText(`${directory}/${specPath}`);
}

function findObjectiveCMethods(source: string): string[] {
  return findCaptures(source, /^- (\([^;{]+)[;{]/gm).map(signature =>
    signature.replace(/\s/g, ""),
  );
}

/** Codegen runs for every library, and our module implements what it generates. */
export function checkCodegen(): string[] {
  const header = generateSpec("ios", "FixfinchSpecs.h");
  const protocol = header.slice(
    header.indexOf("@protocol"),
    header.indexOf("@end"),
  );
  const objectiveC = readNativeText(/FixfinchSystemModule\.mm$/);
  const javaSpec = generateSpec("android", "NativeFixfinchSystemSpec.java");
  const kotlin = readNativeText(/FixfinchSystemModule\.kt$/);
  return [
    ...reportMissing(
      "FixfinchSystemModule.mm",
      findObjectiveCMethods(protocol),
      findObjectiveCMethods(objectiveC),
    ),
    ...reportMissing(
      "SystemBridge.swift",
      findCaptures(objectiveC, /\[SystemBridge (\w+)/g),
      findCaptures(readNativeText(/SystemBridge\.swift$/), /@objc\((\w+)/g),
    ),
    ...reportMissing(
      "FixfinchSystemModule.kt",
      findCaptures(javaSpec, /abstract [^(\n]* (\w+)\(/g),
      findCaptures(kotlin, /override fun (\w+)/g),
    ),
  ];
}
