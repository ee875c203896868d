import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OptionSheet } from "../../../components/sheets/OptionSheet";
import { readReleases } from "../../../database/queries/releases";
import { useDatabaseQuery } from "../../../hooks/useDatabaseQuery";
import { useFormatters } from "../../../state/contexts";
import { PropertyChip } from "./PropertyChip";

export function ReleaseChip({
  projectId,
  releaseId,
  isUnresolved,
  onSelect,
}: {
  projectId: string;
  releaseId: string | null;
  /** Hides the released versions, whose items read as fixed. */
  isUnresolved: boolean;
  onSelect(releaseId: string | null): void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { data: releases = [] } = useDatabaseQuery({
    key: ["releaseOptions", projectId],
    dependsOn: ["release"],
    read: handle => readReleases(handle, projectId),
  });
  const assignedRelease = releases.find(({ id }) => id === releaseId);
  const options = [
    ...releases.filter(({ state }) => state !== "released").reverse(),
    ...releases.filter(
      ({ id, state }) =>
        state === "released" && (!isUnresolved || id === releaseId),
    ),
  ].map(({ id, version, state, targetDate }) => ({
    value: id,
    label: version,
    description:
      state !== "released" && targetDate
        ? formatDate(targetDate)
        : t(`releases.state.${state}`),
  }));
  const noneOption = {
    value: null,
    label: t("common.none"),
    description: options.length === 0 ? t("items.noReleases") : undefined,
  };
  return (
    <PropertyChip
      name={t("items.property.release")}
      values={assignedRelease ? [assignedRelease.version] : []}
      icon="rocket"
      iconColor={assignedRelease && "accentSecondary"}
      renderSheet={sheetProps => (
        <OptionSheet<string | null>
          {...sheetProps}
          options={[noneOption, ...options]}
          value={assignedRelease?.id ?? null}
          onSelect={onSelect}
        />
      )}
    />
  );
}
