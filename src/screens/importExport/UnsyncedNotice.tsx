import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Notice";
import { useSyncStatus } from "../../state/SyncProvider";

/** Warns when the sync before a restore did not run, so that the account can hold deletions that undo it. */
export function UnsyncedNotice(): ReactNode {
  const { t } = useTranslation();
  const isUnsynced = useSyncStatus(
    ({ account, isSignedIn, failure }) =>
      account !== null && (!isSignedIn || failure !== null),
  );
  return (
    isUnsynced && (
      <Notice
        icon="triangle-exclamation"
        color="warningIcon"
        title={t("data.preview.unsynced.title")}
        message={t("data.preview.unsynced.message")}
      />
    )
  );
}
