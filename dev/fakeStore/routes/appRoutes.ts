import { getImageBytes, type ImageName } from "../images/imageBytes";
import {
  createBytesResponse,
  createJsonResponse,
  createPageResponse,
  DOWNLOAD_ORIGIN,
  findApp,
  type Route,
} from "./http";

export const APP_ROUTES: Route[] = [
  {
    method: "GET",
    pattern: /^\/v1\/apps$/,
    category: "apps",
    handle: context =>
      createPageResponse(
        context,
        context.data.apps.map(({ id, name, bundleId, sku }) => ({
          type: "apps",
          id,
          attributes: { name, bundleId, sku },
        })),
      ),
  },
  {
    method: "GET",
    pattern: /^\/v1\/builds$/,
    category: "apps",
    handle(context) {
      const { id, icon } = findApp(context.data, context.query["filter[app]"]);
      const templateUrl = `${DOWNLOAD_ORIGIN}/icons/${icon}/{w}x{h}bb.{f}`;
      const attributes = {
        iconAssetToken: { templateUrl, width: 1024, height: 1024 },
      };
      return createPageResponse(
        context,
        icon ? [{ type: "builds", id: `${id}-latest`, attributes }] : [],
      );
    },
  },
  {
    method: "GET",
    pattern: /^\/icons\/(\w+)\/\d+x\d+bb\.png$/,
    category: "apps",
    handle: ({ id }) => createBytesResponse(getImageBytes(id as ImageName)),
  },
  {
    method: "GET",
    pattern: /^\/v1\/apps\/(\w+)\/perfPowerMetrics$/,
    category: "performance",
    handle: ({ data, id }) =>
      createJsonResponse({
        version: "1.0.0",
        productData: findApp(data, id).performance,
      }),
  },
];
