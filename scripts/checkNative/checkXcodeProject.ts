import { parse } from "@bacons/xcode/json";
import { existsSync, readdirSync } from "node:fs";
import { basename, join } from "node:path";
import {
  findCaptures,
  listNativeFiles,
  readText,
  reportMissing,
  XCODE_PROJECT,
} from "./projectFiles";

/** The fields that this check reads, of any kind of object in project.pbxproj. */
interface ProjectObject {
  isa: string;
  name: string;
  path?: string;
  sourceTree: string;
  children?: string[];
  mainGroup: string;
  targets: string[];
  buildPhases: string[];
  files: string[];
  fileRef: string;
  productReference: string;
}

interface Target {
  name: string;
  productName: string;
  /** Paths from the repository's root, and the names of built products. */
  filePaths: string[];
}

const APP_TARGET = "Fixfinch";
const TARGET_FILES = /^ios\/.*\.(swift|mm|xcstrings|xcprivacy)$/;

function readTargets(): Target[] {
  const { objects, rootObject } = parse(readText(XCODE_PROJECT));
  function getObject(id: string | undefined): ProjectObject {
    const object = id && objects?.[id];
    if (!object) {
      throw new Error(`${XCODE_PROJECT} refers to the missing object ${id}`);
    }
    return object as ProjectObject;
  }

  const pathsById = new Map<string, string>();
  function collectPaths(id: string, parentPath: string): void {
    const { path = "", sourceTree, children } = getObject(id);
    const fullPath = sourceTree === "<group>" ? join(parentPath, path) : path;
    pathsById.set(id, fullPath);
    children?.forEach(childId => collectPaths(childId, fullPath));
  }
  const project = getObject(rootObject);
  collectPaths(project.mainGroup, "ios");

  return project.targets.map(getObject).map(target => ({
    name: target.name,
    productName: pathsById.get(target.productReference)!,
    filePaths: target.buildPhases
      .flatMap(phaseId => getObject(phaseId).files)
      .map(buildFileId => pathsById.get(getObject(buildFileId).fileRef)!),
  }));
}

/** A target that names a shared type must also compile the file that declares it. */
function listRequiredSharedFiles(target: Target): string[] {
  const code = target.filePaths
    .filter(path => path.endsWith(".swift") && existsSync(path))
    .map(readText)
    .join("\n");
  return listNativeFiles(/^ios\/Shared\/.*\.swift$/).filter(path =>
    findCaptures(readText(path), /^(?:struct|enum) (\w+)/gm).some(typeName =>
      new RegExp(`\\b${typeName}\\b`).test(code),
    ),
  );
}

function checkTarget(target: Target): string[] {
  const directory = `ios/${target.name}/`;
  const ownFiles = listNativeFiles(TARGET_FILES).filter(path =>
    path.startsWith(directory),
  );
  const sourcePaths = target.filePaths.filter(path => path.includes("/"));
  // CocoaPods copies the icon fonts into the app.
  const fontNames = [
    ...target.filePaths.map(path => basename(path)),
    ...(target.name === APP_TARGET
      ? readdirSync(
          "node_modules/@react-native-vector-icons/fontawesome6/fonts",
        )
      : []),
  ];
  return [
    ...reportMissing(
      "The repository",
      sourcePaths,
      sourcePaths.filter(path => existsSync(path)),
    ),
    ...reportMissing(
      `Target ${target.name}`,
      [...ownFiles, ...listRequiredSharedFiles(target)],
      target.filePaths,
    ),
    ...reportMissing(
      `Target ${target.name}`,
      findCaptures(readText(`${directory}Info.plist`), /<string>(.*\.ttf)</g),
      fontNames,
    ),
  ];
}

export function checkXcodeProject(): string[] {
  const targets = readTargets();
  const extensions = targets.filter(target => target.name !== APP_TARGET);
  return [
    ...targets.flatMap(checkTarget),
    ...reportMissing(
      "The Xcode project",
      listNativeFiles(TARGET_FILES),
      targets.flatMap(target => target.filePaths),
    ),
    ...reportMissing(
      "The app's embed phase",
      extensions.map(target => target.productName),
      targets.find(target => target.name === APP_TARGET)?.filePaths ?? [],
    ),
  ];
}
