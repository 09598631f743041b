import type { PostKind } from '@derkenar/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { usePendingPosts, type PendingPost } from '../../hooks/posts/usePendingPosts';
import { createStyles } from '../../hooks/ui/createStyles';
import { useCurrentUser } from '../../hooks/users/useCurrentUser';
import { getDraftKind } from '../../services/drafts/postDraft';
import { toSpoilerFields } from '../../services/spoilerMark';
import { PostClubLink } from '../club/PostClubLink';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Tag } from '../ui/Tag';
import { AuthorHeader } from './AuthorHeader';
import { DraftFooter } from './DraftFooter';
import { PostBody } from './PostBody';

interface PendingPostCardProps {
  post: PendingPost;
  hidesBook?: boolean;
}

function PendingPostCard({ post, hidesBook }: PendingPostCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const pushScreen = usePushScreen();
  const author = useCurrentUser();
  const isRefused = post.errorMessage !== null;
  const photos = post.photos.map(({ uri, ...photo }) => ({ ...photo, url: uri }));
  return (
    <Card role="article" variant="pending" style={[styles.card, isRefused && styles.refused]}>
      {post.club && <PostClubLink club={post.club} />}
      <AuthorHeader author={author} createdAt={post.createdAt} opensProfile={false}>
        {isRefused ? (
          <Tag tone="error" icon={CircleAlert} label={t('post.draft.refused')} />
        ) : (
          <Tag tone="primary" icon={Clock} label={t('post.draft.pending')} />
        )}
      </AuthorHeader>
      <PostBody
        post={{
          ...post,
          ...toSpoilerFields(post.spoilerMark),
          id: post.entryId,
          authorId: author.id,
          photos,
          editedAt: null,
        }}
        hidesBook={hidesBook}
      />
      <Divider />
      <DraftFooter
        draft={post}
        hasPhotos={photos.length > 0}
        onEdit={() => pushScreen('Composer', { outboxEntryId: post.entryId })}
      />
    </Card>
  );
}

/** Returns the reader's pending public posts that belong in a list of one `kind`, or of one book. */
export function useListPendingPosts({
  kind,
  bookId,
}: {
  kind?: PostKind;
  bookId?: string;
}): PendingPost[] {
  return usePendingPosts().filter(
    post =>
      !post.club && (!kind || kind === getDraftKind(post)) && (!bookId || bookId === post.book?.id),
  );
}

/** Queued and refused posts with a list's margins. Put it last in a PagedList's `header`. */
export function PendingPostList({
  posts,
  hidesBook,
}: {
  posts: readonly PendingPost[];
  hidesBook?: boolean;
}): ReactElement {
  return (
    <>
      {posts.map(post => (
        <PendingPostCard key={post.entryId} post={post} hidesBook={hidesBook} />
      ))}
    </>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: { marginHorizontal: spacing.md, marginBottom: 12, paddingBottom: 2 },
  refused: { borderColor: colors.error },
}));
