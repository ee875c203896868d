import { basename, dirname } from "node:path";
import {
  ANDROID_MAIN,
  findCaptures,
  listNativeFiles,
  readNativeText,
  readText,
  reportMissing,
} from "./projectFiles";

const PACKAGE_NAME = "app.fixfinch";

/** Declared by react-native-android-widget. */
const LIBRARY_RESOURCES = ["layout/rn_widget"];

function getPackageOfDirectory(path: string): string {
  return dirname(path)
    .replace(`${ANDROID_MAIN}/java/`, "")
    .replaceAll("/", ".");
}

function checkClasses(xml: string): string[] {
  const kotlinFiles = listNativeFiles(/\.kt$/);
  const declaredClasses = kotlinFiles.flatMap(path =>
    findCaptures(readText(path), /^class (\w+)/gm).map(
      name => `${getPackageOfDirectory(path)}.${name}`,
    ),
  );
  const referencedClasses = [
    ...findCaptures(xml, /android:name="(\.[\w.]+)"/g).map(
      name => PACKAGE_NAME + name,
    ),
    ...findCaptures(xml, /android:(?:targetClass|configure)="([\w.]+)"/g),
  ];
  const components = declaredClasses.filter(name =>
    /(Activity|Widget)$/.test(name),
  );
  return [
    ...kotlinFiles.flatMap(path =>
      reportMissing(
        path,
        [`package ${getPackageOfDirectory(path)}`],
        readText(path).split("\n"),
      ),
    ),
    ...reportMissing("The Kotlin code", referencedClasses, declaredClasses),
    ...reportMissing("AndroidManifest.xml", components, referencedClasses),
  ];
}

function checkResources(xml: string): string[] {
  const fileResources = listNativeFiles(/\/res\/(?!values)/).map(
    path =>
      `${basename(dirname(path)).split("-")[0]}/${
        basename(path).split(".")[0]
      }`,
  );
  const valueResources = [
    ...readNativeText(/\/res\/values\//).matchAll(
      /<(string|color|style) name="(\w+)"/g,
    ),
  ].map(([, type, name]) => `${type}/${name}`);
  const references = [
    // The template's text field background refers only to AppCompat's drawables.
    ...findCaptures(xml, /[">]@(\w+\/(?!abc_)\w+)/g),
    ...findCaptures(readNativeText(/\.kt$/), /(?<![.\w])R\.(\w+\.\w+)/g).map(
      name => name.replace(".", "/"),
    ),
  ];
  return reportMissing("res/", references, [
    ...fileResources,
    ...valueResources,
    ...LIBRARY_RESOURCES,
  ]);
}

export function checkAndroidProject(): string[] {
  const xml = readNativeText(/^android\/.*\.xml$/);
  return [...checkClasses(xml), ...checkResources(xml)];
}
