import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Sparkline } from "../../components/charts/Sparkline";
import { useValueFormats } from "../../components/charts/useValueFormats";
import { Icon } from "../../components/Icon";
import { Column, Row } from "../../components/Stack";
import type { Project } from "../../domain/records";
import { useDownloadsSummary, useRecentDownloads } from "./useStoreFigures";

const SPARKLINE_DAY_COUNT = 14;

/** The two weeks that the 7-day change compares, over the last week's total. */
export function DownloadsSparkline({
  project,
}: {
  project: Project;
}): ReactNode {
  const { t } = useTranslation();
  const { count } = useValueFormats();
  const { data: series } = useRecentDownloads(project);
  const { data: downloads } = useDownloadsSummary(project);
  if (!series || !downloads) {
    return null;
  }
  return (
    <Column
      accessible
      role="img"
      aria-label={t("trends.overview.weekDownloads", {
        count: downloads.count,
        amount: count.format(downloads.count),
      })}
      style={styles.figure}>
      <Sparkline
        values={series.days.slice(-SPARKLINE_DAY_COUNT).map(day => day.value)}
        color="accent"
        width={68}
      />
      <Row gap="xs">
        <Icon name="download" size={9} color="textMuted" />
        <AppText
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={1.3}>
          {t("trends.overview.weekDownloadsShort", {
            amount: count.formatShort(downloads.count),
          })}
        </AppText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: "flex-end", gap: 2 },
});
