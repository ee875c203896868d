import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Notice";
import { listConflictCopies } from "../../database/queries/recoveredEdits";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";

/** Leads to the record's latest recovered edit, if it has one. */
export function RecoveredEditsNotice({
  recordId,
}: {
  recordId: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: [copy] = [] } = useDatabaseQuery({
    key: ["latestConflictCopy", recordId],
    dependsOn: ["conflictCopy"],
    read: handle => listConflictCopies(handle, { recordId, limit: 1 }),
  });
  return (
    copy && (
      <Notice
        icon="clock-rotate-left"
        color="warningIcon"
        title={t("sync.recovered.notice.title")}
        message={t("sync.recovered.notice.message")}
        action={{
          label: t("sync.recovered.notice.action"),
          onPress: () =>
            navigation.navigate("RecoveredEdit", { copyId: copy.id }),
        }}
      />
    )
  );
}
