import { useTranslation } from "react-i18next";
import type { StoreCategory } from "../../appStore/refresh";
import { useValueFormats } from "../../components/charts/useValueFormats";
import {
  HIGHLIGHT_RECORD_TYPES,
  readRecentProceeds,
  readStoreHighlights,
} from "../../database/queries/storeHighlights";
import { selectCurrency } from "../../database/queries/trends";
import { countUnknownDays } from "../../domain/periods";
import type { Project } from "../../domain/records";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { joinDetails } from "../../i18n/joinDetails";
import { useFormatSalesAmount } from "../trends/useFormatSalesAmount";
import { useTrendsView } from "../trends/useTrendsView";
import { useRatingSummary, useRecentDownloads } from "./useStoreFigures";

type RowValues = Partial<Record<StoreCategory, string>>;

function useReviewsValue(project: Project): string | undefined {
  const { t } = useTranslation();
  const { count } = useValueFormats();
  const { data: rating } = useRatingSummary(project);
  if (!rating) {
    return undefined;
  }
  return rating.unansweredCount > 0
    ? t("trends.overview.unanswered", {
        count: rating.unansweredCount,
        amount: count.format(rating.unansweredCount),
      })
    : t("trends.overview.allAnswered");
}

/** The proceeds in one currency, with the number of others; for a free app, its downloads. */
function useSalesValue(project: Project): string | undefined {
  const { t } = useTranslation();
  const formatSalesAmount = useFormatSalesAmount();
  const [{ preferredCurrency }] = useTrendsView();
  const { data: downloads } = useRecentDownloads(project);
  const { data: proceeds } = useDatabaseQuery({
    key: ["recentProceeds", project.sku],
    dependsOn: ["salesReport"],
    read: handle => readRecentProceeds(handle, project),
  });
  if (!proceeds || !downloads) {
    return undefined;
  }
  const hasUnknownDays = countUnknownDays(downloads.days) > 0;
  const total = selectCurrency(proceeds, preferredCurrency);
  const { amount, isApproximate } = total ?? downloads;
  const amountText = formatSalesAmount(
    { amount, isApproximate: isApproximate || hasUnknownDays },
    total?.key,
  );
  if (!total) {
    return t("trends.overview.monthUnits", {
      count: Number(amount),
      amount: amountText,
    });
  }
  return proceeds.length > 1
    ? t("trends.overview.monthProceedsAndMore", {
        amount: amountText,
        count: proceeds.length - 1,
      })
    : t("trends.overview.monthProceeds", { amount: amountText });
}

/** A category without data has no value. */
export function useStoreRowValues(project: Project): RowValues {
  const { t } = useTranslation();
  const { count, rate, formatMeasurement } = useValueFormats();
  const values: RowValues = {
    reviews: useReviewsValue(project),
    sales: useSalesValue(project),
  };
  const { data: highlights } = useDatabaseQuery({
    key: ["storeHighlights", project.id],
    dependsOn: HIGHLIGHT_RECORD_TYPES,
    read: handle => readStoreHighlights(handle, project.id),
  });
  if (!highlights) {
    return values;
  }

  const {
    conversionRate,
    betaReportCount,
    newBetaCount,
    launchTime,
    currentVersion,
  } = highlights;
  if (conversionRate !== null) {
    values.analytics = t("trends.overview.conversion", {
      amount: rate.format(conversionRate),
    });
  }
  if (newBetaCount > 0) {
    values.beta = t("trends.overview.betaNew", {
      amount: count.format(newBetaCount),
    });
  } else if (betaReportCount > 0) {
    values.beta = t("trends.overview.betaReports", {
      count: betaReportCount,
      amount: count.format(betaReportCount),
    });
  }
  if (launchTime) {
    values.performance = t("trends.overview.launch", {
      amount: formatMeasurement(launchTime.value),
      unit: launchTime.unit,
    });
  }
  if (currentVersion) {
    const stage = t(`metrics.versions.stage.${currentVersion.stage}`);
    values.versions = joinDetails(currentVersion.version, stage);
  }
  return values;
}
