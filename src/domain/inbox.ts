/** Feedback that was older than this at a project's first import stays out of the Inbox. */
export const FIRST_IMPORT_DAY_COUNT = 14;

export const INBOX_FILTERS = ["all", "reviews", "beta", "fixed"] as const;
export type InboxFilter = (typeof INBOX_FILTERS)[number];
