import type { Club } from '@derkenar/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { joinDetails } from '../../utils/joinDetails';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { ClubCover } from './ClubCover';
import { ClubFact } from './ClubFact';
import { JoinClubButton } from './JoinClubButton';

/** A club in the browse grid. Give it the club's id as `key`: its join button has state. */
export function ClubCard({ club }: { club: Club }): ReactElement {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const openClub = (): void => pushScreen('ClubHome', { clubId: club.id });
  const state = club.membership?.state ?? 'left';
  return (
    <Card style={styles.card}>
      <Pressable onPress={openClub} style={styles.summary}>
        <ClubCover club={club} style={styles.cover} />
        <View style={styles.labels}>
          <Text variant="subheading" numberOfLines={3} style={styles.name}>
            {club.name}
          </Text>
          <ClubFact
            icon={MapPin}
            text={joinDetails(club.city, t('clubs.memberCount', { count: club.memberCount }))}
          />
          {club.currentBook && <ClubFact icon={BookOpen} text={club.currentBook.title} />}
          <ClubFact
            icon={club.joinMode === 'open' ? Globe : Lock}
            text={t(`clubs.joinModes.${club.joinMode}.label`)}
          />
        </View>
      </Pressable>
      <View style={styles.action}>
        {state === 'left' ? (
          <JoinClubButton club={club} isCompact />
        ) : (
          <Button
            size="small"
            variant="secondary"
            label={t(`clubs.states.${state}`)}
            aria-label={t('common.labelWithValue', {
              label: t(`clubs.states.${state}`),
              value: club.name,
            })}
            onPress={openClub}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0, overflow: 'hidden' },
  summary: { flexGrow: 1 },
  cover: { height: 108 },
  labels: { gap: 3, paddingHorizontal: 12, paddingTop: 10 },
  name: { marginBottom: 3 },
  action: { paddingHorizontal: 12, paddingVertical: 8 },
});
