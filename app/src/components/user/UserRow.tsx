import type { ExistingUserSummary, UserListItem } from '@derkenar/contract';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { useIsLargeText } from '../../hooks/ui/useIsLargeText';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { FollowButton } from './FollowButton';
import { UserAvatar } from './UserAvatar';

interface UserRowProps {
  user: UserListItem | ExistingUserSummary;
  /** Replaces the Follow button; null removes it. It moves below the name when too wide. */
  trailing?: ReactNode;
  /** False for a reader whose profile cannot be opened, such as a blocked one. */
  opensProfile?: boolean;
}

/** A reader in a list, without horizontal padding. */
export function UserRow({ user, trailing, opensProfile = true }: UserRowProps): ReactElement {
  const pushScreen = usePushScreen();
  const identityStyle = [styles.identity, useIsLargeText() && styles.largeIdentity];
  const listItem = 'followState' in user ? user : null;
  const identity = (
    <>
      <UserAvatar user={user} size={44} />
      <View style={styles.labels}>
        <View style={styles.nameLine}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {user.displayName}
          </Text>
          {listItem?.isPrivate && <Icon icon={Lock} size={13} tone="secondary" />}
        </View>
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {[`@${user.handle}`, listItem?.city].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {opensProfile ? (
        <Pressable
          onPress={() => pushScreen('Profile', { handle: user.handle })}
          style={identityStyle}
        >
          {identity}
        </Pressable>
      ) : (
        <View style={identityStyle}>{identity}</View>
      )}
      {trailing === undefined ? listItem && <FollowButton user={listItem} /> : trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
    rowGap: 4,
    paddingVertical: 10,
  },
  identity: { flex: 1, minWidth: 124, flexDirection: 'row', alignItems: 'center', gap: 12 },
  largeIdentity: { minWidth: 220 },
  labels: { flex: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  name: { flexShrink: 1 },
});
