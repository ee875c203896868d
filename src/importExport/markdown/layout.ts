// The names inside a project's directory. `docs/export-format.md` describes them.
export const FORMAT_VERSION = 1;

export const PROJECT_FILE = "project.md";
export const TRIAGE_FILE = "triage.json";
export const ITEM_DIRECTORY = "items";
export const RELEASE_DIRECTORY = "releases";
export const ATTACHMENT_DIRECTORY = "attachments";
