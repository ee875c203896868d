// Each id extends its parent's: app, access type, report name, processing date, segment index.
import { gzipSync, strToU8 } from "fflate";
import type { FakeAnalyticsInstance, FakeData } from "../fakeData";
import {
  createBytesResponse,
  createPageResponse,
  createResourceResponse,
  DOWNLOAD_ORIGIN,
  findApp,
  HttpError,
  requireResource,
  type FakeResource,
  type Route,
} from "./http";

function getReportId(appId: string, instance: FakeAnalyticsInstance): string {
  return [
    appId,
    instance.accessType,
    instance.reportName.replaceAll(" ", ""),
  ].join(".");
}

/** The instances at or under the resource `parentId`, with their ids. */
function findInstances(
  data: FakeData,
  parentId: string,
): (FakeAnalyticsInstance & { id: string; reportId: string })[] {
  const app = findApp(data, parentId.split(".")[0]);
  return app.analyticsInstances
    .map(instance => {
      const reportId = getReportId(app.id, instance);
      return {
        ...instance,
        reportId,
        id: `${reportId}.${instance.processingDate}`,
      };
    })
    .filter(({ id }) => `${id}.`.startsWith(`${parentId}.`));
}

function toRequestResource(
  appId: string,
  accessType: string,
  isStopped = false,
): FakeResource {
  return {
    type: "analyticsReportRequests",
    id: `${appId}.${accessType}`,
    attributes: { accessType, stoppedDueToInactivity: isStopped },
  };
}

export const ANALYTICS_ROUTES: Route[] = [
  {
    method: "GET",
    pattern: /^\/v1\/apps\/(\w+)\/analyticsReportRequests$/,
    category: "analytics",
    handle: context =>
      createPageResponse(
        context,
        findApp(context.data, context.id).analyticsRequests.map(
          ({ accessType, isStopped }) =>
            toRequestResource(context.id, accessType, isStopped),
        ),
      ),
  },
  {
    method: "POST",
    pattern: /^\/v1\/analyticsReportRequests$/,
    category: "analytics",
    handle(context) {
      const { accessType = "" } = context.resource.attributes;
      const app = findApp(
        context.data,
        context.resource.relationships.app?.data.id,
      );
      const activeRequests = app.analyticsRequests.filter(
        request => !request.isStopped,
      );
      if (activeRequests.some(request => request.accessType === accessType)) {
        throw new HttpError(
          409,
          "STATE_ERROR",
          "You already have such an entity.",
        );
      }
      app.analyticsRequests = [...activeRequests, { accessType }];
      return createResourceResponse(
        context,
        toRequestResource(app.id, accessType),
        201,
      );
    },
  },
  {
    method: "GET",
    pattern: /^\/v1\/analyticsReportRequests\/(.+)\/reports$/,
    category: "analytics",
    handle(context) {
      const names = context.query["filter[name]"]?.split(",");
      const namesById = new Map(
        findInstances(context.data, context.id).map(
          ({ reportId, reportName }) => [reportId, reportName],
        ),
      );
      return createPageResponse(
        context,
        [...namesById]
          .filter(([, name]) => names?.includes(name) ?? true)
          .map(([id, name]) => ({
            type: "analyticsReports",
            id,
            attributes: { name },
          })),
      );
    },
  },
  {
    method: "GET",
    pattern: /^\/v1\/analyticsReports\/(.+)\/instances$/,
    category: "analytics",
    handle: context =>
      createPageResponse(
        context,
        findInstances(context.data, context.id).map(
          ({ id, processingDate }) => ({
            type: "analyticsReportInstances",
            id,
            attributes: { granularity: "DAILY", processingDate },
          }),
        ),
      ),
  },
  {
    method: "GET",
    pattern: /^\/v1\/analyticsReportInstances\/(.+)\/segments$/,
    category: "analytics",
    handle(context) {
      const instance = requireResource(
        findInstances(context.data, context.id)[0],
      );
      return createPageResponse(
        context,
        instance.getSegments().map((_text, index) => ({
          type: "analyticsReportSegments",
          id: `${instance.id}.${index}`,
          attributes: {
            url: `${DOWNLOAD_ORIGIN}/reports/${instance.id}.csv.gz?segment=${index}`,
          },
        })),
      );
    },
  },
  {
    method: "GET",
    pattern: /^\/reports\/(.+)\.csv\.gz$/,
    category: "analytics",
    handle({ data, id, query }) {
      const text = findInstances(data, id)[0]?.getSegments()[
        Number(query.segment)
      ];
      return createBytesResponse(gzipSync(strToU8(requireResource(text))));
    },
  },
];
