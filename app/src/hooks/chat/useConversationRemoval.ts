import type { ConversationDetail } from '@derkenar/contract';
import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/ConfirmDialogContext';
import { useBlockUser } from '../users/useBlockUser';
import { useClearConversationMutation } from './useChatMutations';

/** The two ways to end a direct conversation. Each asks first, and closes the conversation if it is open. */
export function useConversationRemoval({
  id,
  otherUser,
}: Pick<ConversationDetail, 'id' | 'otherUser'>): {
  confirmDeletion: () => Promise<void>;
  confirmBlock: () => Promise<void>;
} {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isConversationOpen = useRoute().name === 'Conversation';
  const confirm = useConfirm();
  const { mutate: clearConversation } = useClearConversationMutation();
  const blockUser = useBlockUser();
  return {
    confirmDeletion: async () => {
      const isConfirmed = await confirm({
        title: t('chat.options.deleteTitle'),
        message: t('chat.options.deleteMessage'),
        confirmLabel: t('common.delete'),
        destructive: true,
      });
      if (!isConfirmed) return;
      clearConversation(id);
      if (isConversationOpen) navigation.goBack();
    },
    confirmBlock: async () => {
      if (!otherUser) return;
      await blockUser(otherUser, () => {
        // The previous screen can be the blocked reader's profile.
        if (isConversationOpen) navigation.dispatch(StackActions.popToTop());
      });
    },
  };
}
