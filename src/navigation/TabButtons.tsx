import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "../components/AppText";
import { Icon, type IconName } from "../components/Icon";
import { Touchable } from "../components/Touchable";
import { useInboxCount } from "../hooks/useInboxCount";
import type { TabRoutes } from "../screens/routes";
import { RADII, SPACING } from "../theme/tokens";
import { createThemedStyles } from "../theme/useTheme";

export type TabName = keyof TabRoutes;

const TAB_ICONS: Record<TabName, IconName> = {
  Projects: "layer-group",
  Inbox: "inbox",
  Trends: "chart-simple",
  Settings: "gear",
};
const TAB_NAMES = Object.keys(TAB_ICONS) as TabName[];
const MAX_BADGE_COUNT = 99;

interface TabButtonsProps {
  /** A side rail instead of a bottom bar. */
  isVertical: boolean;
  activeTab: TabName;
  onSelect(tab: TabName): void;
}

export function TabButtons({
  isVertical,
  activeTab,
  onSelect,
}: TabButtonsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom, left } = useSafeAreaInsets();
  const inboxCount = useInboxCount();
  const containerStyle = isVertical
    ? [styles.rail, { paddingTop: top + SPACING.sm, paddingLeft: left }]
    : [styles.bar, { paddingBottom: Math.max(bottom - SPACING.sm, 0) }];

  return (
    <View role="tablist" style={containerStyle}>
      {TAB_NAMES.map(tab => {
        const isActive = tab === activeTab;
        const color = isActive ? "accent" : "textMuted";
        const name = t(`common.tabs.${tab}`);
        const count = tab === "Inbox" ? inboxCount : 0;
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={isActive}
            aria-label={
              count > 0
                ? t("common.tabs.withCount", { name, amount: count })
                : name
            }
            onPress={() => onSelect(tab)}
            style={[styles.tab, isVertical ? styles.railTab : styles.barTab]}>
            <View style={[styles.pill, isActive && styles.activePill]}>
              <Icon name={TAB_ICONS[tab]} size={16} color={color} />
              {count > 0 && (
                <View style={styles.badge}>
                  <AppText
                    variant="captionMedium"
                    color="onAccent"
                    allowFontScaling={false}>
                    {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
                  </AppText>
                </View>
              )}
            </View>
            <AppText
              variant="captionMedium"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  rail: {
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { alignItems: "center", gap: 3, paddingVertical: SPACING.sm },
  barTab: { flexGrow: 1, flexShrink: 1, minWidth: "23%" },
  railTab: { width: 96, paddingVertical: SPACING.md },
  pill: {
    width: 56,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
  activePill: { backgroundColor: tints.accent },
  badge: {
    position: "absolute",
    top: -3,
    left: 35,
    minWidth: 18,
    alignItems: "center",
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
