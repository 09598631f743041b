import type { Channel } from '@derkenar/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useConversationQuery } from '../../hooks/chat/useChatQueries';
import type { ListQuery } from '../../hooks/ui/useListPaging';
import { ChannelIcon } from '../chat/ChannelIcon';
import { ConversationView } from '../chat/ConversationView';
import { UnreadIndicator } from '../chat/UnreadIndicator';
import { PagedList } from '../layouts/PagedList';
import { PagedListStatus } from '../layouts/PagedListStatus';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { Sheet, type SheetProps } from '../ui/Sheet';

/** Leaves the first tiles visible. With the keyboard open, the chat needs all the remaining height. */
const HEIGHT_PERCENT = 62;

interface MeetingChatSheetProps extends Pick<SheetProps, 'visible' | 'onClose'> {
  query: ListQuery;
  channels: Channel[];
}

function EmbeddedChannel({ channelId }: { channelId: string }): ReactElement {
  const query = useConversationQuery(channelId);
  if (query.data) return <ConversationView key={channelId} conversation={query.data} isEmbedded />;
  return (
    <View style={styles.status}>
      <PagedListStatus query={query} skeleton="person" empty={null} hasItems={false} />
    </View>
  );
}

/** The club's chat. It opens on the first channel that members can write in, and Back lists them all. */
export function MeetingChatSheet({
  query,
  channels,
  ...sheetProps
}: MeetingChatSheetProps): ReactElement {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<{ id?: string }>();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const openChannel = channels.find(({ id, isAnnouncement }) =>
    selection ? id === selection.id : !isAnnouncement,
  );
  return (
    <Sheet
      {...sheetProps}
      fullHeight
      heightPercent={isKeyboardVisible ? 100 : HEIGHT_PERCENT}
      title={openChannel ? `# ${openChannel.name}` : t('meeting.chat.title')}
      onBack={openChannel ? () => setSelection({}) : undefined}
    >
      {openChannel ? (
        <EmbeddedChannel channelId={openChannel.id} />
      ) : (
        <PagedList
          query={query}
          items={channels}
          renderItem={({ item }) => (
            <ListRow
              label={item.name}
              leading={<ChannelIcon {...item} />}
              trailing={<UnreadIndicator {...item} />}
              onPress={() => setSelection({ id: item.id })}
            />
          )}
          keyExtractor={channel => channel.id}
          rowLayout="grouped"
          skeleton="person"
          empty={
            <EmptyState
              illustration="messages"
              title={t('meeting.chat.empty.title')}
              message={t('meeting.chat.empty.message')}
            />
          }
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: 16 },
});
