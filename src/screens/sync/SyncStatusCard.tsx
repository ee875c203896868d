import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/Icon";
import { Column, Row } from "../../components/Stack";
import { useAction } from "../../hooks/useAction";
import { useSyncEngine } from "../../state/SyncProvider";
import { useSyncSummary } from "./useSyncSummary";

export function SyncStatusCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const summary = useSyncSummary();
  const sync = useAction(() => engine.syncAndRetryFailed());
  if (!summary) {
    return null;
  }
  const { condition, icon, color, title, message } = summary;
  return (
    <Card>
      <Row gap="md">
        <IconTile name={icon} color={color} size={48} />
        <Column grows accessible aria-live="polite">
          <AppText variant="heading">{title}</AppText>
          <AppText variant="label" color="textMuted">
            {message}
          </AppText>
        </Column>
      </Row>
      {condition === "local" || condition === "paused" ? (
        <Button
          label={t("sync.signIn.action")}
          onPress={() => navigation.navigate("SignIn")}
        />
      ) : (
        <Button
          variant="secondary"
          icon="arrows-rotate"
          label={t("sync.settings.syncNow")}
          isLoading={sync.isRunning}
          onPress={sync.run}
        />
      )}
    </Card>
  );
}
