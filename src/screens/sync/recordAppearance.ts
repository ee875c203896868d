import type { IconName } from "../../components/Icon";
import type { RecoverableType } from "../../domain/recoveredEdits";
import { shortenText } from "../../domain/shortenText";

export const RECORD_ICONS: Record<RecoverableType, IconName> = {
  project: "layer-group",
  item: "list-check",
  release: "rocket",
  comment: "comment",
  attachment: "paperclip",
};

const MAX_LABEL_LENGTH = 80;

/** A comment's label is its whole text. */
export function shortenLabel(label: string): string {
  return shortenText(label, MAX_LABEL_LENGTH);
}
