import { z } from "zod";
import {
  createLenientArray,
  longText,
  optionalText,
  timestamp,
} from "../parsers/fields";
import type { BetaSubmission, StoreApi } from "../storeApi";
import { ignoreNotFound } from "../storeError";
import { buildUrl, listResources } from "./jsonApi";
import type { Transport } from "./transport";

const SUBMISSION_PATHS = {
  screenshot: "betaFeedbackScreenshotSubmissions",
  crash: "betaFeedbackCrashSubmissions",
};

// Without `email`, a tester's address reaches neither a record nor the system's HTTP cache.
const CRASH_FIELDS = "createdDate,comment,deviceModel,osVersion,build";
const SUBMISSION_FIELDS = {
  screenshot: `${CRASH_FIELDS},screenshots`,
  crash: CRASH_FIELDS,
};

const submissionSchema = z.object({
  createdDate: timestamp,
  comment: longText,
  deviceModel: optionalText,
  osVersion: optionalText,
  screenshots: createLenientArray(z.object({ url: z.string() })),
});

const attributesSchema = z.object({
  data: z.object({ attributes: z.record(z.string(), z.unknown()) }),
});

async function listSubmissions(
  transport: Transport,
  appId: string,
  kind: BetaSubmission["kind"],
): Promise<BetaSubmission[]> {
  const resources = await listResources(
    transport,
    `apps/${appId}/${SUBMISSION_PATHS[kind]}`,
    {
      [`fields[${SUBMISSION_PATHS[kind]}]`]: SUBMISSION_FIELDS[kind],
      include: "build",
      sort: "-createdDate",
    },
  );
  return resources.flatMap(({ id, attributes, related }) => {
    const { data } = submissionSchema.safeParse(attributes);
    if (!data) {
      return [];
    }
    const { screenshots, ...fields } = data;
    return {
      ...fields,
      feedbackId: id,
      kind,
      buildId: related.build?.id ?? null,
      buildVersion: optionalText.parse(related.build?.attributes.version),
      screenshotUrls: screenshots.map(screenshot => screenshot.url),
    };
  });
}

export function createBetaEndpoints(
  transport: Transport,
): Pick<
  StoreApi,
  "listBetaSubmissions" | "getBuildAppVersion" | "getCrashLog" | "getScreenshot"
> {
  /** Empty when the resource is gone, as old builds and logs are. */
  async function getAttributes(path: string): Promise<Record<string, unknown>> {
    const body = await ignoreNotFound(transport.requestJson(buildUrl(path)));
    return attributesSchema.safeParse(body).data?.data.attributes ?? {};
  }

  return {
    listBetaSubmissions: async appId => [
      ...(await listSubmissions(transport, appId, "screenshot")),
      ...(await listSubmissions(transport, appId, "crash")),
    ],

    async getBuildAppVersion(buildId) {
      const { version } = await getAttributes(
        `builds/${buildId}/preReleaseVersion`,
      );
      return optionalText.parse(version);
    },

    async getCrashLog(feedbackId) {
      const { logText } = await getAttributes(
        `${SUBMISSION_PATHS.crash}/${encodeURIComponent(feedbackId)}/crashLog`,
      );
      return typeof logText === "string" && logText ? logText : null;
    },

    getScreenshot: url => ignoreNotFound(transport.download(url)),
  };
}
