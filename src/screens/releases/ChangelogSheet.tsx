import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { CARD_PADDING } from "../../components/Card";
import { Markdown } from "../../components/markdown/Markdown";
import { SegmentedControl } from "../../components/SegmentedControl";
import { Sheet } from "../../components/sheets/Sheet";
import { showToast } from "../../components/toast";
import type { ReleaseDetails } from "../../database/queries/releases";
import { generateChangelog } from "../../domain/changelog";
import { useAction } from "../../hooks/useAction";
import { useServices } from "../../state/contexts";
import { RADII, SPACING } from "../../theme/tokens";
import { createThemedStyles } from "../../theme/useTheme";
import { WhatsNewButton } from "../inbox/WhatsNewButton";
import { useChangelogText } from "./useChangelogText";

const VIEWS = ["preview", "source"] as const;

export function ChangelogSheet({
  details: { release, staged, assigned },
  onClose,
}: {
  details: ReleaseDetails;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clipboard, shareSheet } = useServices();
  const [view, setView] = useState<(typeof VIEWS)[number]>("preview");
  const changelogText = useChangelogText(
    release.releasedAt ?? release.targetDate,
  );
  const isReleased = release.state === "released";
  const changelog =
    (isReleased && release.changelog) ||
    generateChangelog(
      release.version,
      isReleased ? assigned : staged,
      changelogText,
    );
  const shareChangelog = useAction(() => shareSheet.shareText(changelog));

  function copyChangelog(): void {
    clipboard.setText(changelog);
    showToast({ message: t("common.copied") });
  }

  return (
    <Sheet
      title={t("releases.changelog.title")}
      onClose={onClose}
      accessory={
        <SegmentedControl
          options={VIEWS.map(value => ({
            value,
            label: t(`releases.changelog.${value}`),
          }))}
          value={view}
          onChange={setView}
        />
      }
      footer={
        <>
          <Button
            grows
            variant="secondary"
            icon="copy"
            label={t("common.copy")}
            onPress={copyChangelog}
          />
          <Button
            grows
            icon="arrow-up-from-bracket"
            label={t("common.share")}
            onPress={shareChangelog.run}
          />
        </>
      }>
      <View style={styles.document}>
        {view === "preview" ? (
          <Markdown text={changelog} />
        ) : (
          <AppText variant="code" selectable>
            {changelog.trimEnd()}
          </AppText>
        )}
        {!isReleased && staged.length === 0 && (
          <AppText color="textMuted">{t("releases.changelog.empty")}</AppText>
        )}
      </View>
      <WhatsNewButton release={release} changelog={changelog} />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  document: {
    gap: SPACING.sm,
    padding: CARD_PADDING,
    borderRadius: RADII.tile,
    backgroundColor: colors.surfaceInset,
  },
}));
