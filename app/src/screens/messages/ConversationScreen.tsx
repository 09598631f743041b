import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConversationView } from '../../components/chat/ConversationView';
import { UnavailableConversation } from '../../components/chat/UnavailableConversation';
import { DetailScreenFallback } from '../../components/layouts/DetailScreenFallback';
import { useConversationQuery } from '../../hooks/chat/useChatQueries';
import type { RootStackScreenProps } from '../../navigation/types';

export function ConversationScreen({
  navigation,
  route,
}: RootStackScreenProps<'Conversation'>): ReactElement {
  const { t } = useTranslation();
  const { conversationId, messageId } = route.params;
  const query = useConversationQuery(conversationId);
  if (query.data) {
    return (
      <ConversationView
        key={`${conversationId}:${messageId}`}
        conversation={query.data}
        messageId={messageId}
      />
    );
  }
  return (
    <DetailScreenFallback
      title={t('chat.title')}
      query={query}
      skeleton="person"
      onBack={navigation.goBack}
      notFound={<UnavailableConversation conversationId={conversationId} />}
    />
  );
}
