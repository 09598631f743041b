import type { ClubReference } from '@derkenar/contract';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

/** Names the club above a club post, and opens it. */
export function PostClubLink({ club }: { club: ClubReference }): ReactElement {
  const pushScreen = usePushScreen();
  return (
    <Pressable onPress={() => pushScreen('ClubHome', { clubId: club.id })} style={styles.link}>
      <Icon icon={UsersRound} size={15} tone="link" />
      <Text variant="captionStrong" tone="link" numberOfLines={1} style={styles.name}>
        {club.name}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the card's top padding.
  link: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: -12 },
  name: { flex: 1 },
});
