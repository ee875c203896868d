import type { Tokens } from "marked";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../Button";
import { Column } from "../Stack";
import { BlockTokens } from "./BlockTokens";
import { findTasks, parseMarkdown, toggleTask } from "./parseMarkdown";

/** Text is not virtualized, so a long one is shown a page at a time. */
const PAGE_CHARACTER_COUNT = 10_000;
const PAGE_LINE_COUNT = 300;

interface MarkdownProps {
  text: string;
  /** Makes task lists interactive: receives `text` with one checkbox inverted. */
  onChangeText?(text: string): void;
}

export function Markdown({ text, onChangeText }: MarkdownProps): ReactNode {
  const { t } = useTranslation();
  const [pageCount, setPageCount] = useState(1);
  const visibleText = text
    .slice(0, pageCount * PAGE_CHARACTER_COUNT)
    .split("\n", pageCount * PAGE_LINE_COUNT)
    .join("\n");
  const hiddenText = text.slice(visibleText.length);
  const tokens = useMemo(() => parseMarkdown(visibleText), [visibleText]);

  function handleToggleTask(task: Tokens.ListItem): void {
    const taskIndex = findTasks(tokens).indexOf(task);
    onChangeText?.(toggleTask(visibleText, taskIndex) + hiddenText);
  }

  return (
    <Column gap="sm">
      <BlockTokens
        tokens={tokens}
        onToggleTask={onChangeText && handleToggleTask}
      />
      {hiddenText !== "" && (
        <Button
          variant="plain"
          label={t("items.markdown.showMore")}
          onPress={() => setPageCount(pageCount * 2)}
        />
      )}
    </Column>
  );
}
