import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AssetGallery } from "../../components/assets/AssetGallery";
import { IconButton } from "../../components/Button";
import { Card, CARD_PADDING } from "../../components/Card";
import { Chip, ChipGroup } from "../../components/Chip";
import { Row } from "../../components/Stack";
import { Touchable } from "../../components/Touchable";
import type { FeedbackEntry } from "../../domain/feedbackEntry";
import type { Project } from "../../domain/records";
import { useLayout } from "../../hooks/useLayout";
import { SPACING } from "../../theme/tokens";
import { BetaSummary } from "../beta/BetaSummary";
import { ReviewSummary } from "../reviews/ReviewSummary";
import { useEntryActions } from "./useEntryActions";

interface FeedbackCardProps {
  entry: FeedbackEntry;
  /** For a list that mixes projects. */
  project?: Project;
  isDismissible?: boolean;
  isSelected: boolean;
  onOpen(entry: FeedbackEntry): void;
}

function ActionChips({
  entry,
  isDismissible,
}: Pick<FeedbackCardProps, "entry" | "isDismissible">): ReactNode {
  const { t } = useTranslation();
  const { main, other, dismissEntry, openMenu, sheet } = useEntryActions(entry);
  // Only Reply and File bug are short enough to share a line with Dismiss.
  const isNewReview = "review" in entry && !entry.fix;
  const chipCount = isDismissible && !isNewReview ? 1 : main.length;
  return (
    <View style={styles.actions}>
      <ChipGroup>
        {main.slice(0, chipCount).map(({ isEmphasized, ...action }) => (
          <Chip
            key={action.label}
            {...action}
            isSelected={isEmphasized}
            wraps
          />
        ))}
        {isDismissible && (
          // These two wrap together, so that the menu button never has a line to itself.
          <Row style={styles.trailingActions}>
            <Chip label={t("inbox.action.dismiss")} onPress={dismissEntry} />
            <IconButton
              variant="plain"
              icon="ellipsis"
              label={t("common.more")}
              onPress={() => openMenu([...main.slice(chipCount), ...other])}
            />
          </Row>
        )}
      </ChipGroup>
      {sheet}
    </View>
  );
}

function FeedbackCardContent({
  entry,
  project,
  isDismissible,
  isSelected,
  onOpen,
}: FeedbackCardProps): ReactNode {
  const { hasLargeText } = useLayout();
  const [screenshot] = "group" in entry ? entry.group.report.screenshots : [];
  return (
    <Card isSelected={isSelected} style={styles.card}>
      <Row wraps style={styles.top}>
        <Touchable
          onPress={() => onOpen(entry)}
          style={[styles.summary, hasLargeText && styles.fullWidth]}>
          {"review" in entry ? (
            <ReviewSummary entry={entry} project={project} />
          ) : (
            <BetaSummary entry={entry} project={project} />
          )}
        </Touchable>
        {screenshot && (
          <View
            key={screenshot.assetId}
            style={hasLargeText ? styles.screenshotBelow : styles.screenshot}>
            <AssetGallery
              assets={[screenshot]}
              tileWidth={56}
              tileHeight={100}
            />
          </View>
        )}
      </Row>
      {/* The list recycles cards; the key keeps an open sheet from passing to another entry. */}
      <ActionChips key={entry.id} entry={entry} isDismissible={isDismissible} />
    </Card>
  );
}

/** Memoized, so that triaging one entry renders no other card again. */
export const FeedbackCard = memo(FeedbackCardContent);

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, marginBottom: SPACING.md },
  top: { alignItems: "flex-start" },
  summary: { flex: 1, padding: CARD_PADDING, paddingBottom: 6 },
  screenshot: { padding: CARD_PADDING, paddingLeft: 0, paddingBottom: 6 },
  fullWidth: { flexBasis: "100%" },
  screenshotBelow: { paddingHorizontal: CARD_PADDING, paddingVertical: 6 },
  actions: {
    paddingLeft: CARD_PADDING,
    paddingRight: SPACING.xs,
    paddingBottom: 10,
  },
  trailingActions: { flexGrow: 1, justifyContent: "space-between" },
});
