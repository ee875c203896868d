import { getTableColumns } from "drizzle-orm";
import { items } from "../schema/tracker";

const { body, editTimes, ...summaryColumns } = getTableColumns(items);

/** Selects an `ItemSummary`. */
export const ITEM_SUMMARY_COLUMNS = summaryColumns;
