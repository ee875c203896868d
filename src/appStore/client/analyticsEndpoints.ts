import { z } from "zod";
import {
  ANALYTICS_REPORT_NAMES,
  parseAnalyticsInstance,
  type AnalyticsReportKind,
} from "../parsers/analytics";
import { parseResponse } from "../parsers/fields";
import type { AnalyticsInstance, StoreApi } from "../storeApi";
import { isStoreError, StoreError } from "../storeError";
import { buildUrl, listResources, type Resource } from "./jsonApi";
import type { Transport } from "./transport";

const REPORT_KINDS = Object.keys(
  ANALYTICS_REPORT_NAMES,
) as AnalyticsReportKind[];

const instanceSchema = z.object({ processingDate: z.iso.date() });
const segmentSchema = z.object({ url: z.string() });

/** The daily instances of the first of the kind's reports that has any. */
async function listDailyInstances(
  transport: Transport,
  reports: Resource[],
  kind: AnalyticsReportKind,
): Promise<AnalyticsInstance[]> {
  const candidates = ANALYTICS_REPORT_NAMES[kind].flatMap(name =>
    reports.filter(report => report.attributes.name === name),
  );
  for (const report of candidates) {
    const resources = await listResources(
      transport,
      `analyticsReports/${report.id}/instances`,
      {
        "filter[granularity]": "DAILY",
      },
    );
    const instances = resources.flatMap(({ id, attributes }) => {
      const { data } = instanceSchema.safeParse(attributes);
      return data ? [{ ...data, id, kind }] : [];
    });
    if (instances.length > 0) {
      return instances;
    }
  }
  return [];
}

export function createAnalyticsEndpoints(
  transport: Transport,
): Pick<
  StoreApi,
  | "listAnalyticsRequests"
  | "createAnalyticsRequest"
  | "listAnalyticsInstances"
  | "getAnalyticsCounts"
> {
  return {
    async listAnalyticsRequests(appId) {
      const resources = await listResources(
        transport,
        `apps/${appId}/analyticsReportRequests`,
      );
      return resources.map(({ id, attributes }) => ({
        id,
        accessType: String(attributes.accessType),
        isStopped: attributes.stoppedDueToInactivity === true,
      }));
    },

    async createAnalyticsRequest(appId, accessType) {
      const data = {
        type: "analyticsReportRequests",
        attributes: { accessType },
        relationships: { app: { data: { type: "apps", id: appId } } },
      };
      try {
        await transport.requestJson(buildUrl("analyticsReportRequests"), {
          method: "POST",
          body: { data },
        });
      } catch (error) {
        if (isStoreError(error, "roleRequired")) {
          throw new StoreError(
            "adminRequired",
            "Only an Admin key creates an analytics request",
          );
        }
        const isDuplicate = error instanceof StoreError && error.status === 409;
        if (!isDuplicate) {
          throw error;
        }
      }
    },

    async listAnalyticsInstances(requestId) {
      const reports = await listResources(
        transport,
        `analyticsReportRequests/${requestId}/reports`,
        {
          "filter[name]": Object.values(ANALYTICS_REPORT_NAMES).flat().join(),
        },
      );
      const instancesByKind = await Promise.all(
        REPORT_KINDS.map(kind => listDailyInstances(transport, reports, kind)),
      );
      return instancesByKind.flat();
    },

    async getAnalyticsCounts({ id, kind }) {
      const segments = await listResources(
        transport,
        `analyticsReportInstances/${id}/segments`,
      );
      const segmentFiles: Uint8Array[] = [];
      for (const { attributes } of segments) {
        const { url } = parseResponse(segmentSchema, attributes);
        segmentFiles.push(await transport.download(url));
      }
      return parseAnalyticsInstance(kind, segmentFiles);
    },
  };
}
