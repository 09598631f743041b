import type { Club } from '@derkenar/contract';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ClubLoader } from '../../components/club/ClubLoader';
import { InviteLinkCard } from '../../components/club/InviteLinkCard';
import { PagedList } from '../../components/layouts/PagedList';
import { Screen } from '../../components/layouts/Screen';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { OfflineBanner } from '../../components/network/OfflineBanner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Text } from '../../components/ui/Text';
import { useCreateInviteMutation } from '../../hooks/clubs/useClubMutations';
import { useClubInvitesQuery } from '../../hooks/clubs/useClubQueries';
import type { RootStackScreenProps } from '../../navigation/types';

function InviteLinks({ club, onBack }: { club: Club; onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const query = useClubInvitesQuery(club.id);
  const createMutation = useCreateInviteMutation(club.id);
  return (
    <Screen>
      <ScreenHeader title={t('clubs.invites.title')} onBack={onBack} />
      <OfflineBanner />
      <PagedList
        query={query}
        items={query.items}
        renderItem={({ item }) => <InviteLinkCard club={club} invite={item} />}
        keyExtractor={invite => invite.id}
        skeleton="person"
        header={
          <View style={styles.header}>
            <Text tone="secondary">{t('clubs.invites.explanation')}</Text>
            <Button
              icon={Plus}
              label={t('clubs.invites.create')}
              loading={createMutation.isPending}
              onPress={() => createMutation.mutate()}
            />
          </View>
        }
        empty={
          <EmptyState
            illustration="messages"
            title={t('clubs.invites.emptyTitle')}
            message={t('clubs.invites.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

export function ClubInviteLinksScreen({
  navigation,
  route,
}: RootStackScreenProps<'ClubInviteLinks'>): ReactElement {
  return (
    <ClubLoader clubId={route.params.clubId} requiresAdmin>
      {club => <InviteLinks club={club} onBack={navigation.goBack} />}
    </ClubLoader>
  );
}

const styles = StyleSheet.create({ header: { gap: 12, paddingHorizontal: 16, paddingBottom: 16 } });
