import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Notice";
import type { ReleaseDetails } from "../../database/queries/releases";
import { writeRecords } from "../../database/writeRecords";
import { isUnresolved, UNRESOLVED_STATUSES } from "../../domain/items";
import { useAction } from "../../hooks/useAction";
import { useDatabase } from "../../state/contexts";

/** Points out what the next release's changelog would miss. */
export function StagingNotice({
  details: { release, staged, assigned },
}: {
  details: ReleaseDetails;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const database = useDatabase();
  const resolvedIds = assigned
    .filter(item => !isUnresolved(item))
    .map(item => item.id);
  const stageResolved = useAction(() =>
    writeRecords(database, writer =>
      writer.update("item", resolvedIds, { staged: true }),
    ),
  );

  if (resolvedIds.length > 0) {
    return (
      <Notice
        icon="box-archive"
        color="warningIcon"
        title={t("releases.detail.resolvedNotStaged", {
          count: resolvedIds.length,
        })}
        message={t("releases.detail.resolvedNotStagedHint")}
        action={{
          label: t("releases.detail.stage"),
          onPress: stageResolved.run,
        }}
      />
    );
  }
  return (
    staged.length === 0 && (
      <Notice
        icon="box-archive"
        color="textMuted"
        title={t("releases.detail.nothingStaged")}
        message={t("releases.detail.nothingStagedHint")}
        action={{
          label: t("releases.detail.browse"),
          onPress: () =>
            navigation.navigate("ItemList", {
              projectId: release.projectId,
              kind: "bug",
              status: [...UNRESOLVED_STATUSES, "resolved"],
            }),
        }}
      />
    )
  );
}
