import type { LibraryRow } from '@derkenar/contract';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import BookPlus from 'lucide-react-native/icons/book-plus';
import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLibraryRowsQuery } from '../../hooks/books/useBookQueries';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { PagedList } from '../layouts/PagedList';
import { EmptyState } from '../ui/EmptyState';
import { CoverRow } from './CoverRow';
import { RecentSearchList } from './RecentSearchList';

function renderRow({ item }: { item: LibraryRow }): ReactElement {
  return <CoverRow row={item} />;
}

/** What the Library shows before a search. */
export const LibraryOverview = memo(function LibraryOverview({
  onSearch,
}: {
  onSearch: (text: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const query = useLibraryRowsQuery();
  const listRef = useRef<FlashListRef<LibraryRow>>(null);
  useScrollToTop(listRef);
  return (
    <PagedList
      ref={listRef}
      query={query}
      items={query.data ?? []}
      renderItem={renderRow}
      keyExtractor={row => row.kind}
      rowLayout="plain"
      skeleton="book"
      header={<RecentSearchList onSelect={onSearch} />}
      empty={
        <EmptyState
          illustration="shelf"
          title={t('library.empty.title')}
          message={t('library.empty.message')}
          action={{
            label: t('bookForm.missing.title'),
            icon: BookPlus,
            onPress: () => pushScreen('SuggestBook', { query: '' }),
          }}
        />
      }
    />
  );
});
