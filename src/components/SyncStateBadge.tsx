import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { SyncState } from "../domain/records";
import { Badge } from "./Badge";

export function SyncStateBadge({
  syncState,
}: {
  syncState: SyncState;
}): ReactNode {
  const { t } = useTranslation();
  return (
    syncState === "failed" && (
      <Badge
        icon="triangle-exclamation"
        color="danger"
        label={t("common.syncFailed")}
      />
    )
  );
}
