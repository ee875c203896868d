import { z } from "zod";
import { optionalText, shortText } from "../parsers/fields";
import { parsePerformanceMetrics } from "../parsers/performance";
import type { StoreApi } from "../storeApi";
import { ignoreNotFound } from "../storeError";
import { buildUrl, listResources, parsePage } from "./jsonApi";
import type { Transport } from "./transport";

const ICON_PIXELS = "192";

const appSchema = z.object({
  name: shortText,
  bundleId: optionalText,
  sku: optionalText,
});
const buildIconSchema = z.object({
  iconAssetToken: z.object({ templateUrl: z.string() }),
});

export function createAppEndpoints(
  transport: Transport,
): Pick<StoreApi, "listApps" | "getAppIcon" | "getPerformanceMetrics"> {
  return {
    async listApps() {
      const resources = await listResources(transport, "apps", {
        "fields[apps]": "name,bundleId,sku",
      });
      return resources.map(({ id, attributes }) => {
        const app = appSchema.parse(attributes);
        return { ...app, id, name: app.name || app.bundleId || id };
      });
    },

    async getAppIcon(appId) {
      const body = await transport.requestJson(
        buildUrl("builds", {
          "filter[app]": appId,
          "sort": "-uploadedDate",
          "limit": "1",
        }),
      );
      const build = buildIconSchema.safeParse(
        parsePage(body).resources[0]?.attributes,
      );
      const url = build.data?.iconAssetToken.templateUrl
        .replace(/\{[wh]\}/g, ICON_PIXELS)
        .replace("{f}", "png");
      return url ? ignoreNotFound(transport.download(url)) : null;
    },

    async getPerformanceMetrics(appId) {
      const body = await ignoreNotFound(
        transport.requestJson(buildUrl(`apps/${appId}/perfPowerMetrics`), {
          accept: "application/vnd.apple.xcode-metrics+json",
        }),
      );
      return body ? parsePerformanceMetrics(body) : [];
    },
  };
}
