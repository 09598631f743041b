import { INBOXES, TEXT_LIMITS, type DirectConversation, type Inbox } from '@derkenar/contract';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import SquarePen from 'lucide-react-native/icons/square-pen';
import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ConversationOptionsSheet } from '../../components/chat/ConversationOptionsSheet';
import { ConversationRow } from '../../components/chat/ConversationRow';
import { PagedList } from '../../components/layouts/PagedList';
import { Screen } from '../../components/layouts/Screen';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { OfflineBanner } from '../../components/network/OfflineBanner';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { PillTabs } from '../../components/ui/PillTabs';
import { SearchField } from '../../components/ui/SearchField';
import { Text } from '../../components/ui/Text';
import { useConversationsQuery, useUnreadMessageCounts } from '../../hooks/chat/useChatQueries';
import type { TabScreenProps } from '../../navigation/types';
import { formatUserName } from '../../services/chat/messageText';

export function MessagesScreen({ navigation }: TabScreenProps<'Messages'>): ReactElement {
  const { t } = useTranslation();
  const [inbox, setInbox] = useState<Inbox>('primary');
  /** Null while the search field is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearching = searchText !== null;
  const query = useConversationsQuery(inbox, searchText ?? '');
  const requestCount = useUnreadMessageCounts()?.requests;
  const listRef = useRef<FlashListRef<DirectConversation>>(null);
  const startConversation = (): void => navigation.navigate('NewConversation');
  const { refetch } = query;
  const isRequests = inbox === 'requests';
  const emptyKind = searchText?.trim() ? 'noResults' : isRequests ? 'noRequests' : 'empty';

  const [menu, setMenu] = useState<{ conversation: DirectConversation; isVisible: boolean }>();
  const openMenu = useCallback(
    (conversation: DirectConversation) => setMenu({ conversation, isVisible: true }),
    [],
  );
  const renderRow = useCallback(
    ({ item }: { item: DirectConversation }) => (
      <ConversationRow conversation={item} onOpenOptions={openMenu} />
    ),
    [openMenu],
  );

  useScrollToTop(listRef);
  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (navigation.isFocused()) void refetch();
      }),
    [navigation, refetch],
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('navigation.tabs.Messages')}
        actions={
          <>
            <IconButton
              variant="outlined"
              icon={isSearching ? X : Search}
              label={t(isSearching ? 'clubs.browse.closeSearch' : 'messages.search')}
              onPress={() => setSearchText(isSearching ? null : '')}
            />
            <IconButton
              icon={SquarePen}
              variant="filled"
              label={t('messages.newMessage')}
              onPress={startConversation}
            />
          </>
        }
      />
      {isSearching && (
        <SearchField
          autoFocus
          label={t('messages.search')}
          maxLength={TEXT_LIMITS.searchQuery}
          value={searchText}
          onChangeText={setSearchText}
          style={styles.section}
        />
      )}
      <PillTabs
        tabs={INBOXES.map(value => ({
          value,
          label: t(`messages.inbox.${value}`),
          badgeCount: value === 'requests' ? requestCount : 0,
        }))}
        value={inbox}
        onChange={setInbox}
        style={styles.section}
      />
      <OfflineBanner />
      <PagedList
        key={inbox}
        ref={listRef}
        query={query}
        items={query.items}
        renderItem={renderRow}
        keyExtractor={conversation => conversation.id}
        skeleton="person"
        header={
          isRequests && query.items.length > 0 ? (
            <Text variant="caption" tone="secondary" align="center" style={styles.section}>
              {t('messages.requestsNotice')}
            </Text>
          ) : null
        }
        empty={
          <EmptyState
            illustration="messages"
            title={t(`messages.${emptyKind}.title`)}
            message={t(`messages.${emptyKind}.message`)}
            action={
              emptyKind !== 'empty'
                ? undefined
                : { label: t('messages.empty.action'), onPress: startConversation }
            }
          />
        }
      />
      {menu && (
        <ConversationOptionsSheet
          key={menu.conversation.id}
          title={formatUserName(menu.conversation.otherUser, t)}
          conversation={{ ...menu.conversation, club: null }}
          visible={menu.isVisible}
          onClose={() => setMenu({ ...menu, isVisible: false })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { marginHorizontal: 16, marginBottom: 12 } });
