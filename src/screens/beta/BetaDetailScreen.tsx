import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { AssetGallery } from "../../components/assets/AssetGallery";
import { Card } from "../../components/Card";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { SpreadRow } from "../../components/Stack";
import { readBetaEntry } from "../../database/queries/feedbackDetails";
import { TRIAGE_RECORD_TYPES } from "../../database/queries/feedbackSql";
import type { BetaGroup } from "../../domain/feedback";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { joinDetails } from "../../i18n/joinDetails";
import { useFormatters } from "../../state/contexts";
import { SPACING } from "../../theme/tokens";
import { EntryDetailFrame } from "../inbox/EntryDetailFrame";
import { LinkedItemSection } from "../inbox/LinkedItemSection";
import type { ScreenProps } from "../routes";
import { BetaKindBadge } from "./BetaSummary";
import { CrashedThread } from "./CrashedThread";
import { describeBeta, describeDevice, getReportTitle } from "./describeBeta";
import { GroupReports } from "./GroupReports";

function LatestReportCard({ group }: { group: BetaGroup }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { report } = group;
  const comment = report.comment.trim();
  return (
    <Card style={styles.card}>
      <SpreadRow>
        <BetaKindBadge group={group} />
        <AppText variant="label" color="textMuted">
          {formatDateTime(report.createdDate)}
        </AppText>
      </SpreadRow>
      {/* Without an exception, the title would only repeat the comment. */}
      {(report.exceptionType !== null || comment === "") && (
        <AppText role="heading" variant="title" selectable>
          {getReportTitle(t, report)}
        </AppText>
      )}
      {comment !== "" && <AppText selectable>{comment}</AppText>}
      <AppText variant="label" color="textMuted">
        {joinDetails(describeBeta(t, report), describeDevice(report))}
      </AppText>
    </Card>
  );
}

export function BetaDetail({
  reportId,
  isBesideList,
}: {
  reportId: string;
  isBesideList?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const query = useDatabaseQuery({
    key: ["betaEntry", reportId],
    dependsOn: ["betaFeedback", ...TRIAGE_RECORD_TYPES],
    keepsPreviousData: true,
    read: handle => readBetaEntry(handle, reportId),
  });
  return (
    <EntryDetailFrame
      title={t("inbox.beta.title")}
      isBesideList={isBesideList}
      query={query}>
      {({ group, item, fix }) => (
        <>
          {fix && (
            <Notice
              icon="rotate-left"
              color="warningIcon"
              title={t("inbox.fix.regression")}
              message={t("inbox.fix.regressionMessage", {
                version: fix.version,
              })}
            />
          )}
          <LatestReportCard group={group} />
          {group.report.screenshots.length > 0 && (
            <AssetGallery
              assets={group.report.screenshots}
              tileWidth={140}
              tileHeight={302}
            />
          )}
          {item && <LinkedItemSection item={item} />}
          {group.report.kind === "crash" && (
            <CrashedThread report={group.report} />
          )}
          {group.reportCount > 1 && <GroupReports group={group} />}
        </>
      )}
    </EntryDetailFrame>
  );
}

export function BetaDetailScreen({
  route,
}: ScreenProps<"BetaFeedbackDetail">): ReactNode {
  return (
    <Screen>
      <BetaDetail reportId={route.params.reportId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
