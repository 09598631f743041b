import type { Notification } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenNotificationTarget } from '../../hooks/notifications/useOpenNotificationTarget';
import { useCachedPostRefresh } from '../../hooks/posts/usePostQueries';
import { createStyles } from '../../hooks/ui/createStyles';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { getNotificationTarget } from '../../services/notifications/notificationTarget';
import { formatNotification } from '../../services/notifications/notificationText';
import { FollowRequestButtons } from '../profile/FollowRequestButtons';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { UserAvatar } from '../user/UserAvatar';
import { NOTIFICATION_ICONS } from './notificationIcons';

/** An inbox item: who did what and when, with the start of its text. It opens the item. */
export function NotificationRow({ notification }: { notification: Notification }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const openTarget = useOpenNotificationTarget();
  const { type, actors, isRead, createdAt } = notification;
  const isLike = type === 'like';
  const { subject, action, detail } = formatNotification(notification, t);
  const time = useFormatters().formatRelativeTime(createdAt);
  // The cached counts predate the like or comment that an unread item reports.
  useCachedPostRefresh(isRead ? null : notification.postId);

  return (
    <Card variant={isRead ? 'raised' : 'unread'} style={styles.card}>
      <Pressable
        onPress={() => openTarget(getNotificationTarget(notification))}
        style={styles.summary}
      >
        <View aria-hidden style={styles.avatar}>
          {actors[0] ? (
            <UserAvatar user={actors[0]} size={48} />
          ) : (
            <Avatar name={subject} size={48} />
          )}
          <View
            style={[styles.typeBadge, isLike && styles.likeBadge, !isRead && styles.unreadBadge]}
          >
            <Icon
              icon={NOTIFICATION_ICONS[type]}
              size={12}
              tone={isLike ? 'onError' : 'onPrimary'}
              filled={isLike}
            />
          </View>
        </View>
        <View style={styles.content}>
          <Text style={styles.sentence}>
            <Text style={[styles.sentence, styles.subject]}>{subject}</Text> {action}
          </Text>
          {detail ? (
            <Text variant="caption" tone="secondary" numberOfLines={isLike ? 1 : 2}>
              {detail}
            </Text>
          ) : null}
          <Text variant="small" tone="secondary">
            {time}
          </Text>
        </View>
        {!isRead && (
          <View role="img" aria-label={t('notifications.unread')} style={styles.unreadDot} />
        )}
      </Pressable>
      {type === 'follow_request' && actors[0] && (
        <View style={styles.actions}>
          <FollowRequestButtons user={actors[0]} />
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors, fonts, radii }) => ({
  card: { padding: 0 },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 16,
    paddingVertical: 14,
  },
  actions: { marginTop: -10, marginBottom: 10, marginLeft: 78, marginRight: 16 },
  avatar: { alignSelf: 'flex-start' },
  typeBadge: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    padding: 3,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
  likeBadge: { backgroundColor: colors.error },
  unreadBadge: { borderColor: colors.unreadSurface },
  content: { flex: 1, gap: 3 },
  sentence: { lineHeight: 20 },
  subject: { fontFamily: fonts.bold },
  unreadDot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.link },
}));
