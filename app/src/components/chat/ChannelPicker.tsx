import type { JoinedClub } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChannelsQuery } from '../../hooks/chat/useChatQueries';
import { useJoinedClubsQuery } from '../../hooks/clubs/useClubQueries';
import { PagedList } from '../layouts/PagedList';
import { PagedListStatus } from '../layouts/PagedListStatus';
import { EmptyState } from '../ui/EmptyState';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { ChannelIcon } from './ChannelIcon';

interface ChannelPickerProps {
  onSelect: (conversationId: string) => void;
}

function ClubChannels({ club, onSelect }: ChannelPickerProps & { club: JoinedClub }): ReactElement {
  const { t } = useTranslation();
  const query = useChannelsQuery(club.id);
  const isAdmin = club.membership?.role === 'admin';
  const channels = query.items.filter(
    channel => !channel.isArchived && (isAdmin || !channel.isAnnouncement),
  );
  return (
    <ListGroup title={club.name}>
      {channels.map(channel => (
        <ListRow
          key={channel.id}
          label={channel.name}
          leading={<ChannelIcon {...channel} />}
          trailing={null}
          onPress={() => onSelect(channel.id)}
        />
      ))}
      {channels.length === 0 && (
        <PagedListStatus
          query={query}
          skeleton="person"
          hasItems={false}
          empty={<ListRow label={t('chat.share.noChannels')} />}
        />
      )}
    </ListGroup>
  );
}

/** The channels that the viewer can write in, by club. */
export function ChannelPicker({ onSelect }: ChannelPickerProps): ReactElement {
  const { t } = useTranslation();
  const query = useJoinedClubsQuery();
  return (
    <PagedList
      query={query}
      items={(query.data ?? []).filter(
        club => club.membership?.state === 'active' && !club.isArchived,
      )}
      renderItem={({ item }) => <ClubChannels club={item} onSelect={onSelect} />}
      keyExtractor={club => club.id}
      skeleton="person"
      empty={
        <EmptyState
          illustration="people"
          title={t('chat.share.noClubsTitle')}
          message={t('chat.share.noClubsMessage')}
        />
      }
    />
  );
}
