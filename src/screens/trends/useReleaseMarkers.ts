import { useTranslation } from "react-i18next";
import type { ChartMarker } from "../../components/charts/chartTypes";
import {
  readReleaseDates,
  RELEASE_DATE_RECORD_TYPES,
} from "../../database/queries/versions";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";

/** Without `projectId`, the releases of all apps, whose versions would be ambiguous as labels. */
export function useReleaseMarkers(
  projectId: string | undefined,
): ChartMarker[] {
  const { t } = useTranslation();
  const { data: releaseDates = [] } = useDatabaseQuery({
    key: ["releaseDates", projectId],
    dependsOn: [...RELEASE_DATE_RECORD_TYPES],
    read: handle => readReleaseDates(handle, projectId),
  });
  return releaseDates.map(({ date, version, projectName }) =>
    projectId
      ? { date, label: version, description: t("trends.released", { version }) }
      : {
          date,
          description: t("trends.appReleased", { name: projectName, version }),
        },
  );
}
