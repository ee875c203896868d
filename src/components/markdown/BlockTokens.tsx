import type { MarkedToken, Token, Tokens } from "marked";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { RADII, SPACING, TOUCH_TARGET } from "../../theme/tokens";
import { createThemedStyles } from "../../theme/useTheme";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Column } from "../Stack";
import { Touchable } from "../Touchable";
import { decodeEntities, InlineTokens } from "./InlineTokens";
import { MarkdownTable } from "./MarkdownTable";
import { RemoteImage } from "./RemoteImage";

const BULLET = "•";
const HEADING_VARIANTS = ["title", "heading"] as const;

interface TaskProps {
  onToggleTask: ((task: Tokens.ListItem) => void) | undefined;
}

function isRemoteImage(token: Token): token is Tokens.Image {
  return token.type === "image" && /^https?:\/\//i.test(token.href);
}

/** An image is a block of its own, so it splits the paragraph's text. */
function Paragraph({ tokens }: { tokens: Token[] }): ReactNode {
  const parts: (Tokens.Image | Token[])[] = [];
  for (const token of tokens) {
    const lastPart = parts.at(-1);
    if (isRemoteImage(token)) {
      parts.push(token);
    } else if (Array.isArray(lastPart)) {
      lastPart.push(token);
    } else if (token.raw.trim()) {
      parts.push([token]);
    }
  }
  return parts.map((part, index) =>
    Array.isArray(part) ? (
      <AppText key={index} selectable>
        <InlineTokens tokens={part} />
      </AppText>
    ) : (
      <RemoteImage
        key={`${index}:${part.href}`}
        url={decodeEntities(part.href)}
        description={decodeEntities(part.text)}
      />
    ),
  );
}

function ListItem({
  item,
  marker,
  onToggleTask,
}: TaskProps & { item: Tokens.ListItem; marker: string }): ReactNode {
  const styles = useStyles();
  const isInteractive = item.task && !!onToggleTask;
  const checkboxProps = {
    "role": "checkbox",
    "aria-checked": item.checked,
    "aria-label": item.text.split("\n")[0],
  } as const;
  const box = (
    <View style={[styles.box, item.checked && styles.checkedBox]}>
      {item.checked && <Icon name="check" size={10} color="onAccent" />}
    </View>
  );
  return (
    <View role="listitem" style={styles.listItem}>
      {!item.task && <AppText style={styles.marker}>{marker}</AppText>}
      {item.task && !isInteractive && (
        <View accessible aria-disabled {...checkboxProps}>
          {box}
        </View>
      )}
      {isInteractive && (
        <Touchable
          {...checkboxProps}
          onPress={() => onToggleTask(item)}
          style={styles.checkboxTarget}>
          {box}
        </Touchable>
      )}
      <Column grows gap="xs" style={isInteractive && styles.taskContent}>
        <BlockTokens tokens={item.tokens} onToggleTask={onToggleTask} />
      </Column>
    </View>
  );
}

function BlockToken({
  token,
  isFirst,
  onToggleTask,
}: TaskProps & { token: MarkedToken; isFirst: boolean }): ReactNode {
  const styles = useStyles();
  switch (token.type) {
    case "heading":
      return (
        <AppText
          role="heading"
          variant={HEADING_VARIANTS[token.depth - 1] ?? "bodyStrong"}
          style={!isFirst && styles.heading}>
          <InlineTokens tokens={token.tokens} />
        </AppText>
      );
    case "paragraph":
    case "text":
      return <Paragraph tokens={token.tokens ?? [token]} />;
    case "list":
      return (
        <View role="list" style={styles.list}>
          {token.items.map((item, index) => (
            <ListItem
              key={index}
              item={item}
              marker={
                token.ordered ? `${Number(token.start) + index}.` : BULLET
              }
              onToggleTask={onToggleTask}
            />
          ))}
        </View>
      );
    case "blockquote":
      return (
        <Column gap="sm" style={styles.quote}>
          <BlockTokens tokens={token.tokens} onToggleTask={onToggleTask} />
        </Column>
      );
    case "code":
      return (
        <ScrollView horizontal style={styles.codeFrame}>
          <AppText variant="code" selectable style={styles.code}>
            {token.text}
          </AppText>
        </ScrollView>
      );
    case "table":
      return <MarkdownTable table={token} />;
    case "hr":
      return <View role="separator" style={styles.rule} />;
    case "html":
      return <AppText selectable>{token.raw.trimEnd()}</AppText>;
    default:
      return null;
  }
}

export function BlockTokens({
  tokens,
  onToggleTask,
}: TaskProps & { tokens: Token[] }): ReactNode {
  return tokens.map((token, index) => (
    <BlockToken
      key={index}
      token={token as MarkedToken}
      isFirst={index === 0}
      onToggleTask={onToggleTask}
    />
  ));
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  heading: { marginTop: SPACING.xs },
  list: { gap: 2 },
  listItem: { flexDirection: "row", gap: 6 },
  marker: { flexShrink: 0, fontVariant: ["tabular-nums"] },
  box: {
    width: 18,
    height: 18,
    margin: 2,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 5,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
  // The target overlaps the start of the text, so that the box stays next to it.
  checkboxTarget: {
    zIndex: 1,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    justifyContent: "center",
    marginRight: -20,
  },
  taskContent: { paddingTop: 11 },
  quote: {
    paddingLeft: SPACING.md,
    borderLeftWidth: 3,
    borderColor: colors.border,
  },
  codeFrame: {
    flexGrow: 0,
    borderRadius: RADII.tile,
    backgroundColor: tints.textMuted,
  },
  code: { flexShrink: 0, padding: SPACING.md },
  rule: {
    height: 1,
    marginVertical: SPACING.sm,
    backgroundColor: colors.border,
  },
}));
