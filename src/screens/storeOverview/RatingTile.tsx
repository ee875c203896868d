import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  UNKNOWN_VALUE,
  useValueFormats,
} from "../../components/charts/useValueFormats";
import { MetricTile } from "../../components/MetricTile";
import type { Project } from "../../domain/records";
import { useRatingSummary } from "./useStoreFigures";

/** A project without a store app leaves the room to its other tiles. */
export function RatingTile({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const { formatRating } = useValueFormats();
  const { data: rating } = useRatingSummary(project);
  return (
    !!project.storeAppId && (
      <MetricTile
        label={t("trends.overview.rating")}
        value={rating ? formatRating(rating.average) : UNKNOWN_VALUE}
        color="warningIcon"
      />
    )
  );
}
