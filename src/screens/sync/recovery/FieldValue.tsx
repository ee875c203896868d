import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { ProjectIcon } from "../../../components/ProjectIcon";
import type { AppPlatform } from "../../../domain/projects";
import type { Item, Release } from "../../../domain/records";
import {
  getRecordLabel,
  isBlank,
  type ComparedField,
  type RecoverableType,
} from "../../../domain/recoveredEdits";
import { findTextDifference } from "../../../domain/textDifference";
import { useRecord } from "../../../hooks/useDatabaseQuery";
import { joinDetails } from "../../../i18n/joinDetails";
import { useFormatters } from "../../../state/contexts";
import { useTheme } from "../../../theme/useTheme";

const REFERENCED_TYPES = {
  projectId: "project",
  releaseId: "release",
  itemId: "item",
} as const;

function RecordName({
  type,
  id,
}: {
  type: RecoverableType;
  id: string;
}): ReactNode {
  const { t } = useTranslation();
  const { data: record } = useRecord(type, id);
  return record === null ? (
    <AppText color="textMuted">{t("sync.recovered.deletedValue")}</AppText>
  ) : (
    <AppText>{record && getRecordLabel(type, record)}</AppText>
  );
}

function HighlightedText({
  text,
  otherText,
}: {
  text: string;
  otherText: string;
}): ReactNode {
  const { tints } = useTheme();
  const { before, changed, after } = findTextDifference(text, otherText);
  return (
    <AppText>
      {before}
      <AppText
        variant="bodyMedium"
        style={{ backgroundColor: tints.warningIcon }}>
        {changed}
      </AppText>
      {after}
    </AppText>
  );
}

interface FieldValueProps {
  field: ComparedField;
  value: unknown;
  /** In a text, the words that differ from this one are highlighted. */
  otherValue?: unknown;
}

export function FieldValue({
  field,
  value,
  otherValue,
}: FieldValueProps): ReactNode {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const text = String(value);

  if (field === "staged") {
    return (
      <AppText>{t(value ? "sync.recovered.yes" : "sync.recovered.no")}</AppText>
    );
  }
  if (isBlank(value)) {
    return (
      <AppText color="textMuted">{t("sync.recovered.emptyValue")}</AppText>
    );
  }
  switch (field) {
    case "iconAssetId":
      return (
        <ProjectIcon project={{ name: "", iconAssetId: text }} size={48} />
      );
    case "projectId":
    case "releaseId":
    case "itemId":
      return <RecordName type={REFERENCED_TYPES[field]} id={text} />;
    case "kind":
      return <AppText>{t(`common.kind.${value as Item["kind"]}`)}</AppText>;
    case "status":
      return <AppText>{t(`common.status.${value as Item["status"]}`)}</AppText>;
    case "severity":
      return (
        <AppText>
          {t(`common.severity.${value as NonNullable<Item["severity"]>}`)}
        </AppText>
      );
    case "priority":
      return (
        <AppText>{t(`common.priority.${value as Item["priority"]}`)}</AppText>
      );
    case "state":
      return (
        <AppText>{t(`releases.state.${value as Release["state"]}`)}</AppText>
      );
    case "targetDate":
      return <AppText>{formatLongDate(text)}</AppText>;
    case "tags":
      return <AppText>{joinDetails(...(value as string[]))}</AppText>;
    case "platforms":
      return (
        <AppText>
          {joinDetails(
            ...(value as AppPlatform[]).map(platform =>
              t(`common.platform.${platform}`),
            ),
          )}
        </AppText>
      );
    default:
      return typeof otherValue === "string" && otherValue !== "" ? (
        <HighlightedText text={text} otherText={otherValue} />
      ) : (
        <AppText>{text}</AppText>
      );
  }
}
