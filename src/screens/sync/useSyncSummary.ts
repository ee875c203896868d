import { useTranslation } from "react-i18next";
import type { IconName } from "../../components/Icon";
import { useFormatters } from "../../state/contexts";
import { useSyncStatus } from "../../state/SyncProvider";
import { getSyncCondition, type SyncCondition } from "../../sync/syncStatus";
import type { ColorName } from "../../theme/tokens";
import { useQueueCounts } from "./useSyncQueries";

interface Appearance {
  icon: IconName;
  color: ColorName;
}

const APPEARANCES: Record<SyncCondition, Appearance> = {
  local: { icon: "cloud", color: "info" },
  paused: { icon: "pause", color: "warningIcon" },
  downloading: { icon: "cloud-arrow-down", color: "info" },
  offline: { icon: "plane", color: "textMuted" },
  network: { icon: "triangle-exclamation", color: "warningIcon" },
  server: { icon: "triangle-exclamation", color: "warningIcon" },
  storage: { icon: "circle-exclamation", color: "danger" },
  refused: { icon: "circle-exclamation", color: "danger" },
  syncing: { icon: "cloud-arrow-up", color: "info" },
  upToDate: { icon: "cloud", color: "accent" },
};

export interface SyncSummary extends Appearance {
  condition: SyncCondition;
  title: string;
  message: string;
}

/** The state of sync in the user's words; undefined until it is known. */
export function useSyncSummary(): SyncSummary | undefined {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const counts = useQueueCounts();
  const condition = useSyncStatus(status => getSyncCondition(status, counts));
  const pulledCount = useSyncStatus(status => status.pulledCount);
  return (
    condition && {
      condition,
      ...APPEARANCES[condition],
      title: t(`sync.status.${condition}.title`),
      message:
        condition === "downloading" && pulledCount > 0
          ? t("sync.status.receivedCount", {
              count: pulledCount,
              amount: formatNumber(pulledCount),
            })
          : t(`sync.status.${condition}.message`),
    }
  );
}
