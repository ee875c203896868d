import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import type { RefreshControlProps } from "react-native";
import { EmptyState, type EmptyStateProps } from "../../components/EmptyState";
import { QueryView } from "../../components/QueryView";
import { ScrollContent, useListPadding } from "../../components/Screen";
import { getEntryKey, type FeedbackEntry } from "../../domain/feedbackEntry";
import type { Project } from "../../domain/records";
import type { PagedQuery } from "../../hooks/useDatabaseQuery";
import { FeedbackCard } from "./FeedbackCard";
import { getListKey, type EntrySelection } from "./useEntrySelection";

export const CARD_SKELETON = [150, 150, 150, 150];

interface FeedbackListProps {
  query: PagedQuery<FeedbackEntry>;
  selection: EntrySelection;
  emptyState: EmptyStateProps;
  /** Scrolls with the cards. */
  header?: ReactElement;
  /** With these, each card names its project. */
  projects?: Project[];
  isDismissible?: boolean;
  refreshControl?: ReactElement<RefreshControlProps>;
}

export function FeedbackList({
  query,
  selection: { selectedEntry, openEntry },
  emptyState,
  header,
  projects,
  isDismissible,
  refreshControl,
}: FeedbackListProps): ReactNode {
  const padding = useListPadding();

  function renderEntry({ item: entry }: { item: FeedbackEntry }): ReactElement {
    const { projectId } = getEntryKey(entry);
    return (
      <FeedbackCard
        entry={entry}
        project={projects?.find(project => project.id === projectId)}
        isDismissible={isDismissible}
        isSelected={entry === selectedEntry}
        onOpen={openEntry}
      />
    );
  }

  return (
    <QueryView query={query} skeleton={CARD_SKELETON}>
      {entries =>
        entries.length === 0 ? (
          <ScrollContent refreshControl={refreshControl}>
            <EmptyState {...emptyState} />
          </ScrollContent>
        ) : (
          <FlashList
            data={entries}
            renderItem={renderEntry}
            keyExtractor={getListKey}
            getItemType={entry => getEntryKey(entry).source}
            onEndReached={query.loadNextPage}
            onEndReachedThreshold={2}
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={refreshControl}
            contentContainerStyle={padding}
            ListHeaderComponent={header}
          />
        )
      }
    </QueryView>
  );
}
