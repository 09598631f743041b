import type { JoinedClub } from '@derkenar/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isClubAdmin, isClubMember } from '../../services/cache/clubCache';
import { UpcomingEvents } from '../event/UpcomingEvents';
import { Banner } from '../ui/Banner';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SkeletonList } from '../ui/SkeletonList';
import { ClubRow } from './ClubRow';

interface JoinedClubsProps {
  query: UseQueryResult<JoinedClub[]>;
  /** Points a reader without a club to the browse list. */
  showsEmptyHint: boolean;
}

/** The reader's clubs and waiting requests, archived clubs last, and their next events. */
export function JoinedClubs({ query, showsEmptyHint }: JoinedClubsProps): ReactElement {
  const { t } = useTranslation();
  const clubs = query.data ?? [];
  const sortedClubs = [...clubs].sort(
    (left, right) =>
      Number(left.isArchived) - Number(right.isArchived) ||
      Number(isClubAdmin(right)) - Number(isClubAdmin(left)),
  );
  return (
    <View style={styles.section}>
      {query.isLoading && <SkeletonList shape="person" rowCount={2} />}
      {query.isLoadingError && (
        <Banner
          icon={CircleAlert}
          title={t('clubs.joined.loadFailed')}
          action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
        />
      )}
      {showsEmptyHint && query.data?.length === 0 && (
        <ListGroup>
          <ListRow
            icon={UsersRound}
            label={t('clubs.joined.emptyTitle')}
            description={t('clubs.joined.emptyMessage')}
          />
        </ListGroup>
      )}
      {clubs.length > 0 && (
        <ListGroup title={t('clubs.joined.title')}>
          {sortedClubs.map(club => (
            <ClubRow key={club.id} club={club} />
          ))}
        </ListGroup>
      )}
      {clubs.some(isClubMember) && <UpcomingEvents />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12, paddingHorizontal: 16, paddingTop: 4, paddingBottom: 12 },
});
