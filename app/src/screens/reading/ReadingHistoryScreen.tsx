import type { Reading } from '@derkenar/contract';
import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AttachedBook } from '../../components/book/AttachedBook';
import { QueryScreenLayout } from '../../components/layouts/QueryScreenLayout';
import { ReadingCard } from '../../components/reading/ReadingCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { useReadingsQuery } from '../../hooks/reading/useReadingHistory';
import type { RootStackScreenProps } from '../../navigation/types';

export function ReadingHistoryScreen({
  route,
}: RootStackScreenProps<'ReadingHistory'>): ReactElement {
  const { t } = useTranslation();
  const { book } = route.params;
  const query = useReadingsQuery(book.id);
  const renderItem = useCallback<ListRenderItem<Reading>>(
    ({ item }) => <ReadingCard key={item.id} bookId={book.id} reading={item} />,
    [book.id],
  );
  return (
    <QueryScreenLayout
      title={t('reading.history.title')}
      query={query}
      items={query.items}
      renderItem={renderItem}
      keyExtractor={reading => reading.id}
      empty={
        <EmptyState
          illustration="shelf"
          title={t('reading.history.emptyTitle')}
          message={t('reading.history.emptyMessage')}
        />
      }
    >
      <AttachedBook book={book} />
    </QueryScreenLayout>
  );
}
