import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecipientPicker } from '../../components/chat/RecipientPicker';
import { Screen } from '../../components/layouts/Screen';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { OfflineBanner } from '../../components/network/OfflineBanner';
import type { RootStackScreenProps } from '../../navigation/types';

export function NewConversationScreen({
  navigation,
}: RootStackScreenProps<'NewConversation'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('messages.newMessage')} onBack={navigation.goBack} />
      <OfflineBanner />
      <RecipientPicker
        onSelect={conversationId => {
          // The reader can leave while the conversation is being created.
          if (navigation.isFocused()) navigation.replace('Conversation', { conversationId });
        }}
      />
    </Screen>
  );
}
