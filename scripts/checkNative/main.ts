// Checks what can be checked without Xcode and the Android SDK. It compiles no native code.
import { mkdirSync, rmSync } from "node:fs";
import { checkAndroidProject } from "./checkAndroidProject";
import { checkReleaseBundle } from "./checkBundles";
import { checkContracts } from "./checkContracts";
import { checkAutolinking, checkCodegen } from "./checkLinking";
import { checkLocalizations } from "./checkLocalizations";
import { checkSyntax } from "./checkSyntax";
import { checkXcodeProject } from "./checkXcodeProject";
import { OUTPUT_DIRECTORY } from "./projectFiles";

/** Each check returns its problems. */
const CHECKS: Record<string, () => string[] | Promise<string[]>> = {
  "syntax": checkSyntax,
  "Xcode project": checkXcodeProject,
  "Android project": checkAndroidProject,
  "names across languages": checkContracts,
  "localizations": checkLocalizations,
  "autolinking": checkAutolinking,
  "codegen": checkCodegen,
  "iOS release bundle": () => checkReleaseBundle("ios"),
  "Android release bundle": () => checkReleaseBundle("android"),
};

async function runChecks(): Promise<void> {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const [name, runCheck] of Object.entries(CHECKS)) {
    const problems = await runCheck();
    console.log(`${problems.length === 0 ? "ok  " : "FAIL"} ${name}`);
    for (const problem of problems) {
      console.log(`     ${problem}`);
      process.exitCode = 1;
    }
  }
}

runChecks().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
