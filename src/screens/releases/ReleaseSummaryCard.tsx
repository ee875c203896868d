import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/Button";
import { Card } from "../../components/Card";
import { Markdown } from "../../components/markdown/Markdown";
import { MetricTile, MetricTileRow } from "../../components/MetricTile";
import { ProgressBar } from "../../components/ProgressBar";
import { Row, SpreadRow } from "../../components/Stack";
import { SyncStateBadge } from "../../components/SyncStateBadge";
import type { ReleaseDetails } from "../../database/queries/releases";
import { countDaysBetween, toCalendarDate } from "../../domain/calendarDates";
import { useFormatters, useServices } from "../../state/contexts";
import { ReleaseStateBadge } from "./ReleaseStateBadge";

function CountdownTile({ targetDate }: { targetDate: string }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const dayCount = countDaysBetween(
    toCalendarDate(useServices().clock.now()),
    targetDate,
  );
  return dayCount < 0 ? (
    <MetricTile
      label={t("releases.detail.daysLate")}
      value={formatNumber(-dayCount)}
      color="danger"
    />
  ) : (
    <MetricTile
      label={t("releases.detail.daysLeft")}
      value={formatNumber(dayCount)}
      color="warningIcon"
    />
  );
}

export function ReleaseSummaryCard({
  details: { release, itemCount, resolvedCount },
}: {
  details: ReleaseDetails;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatNumber } = useFormatters();
  const describeDate = (date: string | null): string =>
    date ? formatDate(date) : t("releases.noDate");
  return (
    <Card>
      <Row gap="sm">
        <SpreadRow grows>
          <AppText role="heading" variant="display">
            {release.version}
          </AppText>
          <Row gap="sm" wraps>
            <SyncStateBadge syncState={release.syncState} />
            <ReleaseStateBadge state={release.state} />
          </Row>
        </SpreadRow>
        <IconButton
          icon="pen"
          label={t("releases.detail.edit")}
          onPress={() =>
            navigation.navigate("ReleaseEditor", {
              projectId: release.projectId,
              releaseId: release.id,
            })
          }
        />
      </Row>
      {release.state === "released" ? (
        <MetricTileRow>
          <MetricTile
            label={t("releases.detail.releasedOn")}
            value={describeDate(release.releasedAt)}
            color="accentSecondary"
          />
          <MetricTile
            label={t("releases.detail.items")}
            value={formatNumber(itemCount)}
            color="accent"
          />
        </MetricTileRow>
      ) : (
        <>
          <MetricTileRow>
            <MetricTile
              label={t("releases.detail.targetDate")}
              value={describeDate(release.targetDate)}
              color="accentSecondary"
            />
            {release.targetDate && (
              <CountdownTile targetDate={release.targetDate} />
            )}
            <MetricTile
              label={t("releases.detail.resolved")}
              value={t("releases.detail.resolvedValue", {
                resolved: resolvedCount,
                total: itemCount,
              })}
              color="accent"
            />
          </MetricTileRow>
          <ProgressBar fraction={resolvedCount / itemCount} />
        </>
      )}
      {release.notes.trim() !== "" && <Markdown text={release.notes} />}
    </Card>
  );
}
