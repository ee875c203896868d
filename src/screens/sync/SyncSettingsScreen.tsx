import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { Screen, ScrollContent } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { Section } from "../../components/Section";
import { useFormatters } from "../../state/contexts";
import { useSyncStatus } from "../../state/SyncProvider";
import { AccountSections } from "./AccountSections";
import { RecoveredEditsRow } from "./recovery/RecoveredEditsRow";
import { SyncStatusCard } from "./SyncStatusCard";
import { UnsentRecords } from "./UnsentRecords";
import { useQueueCounts } from "./useSyncQueries";

export function SyncSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber } = useFormatters();
  const hasAccount = useSyncStatus(status => status.account !== null);
  const lastSyncAt = useSyncStatus(status => status.lastSyncAt);
  const { pending, failed } = useQueueCounts();
  return (
    <Screen>
      <ScreenHeader title={t("sync.title")} />
      <ScrollContent>
        <SyncStatusCard />
        {hasAccount && (
          <RowGroup>
            <ListRow
              icon="clock"
              title={t("sync.settings.lastSync")}
              value={
                lastSyncAt
                  ? formatDateTime(lastSyncAt)
                  : t("sync.settings.never")
              }
            />
            <ListRow
              icon="cloud-arrow-up"
              title={t("sync.settings.pending")}
              value={t("sync.settings.changeCount", {
                count: pending,
                amount: formatNumber(pending),
              })}
            />
            <RecoveredEditsRow />
          </RowGroup>
        )}
        {failed > 0 && (
          <Section title={t("sync.settings.refused")}>
            <UnsentRecords isFailedOnly totalCount={failed} />
          </Section>
        )}
        <AccountSections />
      </ScrollContent>
    </Screen>
  );
}
