import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "../../components/Card";
import { KIND_APPEARANCE } from "../../components/itemAppearance";
import { ListRow } from "../../components/ListRow";
import { Section } from "../../components/Section";
import { Column } from "../../components/Stack";
import type { ProjectSummary } from "../../database/queries/projectSummaries";
import { ITEM_KINDS } from "../../domain/items";
import { useLayout } from "../../hooks/useLayout";
import { joinDetails } from "../../i18n/joinDetails";
import { useFormatters } from "../../state/contexts";
import { ReleaseCard } from "../releases/ReleaseCard";

export function TrackerSection({
  summary: { project, unresolvedCounts, nextRelease },
}: {
  summary: ProjectSummary;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber, formatDate } = useFormatters();
  const { isWide } = useLayout();
  const projectId = project.id;
  const releaseValue =
    nextRelease &&
    joinDetails(
      nextRelease.version,
      nextRelease.targetDate && formatDate(nextRelease.targetDate),
    );

  const rows = (
    <RowGroup>
      {ITEM_KINDS.map(kind => (
        <ListRow
          key={kind}
          icon={KIND_APPEARANCE[kind].icon}
          iconColor={KIND_APPEARANCE[kind].iconColor}
          title={t(`common.kinds.${kind}`)}
          value={t("projects.overview.openCount", {
            amount: formatNumber(unresolvedCounts[kind]),
          })}
          onPress={() => navigation.navigate("ItemList", { projectId, kind })}
        />
      ))}
      <ListRow
        icon="rocket"
        iconColor="accentSecondary"
        title={t("releases.title")}
        value={releaseValue ?? undefined}
        onPress={() => navigation.navigate("ReleaseList", { projectId })}
      />
    </RowGroup>
  );
  if (!isWide) {
    return rows;
  }
  // Beside the App Store section, a title keeps the columns aligned.
  return (
    <Column gap="md">
      <Section title={t("projects.overview.tracker")}>{rows}</Section>
      {nextRelease && (
        <ReleaseCard
          release={nextRelease}
          onPress={() =>
            navigation.navigate("ReleaseDetail", { releaseId: nextRelease.id })
          }
        />
      )}
    </Column>
  );
}
