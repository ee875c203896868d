import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Notice";
import { TYPES_WITH_ASSETS } from "../../domain/assetReferences";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { useDatabase, useFormatters, useServices } from "../../state/contexts";
import { countMissingAssets } from "../../sync/localFiles";

/** Warns, before the device leaves its account, of the files that only that account has. */
export function MissingFilesNotice({
  message,
}: {
  message: string;
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { files } = useServices();
  const database = useDatabase();
  const { data: count = 0 } = useDatabaseQuery({
    key: ["missingAssetCount"],
    dependsOn: TYPES_WITH_ASSETS,
    read: () => countMissingAssets(database, files),
  });
  return (
    count > 0 && (
      <Notice
        icon="paperclip"
        color="warningIcon"
        title={t("sync.missingFiles.title", {
          count,
          amount: formatNumber(count),
        })}
        message={message}
      />
    )
  );
}
