import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Notice";
import { useSyncStatus } from "../../state/SyncProvider";
import { useQueueCounts } from "./useSyncQueries";
import { useSyncSummary } from "./useSyncSummary";

/** Shows only what needs the user's attention, so that a short outage goes unnoticed. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useSyncSummary();
  const { pending } = useQueueCounts();
  const hasFailedRepeatedly = useSyncStatus(
    status => (status.failure?.count ?? 0) > 1,
  );

  switch (summary?.condition) {
    case "local":
    case "paused":
      return (
        <Notice
          {...summary}
          action={{
            label: t("sync.signIn.action"),
            onPress: () => navigation.navigate("SignIn"),
          }}
        />
      );
    case "downloading":
      return <Notice {...summary} />;
    case "offline":
      return pending > 0 && <Notice {...summary} />;
    case "network":
    case "server":
    case "storage":
    case "refused":
      return (
        (hasFailedRepeatedly || summary.condition === "refused") && (
          <Notice
            {...summary}
            action={{
              label: t("sync.details"),
              onPress: () => navigation.navigate("SyncSettings"),
            }}
          />
        )
      );
    default:
      return null;
  }
}
