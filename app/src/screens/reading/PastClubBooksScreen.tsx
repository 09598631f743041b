import type { PastClubBook } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RemovableBookRow } from '../../components/book/RemovableBookRow';
import { QueryScreenLayout } from '../../components/layouts/QueryScreenLayout';
import { EmptyState } from '../../components/ui/EmptyState';
import { RatingStars } from '../../components/ui/RatingStars';
import { Text } from '../../components/ui/Text';
import { useClubQuery } from '../../hooks/clubs/useClubQueries';
import {
  usePastClubBooksQuery,
  useRemovePastBookMutation,
} from '../../hooks/reading/useClubReading';
import { useFormatters } from '../../hooks/ui/useFormatters';
import type { RootStackScreenProps } from '../../navigation/types';
import { toCalendarDate } from '../../utils/dates';

function PastBookRow({
  book,
  startedAt,
  finishedAt,
  ratingAverage,
  ratingCount,
  onRemove,
}: PastClubBook & { onRemove?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatters();
  const dates = [startedAt, finishedAt].map(instant =>
    formatCalendarDate(toCalendarDate(new Date(instant))),
  );
  return (
    <RemovableBookRow
      book={book}
      removeLabel={t('reading.pastBooks.remove')}
      confirmTitle={t('reading.pastBooks.removeTitle')}
      onRemove={onRemove}
    >
      <Text variant="caption" tone="secondary">
        {[...new Set(dates)].join(' – ')}
      </Text>
      <View style={styles.rating}>
        {ratingAverage !== null && <RatingStars rating={ratingAverage} />}
        <Text variant="caption" tone="secondary">
          {ratingCount > 0
            ? t('reading.pastBooks.ratingCount', { count: ratingCount })
            : t('reading.pastBooks.unrated')}
        </Text>
      </View>
    </RemovableBookRow>
  );
}

export function PastClubBooksScreen({
  route,
}: RootStackScreenProps<'PastClubBooks'>): ReactElement {
  const { t } = useTranslation();
  const { clubId } = route.params;
  const query = usePastClubBooksQuery(clubId);
  const { data: club } = useClubQuery(clubId);
  const removeMutation = useRemovePastBookMutation(clubId);
  const canRemove = club?.membership?.role === 'admin' && !club.isArchived;
  return (
    <QueryScreenLayout
      title={t('reading.pastBooks.title')}
      query={query}
      items={query.items}
      renderItem={({ item }) => (
        <PastBookRow
          {...item}
          onRemove={canRemove ? () => removeMutation.mutate(item.id) : undefined}
        />
      )}
      keyExtractor={item => item.id}
      rowLayout="grouped"
      empty={
        <EmptyState
          illustration="shelf"
          title={t('reading.pastBooks.emptyTitle')}
          message={t('reading.pastBooks.emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  rating: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    marginTop: 4,
  },
});
