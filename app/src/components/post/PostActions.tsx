import type { Post } from '@derkenar/contract';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSetLike } from '../../hooks/posts/usePostMutations';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { playHaptic } from '../../services/haptics';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { SavePostButton } from './SavePostButton';
import { SharePostButton } from './SharePostButton';

interface PostActionsProps {
  post: Post;
  onCommentPress: () => void;
}

function ActionCount({ count }: { count: number }): ReactElement | null {
  const { formatNumber } = useFormatters();
  if (count === 0) return null;
  return (
    <Text variant="captionStrong" tone="secondary">
      {formatNumber(count)}
    </Text>
  );
}

/** The like, comment, save and share buttons of a post. */
export function PostActions({ post, onCommentPress }: PostActionsProps): ReactElement {
  const { t } = useTranslation();
  const setLike = useSetLike();
  const heartScale = useSharedValue(1);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: heartScale.get() }] }));
  const { id: postId, isLiked, likeCount, commentCount } = post;

  function toggleLike(): void {
    setLike(postId, !isLiked);
    if (isLiked) return;
    heartScale.set(withSequence(withTiming(1.35, { duration: 110 }), withSpring(1)));
    playHaptic('impact');
  }

  return (
    <View style={styles.row}>
      <Pressable
        aria-label={t(isLiked ? 'post.unlike' : 'post.like', {
          likes: t('post.likeCount', { count: likeCount }),
        })}
        onPress={toggleLike}
        style={styles.action}
      >
        <Animated.View style={heartStyle}>
          <Icon icon={Heart} tone={isLiked ? 'error' : 'secondary'} filled={isLiked} />
        </Animated.View>
        <ActionCount count={likeCount} />
      </Pressable>
      <Pressable
        aria-label={t('post.comment', { count: commentCount })}
        onPress={onCommentPress}
        style={styles.action}
      >
        <Icon icon={MessageCircle} tone="secondary" />
        <ActionCount count={commentCount} />
      </Pressable>
      <View style={styles.trailing}>
        <SavePostButton post={post} />
        <SharePostButton post={post} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  action: { flexDirection: 'row', alignItems: 'center', gap: 6, minWidth: 60 },
  trailing: { flexDirection: 'row', marginLeft: 'auto', marginRight: -12 },
});
