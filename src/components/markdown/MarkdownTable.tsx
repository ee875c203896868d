import type { Tokens } from "marked";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { useLayout } from "../../hooks/useLayout";
import { RADII, SPACING } from "../../theme/tokens";
import { createThemedStyles } from "../../theme/useTheme";
import { AppText } from "../AppText";
import { InlineTokens } from "./InlineTokens";

const CHARACTER_WIDTH = 8.5;
const MAX_COLUMN_CHARACTERS = 28;

export function MarkdownTable({ table }: { table: Tokens.Table }): ReactNode {
  const styles = useStyles();
  const { fontScale } = useLayout();
  const rows = [table.header, ...table.rows];
  // React Native has no table layout, so each column is sized from its longest text.
  const columnWidths = table.header.map((_cell, index) => {
    const length = Math.max(4, ...rows.map(row => row[index]!.text.length));
    const characterCount = Math.min(length, MAX_COLUMN_CHARACTERS);
    return characterCount * CHARACTER_WIDTH * fontScale + 2 * SPACING.md;
  });
  return (
    <ScrollView
      horizontal
      style={styles.frame}
      contentContainerStyle={styles.growing}>
      <View role="table" style={styles.growing}>
        {rows.map((row, rowIndex) => (
          <View
            key={rowIndex}
            role="row"
            style={[styles.row, rowIndex === 0 ? styles.header : styles.body]}>
            {row.map((cell, index) => (
              <AppText
                key={index}
                role={cell.header ? "columnheader" : "cell"}
                variant={cell.header ? "labelMedium" : "label"}
                style={[
                  styles.cell,
                  {
                    width: columnWidths[index],
                    textAlign: cell.align ?? undefined,
                  },
                ]}>
                <InlineTokens tokens={cell.tokens} />
              </AppText>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flexGrow: 0,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.tile,
  },
  growing: { flexGrow: 1 },
  row: { flexDirection: "row" },
  header: { backgroundColor: colors.surfaceInset },
  body: { borderTopWidth: 1, borderColor: colors.border },
  cell: {
    flexGrow: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
}));
