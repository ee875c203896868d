import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/Icon";
import { Column, Row } from "../../components/Stack";
import type { VersionEvent, VersionTimeline } from "../../domain/versions";
import { joinDetails } from "../../i18n/joinDetails";
import { useFormatters } from "../../state/contexts";
import { SPACING } from "../../theme/tokens";
import { createThemedStyles } from "../../theme/useTheme";
import { STAGE_APPEARANCE } from "./stageAppearance";

const ICON_SIZE = 24;

/** Trademarks, the same in every language. */
const PLATFORM_NAMES = new Map([
  ["IOS", "iOS"],
  ["MAC_OS", "macOS"],
  ["TV_OS", "tvOS"],
  ["VISION_OS", "visionOS"],
]);

function EventRow({
  event: { stage, changedAt, isObserved },
  isLast,
}: {
  event: VersionEvent;
  isLast: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateTime } = useFormatters();
  const { icon, color } = STAGE_APPEARANCE[stage];
  const time = formatDateTime(changedAt);
  return (
    <View accessible style={styles.event}>
      <View style={styles.rail}>
        <IconTile name={icon} size={ICON_SIZE} color={color} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <Row grows wraps style={[styles.texts, !isLast && styles.spaced]}>
        <AppText variant="labelMedium">
          {t(`metrics.versions.stage.${stage}`)}
        </AppText>
        <AppText variant="label" color="textMuted">
          {isObserved ? t("metrics.versions.observed", { time }) : time}
        </AppText>
      </Row>
    </View>
  );
}

export function VersionCard({
  timeline: { version, platform, stage, events },
  showsPlatform,
  onMarkReleased,
}: {
  timeline: VersionTimeline;
  showsPlatform: boolean;
  /** Given while the matching release is not marked released. */
  onMarkReleased: (() => void) | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const platformName = showsPlatform ? PLATFORM_NAMES.get(platform) : undefined;
  // The next version's release date says more than the time that this was noticed.
  const shownEvents = events.filter(event => event.stage !== "replaced");
  return (
    <Card>
      <Row wraps gap="sm" style={useStyles().header}>
        <AppText role="heading" variant="title">
          {joinDetails(version, platformName)}
        </AppText>
        <Badge
          label={t(`metrics.versions.stage.${stage}`)}
          color={STAGE_APPEARANCE[stage].color}
        />
      </Row>
      <View>
        {shownEvents.map((event, index) => (
          <EventRow
            key={event.id}
            event={event}
            isLast={index === shownEvents.length - 1}
          />
        ))}
      </View>
      {onMarkReleased && (
        <Column gap="sm">
          <AppText variant="label" color="textMuted">
            {t("metrics.versions.markReleasedHint", { version })}
          </AppText>
          <Button
            icon="rocket"
            label={t("releases.markReleased.action")}
            onPress={onMarkReleased}
          />
        </Column>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { justifyContent: "space-between" },
  event: { flexDirection: "row", gap: SPACING.md },
  rail: { alignItems: "center" },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  texts: {
    alignItems: "flex-start",
    justifyContent: "space-between",
    columnGap: SPACING.md,
    paddingTop: 3,
  },
  spaced: { paddingBottom: SPACING.lg },
}));
