import type { FakeFeedback } from "../fakeData";
import { getImageBytes, type ImageName } from "../images/imageBytes";
import {
  createBytesResponse,
  createPageResponse,
  createResourceResponse,
  DOWNLOAD_ORIGIN,
  findApp,
  requireResource,
  sortNewestFirst,
  type FakeResource,
  type Route,
} from "./http";

export const TESTER_EMAIL = "tester@example.com";

function toSubmissionResource(
  type: string,
  feedback: FakeFeedback,
): FakeResource {
  const {
    id,
    comment,
    createdDate,
    deviceModel,
    osVersion,
    appVersion,
    buildVersion,
  } = feedback;
  const screenshots = feedback.screenshots?.map(name => ({
    url: `${DOWNLOAD_ORIGIN}/screenshots/${name}.png`,
  }));
  return {
    type,
    id,
    attributes: {
      comment,
      createdDate,
      deviceModel,
      osVersion,
      screenshots,
      email: TESTER_EMAIL,
    },
    related: {
      build: {
        type: "builds",
        id: `${appVersion}_${buildVersion}`,
        attributes: { version: buildVersion },
      },
    },
  };
}

function createListRoute(kind: FakeFeedback["kind"], type: string): Route {
  return {
    method: "GET",
    pattern: new RegExp(`^/v1/apps/(\\w+)/${type}$`),
    category: "beta",
    handle: context =>
      createPageResponse(
        context,
        sortNewestFirst(findApp(context.data, context.id).feedback)
          .filter(feedback => feedback.kind === kind)
          .map(feedback => toSubmissionResource(type, feedback)),
      ),
  };
}

export const BETA_ROUTES: Route[] = [
  createListRoute("screenshot", "betaFeedbackScreenshotSubmissions"),
  createListRoute("crash", "betaFeedbackCrashSubmissions"),
  {
    method: "GET",
    pattern: /^\/v1\/builds\/(.+)_.+\/preReleaseVersion$/,
    category: "beta",
    handle: context =>
      createResourceResponse(context, {
        type: "preReleaseVersions",
        id: context.id,
        attributes: { version: context.id, platform: "IOS" },
      }),
  },
  {
    method: "GET",
    pattern: /^\/v1\/betaFeedbackCrashSubmissions\/(.+)\/crashLog$/,
    category: "beta",
    handle(context) {
      const { data, id } = context;
      const crash = data.apps
        .flatMap(app => app.feedback)
        .find(feedback => feedback.id === id);
      const attributes = { logText: requireResource(crash?.crashLog) };
      return createResourceResponse(context, {
        type: "betaCrashLogs",
        id,
        attributes,
      });
    },
  },
  {
    method: "GET",
    pattern: /^\/screenshots\/(\w+)\.png$/,
    category: "beta",
    handle: ({ id }) => createBytesResponse(getImageBytes(id as ImageName)),
  },
];
