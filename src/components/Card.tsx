import {
  Children,
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { RADII, SPACING } from "../theme/tokens";
import { createThemedStyles } from "../theme/useTheme";
import { AppText } from "./AppText";
import { Row } from "./Stack";
import { Touchable } from "./Touchable";

export const CARD_PADDING = 14;

/** True over the wash, where cards are translucent. */
export const OverWashContext = createContext(false);

interface CardProps {
  style?: StyleProp<ViewStyle>;
  /** Outlines the row whose detail shows beside the list. */
  isSelected?: boolean;
  onPress?(): void;
}

export function Card({
  style,
  isSelected,
  onPress,
  children,
}: PropsWithChildren<CardProps>): ReactNode {
  const styles = useStyles();
  const isOverWash = useContext(OverWashContext);
  const cardStyle = [
    styles.card,
    isOverWash && styles.translucent,
    isSelected && styles.selected,
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

/** A card of full-width rows with a line between them. Each child must render a row. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children);
  return (
    <Card style={styles.group}>
      {Children.map(rows, (row, index) => (
        <View style={index > 0 && styles.separated}>{row}</View>
      ))}
    </Card>
  );
}

/** Draws one row's slice of a `RowGroup`, for a virtualized list. */
export function GroupedCell({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.cell,
        isFirst && styles.firstCell,
        isLast && styles.lastCell,
      ]}>
      {children}
    </View>
  );
}

/** The first row of a `RowGroup`. */
export function GroupHeader({
  title,
  detail,
}: {
  title: string;
  detail?: string;
}): ReactNode {
  return (
    <Row gap="md" style={useStyles().header}>
      <AppText role="heading" variant="bodyStrong" grows>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="label" color="textMuted">
          {detail}
        </AppText>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, translucentCard }) => ({
  card: {
    gap: SPACING.md,
    padding: CARD_PADDING,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  translucent: { backgroundColor: translucentCard },
  selected: { borderColor: colors.accent },
  group: { gap: 0, padding: 0, overflow: "hidden" },
  separated: { borderTopWidth: 1, borderColor: colors.border },
  cell: {
    overflow: "hidden",
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastCell: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  header: {
    minHeight: 48,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.sm,
  },
}));
