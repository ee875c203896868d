import { z } from "zod";
import { longText, optionalTimestamp, shortText } from "../parsers/fields";
import type { StoreApi, StoreVersion } from "../storeApi";
import { buildUrl, listResources, type Resource } from "./jsonApi";
import type { Transport } from "./transport";

const versionSchema = z.object({
  platform: shortText,
  versionString: shortText,
  appVersionState: shortText,
  appStoreState: shortText,
  createdDate: optionalTimestamp,
});

const localizationSchema = z.object({ locale: shortText, whatsNew: longText });

/** The deprecated `appStoreState` values that `appVersionState` renamed. */
const RENAMED_STATES = new Map([
  ["READY_FOR_SALE", "READY_FOR_DISTRIBUTION"],
  ["PROCESSING_FOR_APP_STORE", "PROCESSING_FOR_DISTRIBUTION"],
]);

function toVersion({ id, attributes, related }: Resource): StoreVersion {
  const {
    platform,
    versionString,
    appVersionState,
    appStoreState,
    createdDate,
  } = versionSchema.parse(attributes);
  return {
    id,
    platform,
    version: versionString,
    state:
      appVersionState || (RENAMED_STATES.get(appStoreState) ?? appStoreState),
    createdDate,
    phasedReleaseDate: optionalTimestamp.parse(
      related.appStoreVersionPhasedRelease?.attributes.startDate,
    ),
  };
}

export function createVersionEndpoints(
  transport: Transport,
): Pick<
  StoreApi,
  | "listVersions"
  | "listVersionSubmissions"
  | "listLocalizations"
  | "updateWhatsNew"
> {
  return {
    async listVersions(appId) {
      const resources = await listResources(
        transport,
        `apps/${appId}/appStoreVersions`,
        {
          include: "appStoreVersionPhasedRelease",
        },
      );
      return resources.map(toVersion).filter(({ version }) => version);
    },

    async listVersionSubmissions(appId) {
      const resources = await listResources(
        transport,
        `apps/${appId}/reviewSubmissions`,
        {
          include: "appStoreVersionForReview",
        },
      );
      return resources.flatMap(({ id, attributes, related }) => {
        const versionId = related.appStoreVersionForReview?.id;
        const submittedDate = optionalTimestamp.parse(attributes.submittedDate);
        return versionId && submittedDate
          ? [{ id, versionId, submittedDate }]
          : [];
      });
    },

    async listLocalizations(versionId) {
      const resources = await listResources(
        transport,
        `appStoreVersions/${versionId}/appStoreVersionLocalizations`,
      );
      return resources.map(({ id, attributes }) => ({
        ...localizationSchema.parse(attributes),
        id,
      }));
    },

    async updateWhatsNew(id, whatsNew) {
      const type = "appStoreVersionLocalizations";
      await transport.requestJson(buildUrl(`${type}/${id}`), {
        method: "PATCH",
        body: { data: { type, id, attributes: { whatsNew } } },
      });
    },
  };
}
