import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { IconTile, type IconName } from "../../components/Icon";
import { Column } from "../../components/Stack";
import { SPACING, type ColorName } from "../../theme/tokens";

interface HeadlineProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message: string;
}

/** Opens each step of an export or an import. */
export function Headline({
  icon,
  color = "accentSecondary",
  title,
  message,
}: HeadlineProps): ReactNode {
  return (
    <Column gap="md" style={styles.headline}>
      <IconTile name={icon} color={color} size={56} />
      <Column gap="xs" aria-live="polite">
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: "center", padding: SPACING.lg },
});
