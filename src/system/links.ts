import { validate as isUuid } from "uuid";
import { ITEM_KINDS, type ItemKind } from "../domain/items";

export const LINK_SCHEME = "fixfinch";

/** The hosts whose path is the id of a record. */
const RECORD_HOSTS = ["project", "item", "release", "review"] as const;
/** Screens of one project: `project/<id>/<section>`. */
const PROJECT_SECTIONS = ["releases", "reviews", "trends"] as const;

export type RecordLinkType = (typeof RECORD_HOSTS)[number];
export type ProjectSection = (typeof PROJECT_SECTIONS)[number];

export interface ComposerFields {
  projectId?: string;
  kind: ItemKind;
  title?: string;
  body?: string;
}

export type Link =
  | { target: RecordLinkType; id: string }
  | { target: "projectSection"; id: string; section: ProjectSection }
  | { target: "trends" }
  | { target: "search" }
  | { target: "new"; fields: ComposerFields };

export function buildRecordUrl(type: RecordLinkType, id: string): string {
  return `${LINK_SCHEME}://${type}/${id}`;
}

export function buildSectionUrl(
  projectId: string,
  section: ProjectSection,
): string {
  return `${buildRecordUrl("project", projectId)}/${section}`;
}

function findMember<Member>(
  members: readonly Member[],
  text: string | undefined,
): Member | undefined {
  return members.find(member => member === text);
}

/** Undefined for a malformed escape. React Native's `URLSearchParams` cuts a value at its first `=`. */
function parseQuery(query: string): Map<string, string> | undefined {
  try {
    return new Map(
      query.split("&").map(pair => {
        const [name = "", ...valueParts] = pair.replace(/\+/g, " ").split("=");
        return [name, decodeURIComponent(valueParts.join("="))];
      }),
    );
  } catch {
    return undefined;
  }
}

function parseComposerLink(query: string): Link | undefined {
  const parameters = parseQuery(query);
  return (
    parameters && {
      target: "new",
      fields: {
        projectId: parameters.get("project")?.toLowerCase(),
        kind: findMember(ITEM_KINDS, parameters.get("kind")) ?? "bug",
        title: parameters.get("title"),
        body: parameters.get("body"),
      },
    }
  );
}

function parseRecordLink([host, id = "", sectionName, ...rest]: string[]):
  | Link
  | undefined {
  const target = findMember(RECORD_HOSTS, host);
  if (!target || !isUuid(id) || rest.length > 0) {
    return undefined;
  }
  if (sectionName === undefined) {
    return { target, id };
  }
  const section = findMember(PROJECT_SECTIONS, sectionName);
  return target === "project" && section
    ? { target: "projectSection", id, section }
    : undefined;
}

/** Undefined when `url` is not a link that this version knows. */
export function parseLink(url: string): Link | undefined {
  const [, scheme, path = "", query = ""] =
    /^([^:]+):\/\/([^?#]*)\??([^#]*)/.exec(url) ?? [];
  if (scheme?.toLowerCase() !== LINK_SCHEME) {
    return undefined;
  }
  const segments = path.toLowerCase().split("/").filter(Boolean);
  const route = segments.join("/");
  if (route === "new") {
    return parseComposerLink(query);
  }
  return route === "trends" || route === "search"
    ? { target: route }
    : parseRecordLink(segments);
}
