import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../components/Badge";
import type { Release } from "../../domain/records";

const STATE_COLORS = {
  planned: "accentSecondary",
  submitted: "info",
  released: "accent",
} as const;

export function ReleaseStateBadge({
  state,
}: Pick<Release, "state">): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge label={t(`releases.state.${state}`)} color={STATE_COLORS[state]} />
  );
}
