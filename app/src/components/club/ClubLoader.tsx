import type { ClubDetail } from '@derkenar/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClubQuery } from '../../hooks/clubs/useClubQueries';
import type { ListQuery } from '../../hooks/ui/useListPaging';
import { isClubAdmin } from '../../services/cache/clubCache';
import { DetailScreenFallback } from '../layouts/DetailScreenFallback';
import { EmptyState } from '../ui/EmptyState';

interface ClubLoaderProps {
  clubId: string;
  /** Shows a refusal instead of `children` to anyone but an admin, also after a demotion. */
  requiresAdmin?: boolean;
  children: (club: ClubDetail, query: ListQuery) => ReactElement;
}

/** Renders a club's screen once the club is loaded, and its loading and error states until then. */
export function ClubLoader({ clubId, requiresAdmin, children }: ClubLoaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useClubQuery(clubId);
  const club = query.data;
  if (club && (!requiresAdmin || isClubAdmin(club))) return children(club, query);

  const reason = club ? 'adminsOnly' : 'notFound';
  return (
    <DetailScreenFallback
      title={t('clubs.title')}
      query={query}
      skeleton="book"
      onBack={navigation.goBack}
      notFound={
        <EmptyState
          illustration={club ? 'private' : 'search'}
          title={t(`clubs.${reason}.title`)}
          message={t(`clubs.${reason}.message`)}
          action={{ label: t('clubs.goBack'), onPress: () => navigation.goBack() }}
        />
      }
    />
  );
}
