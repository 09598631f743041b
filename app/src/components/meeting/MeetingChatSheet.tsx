import type { Channel } from '@derkenar/contract';
import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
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

interface MeetingChatSheetProps extends Pick<SheetProps, 'visible' | 'onClose'> {
  query: ListQuery;
  channels: Channel[];
}

/** A channel whose back button calls `onBack` instead of leaving the meeting. */
function EmbeddedChannel({
  channelId,
  onBack,
}: {
  channelId: string;
  onBack: () => void;
}): ReactElement {
  const query = useConversationQuery(channelId);
  const insets = useSafeAreaInsets();
  const screenNavigation = use(NavigationContext);
  const navigation = useMemo(
    () => screenNavigation && { ...screenNavigation, goBack: onBack },
    [onBack, screenNavigation],
  );
  if (!query.data) {
    return (
      <View style={styles.status}>
        <PagedListStatus query={query} skeleton="person" empty={null} hasItems={false} />
      </View>
    );
  }
  return (
    <NavigationContext value={navigation}>
      <View style={styles.frame}>
        {/* The margins cancel the view's safe-area padding, which the sheet already provides. */}
        <View style={[styles.frame, { marginTop: -insets.top, marginBottom: -insets.bottom }]}>
          <ConversationView key={channelId} conversation={query.data} />
        </View>
      </View>
    </NavigationContext>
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
  const showChannelList = useCallback(() => setSelection({}), []);
  const channelId = (selection ?? channels.find(channel => !channel.isAnnouncement))?.id;
  return (
    <Sheet {...sheetProps} fullHeight title={t('meeting.chat.title')}>
      {channelId ? (
        <EmbeddedChannel channelId={channelId} onBack={showChannelList} />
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
  frame: { flex: 1, overflow: 'hidden' },
  status: { paddingHorizontal: 16 },
});
