import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { SyncState } from "../domain/records";
import { useSyncStatus } from "../state/SyncProvider";
import { AppText } from "./AppText";
import { Badge } from "./Badge";
import { Icon } from "./Icon";
import { Row } from "./Stack";

/** Shows nothing before the first sign-in, when every record is pending. */
export function SyncStateBadge({
  syncState,
}: {
  syncState: SyncState;
}): ReactNode {
  const { t } = useTranslation();
  const hasAccount = useSyncStatus(status => status.account !== null);
  if (!hasAccount || syncState === "synced") {
    return null;
  }
  return syncState === "failed" ? (
    <Badge
      icon="triangle-exclamation"
      color="danger"
      label={t("common.syncFailed")}
    />
  ) : (
    <Row gap="xs">
      <Icon name="cloud-arrow-up" size={11} color="textMuted" />
      <AppText variant="caption" color="textMuted">
        {t("common.pendingSync")}
      </AppText>
    </Row>
  );
}
