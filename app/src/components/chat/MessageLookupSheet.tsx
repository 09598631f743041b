import { TEXT_LIMITS, type Message } from '@derkenar/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMessageSearchQuery, usePinnedMessagesQuery } from '../../hooks/chat/useChatQueries';
import { useMessageExcerpt } from '../../hooks/chat/useMessageExcerpt';
import { useFormatters } from '../../hooks/ui/useFormatters';
import type { ListQuery } from '../../hooks/ui/useListPaging';
import { formatUserName } from '../../services/chat/messageText';
import { PagedList } from '../layouts/PagedList';
import { getSearchListProps } from '../library/getSearchListProps';
import { HighlightedText } from '../library/HighlightedText';
import { EmptyState } from '../ui/EmptyState';
import { Pressable } from '../ui/Pressable';
import { SearchField } from '../ui/SearchField';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { UserAvatar } from '../user/UserAvatar';
import { useConversationContext } from './ConversationContext';

interface LookupProps {
  conversationId: string;
  onSelect: (messageId: string) => void;
}

interface ResultListProps extends Pick<LookupProps, 'onSelect'> {
  query: ListQuery;
  items: Message[];
  searchText?: string;
  empty: ReactElement;
}

function Excerpt({ message, searchText }: { message: Message; searchText: string }): ReactElement {
  return <HighlightedText text={useMessageExcerpt(message)} query={searchText} />;
}

function ResultList({ searchText = '', onSelect, ...listProps }: ResultListProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  return (
    <PagedList
      {...listProps}
      keyExtractor={message => message.id}
      rowLayout="grouped"
      skeleton="person"
      renderItem={({ item }) => (
        <Pressable onPress={() => onSelect(item.id)} style={styles.row}>
          <UserAvatar user={item.sender} size={36} />
          <View style={styles.fill}>
            <View style={styles.nameLine}>
              <Text variant="label" numberOfLines={1} style={styles.fill}>
                {formatUserName(item.sender, t)}
              </Text>
              <Text variant="small" tone="secondary">
                {formatRelativeTime(item.sentAt)}
              </Text>
            </View>
            <Text variant="caption" tone="secondary" numberOfLines={3}>
              <Excerpt message={item} searchText={searchText} />
            </Text>
          </View>
        </Pressable>
      )}
    />
  );
}

function MessageSearch({ conversationId, onSelect }: LookupProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const search = useMessageSearchQuery(conversationId, text);
  const emptyKind = search.searchText ? 'empty' : 'prompt';
  return (
    <>
      <SearchField
        label={t('chat.search.title')}
        maxLength={TEXT_LIMITS.searchQuery}
        value={text}
        onChangeText={setText}
        style={styles.field}
      />
      <ResultList
        {...getSearchListProps(search)}
        searchText={search.searchText}
        onSelect={onSelect}
        empty={
          <EmptyState
            illustration="search"
            title={t(`chat.search.${emptyKind}Title`)}
            message={t(`chat.search.${emptyKind}Message`)}
          />
        }
      />
    </>
  );
}

function PinnedMessages({ conversationId, onSelect }: LookupProps): ReactElement {
  const { t } = useTranslation();
  const query = usePinnedMessagesQuery(conversationId);
  return (
    <ResultList
      query={query}
      items={query.items}
      onSelect={onSelect}
      empty={
        <EmptyState
          illustration="messages"
          title={t('chat.pins.emptyTitle')}
          message={t('chat.pins.emptyMessage')}
        />
      }
    />
  );
}

/** A conversation's search or its pinned messages. A press on a result scrolls to it. */
export function MessageLookupSheet({
  kind,
  visible,
  onClose,
}: Pick<SheetProps, 'visible' | 'onClose'> & { kind: 'search' | 'pins' }): ReactElement {
  const { t } = useTranslation();
  const { conversation, showMessage } = useConversationContext();
  const Lookup = kind === 'search' ? MessageSearch : PinnedMessages;
  return (
    <Sheet fullHeight title={t(`chat.${kind}.title`)} visible={visible} onClose={onClose}>
      <Lookup
        conversationId={conversation.id}
        onSelect={messageId => {
          onClose();
          showMessage(messageId);
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  field: { marginHorizontal: 16, marginBottom: 12 },
  row: { flexDirection: 'row', gap: 12, paddingVertical: 12 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
