import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { ProgressBar } from "../../components/ProgressBar";
import { Row, SpreadRow } from "../../components/Stack";
import { SyncStateBadge } from "../../components/SyncStateBadge";
import type { ReleaseProgress } from "../../database/queries/releases";
import type { Release } from "../../domain/records";
import { useFormatters } from "../../state/contexts";
import { ReleaseStateBadge } from "./ReleaseStateBadge";
import { useTargetDateText } from "./useTargetDateText";

interface ReleaseCardProps {
  release: Release & ReleaseProgress;
  isSelected?: boolean;
  onPress(): void;
}

export function ReleaseCard({
  release,
  isSelected,
  onPress,
}: ReleaseCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { targetDate, releasedAt, itemCount, resolvedCount } = release;
  const targetDateText = useTargetDateText(targetDate);
  const isReleased = release.state === "released";

  function describeDate(): string {
    if (isReleased) {
      return releasedAt ? formatDate(releasedAt) : t("releases.noDate");
    }
    return targetDateText;
  }

  function describeItems(): string {
    if (isReleased) {
      return t("releases.itemCount", { count: itemCount });
    }
    return itemCount > 0
      ? t("releases.progress", { resolved: resolvedCount, total: itemCount })
      : t("releases.noItems");
  }

  return (
    <Card isSelected={isSelected} onPress={onPress}>
      <SpreadRow>
        <AppText variant="title" numberOfLines={1}>
          {release.version}
        </AppText>
        <Row gap="sm" wraps>
          <SyncStateBadge syncState={release.syncState} />
          <ReleaseStateBadge state={release.state} />
        </Row>
      </SpreadRow>
      {!isReleased && <ProgressBar fraction={resolvedCount / itemCount} />}
      <SpreadRow>
        <AppText variant="label" color="textMuted">
          {describeItems()}
        </AppText>
        <AppText variant="label" color="textMuted">
          {describeDate()}
        </AppText>
      </SpreadRow>
    </Card>
  );
}
