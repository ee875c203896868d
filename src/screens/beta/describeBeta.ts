import type { TFunction } from "i18next";
import { getDeviceName, getSystemName } from "../../domain/deviceNames";
import type { BetaGroup } from "../../domain/feedback";
import { extractTitle } from "../../domain/feedbackItem";
import type { BetaFeedback } from "../../domain/records";
import { joinDetails } from "../../i18n/joinDetails";

export function getReportTitle(t: TFunction, report: BetaFeedback): string {
  const { crashLocation: location, exceptionType, comment, kind } = report;
  if (location) {
    return extractTitle(t("inbox.beta.crashIn", { location }));
  }
  if (exceptionType) {
    return extractTitle(t("inbox.beta.crashOfType", { exceptionType }));
  }
  return extractTitle(comment) || t(`inbox.beta.untitled.${kind}`);
}

/** "2.4 (88)"; empty when the store named no build. */
export function describeBuild({
  appVersion,
  buildVersion,
}: BetaFeedback): string {
  return appVersion && buildVersion
    ? `${appVersion} (${buildVersion})`
    : appVersion ?? buildVersion ?? "";
}

/** "Beta 2.4 (88)" */
export function describeBeta(t: TFunction, report: BetaFeedback): string {
  const build = describeBuild(report);
  return build ? t("inbox.beta.withBuild", { build }) : t("common.source.beta");
}

/** "iPhone 15 · iOS 26.2" */
export function describeDevice({
  deviceModel,
  osVersion,
}: BetaFeedback): string {
  return joinDetails(
    deviceModel && getDeviceName(deviceModel),
    osVersion && getSystemName(deviceModel, osVersion),
  );
}

/** "iPhone 15, iPhone 13 mini and 2 more" */
export function describeGroupDevices(t: TFunction, group: BetaGroup): string {
  if (group.reportCount === 1) {
    return describeDevice(group.report);
  }
  const [first = "", second, ...others] = new Set(
    group.deviceModels.map(getDeviceName),
  );
  if (!second) {
    return first;
  }
  return others.length > 0
    ? t("inbox.beta.moreDevices", { first, second, count: others.length })
    : t("inbox.beta.twoDevices", { first, second });
}
