import { useContext, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "../theme/tokens";
import { AppText } from "./AppText";
import { OverWashContext } from "./Card";
import { Column, Row } from "./Stack";

interface SectionProps {
  title: string;
  /** At the end of the title's line. */
  detail?: string;
  footnote?: string;
}

export function Section({
  title,
  detail,
  footnote,
  children,
}: PropsWithChildren<SectionProps>): ReactNode {
  // Muted text is not readable directly on the wash.
  const color = useContext(OverWashContext) ? "text" : "textMuted";
  return (
    <Column gap="sm">
      <Row wraps style={styles.header}>
        <AppText role="heading" variant="labelMedium" color={color}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="label" color={color}>
            {detail}
          </AppText>
        )}
      </Row>
      {children}
      {footnote !== undefined && (
        <AppText variant="caption" color={color} style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    justifyContent: "space-between",
    columnGap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  footnote: { paddingHorizontal: SPACING.xs },
});
