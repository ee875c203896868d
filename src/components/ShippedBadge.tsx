import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRecord } from "../hooks/useDatabaseQuery";
import { Badge } from "./Badge";

/** Names the version of the release with `releaseId`, once its state is released. */
export function ShippedBadge({ releaseId }: { releaseId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: release } = useRecord("release", releaseId);
  return (
    release?.state === "released" && (
      <Badge
        icon="rocket"
        color="accentSecondary"
        label={t("inbox.fix.shippedIn", { version: release.version })}
      />
    )
  );
}
