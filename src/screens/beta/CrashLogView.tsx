import { useQuery } from "@tanstack/react-query";
import { strFromU8 } from "fflate";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Notice";
import { Skeleton } from "../../components/Skeleton";
import type { AssetFile } from "../../domain/records";
import { useAssetFile } from "../../hooks/useAssetFile";
import { useServices } from "../../state/contexts";

/** A log can be 25 MB; the crashed thread is near its start. */
export const MAX_SHOWN_LOG_BYTES = 512 * 1024;

interface CrashLogViewProps {
  log: AssetFile;
  children(text: string, path: string): ReactNode;
}

/** Downloads and reads a crash log, and shows the loading and error states of both. */
export function CrashLogView({ log, children }: CrashLogViewProps): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const file = useAssetFile(log.assetId, { downloadsAutomatically: true });
  const path = file.status === "ready" ? file.path : "";
  const range = {
    offset: 0,
    length: Math.min(log.sizeBytes, MAX_SHOWN_LOG_BYTES),
  };
  const {
    data: text,
    isError,
    refetch,
  } = useQuery({
    queryKey: ["crashLog", path],
    queryFn: async () => strFromU8(await files.readBytes(path, range)),
    enabled: path !== "",
  });

  if (text !== undefined) {
    return children(text, path);
  }
  if (isError || "download" in file) {
    return (
      <Notice
        icon="triangle-exclamation"
        color="warningIcon"
        title={t("inbox.beta.log.unreadable")}
        message={t("inbox.beta.log.unreadableMessage")}
        action={{
          label: t("common.retry"),
          onPress: "download" in file ? file.download : refetch,
        }}
      />
    );
  }
  return <Skeleton blockHeights={[220]} />;
}
