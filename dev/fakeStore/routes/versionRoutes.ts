// A version's id is `appId_version`, and a localization's is `appId_version_locale`.
import type { FakeData, FakeVersion } from "../fakeData";
import {
  createPageResponse,
  createResourceResponse,
  findApp,
  HttpError,
  requireResource,
  type FakeResource,
  type Route,
} from "./http";

const MAX_WHATS_NEW_LENGTH = 4000;
const EDITABLE_STATE_PATTERN =
  /^(PREPARE_FOR_SUBMISSION|READY_FOR_REVIEW|INVALID_BINARY|\w*REJECTED)$/;
/** Markup, and the surrogates that encode most emoji. */
const REFUSED_TEXT_PATTERN = /<[^>]+>|[\ud800-\udbff]/;

function toVersionResource(
  appId: string,
  { version, state, createdDate }: FakeVersion,
): FakeResource {
  return {
    type: "appStoreVersions",
    id: `${appId}_${version}`,
    attributes: {
      platform: "IOS",
      versionString: version,
      appVersionState: state,
      createdDate,
    },
  };
}

function toPhasedReleaseResource({
  version,
  releasedDate,
}: FakeVersion): FakeResource | undefined {
  return releasedDate
    ? {
        type: "appStoreVersionPhasedReleases",
        id: version,
        attributes: { startDate: releasedDate },
      }
    : undefined;
}

function toLocalizationResource(
  id: string,
  locale: string,
  whatsNew: string,
): FakeResource {
  return {
    type: "appStoreVersionLocalizations",
    id,
    attributes: { locale, whatsNew },
  };
}

function findVersion(data: FakeData, id: string): FakeVersion {
  const [appId, versionString] = id.split("_");
  return requireResource(
    findApp(data, appId).versions.find(
      ({ version }) => version === versionString,
    ),
  );
}

export const VERSION_ROUTES: Route[] = [
  {
    method: "GET",
    pattern: /^\/v1\/apps\/(\w+)\/appStoreVersions$/,
    category: "versions",
    handle: context =>
      createPageResponse(
        context,
        findApp(context.data, context.id).versions.map(version => ({
          ...toVersionResource(context.id, version),
          related: {
            appStoreVersionPhasedRelease: toPhasedReleaseResource(version),
          },
        })),
      ),
  },
  {
    method: "GET",
    pattern: /^\/v1\/apps\/(\w+)\/reviewSubmissions$/,
    category: "versions",
    handle: context =>
      createPageResponse(
        context,
        findApp(context.data, context.id)
          .versions.filter(version => version.submittedDate)
          .map(version => ({
            type: "reviewSubmissions",
            id: `submission-${version.version}`,
            attributes: {
              platform: "IOS",
              submittedDate: version.submittedDate,
            },
            related: {
              appStoreVersionForReview: toVersionResource(context.id, version),
            },
          })),
      ),
  },
  {
    method: "GET",
    pattern: /^\/v1\/appStoreVersions\/(.+)\/appStoreVersionLocalizations$/,
    category: "versions",
    handle: context =>
      createPageResponse(
        context,
        Object.entries(findVersion(context.data, context.id).whatsNew).map(
          ([locale, text]) =>
            toLocalizationResource(`${context.id}_${locale}`, locale, text),
        ),
      ),
  },
  {
    method: "PATCH",
    pattern: /^\/v1\/appStoreVersionLocalizations\/(.+)$/,
    category: "versions",
    handle(context) {
      const version = findVersion(context.data, context.id);
      const locale = requireResource(context.id.split("_")[2]);
      const { whatsNew = "" } = context.resource.attributes;
      if (!EDITABLE_STATE_PATTERN.test(version.state)) {
        throw new HttpError(
          409,
          "STATE_ERROR",
          "Attribute 'whatsNew' cannot be edited at this time.",
        );
      }
      if (
        whatsNew.length > MAX_WHATS_NEW_LENGTH ||
        REFUSED_TEXT_PATTERN.test(whatsNew)
      ) {
        throw new HttpError(
          409,
          "ENTITY_ERROR.ATTRIBUTE.INVALID",
          "What's New is too long or has invalid characters.",
        );
      }
      version.whatsNew[locale] = whatsNew;
      return createResourceResponse(
        context,
        toLocalizationResource(context.id, locale, whatsNew),
      );
    },
  },
];
