import { isMalformedIsbn, type BookSummary } from '@derkenar/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBookSearchQuery } from '../../hooks/books/useBookQueries';
import { useShelfQuery } from '../../hooks/shelves/useShelfQuery';
import { PagedList } from '../layouts/PagedList';
import { EmptyState } from '../ui/EmptyState';
import { SearchField } from '../ui/SearchField';
import { SectionHeader } from '../ui/SectionHeader';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { AttachedBook } from './AttachedBook';
import { SuggestBookPrompt } from './SuggestBookPrompt';

interface BookPickerProps {
  onClose: () => void;
  onSelect: (book: BookSummary) => void;
}

function BookPicker({ onClose, onSelect }: BookPickerProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const search = useBookSearchQuery(text);
  const shelf = useShelfQuery({ sort: 'updatedAt' });
  const isSearching = search.searchText !== '';
  const books = isSearching ? search.items : shelf.items.map(item => item.book);
  const noResultKind = isMalformedIsbn(search.searchText) ? 'invalidIsbn' : 'noResults';
  const emptyKind = isSearching ? noResultKind : 'prompt';
  return (
    <>
      <SearchField
        label={t('composer.book.search')}
        value={text}
        onChangeText={setText}
        style={[styles.inset, styles.field]}
      />
      <PagedList<BookSummary>
        query={isSearching ? search : shelf}
        items={books}
        renderItem={({ item }) => <AttachedBook book={item} onPress={() => onSelect(item)} />}
        keyExtractor={book => book.id}
        skeleton="book"
        header={
          !isSearching && books.length > 0 ? (
            <SectionHeader title={t('composer.book.fromShelves')} style={styles.inset} />
          ) : null
        }
        footer={
          isSearching && (
            <SuggestBookPrompt query={search.searchText} picker={{ onClose, onSelect }} />
          )
        }
        empty={
          <EmptyState
            illustration="search"
            title={t(`composer.book.${emptyKind}.title`)}
            message={t(`composer.book.${emptyKind}.message`)}
          />
        }
      />
    </>
  );
}

/** Searches the catalogue. Before a search it offers the reader's own books, also offline. */
export function BookPickerSheet({
  visible,
  onClose,
  onSelect,
}: BookPickerProps & Pick<SheetProps, 'visible'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet fullHeight title={t('composer.book.pickerTitle')} visible={visible} onClose={onClose}>
      <BookPicker
        onClose={onClose}
        onSelect={book => {
          onClose();
          onSelect(book);
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ inset: { marginHorizontal: 16 }, field: { marginBottom: 12 } });
