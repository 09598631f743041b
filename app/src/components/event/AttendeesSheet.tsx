import {
  RSVP_ANSWERS,
  type ClubEvent,
  type ExistingUserSummary,
  type RsvpAnswer,
} from '@derkenar/contract';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAttendeesQuery } from '../../hooks/events/useEventQueries';
import { PagedList } from '../layouts/PagedList';
import { EmptyState } from '../ui/EmptyState';
import { PillTabs } from '../ui/PillTabs';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { UserRow } from '../user/UserRow';

interface AttendeesSheetProps extends Pick<SheetProps, 'visible' | 'onClose'> {
  event: ClubEvent;
}

function renderAttendee({ item }: { item: ExistingUserSummary }): ReactElement {
  return <UserRow user={item} />;
}

function AttendeeList({ event }: { event: ClubEvent }): ReactElement {
  const { t } = useTranslation();
  const [answer, setAnswer] = useState<RsvpAnswer>('going');
  const query = useAttendeesQuery(event, answer);
  return (
    <>
      <PillTabs
        tabs={RSVP_ANSWERS.map(value => ({
          value,
          label: t(`events.rsvp.tabs.${value}`),
          count: event.rsvpCounts[value],
        }))}
        value={answer}
        onChange={setAnswer}
        style={styles.tabs}
      />
      <PagedList
        query={query}
        items={query.items}
        renderItem={renderAttendee}
        keyExtractor={user => user.id}
        rowLayout="grouped"
        skeleton="person"
        empty={
          <EmptyState
            illustration="people"
            title={t('events.rsvp.empty.title')}
            message={t('events.rsvp.empty.message')}
          />
        }
      />
    </>
  );
}

/** Who gave each answer. It hides while a profile opened from it covers the screen. */
export function AttendeesSheet({ event, visible, onClose }: AttendeesSheetProps): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  return (
    <Sheet
      fullHeight
      title={t('events.rsvp.results')}
      visible={visible && isFocused}
      onClose={onClose}
    >
      <AttendeeList event={event} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ tabs: { marginHorizontal: 16, marginBottom: 12 } });
