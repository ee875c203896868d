export const MEGABYTE = 1024 * 1024;

/** `docs/importing.md` states these to the user. */
export const MAX_TRACKER_FILE_BYTES = 25 * MEGABYTE;
export const MAX_TRACKER_ROW_COUNT = 100_000;
export const MAX_ARCHIVE_BYTES = 3 * 1024 * MEGABYTE;
export const MAX_ARCHIVE_ENTRY_COUNT = 300_000;
export const MAX_ARCHIVE_TEXT_BYTES = 250 * MEGABYTE;
export const MAX_DOCUMENT_BYTES = 25 * MEGABYTE;
export const MAX_FRONT_MATTER_LENGTH = 500_000;
export const MAX_NESTING_DEPTH = 32;

/** An archive may expand to the larger of this size and this multiple of its own. */
export const MIN_EXPANSION_ALLOWANCE_BYTES = 50 * MEGABYTE;
export const MAX_EXPANSION_RATIO = 100;
