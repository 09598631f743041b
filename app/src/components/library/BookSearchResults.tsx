import { isMalformedIsbn, parseIsbn, type Book } from '@derkenar/contract';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import BookPlus from 'lucide-react-native/icons/book-plus';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import type { SearchQuery } from '../../hooks/network/useSearchQuery';
import { createStyles } from '../../hooks/ui/createStyles';
import { SuggestBookPrompt } from '../book/SuggestBookPrompt';
import { PagedList } from '../layouts/PagedList';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { BookResultRow } from './BookResultRow';
import { getSearchListProps } from './getSearchListProps';

interface BookSearchResultsProps {
  search: SearchQuery<Book>;
  onBookPress: (book: Book) => void;
}

function getEmptyReason(searchText: string): 'malformedIsbn' | 'absentIsbn' | 'noMatch' {
  if (isMalformedIsbn(searchText)) return 'malformedIsbn';
  return parseIsbn(searchText) ? 'absentIsbn' : 'noMatch';
}

export function BookSearchResults({ search, onBookPress }: BookSearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const pushScreen = usePushScreen();
  const { searchText: query } = search;
  const listProps = getSearchListProps(search);
  const count = listProps.items.length;
  const emptyReason = getEmptyReason(query);
  const listRef = useRef<FlashListRef<Book>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const renderBook = useCallback<ListRenderItem<Book>>(
    ({ item }) => <BookResultRow book={item} query={query} onPress={onBookPress} />,
    [query, onBookPress],
  );

  return (
    <PagedList
      {...listProps}
      ref={listRef}
      renderItem={renderBook}
      keyExtractor={book => book.id}
      rowLayout="grouped"
      skeleton="book"
      header={
        count > 0 ? (
          <Text
            aria-live="polite"
            variant="caption"
            tone="secondary"
            numberOfLines={2}
            style={styles.summary}
          >
            {search.hasNextPage || search.isPlaceholderData
              ? t('library.results', { query })
              : t('library.resultCount', { query, count })}
          </Text>
        ) : null
      }
      footer={count > 0 && <SuggestBookPrompt query={query} />}
      empty={
        <EmptyState
          illustration="search"
          title={t(`library.${emptyReason}.title`)}
          message={t(`library.${emptyReason}.message`)}
          action={{
            label: t('bookForm.missing.action'),
            icon: BookPlus,
            onPress: () => pushScreen('SuggestBook', { query }),
          }}
        />
      }
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  summary: { marginHorizontal: spacing.md, marginTop: spacing.xs, marginBottom: 12 },
}));
