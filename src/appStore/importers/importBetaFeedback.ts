import { and, eq, isNotNull, lt, or } from "drizzle-orm";
import { strToU8 } from "fflate";
import { MAX_ASSET_BYTES } from "../../database/assetFiles";
import type { Database } from "../../database/database";
import { betaFeedback } from "../../database/schema/store";
import { summarizeCrashLog } from "../../domain/crashLog";
import type { AssetFile } from "../../domain/records";
import { runConcurrently } from "../runConcurrently";
import { saveAsset } from "../saveAsset";
import type { BetaSubmission } from "../storeApi";
import {
  writeIfStillLinked,
  type ImportContext,
  type ImportOutcome,
  type ProjectLink,
} from "./importContext";

/** For this long, a crash that came without its log is asked for it again. */
const LOG_RETRY_MS = 3 * 24 * 3_600_000;
const PNG_FIRST_BYTE = 0x89;

async function readCompleteIds(
  database: Database,
  projectId: string,
): Promise<Set<string>> {
  const retryCutoff = new Date(
    database.clock.now() - LOG_RETRY_MS,
  ).toISOString();
  const rows = await database.reader
    .select({ feedbackId: betaFeedback.feedbackId })
    .from(betaFeedback)
    .where(
      and(
        eq(betaFeedback.projectId, projectId),
        or(
          eq(betaFeedback.kind, "screenshot"),
          isNotNull(betaFeedback.crashLog),
          lt(betaFeedback.createdDate, retryCutoff),
        ),
      ),
    );
  return new Set(rows.map(row => row.feedbackId));
}

async function saveScreenshots(
  { api, files }: ImportContext,
  urls: string[],
): Promise<AssetFile[]> {
  const assets: AssetFile[] = [];
  for (const url of urls) {
    const bytes = await api.getScreenshot(url);
    if (bytes && bytes.length <= MAX_ASSET_BYTES) {
      const format = bytes[0] === PNG_FIRST_BYTE ? "png" : "jpeg";
      assets.push(
        await saveAsset(files, bytes, {
          fileName: `screenshot-${assets.length + 1}.${format}`,
          mimeType: `image/${format}`,
        }),
      );
    }
  }
  return assets;
}

/** Screenshots and logs are saved now, because the store's copies expire. */
export async function importBetaFeedback(
  context: ImportContext,
  link: ProjectLink,
): Promise<ImportOutcome> {
  const { api, database, files, onProgress } = context;
  const { projectId } = link;
  const submissions = await api.listBetaSubmissions(link.appId);
  const completeIds = await readCompleteIds(database, projectId);

  const appVersionsByBuild = new Map<string, Promise<string | null>>();
  function getAppVersion(buildId: string): Promise<string | null> {
    const appVersion =
      appVersionsByBuild.get(buildId) ?? api.getBuildAppVersion(buildId);
    appVersionsByBuild.set(buildId, appVersion);
    return appVersion;
  }

  let changeCount = 0;
  async function importSubmission(submission: BetaSubmission): Promise<void> {
    const { buildId, screenshotUrls, ...fields } = submission;
    const appVersion = buildId ? await getAppVersion(buildId) : null;
    const log =
      fields.kind === "crash" ? await api.getCrashLog(fields.feedbackId) : null;
    const data = {
      ...fields,
      ...summarizeCrashLog(log ?? ""),
      projectId,
      appVersion,
      screenshots: await saveScreenshots(context, screenshotUrls),
      crashLog: log
        ? await saveAsset(files, strToU8(log).subarray(0, MAX_ASSET_BYTES), {
            fileName: "crash-log.txt",
            mimeType: "text/plain",
          })
        : null,
    };
    const writtenCount = await writeIfStillLinked(database, link, writer =>
      writer.put("betaFeedback", [
        { id: `${projectId}:${fields.feedbackId}`, data },
      ]),
    );
    changeCount += writtenCount;
  }

  await runConcurrently(
    submissions.filter(submission => !completeIds.has(submission.feedbackId)),
    importSubmission,
    onProgress,
  );
  return { changeCount };
}
