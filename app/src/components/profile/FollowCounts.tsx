import type { User } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { createStyles } from '../../hooks/ui/createStyles';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

/** Follower and following counts, which lead to the lists where the viewer may see them. */
export function FollowCounts({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const pushScreen = usePushScreen();

  function renderCount(list: 'followers' | 'following', count: number): ReactElement {
    const label = (
      <Text variant="caption" tone="secondary">
        <Text variant="captionStrong">{formatNumber(count)}</Text>{' '}
        {t(`navigation.menu.${list}`, { count })}
      </Text>
    );
    if (!user.isContentVisible) return <View style={styles.count}>{label}</View>;
    return (
      <Pressable
        onPress={() => pushScreen('FollowList', { userId: user.id, list })}
        style={styles.count}
      >
        {label}
      </Pressable>
    );
  }

  return (
    <View style={styles.counts}>
      {renderCount('followers', user.followerCount)}
      {renderCount('following', user.followingCount)}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  count: { justifyContent: 'center', minHeight: sizes.touchTarget },
}));
