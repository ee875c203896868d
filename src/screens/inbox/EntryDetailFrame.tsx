import type { UseQueryResult } from "@tanstack/react-query";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, IconButton } from "../../components/Button";
import { QueryView } from "../../components/QueryView";
import { BottomBar, ScrollContent } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { getEntryKey, type FeedbackEntry } from "../../domain/feedbackEntry";
import { useRecord } from "../../hooks/useDatabaseQuery";
import { useEntryActions } from "./useEntryActions";

interface HeaderProps {
  title: string;
  leading: "back" | "none";
}

function LoadedFrame({
  entry,
  children,
  ...header
}: PropsWithChildren<HeaderProps & { entry: FeedbackEntry }>): ReactNode {
  const { t } = useTranslation();
  const { data: project } = useRecord("project", getEntryKey(entry).projectId);
  const { main, other, openMenu, sheet } = useEntryActions(entry);
  return (
    <>
      <ScreenHeader {...header} subtitle={project?.name}>
        <IconButton
          icon="ellipsis"
          label={t("common.more")}
          onPress={() => openMenu(other)}
        />
      </ScreenHeader>
      <ScrollContent>{children}</ScrollContent>
      <BottomBar>
        {main.map(({ label, icon, onPress }, index) => (
          <Button
            key={label}
            grows
            variant={index === 0 ? "primary" : "secondary"}
            icon={index === 0 ? icon : undefined}
            label={label}
            onPress={onPress}
          />
        ))}
      </BottomBar>
      {sheet}
    </>
  );
}

interface EntryDetailFrameProps<Entry> {
  title: string;
  isBesideList?: boolean;
  query: UseQueryResult<Entry | null>;
  children(entry: Entry): ReactNode;
}

/** The header, menu and buttons around the detail of a review or a beta group. */
export function EntryDetailFrame<Entry extends FeedbackEntry>({
  title,
  isBesideList,
  query,
  children,
}: EntryDetailFrameProps<Entry>): ReactNode {
  const leading = isBesideList ? "none" : "back";
  return (
    <>
      {!query.data && <ScreenHeader title={title} leading={leading} />}
      <QueryView query={query} skeleton={[180, 120]}>
        {entry => (
          <LoadedFrame title={title} leading={leading} entry={entry}>
            {children(entry)}
          </LoadedFrame>
        )}
      </QueryView>
    </>
  );
}
