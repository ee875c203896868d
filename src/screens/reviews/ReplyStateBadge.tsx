import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../components/Badge";
import type { Review } from "../../domain/records";

export function ReplyStateBadge({
  state,
}: {
  state: Review["responseState"];
}): ReactNode {
  const { t } = useTranslation();
  return (
    state !== "none" && (
      <Badge
        icon={state === "pending" ? "clock" : "check"}
        color={state === "pending" ? "warningText" : "textMuted"}
        label={t(`reviews.state.${state}`)}
      />
    )
  );
}
