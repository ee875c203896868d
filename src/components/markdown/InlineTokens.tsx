import { decode } from "html-entities";
import type { MarkedToken, Token } from "marked";
import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Text } from "react-native";

import { FONTS, TYPOGRAPHY } from "../../theme/tokens";
import { createThemedStyles } from "../../theme/useTheme";
import { showToast } from "../toast";

const OPENABLE_URL_PATTERN = /^(https?:\/\/|mailto:)/i;

export function decodeEntities(text: string): string {
  return decode(text, { scope: "strict" });
}

function InlineToken({ token }: { token: MarkedToken }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  function openLink(url: string): void {
    Linking.openURL(url).catch(() =>
      showToast({ message: t("items.markdown.linkFailed"), isError: true }),
    );
  }

  switch (token.type) {
    case "strong":
    case "em":
    case "del":
      return (
        <Text style={styles[token.type]}>
          <InlineTokens tokens={token.tokens} />
        </Text>
      );
    case "codespan":
      return <Text style={styles.code}>{`\u202F${token.text}\u202F`}</Text>;
    case "link":
    case "image": {
      const isLiteral = token.type === "link" && token.autolink;
      const url = isLiteral ? token.href : decodeEntities(token.href);
      const content =
        isLiteral || !token.text ? (
          token.text || url
        ) : (
          <InlineTokens tokens={token.tokens} />
        );
      return OPENABLE_URL_PATTERN.test(url) ? (
        <Text role="link" style={styles.link} onPress={() => openLink(url)}>
          {content}
        </Text>
      ) : (
        content
      );
    }
    case "text":
      return decodeEntities(token.text);
    case "escape":
      return token.text;
    case "br":
      return "\n";
    case "checkbox":
      return null;
    default:
      return token.raw;
  }
}

/** Renders inside a text component, whose style it inherits. */
export function InlineTokens({ tokens }: { tokens: Token[] }): ReactNode {
  return tokens.map((token, index) => (
    <InlineToken key={index} token={token as MarkedToken} />
  ));
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  strong: { fontFamily: FONTS.semibold },
  em: { fontStyle: "italic" },
  del: { textDecorationLine: "line-through" },
  code: {
    fontFamily: FONTS.monospace,
    fontSize: TYPOGRAPHY.code.fontSize,
    borderRadius: 6,
    backgroundColor: tints.textMuted,
  },
  link: { color: colors.accent, textDecorationLine: "underline" },
}));
