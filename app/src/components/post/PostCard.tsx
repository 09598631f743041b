import type { Post } from '@derkenar/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../context/AccountContext';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { useIsLargeText } from '../../hooks/ui/useIsLargeText';
import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import { HiddenNotice } from '../account/StatusNotices';
import { BlockedContentNotice } from '../club/BlockedContentNotice';
import { PostClubLink } from '../club/PostClubLink';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { IconButton } from '../ui/IconButton';
import { FollowButton } from '../user/FollowButton';
import { AuthorHeader } from './AuthorHeader';
import { PostActions } from './PostActions';
import { PostBody } from './PostBody';
import { PostKindTag } from './PostKindTag';
import { PostOptionsSheet } from './PostOptionsSheet';

interface PostCardProps {
  post: Post;
  /** On a book's page: shows the rating without the book. */
  hidesBook?: boolean;
  /** On a club's page: omits the club's name. */
  hidesClub?: boolean;
  /** On the author's profile, which has its own follow button. */
  hidesFollow?: boolean;
  /** On the post's own screen: shows the whole text, and calls these instead of navigating. */
  detailHandlers?: { onCommentPress: () => void; onRemoved: () => void };
}

/** A published post. It renders again only when `post` changes, so a like affects one card. */
export const PostCard = memo(function PostCard({
  post,
  hidesBook,
  hidesClub,
  hidesFollow,
  detailHandlers,
}: PostCardProps): ReactElement {
  const { t } = useTranslation();
  const { accountId } = useAccount();
  const pushScreen = usePushScreen();
  const isNarrow = useIsNarrow();
  const isCompact = useIsLargeText() || isNarrow;
  const { id: postId, author, authorFollowState: followState } = post;
  // The sheet keeps its own post, since a list can recycle this row while it is open.
  const [sheetProps, setSheetProps] = useState<{ post: Post; visible: boolean }>();
  // The button stays after a follow, to confirm it and to allow an undo.
  const [followablePostId, setFollowablePostId] = useState<string>();
  const hasFollowButton = followablePostId === postId;
  const canFollow =
    !hidesFollow &&
    !post.isBlocked &&
    !post.club &&
    author.id !== null &&
    author.id !== accountId &&
    followState !== 'active';
  if (canFollow && !hasFollowButton) setFollowablePostId(postId);
  const hasKindLabel = post.kind !== 'text' && !hidesBook;
  const hasKindTag = hasKindLabel && !hasFollowButton && !isCompact;

  function openComments(): void {
    pushScreen('PostDetail', { postId, focusComposer: post.commentCount === 0 });
  }

  if (post.isBlocked && !detailHandlers) {
    return <BlockedContentNotice kind="post" onOpen={() => pushScreen('PostDetail', { postId })} />;
  }

  return (
    <Card role="article" style={styles.card}>
      {post.club && !hidesClub && <PostClubLink club={post.club} />}
      <AuthorHeader author={author} createdAt={post.createdAt}>
        {hasKindTag && <PostKindTag kind={post.kind} />}
        {author.status !== 'deleted' && hasFollowButton && (
          <FollowButton
            user={{ ...author, followState, isPrivate: post.isAuthorPrivate }}
            variant="tonal"
            isCompact={isCompact}
          />
        )}
        <IconButton
          icon={Ellipsis}
          tone="secondary"
          label={t('post.options')}
          onPress={() => setSheetProps({ post, visible: true })}
          style={styles.optionsButton}
        />
      </AuthorHeader>
      <PostBody
        post={post}
        hidesBook={hidesBook}
        showsFullText={!!detailHandlers}
        ratingCaption={hasKindLabel && !hasKindTag ? t('post.review') : undefined}
        onTextPress={detailHandlers ? undefined : () => pushScreen('PostDetail', { postId })}
      />
      {post.status === 'hidden' && <HiddenNotice targetType="post" style={styles.notice} />}
      {!post.isBlocked && post.status !== 'hidden' && (
        <>
          <Divider />
          <PostActions
            post={post}
            onCommentPress={detailHandlers?.onCommentPress ?? openComments}
          />
        </>
      )}
      {sheetProps && (
        <PostOptionsSheet
          {...sheetProps}
          onClose={() => setSheetProps({ ...sheetProps, visible: false })}
          onRemoved={detailHandlers?.onRemoved}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: 14, paddingBottom: 2 },
  notice: { marginBottom: 14 },
  optionsButton: { marginRight: -12 },
});
