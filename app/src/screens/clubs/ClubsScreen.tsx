import { TEXT_LIMITS, type Club } from '@derkenar/contract';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { ClubCard } from '../../components/club/ClubCard';
import { ClubFilterBar, EMPTY_CLUB_FILTERS } from '../../components/club/ClubFilterBar';
import { JoinedClubs } from '../../components/club/JoinedClubs';
import { PagedList } from '../../components/layouts/PagedList';
import { Screen } from '../../components/layouts/Screen';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { OfflineBanner } from '../../components/network/OfflineBanner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { SearchField } from '../../components/ui/SearchField';
import { useClubBrowseQuery, useJoinedClubsQuery } from '../../hooks/clubs/useClubQueries';
import type { TabScreenProps } from '../../navigation/types';

/** The narrowest frame, at the default text size, that fits two cards in a row. */
const MIN_TWO_COLUMN_WIDTH = 300;

export function ClubsScreen({ navigation }: TabScreenProps<'Clubs'>): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Club[]>>(null);
  /** Null while the search field is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);
  const [filters, setFilters] = useState(EMPTY_CLUB_FILTERS);
  const joinedQuery = useJoinedClubsQuery();
  const query = useClubBrowseQuery(searchText ?? '', filters);
  const { fontScale } = useWindowDimensions();
  const columnCount = useSafeAreaFrame().width / fontScale < MIN_TWO_COLUMN_WIDTH ? 1 : 2;
  const rows = Array.from({ length: Math.ceil(query.items.length / columnCount) }, (_, index) =>
    query.items.slice(index * columnCount, (index + 1) * columnCount),
  );
  const isSearching = searchText !== null;
  const isFiltered = Object.values(filters).some(Boolean);
  const hasNothingToBrowse = !isFiltered && !searchText && query.isSuccess && rows.length === 0;
  const unfilteredEmptyKind = joinedQuery.data?.length ? 'noOtherClubs' : 'noClubs';
  const emptyKind = isFiltered || searchText ? 'noResults' : unfilteredEmptyKind;
  const createAction = {
    label: t('clubs.create'),
    icon: Plus,
    onPress: () => navigation.navigate('ClubForm'),
  };
  const clearAction = {
    label: t('clubs.browse.clearFilters'),
    onPress: () => setFilters(EMPTY_CLUB_FILTERS),
  };
  useScrollToTop(listRef);

  function refetch(): Promise<{ isError: boolean }> {
    void joinedQuery.refetch();
    return query.refetch();
  }

  useEffect(() =>
    navigation.addListener('tabPress', () => void (navigation.isFocused() && refetch())),
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('navigation.tabs.Clubs')}
        actions={
          <>
            <IconButton
              variant="outlined"
              icon={isSearching ? X : Search}
              label={t(isSearching ? 'clubs.browse.closeSearch' : 'clubs.browse.search')}
              onPress={() => setSearchText(isSearching ? null : '')}
            />
            <Button size="small" {...createAction} />
          </>
        }
      />
      {isSearching && (
        <SearchField
          autoFocus
          label={t('clubs.browse.search')}
          maxLength={TEXT_LIMITS.searchQuery}
          value={searchText}
          onChangeText={setSearchText}
          style={styles.search}
        />
      )}
      <OfflineBanner />
      <PagedList
        ref={listRef}
        query={{ ...query, refetch }}
        items={rows}
        renderItem={({ item: clubs }) => (
          <View style={styles.row}>
            {clubs.map(club => (
              <View key={club.id} style={styles.cell}>
                <ClubCard club={club} />
              </View>
            ))}
            {clubs.length < columnCount && <View style={styles.cell} />}
          </View>
        )}
        keyExtractor={clubs => clubs.map(club => club.id).join()}
        skeleton="book"
        header={
          <>
            {!isSearching && (
              <JoinedClubs query={joinedQuery} showsEmptyHint={!hasNothingToBrowse} />
            )}
            {!hasNothingToBrowse && <ClubFilterBar filters={filters} onChange={setFilters} />}
          </>
        }
        empty={
          <EmptyState
            illustration="clubs"
            title={t(`clubs.browse.${emptyKind}.title`)}
            message={t(`clubs.browse.${emptyKind}.message`)}
            action={isFiltered ? clearAction : createAction}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: 16, marginBottom: 8 },
  row: { flexDirection: 'row', gap: 12 },
  cell: { flex: 1 },
});
