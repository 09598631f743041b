import type { ConversationDetail } from '@derkenar/contract';
import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/ConfirmDialogContext';
import { useToast } from '../ui/useToast';
import { useBlockMutation } from '../users/useRelationshipMutations';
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
  const { showInfo } = useToast();
  const navigation = useNavigation();
  const isConversationOpen = useRoute().name === 'Conversation';
  const confirm = useConfirm();
  const { mutate: clearConversation } = useClearConversationMutation();
  const { mutate: setBlock } = useBlockMutation();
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
      const name = otherUser?.displayName;
      const isConfirmed = await confirm({
        title: t('post.block.title', { name }),
        message: t('post.block.message'),
        confirmLabel: t('post.block.label'),
        destructive: true,
      });
      if (!isConfirmed || !otherUser?.id) return;
      showInfo(t('profile.blocked', { name }));
      setBlock({ userId: otherUser.id, isBlocked: true });
      // The previous screen can be the blocked reader's profile.
      if (isConversationOpen) navigation.dispatch(StackActions.popToTop());
    },
  };
}
