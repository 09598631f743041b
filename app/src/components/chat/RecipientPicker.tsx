import { TEXT_LIMITS, type ExistingUserSummary } from '@derkenar/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../context/AccountContext';
import { useConversationsQuery } from '../../hooks/chat/useChatQueries';
import { useOpenConversation } from '../../hooks/chat/useOpenConversation';
import { useFollowListQuery } from '../../hooks/users/useRelationshipQueries';
import { useUserSearchQuery } from '../../hooks/users/useUserQueries';
import { removeDuplicates } from '../../services/cache/pagedData';
import { PagedList } from '../layouts/PagedList';
import { getSearchListProps } from '../library/getSearchListProps';
import { EmptyState } from '../ui/EmptyState';
import { Pressable } from '../ui/Pressable';
import { SearchField } from '../ui/SearchField';
import { UserRow } from '../user/UserRow';

/** Searches readers. Before a search it offers recent conversations, then followed readers. */
export function RecipientPicker({
  onSelect,
}: {
  onSelect: (conversationId: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const { accountId } = useAccount();
  const search = useUserSearchQuery(text);
  const conversations = useConversationsQuery('primary').items;
  const following = useFollowListQuery(accountId, 'following');
  const openConversation = useOpenConversation(onSelect);

  const recentUsers = conversations.flatMap(({ otherUser }) =>
    otherUser.status === 'deleted' ? [] : [otherUser],
  );
  const { query, items } = search.searchText
    ? getSearchListProps(search)
    : { query: following, items: [...recentUsers, ...following.items] };
  const users = removeDuplicates<ExistingUserSummary>([...items], user => user.id);
  const emptyKind = search.searchText ? 'empty' : 'prompt';

  function selectUser(userId: string): void {
    const conversation = conversations.find(({ otherUser }) => otherUser.id === userId);
    if (conversation) onSelect(conversation.id);
    else openConversation.mutate(userId);
  }

  return (
    <>
      <SearchField
        label={t('people.search.label')}
        placeholder={t('people.search.placeholder')}
        maxLength={TEXT_LIMITS.searchQuery}
        value={text}
        onChangeText={setText}
        style={styles.field}
      />
      <PagedList
        key={search.searchText}
        query={query}
        items={users.filter(user => user.id !== accountId)}
        renderItem={({ item }) => (
          <Pressable disabled={openConversation.isPending} onPress={() => selectUser(item.id)}>
            <UserRow user={item} opensProfile={false} trailing={null} />
          </Pressable>
        )}
        keyExtractor={user => user.id}
        rowLayout="grouped"
        skeleton="person"
        empty={
          <EmptyState
            illustration="people"
            title={t(`people.search.${emptyKind}Title`)}
            message={t(`people.search.${emptyKind}Message`)}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ field: { marginHorizontal: 16, marginBottom: 12 } });
