import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { HEADER_MAX_FONT_SCALE, SPACING, TOUCH_TARGET } from "../theme/tokens";
import { AppText } from "./AppText";
import { IconButton } from "./Button";
import { Row } from "./Stack";

interface ScreenHeaderProps {
  /** A string, or a control in the title's position. */
  title?: ReactNode;
  subtitle?: string;
  /** `close` suits an editor, and `none` a detail beside its list. */
  leading?: "back" | "close" | "none";
  /** Replaces going back. */
  onLeadingPress?(): void;
}

/** The header of a pushed screen. Its children are the buttons at the end. */
export function ScreenHeader({
  title,
  subtitle,
  leading = "back",
  onLeadingPress,
  children,
}: PropsWithChildren<ScreenHeaderProps>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="sm" style={styles.header}>
      <Row style={styles.side}>
        {leading !== "none" && (
          <IconButton
            icon={leading === "back" ? "chevron-left" : "xmark"}
            label={t(`common.${leading}`)}
            onPress={onLeadingPress ?? navigation.goBack}
          />
        )}
      </Row>
      <View style={styles.titles}>
        {typeof title === "string" ? (
          <AppText
            role="heading"
            variant="heading"
            isCentered
            numberOfLines={2}
            maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
            {title}
          </AppText>
        ) : (
          title
        )}
        {subtitle !== undefined && (
          <AppText
            variant="caption"
            color="textMuted"
            isCentered
            numberOfLines={2}
            maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
            {subtitle}
          </AppText>
        )}
      </View>
      <Row gap="sm" style={[styles.side, styles.trailing]}>
        {children}
      </Row>
    </Row>
  );
}

/** The large title of a tab. Its children follow at the end of the line. */
export function TabHeader({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Row gap="sm" style={styles.header}>
      <AppText
        role="heading"
        variant="display"
        numberOfLines={1}
        maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        style={styles.tabTitle}>
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET + 2 * SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  side: { flexGrow: 1, minWidth: TOUCH_TARGET },
  trailing: { justifyContent: "flex-end" },
  titles: { flexShrink: 1 },
  tabTitle: { flexGrow: 1, flexShrink: 0 },
});
