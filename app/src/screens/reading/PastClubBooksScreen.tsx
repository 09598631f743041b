import type { PastClubBook } from '@derkenar/contract';
import type { ListRenderItem } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BookRow } from '../../components/book/BookRow';
import { QueryScreenLayout } from '../../components/reading/QueryScreenLayout';
import { EmptyState } from '../../components/ui/EmptyState';
import { RatingStars } from '../../components/ui/RatingStars';
import { Text } from '../../components/ui/Text';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { usePastClubBooksQuery } from '../../hooks/reading/useClubReading';
import { useFormatters } from '../../hooks/ui/useFormatters';
import type { RootStackScreenProps } from '../../navigation/types';
import { toCalendarDate } from '../../services/events/localDateTime';

function PastBookRow({
  book,
  startedAt,
  finishedAt,
  ratingAverage,
  ratingCount,
}: PastClubBook): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatters();
  const pushScreen = usePushScreen();
  const dates = [startedAt, finishedAt].map(instant =>
    formatCalendarDate(toCalendarDate(new Date(instant))),
  );
  return (
    <BookRow book={book} query="" onPress={() => pushScreen('BookDetail', { bookId: book.id })}>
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
    </BookRow>
  );
}

const renderPastBook: ListRenderItem<PastClubBook> = ({ item }) => <PastBookRow {...item} />;

export function PastClubBooksScreen({
  route,
}: RootStackScreenProps<'PastClubBooks'>): ReactElement {
  const { t } = useTranslation();
  const query = usePastClubBooksQuery(route.params.clubId);
  return (
    <QueryScreenLayout
      title={t('reading.pastBooks.title')}
      query={query}
      items={query.items}
      renderItem={renderPastBook}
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
