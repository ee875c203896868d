import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { QueryView } from "../../components/QueryView";
import { Screen, ScrollContent } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { Section } from "../../components/Section";
import { SplitView } from "../../components/SplitView";
import { readReleasesWithProgress } from "../../database/queries/releases";
import { findNextRelease } from "../../domain/releases";
import { useDatabaseQuery, useRecord } from "../../hooks/useDatabaseQuery";
import { useLayout } from "../../hooks/useLayout";
import { useSyncRefreshControl } from "../../hooks/useSyncRefreshControl";
import type { ScreenProps } from "../routes";
import { ReleaseCard } from "./ReleaseCard";
import { ReleaseDetail } from "./ReleaseDetailScreen";

export function ReleaseListScreen({
  navigation,
  route,
}: ScreenProps<"ReleaseList">): ReactNode {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const refreshControl = useSyncRefreshControl();
  const { data: project } = useRecord("project", projectId);
  const query = useDatabaseQuery({
    key: ["releases", projectId],
    dependsOn: ["release", "item"],
    read: handle => readReleasesWithProgress(handle, projectId),
  });
  const [selectedId, setSelectedId] = useState<string>();

  const releases = query.data ?? [];
  const shownRelease =
    releases.find(release => release.id === selectedId) ??
    findNextRelease(releases) ??
    releases[0];
  // Keeps the default selection when marking it released makes another release the next one.
  if (shownRelease && shownRelease.id !== selectedId) {
    setSelectedId(shownRelease.id);
  }
  const sections = [
    {
      title: t("releases.upcoming"),
      releases: releases
        .filter(release => release.state !== "released")
        .reverse(),
    },
    {
      title: t("releases.shipped"),
      releases: releases.filter(release => release.state === "released"),
    },
  ].filter(section => section.releases.length > 0);

  const openEditor = (): void =>
    navigation.navigate("ReleaseEditor", { projectId });
  const openRelease = (releaseId: string): void =>
    isWide
      ? setSelectedId(releaseId)
      : navigation.navigate("ReleaseDetail", { releaseId });

  const header = (
    <ScreenHeader title={t("releases.title")} subtitle={project?.name}>
      {releases.length > 0 && (
        <IconButton
          icon="plus"
          variant="primary"
          label={t("releases.new")}
          onPress={openEditor}
        />
      )}
    </ScreenHeader>
  );

  if (!shownRelease) {
    return (
      <Screen>
        {header}
        <QueryView
          query={project === null ? { ...query, data: null } : query}
          skeleton={[104, 104, 88]}>
          {() => (
            <EmptyState
              icon="rocket"
              iconColor="accentSecondary"
              title={t("releases.empty.title")}
              message={t("releases.empty.message")}
              action={{
                icon: "plus",
                label: t("releases.new"),
                onPress: openEditor,
              }}
            />
          )}
        </QueryView>
      </Screen>
    );
  }
  return (
    <Screen>
      <SplitView
        detail={
          <ReleaseDetail
            key={shownRelease.id}
            releaseId={shownRelease.id}
            isBesideList
          />
        }>
        {header}
        <ScrollContent refreshControl={refreshControl}>
          {sections.map(section => (
            <Section key={section.title} title={section.title}>
              {section.releases.map(release => (
                <ReleaseCard
                  key={release.id}
                  release={release}
                  isSelected={isWide && release === shownRelease}
                  onPress={() => openRelease(release.id)}
                />
              ))}
            </Section>
          ))}
        </ScrollContent>
      </SplitView>
    </Screen>
  );
}
