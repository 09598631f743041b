import { TEXT_LIMITS, type Book } from '@derkenar/contract';
import BookMarked from 'lucide-react-native/icons/book-marked';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Screen } from '../../components/layouts/Screen';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { BookSearchResults } from '../../components/library/BookSearchResults';
import { LibraryOverview } from '../../components/library/LibraryOverview';
import { OfflineBanner } from '../../components/network/OfflineBanner';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { SearchField } from '../../components/ui/SearchField';
import { useBookSearchQuery } from '../../hooks/books/useBookQueries';
import { useIsbnMatch } from '../../hooks/library/useIsbnMatch';
import { useRecentSearches } from '../../hooks/library/useRecentSearches';
import { createStyles } from '../../hooks/ui/createStyles';
import type { TabScreenProps } from '../../navigation/types';

export function LibraryScreen({ navigation }: TabScreenProps<'Library'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useState('');
  const { addSearch } = useRecentSearches();
  const search = useBookSearchQuery(text);
  const { searchText } = search;

  const openResult = useCallback(
    (book: Book) => {
      Keyboard.dismiss();
      addSearch(searchText);
      navigation.navigate('BookDetail', { bookId: book.id });
    },
    [addSearch, navigation, searchText],
  );
  useIsbnMatch(searchText, search.items, openResult);

  return (
    <Screen>
      <ScreenHeader
        title={t('navigation.tabs.Library')}
        actions={
          <Button
            variant="secondary"
            size="small"
            icon={BookMarked}
            label={t('navigation.menu.myLibrary')}
            onPress={() => navigation.navigate('MyLibrary')}
          />
        }
      />
      <OfflineBanner message={t('library.offline')} />
      <View style={styles.searchRow}>
        <SearchField
          label={t('library.searchLabel')}
          placeholder={t('library.searchPlaceholder')}
          maxLength={TEXT_LIMITS.searchQuery}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => addSearch(text)}
          style={styles.searchField}
        />
        <IconButton
          icon={ScanBarcode}
          variant="filled"
          matchesField
          label={t('scanner.title')}
          onPress={() => navigation.navigate('Scanner')}
        />
      </View>
      {searchText ? (
        <BookSearchResults search={search} onBookPress={openResult} />
      ) : (
        <LibraryOverview onSearch={setText} />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  searchField: { flex: 1 },
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
  },
}));
