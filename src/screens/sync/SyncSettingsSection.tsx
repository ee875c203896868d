import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { Section } from "../../components/Section";
import { useFormatters } from "../../state/contexts";
import { useSyncStatus } from "../../state/SyncProvider";
import { RecoveredEditsRow } from "./recovery/RecoveredEditsRow";
import { useRecoveredEditCount } from "./useSyncQueries";
import { useSyncSummary } from "./useSyncSummary";

export function SyncSettingsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimeAgo } = useFormatters();
  const summary = useSyncSummary();
  const lastSyncAt = useSyncStatus(status => status.lastSyncAt);
  const recoveredCount = useRecoveredEditCount();
  return (
    <Section title={t("sync.title")}>
      <RowGroup>
        <ListRow
          icon={summary?.icon ?? "cloud"}
          iconColor={summary?.color}
          title={summary?.title ?? t("sync.title")}
          value={lastSyncAt ? formatTimeAgo(lastSyncAt) : undefined}
          onPress={() => navigation.navigate("SyncSettings")}
        />
        {recoveredCount > 0 && <RecoveredEditsRow />}
      </RowGroup>
    </Section>
  );
}
