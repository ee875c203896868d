import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import { Section } from "../../components/Section";
import { readGroupReports } from "../../database/queries/betaGroups";
import type { BetaGroup } from "../../domain/feedback";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { joinDetails } from "../../i18n/joinDetails";
import { useFormatters } from "../../state/contexts";
import { describeBuild, describeDevice } from "./describeBeta";

const INITIAL_COUNT = 5;
const COUNT_STEP = 20;

/** Each crash of a group, with what its tester wrote. A row opens that crash's log. */
export function GroupReports({ group }: { group: BetaGroup }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAge, formatNumber } = useFormatters();
  const [limit, setLimit] = useState(INITIAL_COUNT);
  const { data: reports = [group.report] } = useDatabaseQuery({
    key: ["groupReports", group.report.id, limit],
    dependsOn: ["betaFeedback"],
    keepsPreviousData: true,
    read: handle => readGroupReports(handle, group.report, limit),
  });
  return (
    <Section
      title={t("inbox.beta.reports")}
      detail={formatNumber(group.reportCount)}>
      <RowGroup>
        {reports.map(report => {
          const { crashLog: log, comment } = report;
          const details = joinDetails(
            describeBuild(report),
            formatAge(report.createdDate),
          );
          return (
            <ListRow
              key={report.id}
              title={describeDevice(report) || t("inbox.beta.untitled.crash")}
              subtitle={[details, comment].filter(Boolean).join("\n")}
              onPress={
                log ? () => navigation.navigate("CrashLog", { log }) : undefined
              }
            />
          );
        })}
        {limit < group.reportCount && (
          <ListRow
            title={t("inbox.beta.showMore")}
            trailing={<Icon name="chevron-down" size={11} color="textMuted" />}
            onPress={() => setLimit(limit + COUNT_STEP)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
