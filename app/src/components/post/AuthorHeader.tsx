import type { UserSummary } from '@derkenar/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { useIsLargeText } from '../../hooks/ui/useIsLargeText';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { UserAvatar } from '../user/UserAvatar';

interface AuthorHeaderProps {
  author: UserSummary;
  createdAt?: string;
  avatarSize?: number;
  opensProfile?: boolean;
  /** Tags and buttons on the right. */
  children?: ReactNode;
}

/** The avatar, name, handle and time above a post, a comment or a draft. */
export function AuthorHeader({
  author,
  createdAt,
  avatarSize,
  opensProfile = true,
  children,
}: AuthorHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const pushScreen = usePushScreen();
  const { handle, displayName } = author;
  const isLargeText = useIsLargeText();
  const hasHandle = handle !== null && !isLargeText;
  const identityStyle = [styles.row, styles.identity, isLargeText && styles.largeIdentity];
  const identity = (
    <>
      <UserAvatar user={author} size={avatarSize} />
      <View style={styles.labels}>
        <Text
          variant="bodyStrong"
          tone={handle ? 'default' : 'secondary'}
          numberOfLines={isLargeText ? 2 : 1}
        >
          {displayName ?? t('post.deletedAuthor')}
        </Text>
        <View style={styles.row}>
          {hasHandle && (
            <Text variant="caption" tone="secondary" numberOfLines={1} style={styles.handle}>
              {`@${handle}`}
            </Text>
          )}
          {createdAt !== undefined && (
            <Text variant="caption" tone="secondary" style={styles.time}>
              {`${hasHandle ? ' · ' : ''}${formatRelativeTime(createdAt)}`}
            </Text>
          )}
        </View>
      </View>
    </>
  );
  return (
    <View style={[styles.row, styles.header]}>
      {handle && opensProfile ? (
        <Pressable onPress={() => pushScreen('Profile', { handle })} style={identityStyle}>
          {identity}
        </Pressable>
      ) : (
        <View style={identityStyle}>{identity}</View>
      )}
      <View style={[styles.row, styles.trailing]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  header: { flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: 6 },
  identity: { flex: 1, minWidth: 110, gap: 10 },
  largeIdentity: { minWidth: 200 },
  labels: { flex: 1, overflow: 'hidden' },
  handle: { flexShrink: 1 },
  trailing: { maxWidth: '100%' },
  time: { flexShrink: 0 },
});
