import { MAX_POLL_OPTIONS, MIN_POLL_OPTIONS, type Nomination } from '@derkenar/contract';
import type { ListRenderItem } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import Vote from 'lucide-react-native/icons/vote';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookPickerSheet } from '../../components/book/BookPickerSheet';
import { QueryScreenLayout } from '../../components/layouts/QueryScreenLayout';
import { NominationRow } from '../../components/poll/NominationRow';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { useClubQuery } from '../../hooks/clubs/useClubQueries';
import { useNominationMutation } from '../../hooks/poll/usePollMutations';
import { useNominationsQuery } from '../../hooks/poll/usePollQueries';
import { useCurrentUser } from '../../hooks/users/useCurrentUser';
import type { RootStackScreenProps } from '../../navigation/types';
import { isClubAdmin } from '../../services/cache/clubCache';

export function NominationsScreen({
  navigation,
  route,
}: RootStackScreenProps<'Nominations'>): ReactElement {
  const { t } = useTranslation();
  const { clubId } = route.params;
  const user = useCurrentUser();
  const { data: club } = useClubQuery(clubId);
  const query = useNominationsQuery(clubId);
  const mutation = useNominationMutation(clubId);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const canWrite = club?.isArchived === false;
  const canManage = canWrite && isClubAdmin(club);
  const books = query.items.slice(0, MAX_POLL_OPTIONS).map(nomination => nomination.book);

  const renderItem = useCallback<ListRenderItem<Nomination>>(
    ({ item }) => (
      <NominationRow
        clubId={clubId}
        nomination={item}
        canWithdraw={canManage || (canWrite && item.nominatedBy.id === user.id)}
      />
    ),
    [canManage, canWrite, clubId, user.id],
  );

  return (
    <>
      <QueryScreenLayout
        title={t('poll.nominations.title')}
        query={query}
        items={query.items}
        renderItem={renderItem}
        keyExtractor={item => item.book.id}
        rowLayout="grouped"
        empty={
          <EmptyState
            illustration="shelf"
            title={t('poll.nominations.emptyTitle')}
            message={t('poll.nominations.emptyMessage')}
          />
        }
      >
        {canWrite && (
          <Button
            icon={Plus}
            label={t('poll.nominations.add')}
            onPress={() => setIsPickerVisible(true)}
          />
        )}
        {canManage && books.length >= MIN_POLL_OPTIONS && (
          <Button
            variant="secondary"
            icon={Vote}
            label={t('poll.nominations.startPoll')}
            onPress={() => navigation.push('PollForm', { clubId, books })}
          />
        )}
      </QueryScreenLayout>
      <BookPickerSheet
        visible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        onSelect={book =>
          mutation.mutate({ nomination: { book, nominatedBy: user }, isNominated: true })
        }
      />
    </>
  );
}
