import { TEXT_LIMITS, type Book, type BookSummary } from '@derkenar/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBookSearchQuery, useEditionsQuery } from '../../hooks/books/useBookQueries';
import { PagedList } from '../layouts/PagedList';
import { BookResultRow } from '../library/BookResultRow';
import { getSearchListProps } from '../library/getSearchListProps';
import { EmptyState } from '../ui/EmptyState';
import { SearchField } from '../ui/SearchField';
import { SuggestBookPrompt } from './SuggestBookPrompt';

interface EditionChooserProps {
  book: BookSummary;
  /** `editions` lists the work's other editions, `books` adds a search, and `works` only searches. */
  scope: 'editions' | 'books' | 'works';
  /** Starts with a search for the title of `book`. */
  searchesTitle: boolean;
  onSelect: (book: Book) => void;
}

/** A list from which to choose a book other than `book`. */
export function EditionChooser({
  book,
  scope,
  searchesTitle,
  onSelect,
}: EditionChooserProps): ReactElement {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState<string>();
  const text = typedText ?? (searchesTitle ? book.title.slice(0, TEXT_LIMITS.searchQuery) : '');
  const search = useBookSearchQuery(text);
  const editions = useEditionsQuery(book.id);
  const { query, items } = getSearchListProps(search.searchText ? search : editions);
  const isSearchable = scope !== 'editions';
  return (
    <>
      {isSearchable && (
        <SearchField
          label={t('library.searchLabel')}
          placeholder={t('library.searchPlaceholder')}
          maxLength={TEXT_LIMITS.searchQuery}
          value={text}
          onChangeText={setTypedText}
          style={styles.searchField}
        />
      )}
      <PagedList
        query={query}
        items={items.filter(({ id, workId }) =>
          scope === 'works' ? workId !== book.workId : id !== book.id,
        )}
        renderItem={({ item }) => (
          <BookResultRow
            book={item}
            query={text}
            isEdition={scope !== 'works'}
            onPress={onSelect}
          />
        )}
        keyExtractor={({ id }) => id}
        rowLayout="grouped"
        skeleton="book"
        empty={
          <EmptyState
            illustration="search"
            title={t(scope === 'works' ? 'catalog.noCandidates.title' : 'catalog.noEditions.title')}
            message={t(
              scope === 'works' ? 'catalog.noCandidates.search' : `catalog.noEditions.${scope}`,
            )}
          />
        }
        footer={!isSearchable && <SuggestBookPrompt query={book.title} />}
      />
    </>
  );
}

const styles = StyleSheet.create({ searchField: { marginHorizontal: 16, marginBottom: 12 } });
