import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenConversation } from '../../hooks/chat/useOpenConversation';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { IconButton } from '../ui/IconButton';

/** Opens the direct conversation with a reader. */
export function MessageReaderButton({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const { mutate, isPending } = useOpenConversation(conversationId =>
    pushScreen('Conversation', { conversationId }),
  );
  return (
    <IconButton
      icon={Mail}
      variant="outlined"
      label={t('messages.messageReader')}
      disabled={isPending}
      onPress={() => mutate(userId)}
    />
  );
}
