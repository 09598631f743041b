import type { Channel, Club } from '@derkenar/contract';
import Hash from 'lucide-react-native/icons/hash';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useChannelsQuery } from '../../hooks/chat/useChatQueries';
import { isClubAdmin } from '../../services/cache/clubCache';
import { ChannelRow } from '../chat/ChannelRow';
import { PagedListStatus } from '../layouts/PagedListStatus';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { ChannelFormSheet } from './ChannelFormSheet';

interface ClubChannelsProps {
  club: Club;
  /** A row opens the channel's form instead of its chat. */
  isEditing?: boolean;
}

/** A club's channels, to which an admin can add one. */
export function ClubChannels({ club, isEditing }: ClubChannelsProps): ReactElement {
  const { t } = useTranslation();
  const query = useChannelsQuery(club.id);
  const channels = query.items;
  const [sheetProps, setSheetProps] = useState<{ visible: boolean; channel?: Channel }>({
    visible: false,
  });
  const createAction = {
    label: t('clubs.channels.new'),
    onPress: () => setSheetProps({ visible: true }),
  };

  function renderChannel(channel: Channel): ReactElement {
    if (!isEditing) return <ChannelRow key={channel.id} channel={channel} />;
    return (
      <ListRow
        key={channel.id}
        icon={channel.isAnnouncement ? Megaphone : Hash}
        label={channel.name}
        value={channel.isArchived ? t('clubs.archived') : undefined}
        onPress={() => setSheetProps({ visible: true, channel })}
      />
    );
  }

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('clubs.channels.title')}
        action={isClubAdmin(club) && !club.isArchived ? createAction : undefined}
      />
      {channels.length > 0 ? (
        <ListGroup>{channels.map(renderChannel)}</ListGroup>
      ) : (
        <PagedListStatus query={query} skeleton="person" empty={null} hasItems={false} />
      )}
      <ChannelFormSheet
        {...sheetProps}
        clubId={club.id}
        onClose={() => setSheetProps({ ...sheetProps, visible: false })}
      />
    </View>
  );
}

// A SectionHeader brings its own vertical space.
const styles = StyleSheet.create({ section: { marginTop: -8 } });
