import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingMessages } from '../../hooks/chat/usePendingMessages';
import { useRemoveMessage } from '../../hooks/chat/useRemoveMessage';
import { useCopyText } from '../../hooks/ui/useCopyText';
import { formatPreview } from '../../services/chat/messageText';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

/** Replaces a conversation that the viewer can no longer open. Their unsent text stays available. */
export function UnavailableConversation({
  conversationId,
}: {
  conversationId: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const copyText = useCopyText(t('chat.menu.copied'));
  const removeMessage = useRemoveMessage();
  const messages = usePendingMessages(conversationId);
  return (
    <>
      <EmptyState
        illustration="messages"
        title={t('chat.unavailable.title')}
        message={t('chat.unavailable.message')}
        action={{ label: t('chat.unavailable.action'), onPress: () => navigation.goBack() }}
      />
      {messages.length > 0 && (
        <ListGroup title={t('chat.unavailable.unsent')}>
          {messages.map(message => (
            <ListRow
              key={message.id}
              label={formatPreview({ ...message, isSpoiler: false }, t)}
              trailing={
                <>
                  {message.text !== '' && (
                    <IconButton
                      icon={Copy}
                      tone="secondary"
                      label={t('chat.menu.copy')}
                      onPress={() => copyText(message.text)}
                    />
                  )}
                  <IconButton
                    icon={Trash}
                    tone="error"
                    label={t('common.delete')}
                    onPress={() => void removeMessage(message, 'discard')}
                  />
                </>
              }
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
