import type { User } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCurrentUser } from '../../hooks/users/useCurrentUser';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { FollowRequestButtons } from './FollowRequestButtons';
import { FollowRequestsRow } from './FollowRequestsRow';

/** Requests that await the viewer: all of them on the own profile, otherwise that of `user`. */
export function FollowRequestNotice({ user }: { user: User }): ReactElement | null {
  const { t } = useTranslation();
  const { id: viewerId, followRequestCount } = useCurrentUser();
  if (user.id === viewerId && followRequestCount > 0) {
    return (
      <Card variant="unread" style={styles.summary}>
        <FollowRequestsRow count={followRequestCount} />
      </Card>
    );
  }
  if (user.followerState !== 'requested') return null;
  return (
    <Card variant="unread" style={styles.request}>
      <Text variant="label" style={styles.label}>
        {t('profile.request')}
      </Text>
      <FollowRequestButtons user={user} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: 0 },
  request: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingVertical: 10,
  },
  label: { flex: 1, minWidth: 120 },
});
