import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/ui/createStyles';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { useCurrentUser } from '../../hooks/users/useCurrentUser';
import { Button } from '../ui/Button';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { UserAvatar } from '../user/UserAvatar';

/** The reader's name and follow counts, which lead to their profile and lists. */
export function SideMenuHeader(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const { navigate } = useNavigation();
  const user = useCurrentUser();
  const followLists = [
    {
      list: 'followers',
      count: user.followerCount,
      label: t('navigation.menu.followers', { count: user.followerCount }),
    },
    { list: 'following', count: user.followingCount, label: t('navigation.menu.following') },
  ] as const;

  return (
    <View>
      <UserAvatar user={user} size={64} />
      <View style={styles.identity}>
        <View style={styles.names}>
          <Text variant="heading" numberOfLines={2}>
            {user.displayName}
          </Text>
          <Text variant="caption" tone="secondary" numberOfLines={1}>
            @{user.handle}
          </Text>
        </View>
        <Button
          label={t('navigation.menu.myProfile')}
          variant="secondary"
          size="small"
          trailingIcon={ChevronRight}
          onPress={() => navigate('Profile', { handle: user.handle })}
        />
      </View>
      <View style={styles.counts}>
        {followLists.map(({ list, count, label }) => (
          <Pressable
            key={list}
            onPress={() => navigate('FollowList', { userId: user.id, list })}
            style={styles.count}
          >
            <Text variant="caption" tone="secondary">
              <Text variant="captionStrong">{formatNumber(count)}</Text> {label}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  identity: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: 12,
  },
  names: { flexGrow: 1, maxWidth: '100%' },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  count: { justifyContent: 'center' },
}));
