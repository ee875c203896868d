import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import type { RefreshControlProps } from "react-native";
import { EmptyState, type EmptyStateProps } from "../../components/EmptyState";
import { QueryView } from "../../components/QueryView";
import { RecordList } from "../../components/RecordList";
import { ScrollContent, useListPadding } from "../../components/Screen";
import {
  getEntryKey,
  getListKey,
  type FeedbackEntry,
} from "../../domain/feedbackEntry";
import type { Project } from "../../domain/records";
import type { PagedQuery } from "../../hooks/useDatabaseQuery";
import { useStoreConnection } from "../../hooks/useStoreConnection";
import { useSyncRefreshControl } from "../../hooks/useSyncRefreshControl";
import { FeedbackCard } from "./FeedbackCard";
import type { EntrySelection } from "./useEntrySelection";

export const CARD_SKELETON = [150, 150, 150, 150];

interface FeedbackListProps {
  query: PagedQuery<FeedbackEntry>;
  selection: EntrySelection;
  /** The list scrolls to its top when this changes. */
  filter?: unknown;
  emptyState: EmptyStateProps;
  /** Scrolls with the cards. */
  header?: ReactElement;
  /** With these, each card names its project. */
  projects?: Project[];
  isDismissible?: boolean;
  storeRefreshControl?: ReactElement<RefreshControlProps>;
}

export function FeedbackList({
  query,
  selection: { selectedEntry, openEntry },
  filter,
  emptyState,
  header,
  projects,
  isDismissible,
  storeRefreshControl,
}: FeedbackListProps): ReactNode {
  const padding = useListPadding();
  const { isConnected } = useStoreConnection();
  const syncRefreshControl = useSyncRefreshControl();
  // A device without the key gets its feedback from the one that has it.
  const refreshControl = isConnected ? storeRefreshControl : syncRefreshControl;
  const listRef = useRef<FlashListRef<FeedbackEntry>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filter]);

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
          <RecordList
            ref={listRef}
            data={entries}
            renderItem={renderEntry}
            keyExtractor={getListKey}
            getItemType={entry => getEntryKey(entry).source}
            onEndReached={query.loadNextPage}
            onEndReachedThreshold={2}
            refreshControl={refreshControl}
            contentContainerStyle={padding}
            ListHeaderComponent={header}
          />
        )
      }
    </QueryView>
  );
}
