import type { Post } from '@derkenar/contract';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import PenLine from 'lucide-react-native/icons/pen-line';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useAccount } from '../../context/AccountContext';
import { useFeedQuery, useNewPostCount } from '../../hooks/posts/useFeedQuery';
import { usePendingPosts } from '../../hooks/posts/usePendingPosts';
import type { FeedKind } from '../../services/cache/postCache';
import { ClubSuggestions } from '../club/ClubSuggestions';
import { PagedList } from '../layouts/PagedList';
import { PendingPostList } from '../post/PendingPostList';
import { PostCard } from '../post/PostCard';
import { EmptyState } from '../ui/EmptyState';
import { NewPostsButton } from './NewPostsButton';
import { ReaderSuggestions } from './ReaderSuggestions';

export interface FeedListHandle {
  /** Scrolls to the top and refreshes. */
  showNewestPosts: () => void;
}

interface FeedListProps {
  kind: FeedKind;
  /** An inactive list stays laid out but hidden, which keeps its scroll position. */
  isActive: boolean;
  ref?: Ref<FeedListHandle>;
}

function renderPost({ item }: { item: Post }): ReactElement {
  return <PostCard post={item} />;
}

function getPostId(post: Post): string {
  return post.id;
}

/** One feed, with the reader's pending posts above it. It fills its parent. */
export function FeedList({ kind, isActive, ref }: FeedListProps): ReactElement {
  const { t } = useTranslation();
  const { accountId } = useAccount();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<Post>>(null);
  const feed = useFeedQuery(kind);
  const newPostCount = useNewPostCount(kind, feed, isActive && isFocused);
  const pendingPosts = usePendingPosts().filter(post => kind === 'following' || !post.club);
  // After a suggestion is followed, others' posts wait behind the button, so no suggestion moves.
  const [areSuggestionsPinned, setAreSuggestionsPinned] = useState(false);

  const ownPosts = feed.items.filter(post => post.authorId === accountId);
  const hasOthersPosts = ownPosts.length < feed.items.length;
  const showsSuggestions = kind === 'following' && (areSuggestionsPinned || !hasOthersPosts);
  const hasNewPosts = newPostCount > 0 || (areSuggestionsPinned && hasOthersPosts);

  function refreshFeed(): ReturnType<typeof feed.refetch> {
    setAreSuggestionsPinned(false);
    return feed.refetch();
  }

  function showNewestPosts(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced });
    void refreshFeed();
  }

  useImperativeHandle(ref, () => ({ showNewestPosts }));

  // A post queued from the Composer is at the top, so the list returns there once it is on screen.
  const draftStateRef = useRef({ count: pendingPosts.length, isScrollDue: false });
  useEffect(() => {
    const { count, isScrollDue } = draftStateRef.current;
    const hasNewDraft = isScrollDue || pendingPosts.length > count;
    if (hasNewDraft && isFocused) listRef.current?.scrollToOffset({ offset: 0, animated: false });
    draftStateRef.current = { count: pendingPosts.length, isScrollDue: hasNewDraft && !isFocused };
  }, [isFocused, pendingPosts.length]);

  const composeAction = {
    label: t('feed.nextSteps.writePost'),
    icon: PenLine,
    onPress: () => navigation.navigate('Composer'),
  };

  return (
    <View aria-hidden={!isActive} style={[StyleSheet.absoluteFill, !isActive && styles.hidden]}>
      <PagedList
        ref={listRef}
        query={{
          ...feed,
          hasNextPage: feed.hasNextPage && !areSuggestionsPinned,
          refetch: refreshFeed,
        }}
        items={areSuggestionsPinned ? ownPosts : feed.items}
        renderItem={renderPost}
        keyExtractor={getPostId}
        skeleton="post"
        header={<PendingPostList posts={pendingPosts} />}
        empty={
          pendingPosts.length > 0 ? null : (
            <EmptyState
              illustration="feed"
              title={t(`feed.empty.${kind}.title`)}
              message={t(`feed.empty.${kind}.message`)}
              action={kind === 'explore' ? composeAction : undefined}
            />
          )
        }
        footer={
          showsSuggestions && (
            <>
              <ReaderSuggestions onFollow={() => setAreSuggestionsPinned(true)} />
              <ClubSuggestions />
            </>
          )
        }
      />
      {hasNewPosts && <NewPostsButton onPress={showNewestPosts} />}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: {
    opacity: 0,
    pointerEvents: 'none',
    // Removes the list from a browser's tab order.
    ...Platform.select<object>({ web: { visibility: 'hidden' } }),
  },
});
