// Names that TypeScript, Swift, Kotlin and the project files must spell alike.
import { basename } from "node:path";
import { name as componentName } from "../../app.json";
import { version } from "../../package.json";
import {
  SNAPSHOT_VERSION,
  WIDGET_TINTS,
} from "../../src/platform/systemSnapshot";
import { LINK_SCHEME, parseLink } from "../../src/system/links";
import {
  queueFileSchema,
  queueImageSchema,
} from "../../src/system/queueEntries";
import {
  findCaptures,
  listNativeFiles,
  readNativeText,
  readText,
  reportDifferences,
  reportMissing,
  XCODE_PROJECT,
} from "./projectFiles";

/** The field names of each top-level TypeScript interface or Swift struct. */
function readFieldsByType(path: string): Record<string, string[]> {
  const declarations = readText(path).matchAll(
    /^(?:export interface|struct) (\w+)[^{]*\{$(.*?)^\}/gms,
  );
  return Object.fromEntries(
    [...declarations].map(([, name, body = ""]) => [
      name,
      findCaptures(body, /^ {2}(?:let )?(\w+):/gm),
    ]),
  );
}

function checkSwiftTypes(
  path: string,
  expectedTypes: Record<string, string[]>,
): string[] {
  const swiftTypes = readFieldsByType(path);
  return Object.entries(expectedTypes).flatMap(([name, fields]) =>
    reportDifferences(
      `${name} in ${basename(path)}`,
      fields,
      swiftTypes[name] ?? [],
    ),
  );
}

function checkSnapshot(): string[] {
  const types = readFieldsByType("src/platform/systemSnapshot.ts");
  const {
    SystemSnapshot = [],
    SnapshotProject = [],
    SnapshotAnswers = [],
    SnapshotWidgets = [],
  } = types;
  const androidKinds = readText("src/platform/native/widgets/renderWidget.tsx");
  return [
    ...checkSwiftTypes("ios/Shared/SystemSnapshot.swift", types),
    ...reportMissing(
      "systemSnapshot.ts",
      findCaptures(
        readNativeText(/SystemSnapshot\.kt$/),
        /\.get\w+\("(\w+)"\)/g,
      ),
      [...SystemSnapshot, ...SnapshotProject],
    ),
    ...reportDifferences(
      "AnswerActivity.kt",
      SnapshotAnswers,
      findCaptures(readNativeText(/AnswerActivity\.kt$/), /"(\w+)" to /g),
    ),
    ...reportMissing(
      "shortcuts.xml",
      SnapshotAnswers,
      findCaptures(readNativeText(/shortcuts\.xml$/), /shortcutId="(\w+)"/g),
    ),
    ...reportDifferences(
      "FixfinchWidgets.swift",
      SnapshotWidgets,
      findCaptures(
        readNativeText(/FixfinchWidgets\.swift$/),
        /contentPath: \\\.(\w+)/g,
      ),
    ),
    ...reportDifferences(
      "SnapshotWidgets.kt",
      findCaptures(androidKinds, /^ {2}(\w+Widget): "/gm),
      findCaptures(readNativeText(/SnapshotWidgets\.kt$/), /^class (\w+)/gm),
    ),
    ...reportMissing(
      "Colors.xcassets",
      [
        ...WIDGET_TINTS,
        ...findCaptures(readNativeText(/\.swift$/), /Color\("(\w+)"\)/g),
      ],
      findCaptures(
        listNativeFiles(/Colors\.xcassets/).join(),
        /(\w+)\.colorset/g,
      ),
    ),
  ];
}

function checkQueue(): string[] {
  const QueueEntry = Object.keys(queueFileSchema.shape);
  const QueueImage = Object.keys(queueImageSchema.shape);
  const requiredFields = Object.entries(queueFileSchema.shape)
    .filter(([, field]) => !field.safeParse(undefined).success)
    .map(([name]) => name);
  return [
    ...checkSwiftTypes("ios/Shared/SystemQueue.swift", {
      QueueEntry,
      QueueImage,
    }),
    ...reportDifferences(
      "SystemQueue.kt",
      [...requiredFields, ...QueueImage],
      findCaptures(readNativeText(/SystemQueue\.kt$/), /\.put\("(\w+)"/g),
    ),
  ];
}

function checkLinks(): string[] {
  const urls = findCaptures(
    readNativeText(/(Info\.plist|shortcuts\.xml)$/),
    /[">]((?!http)\w+:\/\/[^"<]*)/g,
  );
  return urls
    .filter(url => !parseLink(url))
    .map(url => `The app cannot open ${url}`);
}

/** Text that each file must hold. */
function checkDeclarations(): string[] {
  const [bundleId] = findCaptures(
    readText(XCODE_PROJECT),
    /APP_BUNDLE_IDENTIFIER = (\S+);/g,
  );
  const declarations: [RegExp, string][] = [
    [/Fixfinch\/Info\.plist$/, `<string>${LINK_SCHEME}</string>`],
    [/AndroidManifest\.xml$/, `android:scheme="${LINK_SCHEME}"`],
    [
      /Info\.plist$/,
      "<key>FixfinchAppGroup</key>\n\t<string>$(APP_GROUP_IDENTIFIER)</string>",
    ],
    [/\.entitlements$/, "<string>$(APP_GROUP_IDENTIFIER)</string>"],
    [/SharedStorage\.swift$/, '"FixfinchAppGroup"'],
    [/\.pbxproj$/, 'APP_GROUP_IDENTIFIER = "group.$(APP_BUNDLE_IDENTIFIER)";'],
    [/\.pbxproj$/, `MARKETING_VERSION = ${version};`],
    [/app\/build\.gradle$/, `versionName "${version}"`],
    [/app\/build\.gradle$/, `applicationId "${bundleId}"`],
    [/shortcuts\.xml$/, `android:targetPackage="${bundleId}"`],
    [/(AppDelegate\.swift|MainActivity\.kt)$/, `"${componentName}"`],
    [/SystemSnapshot\.swift$/, `supportedVersion = ${SNAPSHOT_VERSION}\n`],
    [/SystemSnapshot\.kt$/, `SUPPORTED_VERSION = ${SNAPSHOT_VERSION}\n`],
  ];
  return declarations.flatMap(([pattern, text]) =>
    listNativeFiles(pattern)
      .filter(path => !readText(path).includes(text))
      .map(path => `${path} lacks ${text.trim()}`),
  );
}

export function checkContracts(): string[] {
  return [
    ...checkSnapshot(),
    ...checkQueue(),
    ...checkLinks(),
    ...checkDeclarations(),
  ];
}
