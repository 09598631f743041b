import type { Message } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePushScreen } from '../../hooks/feed/usePushScreen';
import { usePostQuery } from '../../hooks/posts/usePostQueries';
import { isNotFoundError } from '../../services/api/errors';
import { AttachedBook } from '../book/AttachedBook';
import { PhotoGrid } from '../photo/PhotoGrid';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { UserAvatar } from '../user/UserAvatar';
import { formatUserName } from './messageText';

function SharedPost({ postId }: { postId: string }): ReactElement {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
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
    <Card variant="inset" onPress={() => pushScreen('PostDetail', { postId })} style={styles.post}>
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
      <Text variant="caption" numberOfLines={4}>
        {post?.text}
      </Text>
    </Card>
  );
}

/** A message's photo, book and post. */
export function MessageAttachments({
  message: { photo, sharedBook, sharedPostId },
  style,
}: {
  message: Message;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const pushScreen = usePushScreen();
  return (
    <View style={[styles.attachments, style]}>
      {photo && <PhotoGrid photos={[photo]} />}
      {sharedBook && (
        <AttachedBook
          book={sharedBook}
          onPress={() => pushScreen('BookDetail', { bookId: sharedBook.id })}
        />
      )}
      {sharedPostId !== null && <SharedPost postId={sharedPostId} />}
    </View>
  );
}

const styles = StyleSheet.create({
  attachments: { gap: 4 },
  post: { gap: 6, minHeight: 72 },
  author: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
});
