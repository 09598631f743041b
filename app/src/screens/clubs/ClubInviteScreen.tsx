import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreenFallback } from '../../components/layouts/DetailScreenFallback';
import { EmptyState } from '../../components/ui/EmptyState';
import { useAccount } from '../../context/AccountContext';
import { useInvitedClubQuery } from '../../hooks/clubs/useClubQueries';
import type { RootStackScreenProps } from '../../navigation/types';
import { clubKeys } from '../../services/cache/clubCache';

/** Resolves an invite link, then gives way to its club's home, where the reader can accept it. */
export function ClubInviteScreen({
  navigation,
  route,
}: RootStackScreenProps<'ClubInvite'>): ReactElement {
  const { t } = useTranslation();
  const { queryClient } = useAccount();
  const { token } = route.params;
  const query = useInvitedClubQuery(token);
  const club = query.data;

  useEffect(() => {
    if (!club) return;
    queryClient.setQueryData(clubKeys.detail(club.id), club);
    navigation.replace('ClubHome', { clubId: club.id, inviteToken: token });
  }, [club, navigation, queryClient, token]);

  return (
    <DetailScreenFallback
      title={t('clubs.invites.invitation')}
      query={{ ...query, isPending: !query.isError }}
      skeleton="book"
      onBack={navigation.goBack}
      notFound={
        <EmptyState
          illustration="clubs"
          title={t('clubs.invites.invalidTitle')}
          message={t('clubs.invites.invalidMessage')}
          action={{
            label: t('clubs.browse.title'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Clubs' }),
          }}
        />
      }
    />
  );
}
