import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { SheetRow } from "../../components/sheets/SheetRow";
import { Row } from "../../components/Stack";
import { StatusGlyph } from "../../components/StatusGlyph";
import { showToast } from "../../components/toast";
import {
  markReleased,
  type UnresolvedHandling,
} from "../../database/releaseWrites";
import { isUnresolved, type ItemSummary } from "../../domain/items";
import { useAction } from "../../hooks/useAction";
import { useDatabase } from "../../state/contexts";
import { useChangelogText } from "./useChangelogText";
import { useReleaseDetails } from "./useReleaseDetails";

const HANDLINGS: UnresolvedHandling[] = ["ship", "resolve", "keep"];
const MAX_LISTED_COUNT = 20;

function UnresolvedItems({ items }: { items: ItemSummary[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText variant="labelMedium" color="warningText">
        {t("releases.markReleased.unresolved")}
      </AppText>
      {items.slice(0, MAX_LISTED_COUNT).map(item => (
        <Row key={item.id} gap="md">
          <StatusGlyph status={item.status} />
          <AppText grows numberOfLines={2}>
            {item.title}
          </AppText>
        </Row>
      ))}
      {items.length > MAX_LISTED_COUNT && (
        <AppText variant="label" color="textMuted">
          {t("releases.markReleased.moreCount", {
            amount: items.length - MAX_LISTED_COUNT,
          })}
        </AppText>
      )}
    </Card>
  );
}

export function MarkReleasedSheet({
  releaseId,
  onClose,
}: {
  releaseId: string;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const changelogText = useChangelogText();
  const { data: details } = useReleaseDetails(releaseId);
  const [handling, setHandling] = useState<UnresolvedHandling>("ship");
  const shipRelease = useAction(async (version: string) => {
    await markReleased(database, releaseId, handling, changelogText);
    showToast({ message: t("releases.markReleased.done", { version }) });
  });
  if (!details) {
    return null;
  }

  const { version } = details.release;
  const unresolved = details.staged.filter(isUnresolved);
  const shippedCount =
    details.staged.length - (handling === "keep" ? unresolved.length : 0);
  const unassignedCount = details.assigned.filter(isUnresolved).length;
  return (
    <ConfirmSheet
      title={t("releases.markReleased.title", { version })}
      message={
        shippedCount > 0
          ? t("releases.markReleased.message", { count: shippedCount })
          : t("releases.markReleased.messageEmpty")
      }
      confirmLabel={t("releases.markReleased.action")}
      onConfirm={() => shipRelease.run(version)}
      onClose={onClose}>
      {unresolved.length > 0 && (
        <>
          <UnresolvedItems items={unresolved} />
          <View role="radiogroup">
            {HANDLINGS.map(option => (
              <SheetRow
                key={option}
                role="radio"
                label={t(`releases.markReleased.${option}`)}
                isChecked={option === handling}
                onPress={() => setHandling(option)}
              />
            ))}
          </View>
        </>
      )}
      {unassignedCount > 0 && (
        <AppText variant="label" color="textMuted">
          {t("releases.markReleased.unassigned", { count: unassignedCount })}
        </AppText>
      )}
    </ConfirmSheet>
  );
}
