import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { FallbackProps } from "react-error-boundary";
import { EmptyState } from "../../components/EmptyState";
import { Screen } from "../../components/Screen";

export function FailureScreen({
  title,
  message,
  onRetry,
}: {
  title: string;
  message: string;
  onRetry(): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="triangle-exclamation"
        iconColor="warningIcon"
        title={title}
        message={message}
        action={{ label: t("common.retry"), onPress: onRetry }}
      />
    </Screen>
  );
}

export function RenderFailureScreen({
  resetErrorBoundary,
}: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FailureScreen
      title={t("common.crashed.title")}
      message={t("common.crashed.message")}
      onRetry={resetErrorBoundary}
    />
  );
}
