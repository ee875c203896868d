import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText";
import { IconTile, type IconName } from "../../../components/Icon";
import { Column } from "../../../components/Stack";
import { SPACING } from "../../../theme/tokens";

export function StepHeading({
  icon,
  title,
  message,
}: {
  icon: IconName;
  title: string;
  message: string;
}): ReactNode {
  return (
    <Column gap="sm" style={styles.heading}>
      <IconTile name={icon} color="accent" size={56} />
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: "center",
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  title: { marginTop: SPACING.xs },
});
