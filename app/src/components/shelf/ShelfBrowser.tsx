import {
  SHELVES,
  TEXT_LIMITS,
  type Shelf,
  type ShelfCounts,
  type ShelfItem,
  type ShelfSort,
} from '@derkenar/contract';
import { useNavigation } from '@react-navigation/native';
import type { ListRenderItem } from '@shopify/flash-list';
import BookX from 'lucide-react-native/icons/book-x';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '../../context/AccountContext';
import { useSearchText } from '../../hooks/network/useSearchQuery';
import { useShelfQuery } from '../../hooks/shelves/useShelfQuery';
import { createStyles } from '../../hooks/ui/createStyles';
import { joinDetails } from '../../utils/joinDetails';
import { PagedList } from '../layouts/PagedList';
import { Screen } from '../layouts/Screen';
import { ScreenHeader } from '../layouts/ScreenHeader';
import { OfflineBanner } from '../network/OfflineBanner';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { PillTabs } from '../ui/PillTabs';
import { SearchField } from '../ui/SearchField';
import { ShelfItemRow } from './ShelfItemRow';
import { ShelfSortButton } from './ShelfSortButton';

interface ShelfBrowserProps {
  title: string;
  userId: string;
  /** By default, the first shelf that holds a book. */
  initialShelf?: Shelf;
  /** Shown on the tabs while a shelf loads. */
  fallbackCounts?: ShelfCounts;
  headerAction?: ReactNode;
  renderEmptyShelf: (shelf: Shelf) => ReactElement;
  /** Without it the list is read-only. Keep it stable. */
  onOpenSheet?: (sheet: 'options' | 'progress', item: ShelfItem) => void;
}

/** A screen of one reader's shelves, with counts, search and sorting. */
export function ShelfBrowser({
  title,
  userId,
  initialShelf,
  fallbackCounts,
  headerAction,
  renderEmptyShelf,
  onOpenSheet,
}: ShelfBrowserProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const owner = useAccount().accountId === userId ? 'own' : 'other';
  const [shelf, setShelf] = useState(
    initialShelf ?? SHELVES.find(value => fallbackCounts?.[value]) ?? 'read',
  );
  const [sort, setSort] = useState<ShelfSort>('updatedAt');
  const [text, setText] = useState('');
  const searchText = useSearchText(text);
  const query = useShelfQuery({ userId, shelf, sort, q: text });
  const counts = query.counts ?? fallbackCounts;

  const renderItem = useCallback<ListRenderItem<ShelfItem>>(
    ({ item }) => <ShelfItemRow item={item} query={searchText} onOpenSheet={onOpenSheet} />,
    [searchText, onOpenSheet],
  );

  return (
    <Screen>
      <ScreenHeader
        title={title}
        onBack={() => navigation.goBack()}
        actions={
          <>
            <ShelfSortButton value={sort} onChange={setSort} />
            {headerAction}
          </>
        }
      />
      <OfflineBanner message={onOpenSheet && t('shelf.offline')} />
      <View style={styles.filters}>
        <PillTabs
          tabs={SHELVES.map(value => ({
            value,
            label: t(`shelf.${owner}.${value}`),
            count: counts?.[value],
          }))}
          value={shelf}
          onChange={setShelf}
        />
        {(shelf === 'not_finished' || query.notFinishedCount > 0) && (
          <Chip
            icon={BookX}
            label={joinDetails(t(`shelf.${owner}.not_finished`), query.notFinishedCount)}
            selected={shelf === 'not_finished'}
            onPress={() => setShelf(shelf === 'not_finished' ? 'read' : 'not_finished')}
            style={styles.chip}
          />
        )}
        {(shelf === 'not_finished' || counts?.[shelf] !== 0 || text !== '') && (
          <SearchField
            label={t('shelf.search')}
            maxLength={TEXT_LIMITS.searchQuery}
            value={text}
            onChangeText={setText}
          />
        )}
      </View>
      <PagedList
        // Another filter starts at the top.
        key={[shelf, sort, searchText].join()}
        query={query}
        items={query.items}
        renderItem={renderItem}
        keyExtractor={item => item.book.id}
        rowLayout="grouped"
        skeleton="book"
        empty={
          searchText ? (
            <EmptyState
              illustration="search"
              title={t('shelf.noMatch.title')}
              message={t('shelf.noMatch.message')}
              action={{ label: t('common.clearSearch'), onPress: () => setText('') }}
            />
          ) : (
            renderEmptyShelf(shelf)
          )
        }
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  chip: { alignSelf: 'flex-start', marginVertical: -4 },
  filters: { gap: 10, paddingHorizontal: spacing.md, paddingBottom: 12 },
}));
