import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../components/Badge";
import type { BetaGroup } from "../../domain/feedback";
import type { BetaEntry } from "../../domain/feedbackEntry";
import type { Project } from "../../domain/records";
import { SummaryLayout } from "../inbox/SummaryLayout";
import {
  describeBeta,
  describeGroupDevices,
  getReportTitle,
} from "./describeBeta";

export function BetaKindBadge({ group }: { group: BetaGroup }): ReactNode {
  const { t } = useTranslation();
  return group.report.kind === "crash" ? (
    <Badge
      color="danger"
      label={t("inbox.beta.crashCount", { count: group.reportCount })}
    />
  ) : (
    <Badge color="accentSecondary" label={t("inbox.beta.screenshot")} />
  );
}

export function BetaSummary({
  entry: { group, fix, date },
  project,
}: {
  entry: BetaEntry;
  project?: Project;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <SummaryLayout
      project={project}
      origin={describeBeta(t, group.report)}
      date={date}
      badge={
        fix && (
          <Badge
            icon="rotate-left"
            color="warningText"
            label={t("inbox.fix.regression")}
          />
        )
      }
      title={getReportTitle(t, group.report)}
      titleAccessory={
        group.report.kind === "crash" && <BetaKindBadge group={group} />
      }
      text={
        fix
          ? t("inbox.fix.regressionMessage", { version: fix.version })
          : describeGroupDevices(t, group)
      }
    />
  );
}
