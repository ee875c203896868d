import type { ReactNode } from "react";
import { Text } from "react-native";
import { AppText, type AppTextProps } from "../../components/AppText";
import { highlightMatches } from "../../database/search/highlightMatches";
import { createThemedStyles } from "../../theme/useTheme";
import { FONTS } from "../../theme/tokens";

export function HighlightedText({
  text,
  terms,
  ...props
}: AppTextProps & { text: string; terms: string[] }): ReactNode {
  const styles = useStyles();
  return (
    <AppText numberOfLines={2} {...props}>
      {highlightMatches(text, terms).map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} style={styles.match}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  match: {
    fontFamily: FONTS.semibold,
    color: colors.accent,
    backgroundColor: tints.accent,
  },
}));
