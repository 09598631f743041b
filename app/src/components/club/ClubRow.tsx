import type { Club, JoinedClub } from '@derkenar/contract';
import Archive from 'lucide-react-native/icons/archive';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { joinDetails } from '../../utils/joinDetails';
import { CountBadge } from '../ui/CountBadge';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { ClubCover } from './ClubCover';
import { ClubFact } from './ClubFact';

/** A club in a ListGroup, with its unread messages and what awaits the reader in it. */
export function ClubRow({ club }: { club: Club | JoinedClub }): ReactElement {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const unreadCount = 'unreadCount' in club ? club.unreadCount : 0;

  function getStatus(): ComponentProps<typeof ClubFact> {
    if (club.isArchived) return { icon: Archive, text: t('clubs.archived') };
    if (club.membership?.state === 'requested')
      return { icon: Clock, text: t('clubs.notice.requested.title'), tone: 'warning' };
    if (club.requestCount > 0)
      return {
        icon: UserRoundPlus,
        text: t('clubs.requestCount', { count: club.requestCount }),
        tone: 'success',
      };
    return {
      icon: MapPin,
      text: joinDetails(club.city, t('clubs.memberCount', { count: club.memberCount })),
    };
  }

  return (
    <Pressable onPress={() => pushScreen('ClubHome', { clubId: club.id })} style={styles.row}>
      <ClubCover club={club} style={styles.cover} />
      <View style={styles.labels}>
        <Text variant="subheading" numberOfLines={3}>
          {club.name}
        </Text>
        {club.currentBook && (
          <Text variant="caption" tone="secondary" numberOfLines={1}>
            {club.currentBook.title}
          </Text>
        )}
        <ClubFact {...getStatus()} />
      </View>
      {unreadCount > 0 && (
        <View role="img" aria-label={t('clubs.unreadCount', { count: unreadCount })}>
          <CountBadge count={unreadCount} />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  cover: { width: 64, height: 64, borderRadius: 16 },
  labels: { flex: 1, gap: 2 },
});
