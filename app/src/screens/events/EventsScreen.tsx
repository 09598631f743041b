import type { ClubEvent } from '@derkenar/contract';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EventCard } from '../../components/event/EventCard';
import { PagedList } from '../../components/layouts/PagedList';
import { Screen } from '../../components/layouts/Screen';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { OfflineBanner } from '../../components/network/OfflineBanner';
import { EmptyState } from '../../components/ui/EmptyState';
import { PillTabs } from '../../components/ui/PillTabs';
import { useEventsQuery } from '../../hooks/events/useEventQueries';
import type { RootStackScreenProps } from '../../navigation/types';
import type { EventPeriod } from '../../services/cache/eventCache';

const PERIODS: EventPeriod[] = ['upcoming', 'past'];

export function EventsScreen({ navigation, route }: RootStackScreenProps<'Events'>): ReactElement {
  const { t } = useTranslation();
  const clubId = route.params?.clubId ?? null;
  const [period, setPeriod] = useState<EventPeriod>('upcoming');
  const query = useEventsQuery(clubId, period);
  const renderEvent = useCallback(
    ({ item }: { item: ClubEvent }) => <EventCard event={item} showsClub={clubId === null} />,
    [clubId],
  );
  return (
    <Screen>
      <ScreenHeader title={t('events.title')} onBack={navigation.goBack} />
      <OfflineBanner />
      <PillTabs
        tabs={PERIODS.map(value => ({ value, label: t(`events.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
        style={styles.tabs}
      />
      <PagedList
        key={period}
        query={query}
        items={query.items}
        renderItem={renderEvent}
        keyExtractor={event => event.id}
        skeleton="person"
        empty={
          <EmptyState
            illustration="clubs"
            title={t(`events.empty.${period}.title`)}
            message={t(`events.empty.${period}.message`)}
            action={
              clubId === null && period === 'upcoming'
                ? {
                    label: t('events.empty.browseClubs'),
                    onPress: () => navigation.popTo('Tabs', { screen: 'Clubs' }),
                  }
                : undefined
            }
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ tabs: { marginHorizontal: 16, marginBottom: 12 } });
