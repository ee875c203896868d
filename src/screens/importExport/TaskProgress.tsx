import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { ProgressBar } from "../../components/ProgressBar";
import { BottomBar, ScrollContent } from "../../components/Screen";
import { Row } from "../../components/Stack";
import { useFormatters } from "../../state/contexts";

interface TaskProgressProps {
  label: string;
  fraction: number;
  /** Shown above the progress bar. */
  headline: ReactNode;
  onCancel(): void;
}

export function TaskProgress({
  label,
  fraction,
  headline,
  onCancel,
}: TaskProgressProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <>
      <ScrollContent>
        {headline}
        <Card>
          <Row gap="md">
            <AppText variant="bodyMedium" grows>
              {label}
            </AppText>
            <AppText variant="label" color="textMuted">
              {formatNumber(fraction, { style: "percent" })}
            </AppText>
          </Row>
          <ProgressBar label={label} fraction={fraction} />
        </Card>
      </ScrollContent>
      <BottomBar>
        <Button
          grows
          variant="secondary"
          label={t("common.cancel")}
          onPress={onCancel}
        />
      </BottomBar>
    </>
  );
}
