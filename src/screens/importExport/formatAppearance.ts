import type { IconName } from "../../components/Icon";
import type { ImportFormat } from "../../importExport/importSession";
import type { ColorName } from "../../theme/tokens";

export const FORMAT_APPEARANCE: Record<
  ImportFormat,
  { icon: IconName; iconColor: ColorName }
> = {
  fixfinch: { icon: "file-zipper", iconColor: "accent" },
  gitHub: { icon: "code-branch", iconColor: "textMuted" },
  linear: { icon: "list-check", iconColor: "accentSecondary" },
  jira: { icon: "table-columns", iconColor: "info" },
  spreadsheet: { icon: "table", iconColor: "warningText" },
};

export const IMPORT_FORMATS = Object.keys(FORMAT_APPEARANCE) as ImportFormat[];
