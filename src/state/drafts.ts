// Unsaved input, stored under `draft:<kind>:<id>`.
import type { RecordType } from "../domain/records";
import type { KeyValueStorage } from "../platform/services";

/** The type of the record that each kind's id names. The order is that of the recovered text. */
const OWNER_TYPES = {
  /** A composer draft that no screen opens again by itself. Its id names no live record. */
  detachedItem: null,
  newItem: "project",
  item: "item",
  commentEdits: "item",
  newComment: "item",
  project: "project",
  newRelease: "project",
  release: "release",
  whatsNew: "release",
  reply: "review",
  fixReply: "review",
} satisfies Record<string, RecordType | null>;

type DraftKind = keyof typeof OWNER_TYPES;
const DRAFT_KINDS = Object.keys(OWNER_TYPES) as DraftKind[];

export type DraftName =
  | `${DraftKind}:${string}`
  | `share:${string}`
  | "newProject"
  | "newItem";

export interface DraftText {
  title: string;
  body: string;
}

export interface DraftOwner {
  type: RecordType | null;
  id: string;
}

export function getDraftKey(name: DraftName): string {
  return `draft:${name}`;
}

/** Holds the saved values that a form's draft was typed over. */
export function getDraftBaseKey(name: DraftName): string {
  return `draft:base:${name}`;
}

function readDraft<Value>(
  storage: KeyValueStorage,
  name: DraftName,
): Value | undefined {
  const json = storage.getString(getDraftKey(name));
  return json === undefined ? undefined : (JSON.parse(json) as Value);
}

export function hasDraft(storage: KeyValueStorage, name: DraftName): boolean {
  return storage.getString(getDraftKey(name)) !== undefined;
}

/** An owner with several drafts is listed once for each. */
export function listDraftOwners(storage: KeyValueStorage): DraftOwner[] {
  const keys = storage.getAllKeys();
  return DRAFT_KINDS.flatMap(kind => {
    const prefix = getDraftKey(`${kind}:`);
    return keys
      .filter(key => key.startsWith(prefix))
      .map(key => ({ type: OWNER_TYPES[kind], id: key.slice(prefix.length) }));
  });
}

function extractText(
  kind: DraftKind,
  draft: string | Record<string, string>,
): Partial<DraftText> {
  // This draft is kept after it is sent, so it is not unsaved text.
  if (kind === "whatsNew") {
    return {};
  }
  if (typeof draft === "string") {
    return { body: draft };
  }
  if (kind === "commentEdits") {
    return { body: Object.values(draft).join("\n\n") };
  }
  return {
    title: draft.title ?? draft.name ?? draft.version,
    body: draft.body ?? draft.notes,
  };
}

/** Everything that was typed for `ownerId` and not saved; undefined when that is blank. */
export function readDraftText(
  storage: KeyValueStorage,
  ownerId: string,
): DraftText | undefined {
  const texts = DRAFT_KINDS.map(kind =>
    extractText(kind, readDraft(storage, `${kind}:${ownerId}`) ?? {}),
  );
  const title = texts.find(text => text.title?.trim())?.title ?? "";
  const body = texts
    .flatMap(text => [text.title === title ? "" : text.title, text.body])
    .filter(part => part?.trim())
    .join("\n\n");
  return title || body ? { title, body } : undefined;
}

export function removeDrafts(storage: KeyValueStorage, ownerId: string): void {
  for (const kind of DRAFT_KINDS) {
    storage.remove(getDraftKey(`${kind}:${ownerId}`));
    storage.remove(getDraftBaseKey(`${kind}:${ownerId}`));
  }
}

/** Replaces the drafts of `ownerId` with one composer draft of `fields`. Chosen properties and attachments stay. */
export function detachDrafts(
  storage: KeyValueStorage,
  ownerId: string,
  fields: DraftText,
): void {
  const draft = {
    ...readDraft<object>(storage, `newItem:${ownerId}`),
    ...readDraft<object>(storage, `detachedItem:${ownerId}`),
    ...fields,
  };
  removeDrafts(storage, ownerId);
  storage.set(getDraftKey(`detachedItem:${ownerId}`), JSON.stringify(draft));
}
