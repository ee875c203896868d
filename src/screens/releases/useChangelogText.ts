import { useTranslation } from "react-i18next";
import { toCalendarDate } from "../../domain/calendarDates";
import type { ChangelogText } from "../../domain/changelog";
import { useFormatters, useServices } from "../../state/contexts";

/** Without a `date`, the changelog is dated today. */
export function useChangelogText(date?: string | null): ChangelogText {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const { clock } = useServices();
  return {
    date: formatLongDate(date ?? toCalendarDate(clock.now())),
    headings: {
      feature: t("releases.changelog.feature"),
      bug: t("releases.changelog.bug"),
      idea: t("releases.changelog.idea"),
    },
  };
}
