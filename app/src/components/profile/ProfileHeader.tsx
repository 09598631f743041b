import type { User } from '@derkenar/contract';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Settings from 'lucide-react-native/icons/settings';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { createStyles } from '../../hooks/ui/createStyles';
import { MessageReaderButton } from '../chat/MessageReaderButton';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { FollowButton } from '../user/FollowButton';
import { UserAvatar } from '../user/UserAvatar';
import { FollowCounts } from './FollowCounts';

const MAX_AVATAR_SIZE = 112;
/** The width of the margins, the avatar's ring and the two buttons beside it. */
const RESERVED_WIDTH = 242;

/** The avatar over the banner, the main actions, and who the reader is. */
export function ProfileHeader({ user, isOwn }: { user: User; isOwn: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const avatarSize = Math.min(MAX_AVATAR_SIZE, useSafeAreaFrame().width - RESERVED_WIDTH);

  return (
    <View style={styles.header}>
      <View style={styles.topLine}>
        <View style={[styles.avatarRing, { marginTop: 48 - avatarSize }]}>
          <UserAvatar user={user} size={avatarSize} />
        </View>
        {isOwn ? (
          <View style={styles.actions}>
            <Button
              icon={Pencil}
              label={t('auth.profile.editTitle')}
              onPress={() => navigation.navigate('EditProfile')}
              style={styles.editButton}
            />
            <IconButton
              icon={Settings}
              variant="outlined"
              label={t('settings.title')}
              onPress={() => navigation.navigate('Settings')}
            />
          </View>
        ) : (
          <View style={styles.actions}>
            <FollowButton user={user} size="medium" style={styles.followButton} />
            <MessageReaderButton userId={user.id} />
          </View>
        )}
      </View>
      <Text role="heading" variant="title">
        {user.displayName}
      </Text>
      <View style={styles.details}>
        <Text variant="caption" tone="secondary" style={styles.handle}>
          @{user.handle}
        </Text>
        <View style={styles.city}>
          <Icon icon={MapPin} size={13} tone="secondary" />
          <Text variant="caption" tone="secondary">
            {user.city}
          </Text>
        </View>
        {user.isPrivate && <Tag icon={Lock} label={t('people.privacy.privateAccount')} />}
        {user.followerState === 'active' && <Tag label={t('profile.followsYou')} />}
        {user.isMuted && <Tag icon={VolumeX} label={t('profile.muted')} />}
      </View>
      {user.bio !== '' && <Text style={styles.bio}>{user.bio}</Text>}
      <FollowCounts user={user} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  // The follow counts' touch targets already space the next section.
  header: { marginBottom: -12 },
  topLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
    marginBottom: spacing.sm,
  },
  avatarRing: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.background },
  actions: { flexDirection: 'row', flexShrink: 1, gap: spacing.xs },
  editButton: { flexShrink: 1 },
  followButton: { minWidth: 132 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  handle: { maxWidth: '100%' },
  city: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  bio: { marginTop: spacing.sm },
}));
