import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { useServices } from "../../../state/contexts";
import { SPACING } from "../../../theme/tokens";

const RESEND_DELAY_MS = 30_000;

interface ResendButtonProps {
  /** When the last code was sent, by `services.clock`. */
  sentAt: number;
  isLoading: boolean;
  onPress(): void;
}

export function ResendButton({
  sentAt,
  isLoading,
  onPress,
}: ResendButtonProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  // From the clock, because timers stop while the user is in the mail app.
  const [tickTime, setTickTime] = useState(sentAt);
  const seconds = Math.ceil(
    (sentAt + RESEND_DELAY_MS - Math.max(tickTime, sentAt)) / 1000,
  );
  const isWaiting = seconds > 0;

  useEffect(() => {
    if (isWaiting) {
      const timer = setInterval(() => setTickTime(clock.now()), 1000);
      return () => clearInterval(timer);
    }
  }, [clock, isWaiting]);

  return isWaiting ? (
    <AppText
      variant="label"
      color="textMuted"
      isCentered
      style={styles.countdown}>
      {t("sync.signIn.resendIn", { seconds })}
    </AppText>
  ) : (
    <Button
      variant="plain"
      label={t("sync.signIn.resend")}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: SPACING.lg },
});
