import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { readReleases } from "../../database/queries/releases";
import { readVersionTimelines } from "../../database/queries/versions";
import { findReleaseToMark, type VersionTimeline } from "../../domain/versions";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { MarkReleasedSheet } from "../releases/MarkReleasedSheet";
import type { ScreenProps } from "../routes";
import { StoreDashboard } from "../storeOverview/StoreDashboard";
import { VersionCard } from "./VersionCard";

const PAGE_SIZE = 10;

function VersionList({
  projectId,
  timelines,
}: {
  projectId: string;
  timelines: VersionTimeline[];
}): ReactNode {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const [releaseIdToMark, setReleaseIdToMark] = useState<string>();
  const { data: releases = [] } = useDatabaseQuery({
    key: ["versionReleases", projectId],
    dependsOn: ["release"],
    read: handle => readReleases(handle, projectId),
  });
  const platforms = new Set(timelines.map(({ platform }) => platform));
  return (
    <>
      {timelines.slice(0, shownCount).map(timeline => {
        const release = findReleaseToMark(timeline, releases);
        return (
          <VersionCard
            key={`${timeline.platform} ${timeline.version}`}
            timeline={timeline}
            showsPlatform={platforms.size > 1}
            onMarkReleased={release && (() => setReleaseIdToMark(release.id))}
          />
        );
      })}
      {timelines.length > shownCount && (
        <Button
          variant="secondary"
          label={t("metrics.versions.showEarlier")}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
      <AppText variant="caption" color="textMuted" isCentered>
        {t("metrics.versions.footnote")}
      </AppText>
      {releaseIdToMark && (
        <MarkReleasedSheet
          releaseId={releaseIdToMark}
          onClose={() => setReleaseIdToMark(undefined)}
        />
      )}
    </>
  );
}

export function VersionsScreen({ route }: ScreenProps<"Versions">): ReactNode {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const query = useDatabaseQuery({
    key: ["versionTimelines", projectId],
    dependsOn: ["versionState"],
    read: handle => readVersionTimelines(handle, projectId),
  });
  return (
    <StoreDashboard
      category="versions"
      projectId={projectId}
      query={query}
      isFullWidth={false}
      emptyState={{
        icon: "code-branch",
        iconColor: "accentSecondary",
        sideIcons: [
          { name: "hourglass-half", color: "warningIcon" },
          { name: "circle-check", color: "accent" },
        ],
        title: t("metrics.versions.empty.title"),
        message: t("metrics.versions.empty.message"),
      }}>
      {timelines => <VersionList projectId={projectId} timelines={timelines} />}
    </StoreDashboard>
  );
}
