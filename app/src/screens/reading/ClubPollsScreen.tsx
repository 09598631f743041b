import type { Poll } from '@derkenar/contract';
import type { ListRenderItem } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreenLayout } from '../../components/layouts/QueryScreenLayout';
import { PollView } from '../../components/poll/PollView';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { useClubQuery } from '../../hooks/clubs/useClubQueries';
import { useClubPollsQuery } from '../../hooks/poll/usePollQueries';
import type { RootStackScreenProps } from '../../navigation/types';
import { isClubAdmin } from '../../services/cache/clubCache';

const renderPoll: ListRenderItem<Poll> = ({ item }) => (
  <Card>
    <PollView key={item.id} poll={item} />
  </Card>
);

export function ClubPollsScreen({
  navigation,
  route,
}: RootStackScreenProps<'ClubPolls'>): ReactElement {
  const { t } = useTranslation();
  const { clubId } = route.params;
  const { data: club } = useClubQuery(clubId);
  const query = useClubPollsQuery(clubId);
  return (
    <QueryScreenLayout
      title={t('poll.title')}
      actions={
        club &&
        isClubAdmin(club) &&
        !club.isArchived && (
          <Button
            size="small"
            icon={Plus}
            label={t('poll.form.title')}
            onPress={() => navigation.push('PollForm', { clubId })}
          />
        )
      }
      query={query}
      items={query.items}
      renderItem={renderPoll}
      keyExtractor={poll => poll.id}
      skeleton="post"
      empty={
        <EmptyState
          illustration="clubs"
          title={t('poll.empty.title')}
          message={t('poll.empty.message')}
        />
      }
    />
  );
}
