import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { RefreshScope } from "../../appStore/refresh";
import { ProgressBar } from "../../components/ProgressBar";
import { useStoreProgress } from "../../hooks/useStoreRefresh";

/** Shows that a refresh has begun before its first request has ended. */
const MIN_FRACTION = 0.04;

export function RefreshProgressBar({
  category,
  projectId,
}: RefreshScope): ReactNode {
  const { t } = useTranslation();
  const fraction = useStoreProgress(category, projectId);
  return (
    <ProgressBar
      fraction={Math.max(fraction, MIN_FRACTION)}
      label={t("storeConnection.refresh.running")}
    />
  );
}
