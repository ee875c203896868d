import type { TFunction } from "i18next";
import { APP_PLATFORMS } from "../../domain/projects";
import type { Project } from "../../domain/records";
import { joinDetails } from "../../i18n/joinDetails";

/** The line under a project's name: its platforms, or else its bundle id. */
export function describeProject(
  t: TFunction,
  { platforms, bundleId }: Project,
): string | null {
  const names = APP_PLATFORMS.filter(platform =>
    platforms.includes(platform),
  ).map(platform => t(`common.platform.${platform}`));
  return joinDetails(...names) || bundleId;
}
