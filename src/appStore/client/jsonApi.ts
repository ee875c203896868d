// The JSON:API envelope that the store's endpoints share.
import { z } from "zod";
import { parseResponse } from "../parsers/fields";
import { StoreError } from "../storeError";
import { STORE_ORIGIN, type Transport } from "./transport";

const MAX_PAGE_SIZE = "200";

const linkageSchema = z.object({ type: z.string(), id: z.string() });

const resourceSchema = linkageSchema.extend({
  attributes: z.record(z.string(), z.unknown()).catch({}),
  relationships: z
    .record(
      z.string(),
      z.object({ data: linkageSchema.nullish().catch(null) }).catch({}),
    )
    .catch({}),
});

const pageSchema = z.object({
  data: z.array(resourceSchema),
  included: z.array(resourceSchema).nullish(),
  links: z.object({ next: z.string().nullish() }).nullish(),
});

const singleSchema = z.object({ data: resourceSchema });

export interface Resource {
  id: string;
  attributes: Record<string, unknown>;
  /** The included to-one resources, by relationship name. */
  related: Record<string, Omit<Resource, "related"> | undefined>;
}

export type Query = Record<string, string>;

export function buildUrl(path: string, query: Query = {}): string {
  const parameters = Object.entries(query).map(
    ([name, value]) =>
      `${encodeURIComponent(name)}=${encodeURIComponent(value)}`,
  );
  return [`${STORE_ORIGIN}/v1/${path}`, parameters.join("&")]
    .filter(Boolean)
    .join("?");
}

export function parseResource(body: unknown): Omit<Resource, "related"> {
  return parseResponse(singleSchema, body).data;
}

export function parsePage(body: unknown): {
  resources: Resource[];
  nextUrl: string | null;
} {
  const { data, included, links } = parseResponse(pageSchema, body);
  const includedByKey = new Map(
    included?.map(resource => [`${resource.type}/${resource.id}`, resource]),
  );
  const resources = data.map(({ id, attributes, relationships }) => ({
    id,
    attributes,
    related: Object.fromEntries(
      Object.entries(relationships).map(([name, { data: linkage }]) => [
        name,
        includedByKey.get(`${linkage?.type}/${linkage?.id}`),
      ]),
    ),
  }));
  return { resources, nextUrl: links?.next ?? null };
}

export async function forEachPage(
  transport: Transport,
  path: string,
  query: Query,
  onPage: (resources: Resource[]) => Promise<unknown> | unknown,
): Promise<void> {
  const visitedUrls = new Set<string>();
  let url: string | null = buildUrl(path, { ...query, limit: MAX_PAGE_SIZE });
  while (url) {
    if (visitedUrls.has(url)) {
      throw new StoreError(
        "invalidResponse",
        `links.next of ${path} forms a cycle`,
      );
    }
    visitedUrls.add(url);
    const { resources, nextUrl } = parsePage(await transport.requestJson(url));
    await onPage(resources);
    url = nextUrl;
  }
}

export async function listResources(
  transport: Transport,
  path: string,
  query: Query = {},
): Promise<Resource[]> {
  const resources: Resource[] = [];
  await forEachPage(transport, path, query, page => resources.push(...page));
  return resources;
}
