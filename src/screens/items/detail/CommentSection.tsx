import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { QueryView } from "../../../components/QueryView";
import { Column } from "../../../components/Stack";
import { readCommentThread } from "../../../database/queries/itemContents";
import { useDatabaseQuery } from "../../../hooks/useDatabaseQuery";
import { useDraft } from "../../../hooks/useStoredState";
import { CommentCard } from "./CommentCard";
import { CommentEditor } from "./CommentEditor";
import { NewCommentBox } from "./NewCommentBox";

const COMMENT_PAGE_SIZE = 20;

export function CommentSection({ itemId }: { itemId: string }): ReactNode {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(COMMENT_PAGE_SIZE);
  const query = useDatabaseQuery({
    key: ["comments", itemId, limit],
    dependsOn: ["comment"],
    keepsPreviousData: true,
    read: handle => readCommentThread(handle, itemId, limit),
  });
  // The text of each comment that is being edited, by comment id.
  const [edits, setEdits] = useDraft<Record<string, string>>(
    `commentEdits:${itemId}`,
    {},
  );
  const [focusedId, setFocusedId] = useState<string>();

  function setEdit(commentId: string, body: string | undefined): void {
    const { [commentId]: previousBody, ...nextEdits } = edits;
    if (body !== undefined) {
      nextEdits[commentId] = body;
    }
    setEdits(Object.keys(nextEdits).length > 0 ? nextEdits : undefined);
  }

  const comments = new Map(
    query.data?.comments.map(comment => [comment.id, comment]),
  );
  // An edit stays on screen when sync deletes its comment.
  const commentIds = [...new Set([...comments.keys(), ...Object.keys(edits)])];

  function renderComment(commentId: string): ReactNode {
    const comment = comments.get(commentId);
    return comment && !(commentId in edits) ? (
      <CommentCard
        key={commentId}
        comment={comment}
        onEdit={() => {
          setFocusedId(commentId);
          setEdit(commentId, comment.body);
        }}
      />
    ) : (
      <CommentEditor
        key={commentId}
        itemId={itemId}
        commentId={commentId}
        body={edits[commentId] ?? ""}
        autoFocus={commentId === focusedId}
        onChangeBody={body => setEdit(commentId, body)}
      />
    );
  }

  return (
    <Column gap="sm">
      <AppText role="heading" variant="bodyStrong">
        {t("items.comments.title")}
      </AppText>
      {query.data?.hasEarlier && (
        <Button
          variant="plain"
          label={t("items.comments.showEarlier")}
          onPress={() => setLimit(limit + COMMENT_PAGE_SIZE)}
        />
      )}
      <QueryView query={query} skeleton={[]}>
        {() => commentIds.map(renderComment)}
      </QueryView>
      <NewCommentBox itemId={itemId} />
    </Column>
  );
}
