import { TEXT_LIMITS, type Club } from '@derkenar/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ClubLoader } from '../../components/club/ClubLoader';
import { MemberRow } from '../../components/club/MemberRow';
import { PagedList } from '../../components/layouts/PagedList';
import { Screen } from '../../components/layouts/Screen';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { OfflineBanner } from '../../components/network/OfflineBanner';
import { EmptyState } from '../../components/ui/EmptyState';
import { PillTabs } from '../../components/ui/PillTabs';
import { SearchField } from '../../components/ui/SearchField';
import { Text } from '../../components/ui/Text';
import { useClubMembersQuery } from '../../hooks/clubs/useClubQueries';
import type { RootStackScreenProps } from '../../navigation/types';

const STATES = ['active', 'requested', 'removed', 'left'] as const;

type ClubMembersProps = RootStackScreenProps<'ClubMembers'>;

function ClubMembers({ club, navigation, route }: ClubMembersProps & { club: Club }): ReactElement {
  const { t } = useTranslation();
  const [state, setState] = useState<(typeof STATES)[number]>(route.params.state ?? 'active');
  const [searchText, setSearchText] = useState('');
  const query = useClubMembersQuery(club.id, state, searchText);
  const emptyKind = state === 'active' || searchText.trim() ? 'search' : state;

  return (
    <Screen>
      <ScreenHeader title={t('clubs.members.manage')} onBack={navigation.goBack} />
      <OfflineBanner />
      <PagedList
        query={query}
        items={query.items}
        renderItem={({ item }) => <MemberRow key={item.id} club={club} member={item} />}
        keyExtractor={member => member.id}
        rowLayout="grouped"
        skeleton="person"
        header={
          <View style={styles.header}>
            <PillTabs
              tabs={STATES.map(value => ({
                value,
                label: t(`clubs.members.tabs.${value}`),
                badgeCount: value === 'requested' ? club.requestCount : 0,
              }))}
              value={state}
              onChange={setState}
            />
            <SearchField
              label={t('clubs.members.search')}
              maxLength={TEXT_LIMITS.searchQuery}
              value={searchText}
              onChangeText={setSearchText}
            />
            {state === 'requested' && club.joinQuestion && query.items.length > 0 ? (
              <Text variant="caption" tone="secondary">
                {t('clubs.members.question', { question: club.joinQuestion })}
              </Text>
            ) : null}
          </View>
        }
        empty={
          <EmptyState
            illustration="people"
            title={t(`clubs.members.empty.${emptyKind}.title`)}
            message={t(`clubs.members.empty.${emptyKind}.message`)}
          />
        }
      />
    </Screen>
  );
}

export function ClubMembersScreen(props: ClubMembersProps): ReactElement {
  return (
    <ClubLoader clubId={props.route.params.clubId} requiresAdmin>
      {club => <ClubMembers {...props} club={club} />}
    </ClubLoader>
  );
}

const styles = StyleSheet.create({ header: { gap: 12, paddingHorizontal: 16, paddingBottom: 12 } });
