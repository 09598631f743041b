import type { Message, Post } from '@derkenar/contract';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { NavigationLockContext } from '../../context/NavigationLockContext';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { usePostQuery } from '../../hooks/posts/usePostQueries';
import { useSpoilerMask } from '../../hooks/spoiler/useSpoilerMask';
import { isNotFoundError } from '../../services/api/errors';
import { formatUserName } from '../../services/chat/messageText';
import { AttachedBook } from '../book/AttachedBook';
import { PhotoGrid } from '../photo/PhotoGrid';
import { PollCard } from '../poll/PollCard';
import { Card } from '../ui/Card';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { UserAvatar } from '../user/UserAvatar';

function PostExcerpt({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  if (useSpoilerMask('post', post).isMasked)
    return <Tag tone="warning" icon={EyeOff} label={t('spoiler.toggle')} />;
  return (
    <Text variant={post.quotation ? 'quote' : 'caption'} numberOfLines={4}>
      {(post.quotation ?? post).text}
    </Text>
  );
}

function SharedPost({ postId }: { postId: string }): ReactElement {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const isNavigationLocked = use(NavigationLockContext);
  const { data: post, error } = usePostQuery(postId);
  if (isNotFoundError(error) || (post && post.status !== 'visible')) {
    return (
      <Card variant="inset">
        <Text variant="caption" tone="secondary">
          {t('chat.placeholder.post')}
        </Text>
      </Card>
    );
  }
  return (
    <Card
      variant="inset"
      onPress={isNavigationLocked ? undefined : () => pushScreen('PostDetail', { postId })}
      style={styles.post}
    >
      <View style={styles.author}>
        {post && <UserAvatar user={post.author} size={24} />}
        <Text variant="captionStrong" numberOfLines={1} style={styles.name}>
          {post ? formatUserName(post.author, t) : t('chat.attachment.post')}
        </Text>
      </View>
      {post?.book && (
        <Text variant="subheading" numberOfLines={1}>
          {post.book.title}
        </Text>
      )}
      {post && <PostExcerpt post={post} />}
    </Card>
  );
}

/** A message's photo, book, post and poll. */
export function MessageAttachments({
  message: { photo, sharedBook, sharedPostId, pollId },
  style,
}: {
  message: Message;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const pushScreen = usePushScreen();
  const isNavigationLocked = use(NavigationLockContext);
  return (
    <View style={[styles.attachments, style]}>
      {photo && <PhotoGrid photos={[photo]} />}
      {sharedBook && (
        <AttachedBook
          book={sharedBook}
          onPress={
            isNavigationLocked
              ? undefined
              : () => pushScreen('BookDetail', { bookId: sharedBook.id })
          }
        />
      )}
      {sharedPostId !== null && <SharedPost postId={sharedPostId} />}
      {pollId ? <PollCard pollId={pollId} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  attachments: { gap: 4 },
  post: { gap: 6, minHeight: 72 },
  author: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
});
