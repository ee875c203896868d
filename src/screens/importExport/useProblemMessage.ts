import { useTranslation } from "react-i18next";
import type {
  AdjustmentReason,
  ImportNotice,
  SkipReason,
} from "../../importExport/importBatch";
import { COLUMN_FIELDS } from "../../importExport/trackers/tableMapping";
import { useFormatters } from "../../state/contexts";

export type Problem = ImportNotice<SkipReason | AdjustmentReason>;

/** Returns a function that words why a file or a record was refused or adjusted. */
export function useProblemMessage(): (
  problem: Omit<Problem, "label">,
) => string {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return ({ reason, field, limit, ...details }) => {
    // Any other field keeps the name that it has in the file.
    const columnField = COLUMN_FIELDS.find(name => name === field);
    return t(`data.problems.${reason}`, {
      ...details,
      field: columnField ? t(`data.fields.${columnField}`) : field,
      limit: limit && formatNumber(limit),
    });
  };
}
