import type { ExistingUserSummary } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFollowerMutation } from '../../hooks/users/useRelationshipMutations';
import { ReaderActionButton } from './ReaderActionButton';

/** Approves or declines `user`'s request to follow the reader. */
export function FollowRequestButtons({ user }: { user: ExistingUserSummary }): ReactElement {
  const { t } = useTranslation();
  const { mutate: setFollower } = useFollowerMutation();
  return (
    <View style={styles.buttons}>
      <ReaderActionButton
        user={user}
        variant="primary"
        label={t('people.requests.approve')}
        onPress={() => setFollower({ userId: user.id, isApproved: true })}
      />
      <ReaderActionButton
        user={user}
        label={t('people.requests.decline')}
        onPress={() => setFollower({ userId: user.id, isApproved: false })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 6 },
});
