import { useTranslation } from "react-i18next";
import { joinDetails } from "../../i18n/joinDetails";
import { useFormatters } from "../../state/contexts";

/** "Jan 16 · in 6 days" */
export function useTargetDateText(targetDate: string | null): string {
  const { t } = useTranslation();
  const { formatDate, formatCountdown } = useFormatters();
  return targetDate
    ? joinDetails(formatDate(targetDate), formatCountdown(targetDate))
    : t("releases.noDate");
}
