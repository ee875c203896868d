import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  UNKNOWN_VALUE,
  useValueFormats,
} from "../../components/charts/useValueFormats";
import { StatCard } from "../../components/StatCard";
import type { Project } from "../../domain/records";
import { useRatingSummary } from "./useStoreFigures";

export function RatingStatCard({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { count, formatRating } = useValueFormats();
  const { data: rating, isPending } = useRatingSummary(project);
  const caption = rating
    ? t("trends.overview.reviewCount", {
        count: rating.reviewCount,
        amount: count.format(rating.reviewCount),
      })
    : t(`trends.overview.${project.storeAppId ? "noReviews" : "notLinked"}`);
  return (
    <StatCard
      icon="star"
      iconColor="warningIcon"
      label={t("trends.overview.rating")}
      value={rating ? formatRating(rating.average) : UNKNOWN_VALUE}
      caption={isPending ? "" : caption}
      onPress={() =>
        navigation.navigate("ReviewList", { projectId: project.id })
      }
    />
  );
}
