import { TEXT_LIMITS } from '@derkenar/contract';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layouts/Screen';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { getSearchListProps } from '../../components/library/getSearchListProps';
import { ReaderList } from '../../components/profile/ReaderList';
import { EmptyState } from '../../components/ui/EmptyState';
import { SearchField } from '../../components/ui/SearchField';
import { createStyles } from '../../hooks/ui/createStyles';
import { useInviteFriends } from '../../hooks/users/useInviteFriends';
import { useSuggestionsQuery, useUserSearchQuery } from '../../hooks/users/useUserQueries';
import type { RootStackScreenProps } from '../../navigation/types';

export function ReaderSearchScreen({
  navigation,
}: RootStackScreenProps<'ReaderSearch'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useState('');
  const search = useUserSearchQuery(text);
  const suggestions = useSuggestionsQuery();
  const inviteFriends = useInviteFriends();
  return (
    <Screen>
      <ScreenHeader title={t('navigation.menu.findReaders')} onBack={navigation.goBack} />
      <SearchField
        label={t('people.search.label')}
        placeholder={t('people.search.placeholder')}
        maxLength={TEXT_LIMITS.searchQuery}
        value={text}
        onChangeText={setText}
        style={styles.searchField}
      />
      {search.searchText ? (
        <ReaderList
          key={search.searchText}
          {...getSearchListProps(search)}
          empty={
            <EmptyState
              illustration="search"
              title={t('people.search.emptyTitle')}
              message={t('people.search.emptyMessage')}
              action={{ label: t('common.clearSearch'), onPress: () => setText('') }}
            />
          }
        />
      ) : (
        <ReaderList
          query={suggestions}
          items={suggestions.data?.users ?? []}
          caption={t('people.search.suggestions')}
          empty={
            <EmptyState
              illustration="people"
              title={t('people.search.promptTitle')}
              message={t('people.search.promptMessage')}
              action={{ label: t('feed.nextSteps.invite'), icon: Share2, onPress: inviteFriends }}
            />
          }
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  searchField: { marginHorizontal: spacing.md, marginBottom: 12 },
}));
