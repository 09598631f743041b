import { useCallback, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BlockedCommentRow } from '../../components/comment/BlockedCommentRow';
import { CommentInput } from '../../components/comment/CommentInput';
import { CommentRow, MissingCommentRow } from '../../components/comment/CommentRow';
import { PagedList } from '../../components/layouts/PagedList';
import { Screen } from '../../components/layouts/Screen';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { OfflineBanner } from '../../components/network/OfflineBanner';
import { PostCard } from '../../components/post/PostCard';
import { PostLoadState } from '../../components/post/PostLoadState';
import { EmptyState } from '../../components/ui/EmptyState';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useAccount } from '../../context/AccountContext';
import { useIsSuspended } from '../../hooks/account/useAccountStatus';
import { useCommentEditor } from '../../hooks/comments/useCommentEditor';
import { usePostThread, type ThreadRow } from '../../hooks/comments/usePostThread';
import { useThreadScroll } from '../../hooks/comments/useThreadScroll';
import type { RootStackScreenProps } from '../../navigation/types';

export function PostDetailScreen({
  navigation,
  route,
}: RootStackScreenProps<'PostDetail'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { postId, commentId, focusComposer } = route.params;
  const { postQuery, isPostMissing, listQuery, rows } = usePostThread(postId, commentId);
  const listRef = useThreadScroll(rows, commentId);
  const inputRef = useRef<TextInput>(null);
  const editor = useCommentEditor(postId, postQuery.data?.book ?? null, inputRef);
  const { startReply, startEdit } = editor;
  const { data: post } = postQuery;
  const { accountId } = useAccount();
  const canReply = !useIsSuspended() && !!post?.canComment && post.status === 'visible';
  const canModerate = !!post && (post.authorId === accountId || post.isClubAdmin);

  const detailHandlers = useMemo(
    () => ({ onCommentPress: () => inputRef.current?.focus(), onRemoved: navigation.goBack }),
    [navigation],
  );

  const renderRow = useCallback(
    ({ item: { comment } }: { item: ThreadRow }) => {
      if (!comment) return <MissingCommentRow />;
      const Row = comment.isBlocked ? BlockedCommentRow : CommentRow;
      return (
        <Row
          key={comment.isBlocked ? comment.id : undefined}
          comment={comment}
          canModerate={canModerate}
          canReply={canReply}
          isHighlighted={comment.id === commentId}
          onReply={startReply}
          onEdit={startEdit}
        />
      );
    },
    [commentId, canModerate, canReply, startEdit, startReply],
  );

  const likesAction = {
    label: t('post.likeCount', { count: post?.likeCount ?? 0 }),
    onPress: () => navigation.push('PostLikes', { postId }),
  };
  const header = post ? (
    <View style={styles.header}>
      <PostCard post={post} detailHandlers={detailHandlers} />
      <SectionHeader
        title={t('comments.title')}
        action={post.likeCount > 0 ? likesAction : undefined}
      />
    </View>
  ) : (
    <PostLoadState query={postQuery} isMissing={isPostMissing} />
  );

  return (
    <Screen>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset that the input bar adds.
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <ScreenHeader title={t('post.title')} onBack={navigation.goBack} />
        <OfflineBanner />
        <PagedList
          ref={listRef}
          query={listQuery}
          items={rows}
          renderItem={renderRow}
          keyExtractor={row => row.id}
          rowLayout="plain"
          skeleton="person"
          header={header}
          empty={
            post ? (
              <EmptyState
                illustration="comments"
                title={t('comments.empty.title')}
                message={t('comments.empty.message')}
              />
            ) : null
          }
        />
        {((post && !post.isBlocked) || editor.text !== '') && (
          <CommentInput post={post} editor={editor} inputRef={inputRef} autoFocus={focusComposer} />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: 8, paddingHorizontal: 16, paddingTop: 4 },
});
