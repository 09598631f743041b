import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOpenCommentMutation } from '../../hooks/comments/useCommentMutations';
import { BlockedContentNotice } from '../club/BlockedContentNotice';
import { CommentRow } from './CommentRow';

/** A blocked member's comment, which a club admin fetches on request. In a list, `key` it by id. */
export function BlockedCommentRow(props: ComponentProps<typeof CommentRow>): ReactElement {
  const { data: comment, isPending, mutate: openComment } = useOpenCommentMutation();
  if (comment) return <CommentRow {...props} comment={comment} />;
  return (
    <BlockedContentNotice
      kind="comment"
      isLoading={isPending}
      onOpen={() => openComment(props.comment.id)}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { marginHorizontal: 16, marginVertical: 4 } });
